import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import { BUCKET_COUNT, type Buckets, type Extremes } from '../../journey/chart-buckets';
import { usePalette } from '../design/theme';
import type { Size } from '../design/use-size';
import { columnsOf, runsOf } from './columns';

/** The graph also leaves a margin as wide as its line. */
const LINE_DP = 2;
/** It draws a point every 2 dp and drops any that lies between, so it is given just those. */
const COLUMN_DP = 2;
const DOT_DP = 6;

interface Props extends Size, Extremes {
  upper: Buckets;
  /** A second line, with the same gaps. */
  lower?: Buckets;
}

/** The only user of react-native-graph. Its line is covered at gaps, and a lone value is a dot. */
export const Plot = memo(function Plot({
  upper,
  lower,
  least,
  greatest,
  width,
  height,
}: Props): ReactNode {
  const { accent, ground } = usePalette();
  const lines = lower ? [upper, lower] : [upper];
  const steps = Math.floor((width - 2 * LINE_DP) / COLUMN_DP);
  // A constant series needs a range to lie in the middle of.
  const y = greatest > least ? { min: least, max: greatest } : { min: least - 1, max: least + 1 };
  // A quarter of a step on, so that the graph's rounding down cannot miss a column.
  const dateOf = (step: number): Date => new Date(4 * Math.min(steps, step + 0.25));
  const range = { x: { min: new Date(0), max: dateOf(steps) }, y };
  const bucketDp = width / BUCKET_COUNT;
  const runs = runsOf(upper);

  function dotAt({ greatest: values }: Buckets, bucket: number): ReactNode {
    const value = values[bucket] ?? null;
    if (value === null) return null;
    const left = (bucket + 0.5) * bucketDp;
    const top = LINE_DP + ((y.max - value) / (y.max - y.min)) * (height - 2 * LINE_DP);
    return <View key={bucket} style={[styles.dot, { left, top, backgroundColor: accent }]} />;
  }

  return (
    <View style={{ width, height }}>
      {lines.map((buckets, index) => (
        <LineGraph
          key={index}
          animated={false}
          points={columnsOf(buckets, steps + 1).map((value, step) => ({
            value,
            date: dateOf(step),
          }))}
          range={range}
          color={accent}
          lineThickness={LINE_DP}
          style={[styles.layer, { width: steps * COLUMN_DP + 2 * LINE_DP }]}
        />
      ))}
      {runs
        .filter(({ isGap, count }) => isGap || count === 1)
        .map(({ first, count }) => (
          <View
            key={first}
            style={[
              styles.layer,
              { left: first * bucketDp, width: count * bucketDp, backgroundColor: ground },
            ]}
          />
        ))}
      {lines.map((buckets) =>
        runs.filter(({ count }) => count === 1).map(({ first }) => dotAt(buckets, first)),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  dot: {
    position: 'absolute',
    width: DOT_DP,
    height: DOT_DP,
    margin: -DOT_DP / 2,
    borderRadius: DOT_DP / 2,
  },
});
