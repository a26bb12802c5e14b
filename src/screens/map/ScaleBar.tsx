import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Live } from '../../time/live';
import { usePalette } from '../design/theme';
import { useLive } from '../state/use-live';
import { useSetting } from '../state/use-setting';
import { useFormat } from '../wording/format';
import { scaleAt } from './grid';
import type { Camera } from './map-view';
import { MapText } from './MapText';

export function ScaleBar({ camera }: { camera: Live<Camera> }): ReactNode {
  const [units] = useSetting('units');
  const { count, unit, lengthDp } = scaleAt(useLive(camera), units);
  const figure = useFormat().number(count, count < 1 ? 1 : 0);
  return (
    <View accessible role="img" aria-label={`Scale: ${figure} ${unit.name}`} style={styles.scale}>
      <MapText>{`${figure} ${unit.symbol}`}</MapText>
      <View style={[styles.bar, { width: lengthDp, borderColor: usePalette().ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: 'flex-start' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
