import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Journey } from '../../journey/journey';
import { Notice } from '../design/Notice';
import { Text } from '../design/Text';
import { useFormat } from '../wording/format';
import { MODE_LABELS } from '../wording/modes';

export function Title({ journey }: { journey: Journey }): ReactNode {
  const format = useFormat();
  const { name, startedAt, utcOffsetMin, mode, state, untrimmed, damagedChunks } = journey;
  const facts = [
    format.date(startedAt, utcOffsetMin),
    format.time(startedAt, utcOffsetMin),
    MODE_LABELS[mode],
    state === 'interrupted' && 'Interrupted',
    untrimmed && 'Trimmed',
  ];
  return (
    <>
      <View>
        <Text role="heading" variant="title" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {damagedChunks > 0 && (
        <Notice
          title="Part of this journey is damaged"
          detail="It could not be read from the phone’s storage. The track, figures and exports show the rest."
        />
      )}
    </>
  );
}
