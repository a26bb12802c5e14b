import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JourneyView } from '../../logbook/journey-reader';
import { Refusal } from '../../logbook/refusal';
import { Meter } from '../design/Meter';
import { Notice } from '../design/Notice';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { RADIUS, SPACE, TABULAR } from '../design/tokens';
import type { SlowQuery } from '../detail/use-slow-query';
import { explain } from '../wording/failures';
import { useFormat } from '../wording/format';
import { partColour } from './OutcomeMap';

/** The journeys that an edit would leave, or why it cannot be made. */
export function Outcome({ preview }: { preview: SlowQuery<JourneyView[]> }): ReactNode {
  const { value: parts, failure, outdated, fraction, retry } = preview;
  const palette = usePalette();
  const format = useFormat();
  if (failure && !outdated) {
    const actions =
      failure.error instanceof Refusal ? [] : [{ label: 'Try again', onPress: retry }];
    return <Notice title={explain(failure.error)} actions={actions} />;
  }
  return (
    <View aria-busy={outdated} style={[styles.outcome, { backgroundColor: palette.raised }]}>
      {parts?.map(({ journey: { name, distanceM, durationS } }, index) => {
        const [distance, duration] = [format.distance(distanceM), format.duration(durationS)];
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Result: ${name}, ${distance.spoken}, ${duration.spoken}`}
            aria-hidden={outdated}
            style={[styles.part, outdated && styles.unseen]}
          >
            <View style={[styles.swatch, { backgroundColor: partColour(palette, index) }]} />
            <Text variant="note" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" style={TABULAR}>{`${distance.text} · ${duration.text}`}</Text>
          </View>
        );
      })}
      {outdated && (
        <View style={[StyleSheet.absoluteFill, styles.waiting]}>
          <Meter label="Working out the result" fraction={fraction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    minHeight: 44,
    padding: SPACE.m - SPACE.xs,
    gap: SPACE.s,
    borderRadius: RADIUS.control,
  },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  // It keeps its room, so that nothing shifts under a sliding finger.
  unseen: { opacity: 0 },
  swatch: { width: SPACE.m, height: SPACE.xs, borderRadius: 2 },
  name: { flex: 1 },
  waiting: { justifyContent: 'center', padding: SPACE.m },
});
