import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey } from '../../journey/journey';
import { FittedText } from '../design/FittedText';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useFormat, type Format } from '../wording/format';
import type { Quantity } from '../wording/quantities';

const LEADING = { columns: 2, size: 36 };
const OTHERS = { columns: 3, size: 20 };

function statisticsOf(journey: Journey, format: Format): Record<string, Quantity> {
  const known = (value: number): number | null => (journey.start ? value : null);
  return {
    Distance: format.distance(journey.distanceM),
    Duration: format.duration(journey.durationS),
    'Average speed': format.speed(known(journey.avgSpeedMs)),
    'Top speed': format.speed(known(journey.maxSpeedMs)),
    'Moving time': format.duration(journey.movingS),
    'Elevation gain': format.height(known(journey.elevGainM)),
    Descent: format.height(known(journey.elevLossM)),
    ...(journey.avgHr !== null && {
      'Average heart rate': format.pulse(journey.avgHr),
      'Highest heart rate': format.pulse(journey.maxHr),
    }),
  };
}

export function Statistics({ journey }: { journey: Journey }): ReactNode {
  const [room, onLayout] = useSize();
  const statistics = Object.entries(statisticsOf(journey, useFormat()));
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {room &&
        statistics.map(([name, { text, spoken }], index) => {
          const { columns, size } = index < LEADING.columns ? LEADING : OTHERS;
          const width = Math.floor(room.width / columns);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${name}: ${spoken}`}
              style={{ width }}
            >
              <FittedText size={size} width={width - SPACE.s}>
                {text}
              </FittedText>
              <Text variant="fine" tone="muted">
                {name}
              </Text>
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m },
});
