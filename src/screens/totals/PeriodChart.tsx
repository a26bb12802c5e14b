import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { TARGET } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useFormat } from '../wording/format';
import { Bar, BAR_HEIGHT } from './Bar';
import type { Timeline } from './use-totals';
import { barFigure, periodName, shortPeriodName, spokenTally, type Measure } from './wording';

const FEWEST_BARS = 6;
const MOST_BARS = 12;

interface Props {
  timeline: Timeline;
  measure: Measure;
}

/** A page of as many bars as a thumb can hit. The first page ends with the chosen period. */
export function PeriodChart({ timeline, measure }: Props): ReactNode {
  const { period, earliest, latest, chosen, tallyAt, choose } = timeline;
  const format = useFormat();
  const [size, onLayout] = useSize();
  const barCount = size ? Math.min(MOST_BARS, Math.floor(size.width / TARGET)) : FEWEST_BARS;
  const [pageEnd, setPageEnd] = useState(chosen);
  const last = Math.min(pageEnd, chosen + barCount - 1);
  const first = last - barCount + 1;
  const tallies = Array.from({ length: barCount }, (_, index) => tallyAt(first + index));
  const greatest = Math.max(1, ...tallies.map((tally) => tally[measure]));

  function turnTo(number: number): void {
    setPageEnd(number);
    choose(number);
  }

  return (
    <View onLayout={onLayout}>
      <View role="radiogroup" aria-label={`Totals by ${period}`} style={styles.bars}>
        {size &&
          tallies.map((tally, index) => {
            const number = first + index;
            return (
              <Bar
                key={number}
                name={shortPeriodName(format, period, number)}
                figure={tally.count > 0 ? barFigure(format, tally, measure) : null}
                spokenLabel={`${periodName(format, period, number)}: ${spokenTally(format, tally)}`}
                share={tally[measure] / greatest}
                chosen={number === chosen}
                onChoose={() => choose(number)}
              />
            );
          })}
      </View>
      <View style={styles.pager}>
        <IconButton
          label={`Earlier ${period}s`}
          icon="chevron-left"
          disabled={first <= earliest}
          onPress={() => turnTo(first - 1)}
        />
        <Text variant="note" tone="muted" style={styles.range}>
          {size && periodName(format, period, first, last)}
        </Text>
        <IconButton
          label={`Later ${period}s`}
          icon="chevron-right"
          disabled={last >= latest}
          onPress={() => turnTo(Math.min(latest, last + barCount))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: BAR_HEIGHT, flexDirection: 'row' },
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1, textAlign: 'center' },
});
