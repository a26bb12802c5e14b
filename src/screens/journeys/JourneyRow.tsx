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

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  listed: ListedJourney;
  /** Shown at the right. */
  children?: ReactNode;
}

function RowWithFigures(props: Props & { figures: string[] }): ReactNode {
  const { listed, figures, children, ...pressable } = props;
  const format = useFormat();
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
        <Text variant="label" numberOfLines={2}>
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

function RecordingRow(props: Props): ReactNode {
  const { figures } = useApp().recorder;
  const format = useFormat();
  const duration = useLive(figures, ({ elapsedS }) => format.duration(elapsedS).text);
  const distance = useLive(figures, ({ distanceM }) => format.distance(distanceM).text);
  return <RowWithFigures {...props} figures={[duration, distance]} />;
}

export function JourneyRow(props: Props): ReactNode {
  const format = useFormat();
  const { journey, summarised } = props.listed;
  if (journey.state === 'recording') return <RecordingRow {...props} />;
  const figures = summarised
    ? [format.roughDuration(journey.durationS), format.distance(journey.distanceM).text]
    : ['Working out figures…'];
  return <RowWithFigures {...props} figures={figures} />;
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
