import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PeriodTotal } from '../../journey/tally';
import { Row } from '../design/Row';
import { Section } from '../design/Section';
import { Text } from '../design/Text';
import { TABULAR } from '../design/tokens';
import { useFormat } from '../wording/format';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';
import { spokenTally, timeAndCount, type Measure } from './wording';

interface Props {
  totals: PeriodTotal[];
  orderBy: Measure;
}

export function ModeTotals({ totals, orderBy }: Props): ReactNode {
  const format = useFormat();
  const greatestFirst = [...totals].sort((a, b) => b[orderBy] - a[orderBy]);
  return (
    <Section title="By mode">
      {greatestFirst.map(({ mode, ...tally }) => (
        <View
          key={mode}
          accessible
          role="group"
          aria-label={`${MODE_LABELS[mode]}: ${spokenTally(format, tally)}`}
        >
          <Row
            icon={MODE_ICONS[mode]}
            title={MODE_LABELS[mode]}
            detail={timeAndCount(format, tally)}
          >
            <Text variant="label" style={TABULAR}>
              {format.distance(tally.distanceM).text}
            </Text>
          </Row>
        </View>
      ))}
    </Section>
  );
}
