import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tally } from '../../journey/tally';
import { Text } from '../design/Text';
import { useFormat } from '../wording/format';
import { spokenTally, timeAndCount } from './wording';

export function PeriodFigures({ name, tally }: { name: string; tally: Tally }): ReactNode {
  const format = useFormat();
  return (
    <View accessible role="group" aria-label={`Total for ${name}: ${spokenTally(format, tally)}`}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="figure">{format.distance(tally.distanceM).text}</Text>
      <Text variant="label">{tally.count > 0 ? timeAndCount(format, tally) : 'No journeys'}</Text>
    </View>
  );
}
