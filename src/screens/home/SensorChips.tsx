import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HealthKind } from '../../journey/reading';
import { Chip } from '../design/Chip';
import { SPACE } from '../design/tokens';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useSetting } from '../state/use-setting';
import { useFormat } from '../wording/format';
import { HEALTH_LABELS, healthQuantity, KIND_ICONS } from '../wording/sensors';

function SourceChip({ onPress }: { onPress: () => void }): ReactNode {
  const [gpsSource] = useSetting('gpsSource');
  const label = useLive(useApp().accessories.devices, ({ list }) => {
    const receiver = list.find(({ id }) => id === gpsSource);
    if (!receiver) return 'Phone GPS';
    if (receiver.link !== 'up') return 'Phone GPS · receiver not connected';
    return receiver.reception?.hasFix
      ? receiver.name || 'Receiver'
      : 'Phone GPS · receiver has no fix';
  });
  return (
    <Chip
      icon="crosshairs-gps"
      label={label}
      spokenLabel={`Location source: ${label}`}
      onPress={onPress}
    />
  );
}

function HealthChip({ kind, onPress }: { kind: HealthKind; onPress: () => void }): ReactNode {
  const reading = useLive(useApp().accessories.health, (health) => health[kind]);
  const { text, spoken } = healthQuantity(useFormat(), kind, reading);
  return (
    <Chip
      icon={KIND_ICONS[kind]}
      label={reading ? text : HEALTH_LABELS[kind]}
      spokenLabel={`${HEALTH_LABELS[kind]}: ${spoken}`}
      onPress={onPress}
    />
  );
}

/** Where positions will come from, and which sensors are connected. */
export function SensorChips(): ReactNode {
  const screens = useScreens();
  const connected = useLive(useApp().accessories.health, (health) => health.connected);
  const openDevices = (): void => screens.navigate('Tabs', { screen: 'Devices' });
  return (
    <View style={styles.chips}>
      <SourceChip onPress={openDevices} />
      {connected.map((kind) => (
        <HealthChip key={kind} kind={kind} onPress={openDevices} />
      ))}
      {connected.length === 0 && (
        <Chip icon="plus" tone="muted" label="Add sensor" onPress={openDevices} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
