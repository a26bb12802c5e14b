import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../design/Meter';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { Control } from './Control';

/** It takes the place of the figures, well away from Stop, so a double tap never ends a journey. */
export function StopQuestion({
  saving,
  targetHeight,
}: {
  saving: boolean;
  targetHeight: number;
}): ReactNode {
  const { recorder } = useApp();
  const attempt = useAttempt();
  return (
    <View style={styles.question}>
      <Text role="heading" variant="headline" style={styles.title}>
        {saving ? 'Saving…' : 'End this journey?'}
      </Text>
      {saving ? (
        <Meter label="Saving" fraction={recorder.saving} />
      ) : (
        <View style={{ height: targetHeight }}>
          <Control
            label="Stop and save"
            icon="check"
            filled
            onPress={() => attempt(recorder.stop())}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, justifyContent: 'center', gap: SPACE.l, paddingHorizontal: SPACE.s },
  title: { textAlign: 'center' },
});
