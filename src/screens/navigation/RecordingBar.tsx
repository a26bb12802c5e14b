import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE, TABULAR, TARGET } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useIsUnderway } from '../state/use-recorder';
import { useFormat } from '../wording/format';
import { useScreens } from './routes';

function Travelled(): ReactNode {
  const format = useFormat();
  const text = useLive(
    useApp().recorder.figures,
    ({ elapsedS, distanceM }) =>
      `${format.duration(elapsedS).text} · ${format.distance(distanceM).text}`,
  );
  return (
    <Text maxFontSizeMultiplier={1.4} variant="caption" style={styles.travelled}>
      {text}
    </Text>
  );
}

/** The way back to Live, from every other screen. */
export function RecordingBar(): ReactNode {
  const { recorder } = useApp();
  const { raised, rule } = usePalette();
  const screens = useScreens();
  const paused = useLive(recorder.activity) === 'paused';
  const cannotSave = useLive(recorder.alerts, (alerts) => alerts.cannotSave);
  if (!useIsUnderway()) return null;
  const tone = cannotSave ? 'warning' : 'accent';
  const status = cannotSave ? 'Not saving' : paused ? 'Paused' : 'Recording';
  return (
    <Touchable
      label={`${status}. Return to Live`}
      onPress={() => screens.navigate('Live', undefined, { pop: true })}
      style={[styles.bar, { backgroundColor: raised, borderColor: rule }]}
    >
      <Icon name={paused ? 'pause-circle' : 'record-circle'} tone={tone} size={20} />
      <Text maxFontSizeMultiplier={1.4} variant="label" tone={tone}>
        {status}
      </Text>
      <Travelled />
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderTopWidth: 1,
  },
  travelled: { ...TABULAR, flex: 1, textAlign: 'right' },
});
