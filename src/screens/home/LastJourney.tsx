import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey } from '../../journey/journey';
import type { Logbook } from '../../logbook/logbook';
import { Button } from '../design/Button';
import { Notice } from '../design/Notice';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useQuery } from '../state/use-query';
import { useRecorder } from '../state/use-recorder';
import { useStart } from '../state/use-start';
import { useFormat } from '../wording/format';
import { Emblem } from './Emblem';

const APP_MARK = 'M28 84H67a17.5 17.5 0 0 0 0-35H33a17.5 17.5 0 0 1 0-35L76 14';

async function lastJourney(
  { journeys }: Logbook,
  interruptedId: string | null,
): Promise<{ journey: Journey | null; outline: string }> {
  const [latest] = await journeys.list({ limit: 1 });
  const id = interruptedId ?? latest?.journey.id;
  return {
    journey: id === undefined ? null : await journeys.get(id),
    outline: latest?.outline || APP_MARK,
  };
}

/** Offers to continue the journey that was cut off, or else the latest one. */
export function LastJourney(): ReactNode {
  const { recorder } = useApp();
  const format = useFormat();
  const screens = useScreens();
  const start = useStart();
  const interruptedId = useRecorder(({ context }) => context.interruptedId);
  const { value } = useQuery(
    useCallback((logbook) => lastJourney(logbook, interruptedId), [interruptedId]),
  );
  if (!value) return null;
  const { journey, outline } = value;
  if (!journey) {
    return (
      <Emblem outline={outline}>
        <Text tone="muted" style={styles.welcome}>
          Choose how you travel, and tap Start.
        </Text>
      </Emblem>
    );
  }

  const { id, name, untrimmed } = journey;
  const travelled = `${format.distance(journey.distanceM).text} in ${format.roughDuration(journey.durationS)}`;
  const open = (): void => screens.navigate('Detail', { id });
  const continuing = untrimmed
    ? []
    : [{ label: 'Continue', onPress: (): void => start({ continueId: id }) }];

  if (id === interruptedId) {
    const others = [
      { label: 'View', onPress: open },
      { label: 'Dismiss', onPress: recorder.dismissInterrupted },
    ];
    return (
      <Notice
        title="Your recording was interrupted"
        detail={`It is saved up to that moment: ${travelled}.`}
        actions={[...continuing, ...others]}
      />
    );
  }
  return (
    <Emblem outline={outline}>
      <View style={styles.row}>
        <Touchable
          label={`Last journey: ${name}, ${travelled}`}
          onPress={open}
          style={styles.words}
        >
          <Text variant="caption" tone="muted">
            Last journey · {format.day(journey.startedAt, journey.utcOffsetMin)}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="note" tone="muted">
            {travelled}
          </Text>
        </Touchable>
        {continuing.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </Emblem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  welcome: { textAlign: 'center' },
});
