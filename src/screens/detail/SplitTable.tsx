import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { roundTo } from '../../journey/rounding';
import type { Split } from '../../journey/splits';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE, TABULAR } from '../design/tokens';
import { useFormat, type Format } from '../wording/format';
import type { Quantity } from '../wording/quantities';

interface Props {
  splits: Split[];
  /** The length of a kilometre, mile or nautical mile. */
  unitM: number;
  asPace: boolean;
  hasAltitude: boolean;
}

interface Column {
  name: string;
  unit: string;
  read: (split: Split) => Quantity;
}

function columnsFor({ unitM, asPace, hasAltitude }: Props, format: Format): Column[] {
  const { distance, speed, height } = format;
  const time = (seconds: number): Quantity => format.duration(Math.round(seconds));
  const end = ({ endM }: Split): Quantity => {
    const count = roundTo(endM / unitM, 1000);
    return { ...distance(endM), ...(Number.isInteger(count) && { figure: format.number(count) }) };
  };
  const pace: Column = {
    name: 'Pace',
    unit: `per ${distance(0).unit}`,
    read: ({ speedMs }) => (speedMs ? time(unitM / speedMs) : speed(null)),
  };
  const rise: Column = { name: 'Rise', unit: height(0).unit, read: ({ riseM }) => height(riseM) };
  return [
    { name: 'To', unit: distance(0).unit, read: end },
    { name: 'Time', unit: 'moving', read: ({ movingS }) => time(movingS) },
    asPace ? pace : { name: 'Speed', unit: speed(0).unit, read: ({ speedMs }) => speed(speedMs) },
    ...(hasAltitude ? [rise] : []),
  ];
}

/** A row for each split, with a bar that is longer the faster it was. */
export function SplitTable(props: Props): ReactNode {
  const { accent } = usePalette();
  const columns = columnsFor(props, useFormat());
  const fastestMs = Math.max(...props.splits.map(({ speedMs }) => speedMs ?? 0));
  return (
    <>
      <View aria-hidden style={styles.row}>
        {columns.map(({ name, unit }, index) => (
          <Text
            key={name}
            variant="fine"
            tone="muted"
            style={index === 0 ? styles.first : styles.cell}
          >
            {`${name}\n${unit}`}
          </Text>
        ))}
        <View style={styles.lane} />
      </View>
      {props.splits.map((split) => (
        <View
          key={split.endM}
          accessible
          role="group"
          aria-label={columns.map(({ name, read }) => `${name} ${read(split).spoken}`).join(', ')}
          style={styles.row}
        >
          {columns.map(({ name, read }, index) => (
            <Text
              key={name}
              variant={index === 0 ? 'caption' : 'note'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={index === 0 ? styles.first : styles.cell}
            >
              {read(split).figure}
            </Text>
          ))}
          <View style={styles.lane}>
            {!!split.speedMs && (
              <View
                style={[
                  styles.bar,
                  { backgroundColor: accent, width: `${(100 * split.speedMs) / fastestMs}%` },
                ]}
              />
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  first: { ...TABULAR, flex: 3 },
  cell: { ...TABULAR, flex: 4, textAlign: 'right' },
  lane: { flex: 4, marginLeft: SPACE.m },
  bar: { height: SPACE.s, borderRadius: SPACE.xs },
});
