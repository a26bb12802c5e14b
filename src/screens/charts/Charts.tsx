import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useFormat } from '../wording/format';
import { Chart, GUTTER_DP } from './Chart';
import { chartKindsOf, timeWithin } from './chart-words';
import { CursorSlider, type CursorProps } from './CursorSlider';
import { CursorValue } from './CursorValue';

/** Every chart that has values, on one time axis and under one cursor. */
export function Charts(props: CursorProps): ReactNode {
  const { journey, trace, cursor } = props;
  const format = useFormat();
  const kinds = chartKindsOf(trace);
  if (kinds.length === 0) return null;
  return (
    <View>
      <CursorSlider {...props}>
        <View style={styles.charts}>
          {kinds.map((kind) => (
            <Chart
              key={kind}
              kind={kind}
              charts={trace.charts}
              reading={<CursorValue kind={kind} cursor={cursor} />}
            />
          ))}
        </View>
      </CursorSlider>
      <View aria-hidden style={styles.times}>
        {[trace.span.from, trace.span.to].map((t, index) => (
          <Text key={index} variant="fine" tone="muted">
            {timeWithin(journey, t, format)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: SPACE.m },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACE.s,
    marginRight: GUTTER_DP,
    pointerEvents: 'none',
  },
});
