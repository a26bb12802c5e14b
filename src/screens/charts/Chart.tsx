import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { extremesOf } from '../../journey/chart-buckets';
import type { Overview } from '../../journey/overview';
import { FittedText } from '../design/FittedText';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useFormat } from '../wording/format';
import { CHART_LABELS, quantityOf, type ChartKind } from './chart-words';
import { Plot } from './Plot';

/** At the right of every time axis, for the least and greatest values. */
export const GUTTER_DP = 44;
const PLOT_HEIGHT = 72;

interface Props {
  kind: ChartKind;
  charts: Overview['charts'];
  /** Stands across from the title. */
  reading?: ReactNode;
  /** Lies over the plot. */
  children?: ReactNode;
}

export function Chart({ kind, charts, reading, children }: Props): ReactNode {
  const format = useFormat();
  const [size, onLayout] = useSize();
  const upper = charts[kind]!;
  const lower = kind === 'bp' ? charts.diastolic : undefined;
  const extremes = extremesOf(upper, lower ?? upper);
  const low = quantityOf(format, kind, extremes.least);
  const high = quantityOf(format, kind, extremes.greatest);
  const isLevel = extremes.least === extremes.greatest;
  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text variant="caption">
          {CHART_LABELS[kind]}{' '}
          <Text variant="fine" tone="muted">
            {high.unit}
          </Text>
        </Text>
        {reading}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${CHART_LABELS[kind]} chart, from ${low.spoken} to ${high.spoken}`}
        style={styles.row}
      >
        <View style={[styles.frame, { borderColor: usePalette().rule }]}>
          <View onLayout={onLayout} style={styles.plot}>
            {size && <Plot upper={upper} lower={lower} {...extremes} {...size} />}
            {children}
          </View>
        </View>
        <View style={[styles.gutter, isLevel && styles.level]}>
          {(isLevel ? [high] : [high, low]).map(({ figure }, index) => (
            <FittedText
              key={index}
              size={12}
              width={GUTTER_DP - SPACE.xs}
              weight="medium"
              tone="muted"
            >
              {figure}
            </FittedText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: { flexDirection: 'row' },
  frame: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  plot: { height: PLOT_HEIGHT },
  gutter: { width: GUTTER_DP, alignItems: 'flex-end', justifyContent: 'space-between' },
  level: { justifyContent: 'center' },
});
