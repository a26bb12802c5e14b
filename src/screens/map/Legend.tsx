import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_LABELS, quantityOf } from '../charts/chart-words';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { useFormat } from '../wording/format';
import { MapText } from './MapText';
import { shadesOf, type Shading } from './shading';

export function Legend({ series, least, greatest }: Shading): ReactNode {
  const format = useFormat();
  const [low, high] = [quantityOf(format, series, least), quantityOf(format, series, greatest)];
  const label = `${CHART_LABELS[series]} colours, from dark at ${low.spoken} to light at ${high.spoken}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.legend}>
      <View style={styles.ends}>
        <MapText>{low.figure}</MapText>
        <MapText>{high.text}</MapText>
      </View>
      <View style={styles.shades}>
        {shadesOf(usePalette()).map((shade) => (
          <View key={shade} style={{ flex: 1, backgroundColor: shade }} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { minWidth: 126 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.s },
  shades: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
