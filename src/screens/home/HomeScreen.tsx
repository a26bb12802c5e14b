import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../design/Page';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useScreens } from '../navigation/routes';
import { useRecorder } from '../state/use-recorder';
import { useSetting } from '../state/use-setting';
import { useStart } from '../state/use-start';
import { HomeNotices } from './HomeNotices';
import { LastJourney } from './LastJourney';
import { ModePicker } from './ModePicker';
import { SensorChips } from './SensorChips';
import { StartButton } from './StartButton';

/** Start never scrolls away, whatever else has to be said. */
export function HomeScreen(): ReactNode {
  const screens = useScreens();
  const start = useStart();
  const [mode, setMode] = useSetting('lastMode');
  const modeUnderway = useRecorder(({ context }) => context.underway?.mode);
  const [size, onLayout] = useSize();
  const landscape = size !== null && size.width > size.height;
  return (
    <View onLayout={onLayout} style={[styles.screen, landscape && styles.sideBySide]}>
      <Page title="Record">
        <HomeNotices />
        <SensorChips />
        {!modeUnderway && <LastJourney />}
        <View style={styles.modes}>
          <ModePicker chosen={modeUnderway ?? mode} onChoose={setMode} disabled={!!modeUnderway} />
        </View>
      </Page>
      <View style={styles.start}>
        {modeUnderway ? (
          <StartButton label="Live" onPress={() => screens.navigate('Live')} />
        ) : (
          <StartButton label="Start" onPress={() => start({ mode })} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  modes: { marginTop: 'auto' },
  start: { justifyContent: 'center', padding: SPACE.l, paddingTop: SPACE.s },
});
