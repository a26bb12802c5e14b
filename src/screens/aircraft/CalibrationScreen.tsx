import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalibrationRefusal } from '../../sensors/motion/calibration';
import { Button } from '../design/Button';
import { Page } from '../design/Page';
import { Row } from '../design/Row';
import { Text } from '../design/Text';
import { SPACE, type Tone } from '../design/tokens';
import { useAnnouncement } from '../design/use-announcement';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useLive } from '../state/use-live';
import { AircraftView } from './AircraftView';

type Outcome = 'calibrated' | 'reset' | CalibrationRefusal;

const OUTCOMES: Record<Outcome, { tone: Tone; words: string }> = {
  calibrated: { tone: 'ink', words: 'Calibrated. This now counts as level.' },
  reset: { tone: 'ink', words: 'Reset. Lying face up counts as level.' },
  notStill: { tone: 'caution', words: 'The phone was not still. Try again.' },
  noAccelerometer: { tone: 'caution', words: 'The phone gave no motion readings.' },
};

export function CalibrationScreen(): ReactNode {
  const { motion, logbook } = useApp();
  const attempt = useAttempt();
  const [measuring, setMeasuring] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const isCalibrated = useLive(
    logbook.settings,
    (now) => now.calibPitch !== 0 || now.calibRoll !== 0,
  );

  function calibrate(): void {
    setOutcome(undefined);
    setMeasuring(true);
    attempt(
      motion
        .calibrate()
        .then(setOutcome)
        .finally(() => setMeasuring(false)),
    );
  }

  function reset(): void {
    attempt(
      logbook.settings.update({ calibPitch: 0, calibRoll: 0 }).then(() => setOutcome('reset')),
    );
  }

  useAnnouncement(outcome && OUTCOMES[outcome].words);
  const footer = (
    <>
      {outcome && (
        <Text role="alert" variant="label" tone={OUTCOMES[outcome].tone}>
          {OUTCOMES[outcome].words}
        </Text>
      )}
      <View style={styles.buttons}>
        {isCalibrated && <Button label="Reset" disabled={measuring} onPress={reset} />}
        <Button
          kind="filled"
          label={measuring ? 'Keep it still…' : 'Calibrate'}
          disabled={measuring}
          onPress={calibrate}
          style={styles.calibrate}
        />
      </View>
    </>
  );
  return (
    <Page title="Plane calibration" footer={footer}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <AircraftView style={styles.aircraft} />
        </View>
        <View style={styles.column}>
          <Row icon="spirit-level" title="Park on level ground" detail="Leave the engine off." />
          <Row
            icon="cellphone"
            title="Put the phone in its place"
            detail="Flat with its top edge to the nose, or upright with its back to the nose."
          />
          <Row
            icon="gesture-tap"
            title="Tap Calibrate"
            detail="It takes two seconds. Only pitch and roll are stored, so the heading does not matter."
          />
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  // Side by side where both fit, as in landscape.
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  column: { flexGrow: 1, flexBasis: 220, gap: SPACE.m },
  aircraft: { width: '100%', aspectRatio: 1.5 },
  buttons: { flexDirection: 'row', gap: SPACE.s },
  calibrate: { flex: 1 },
});
