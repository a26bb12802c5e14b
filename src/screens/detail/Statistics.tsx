import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey } from '../../journey/journey';
import { FittedText } from '../design/FittedText';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useFormat, type Format } from '../wording/format';
import { DASH, type Quantity } from '../wording/quantities';

const LEADING = { columns: 2, size: 36 };
const OTHERS = { columns: 3, size: 22 };
const UNIT_LETTER_DP = 10;

interface Props {
  journey: Journey;
  hasAltitude: boolean;
}

function statisticsOf({ journey, hasAltitude }: Props, format: Format): Record<string, Quantity> {
  const speed = (speedMs: number): Quantity => format.speed(journey.start && speedMs);
  const climb = (metres: number): Quantity => format.height(hasAltitude ? metres : null);
  return {
    Distance: format.distance(journey.distanceM),
    Duration: format.duration(journey.durationS),
    'Average speed': speed(journey.avgSpeedMs),
    'Top speed': speed(journey.maxSpeedMs),
    'Moving time': format.duration(journey.movingS),
    'Elevation gain': climb(journey.elevGainM),
    Descent: climb(journey.elevLossM),
    ...(journey.avgHr !== null && {
      'Average heart rate': format.pulse(journey.avgHr),
      'Highest heart rate': format.pulse(journey.maxHr),
    }),
  };
}

export function Statistics(props: Props): ReactNode {
  const [room, onLayout] = useSize();
  const statistics = Object.entries(statisticsOf(props, useFormat()));
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {room &&
        statistics.map(([name, { figure, unit, spoken }], index) => {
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
              <View style={styles.quantity}>
                <FittedText size={size} width={width - SPACE.s - unit.length * UNIT_LETTER_DP}>
                  {figure}
                </FittedText>
                <Text variant="caption" tone="muted" allowFontScaling={false}>
                  {figure !== DASH && unit}
                </Text>
              </View>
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
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
