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

/** With less height than this the screen scrolls, so the modes come first. */
const ROOM_FOR_ALL = 640;

/** Start never scrolls away, whatever else has to be said. */
export function HomeScreen(): ReactNode {
  const screens = useScreens();
  const start = useStart();
  const [mode, setMode] = useSetting('lastMode');
  const modeUnderway = useRecorder(({ context }) => context.underway?.mode);
  const [size, onLayout] = useSize();
  const landscape = size !== null && size.width > size.height;
  const short = size !== null && size.height < ROOM_FOR_ALL;
  const interrupted = useRecorder(({ context }) => context.interruptedId !== null);
  const modePicker = (
    <ModePicker chosen={modeUnderway ?? mode} onChoose={setMode} disabled={!!modeUnderway} />
  );
  return (
    <View onLayout={onLayout} style={[styles.screen, landscape && styles.sideBySide]}>
      <Page title="Record">
        <HomeNotices />
        {interrupted && <LastJourney />}
        {short && modePicker}
        <SensorChips />
        <View style={styles.middle}>{!modeUnderway && !interrupted && <LastJourney />}</View>
        {!short && modePicker}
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
  middle: { flexGrow: 1 },
  start: { justifyContent: 'center', padding: SPACE.m, paddingTop: SPACE.s },
});
