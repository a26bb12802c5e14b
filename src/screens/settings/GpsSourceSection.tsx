import type { ReactNode } from 'react';
import { View } from 'react-native';
import { INTERNAL_GPS } from '../../journey/settings';
import { RadioRow } from '../design/Row';
import { Section } from '../design/Section';
import { SPACE } from '../design/tokens';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useSetting } from '../state/use-setting';

export function GpsSourceSection(): ReactNode {
  const [gpsSource, setGpsSource] = useSetting('gpsSource');
  const receivers = useLive(useApp().logbook.devices).filter(({ kinds }) => kinds.includes('gps'));
  const sources = [
    {
      id: INTERNAL_GPS,
      title: 'Phone GPS',
      detail: receivers.length > 0 ? undefined : 'Connect a receiver in Devices to choose it here',
    },
    ...receivers.map(({ id, name }) => ({
      id,
      title: name || 'Receiver',
      detail: 'The phone takes over when it has no fix',
    })),
  ];
  return (
    <Section title="Preferred GPS source">
      <View role="radiogroup" aria-label="Preferred GPS source" style={{ gap: SPACE.s }}>
        {sources.map(({ id, ...words }) => (
          <RadioRow
            key={id}
            {...words}
            checked={id === gpsSource}
            onChange={() => setGpsSource(id)}
          />
        ))}
      </View>
    </Section>
  );
}
