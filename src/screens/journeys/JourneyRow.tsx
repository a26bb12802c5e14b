import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { ListedJourney } from '../../logbook/journey-list';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { SPACE, TABULAR } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';
import { Outline } from './Outline';

const STATES = {
  saved: null,
  recording: { word: 'Recording', tone: 'accent' },
  interrupted: { word: 'Interrupted', tone: 'caution' },
} as const;

/** The duration and distance in words. Those of the recording come from the recorder. */
function useFigures({ journey, summarised }: ListedJourney): string[] {
  const { figures } = useApp().recorder;
  const format = useFormat();
  const recording = journey.state === 'recording';
  const duration = useLive(figures, ({ elapsedS }) =>
    recording ? format.duration(elapsedS).text : format.roughDuration(journey.durationS),
  );
  const distance = useLive(
    figures,
    (live) => format.distance((recording ? live : journey).distanceM).text,
  );
  return recording || summarised ? [duration, distance] : ['Working out figures…'];
}

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  listed: ListedJourney;
  /** Shown at the right. */
  children?: ReactNode;
}

export function JourneyRow({ listed, children, ...pressable }: Props): ReactNode {
  const format = useFormat();
  const figures = useFigures(listed);
  const { name, mode, state, startedAt, utcOffsetMin } = listed.journey;
  const started = [format.day(startedAt, utcOffsetMin), format.time(startedAt, utcOffsetMin)];
  const status = STATES[state];
  const spoken = [name, ...started, MODE_LABELS[mode], ...figures, ...(status ? [state] : [])];
  const missing = listed.summarised ? 'map-marker-off-outline' : 'timer-sand';
  return (
    <Touchable label={spoken.join(', ')} style={styles.row} {...pressable}>
      {state === 'recording' ? (
        <Outline path="" otherwise="record-circle" />
      ) : (
        <Outline path={listed.outline} otherwise={missing} />
      )}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="note" tone="muted">
          {started.join(' · ')}
        </Text>
        <View style={styles.figures}>
          <Icon name={MODE_ICONS[mode]} tone="muted" size={18} />
          <Text variant="caption" style={TABULAR}>
            {figures.join(' · ')}
          </Text>
          {status && (
            <Text variant="caption" tone={status.tone}>
              {status.word}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  words: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
