import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Mode } from '../../journey/journey';
import { IconButton } from '../design/IconButton';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import type { ScreenProps } from '../navigation/routes';
import { useRecorder } from '../state/use-recorder';
import { Banner } from './Banner';
import { Control } from './Control';
import { Controls } from './Controls';
import { Figures } from './Figures';
import { StatusStrip } from './StatusStrip';
import { StopQuestion } from './StopQuestion';

function Dashboard({ mode, onLeave }: { mode: Mode; onLeave: () => void }): ReactNode {
  const { top } = useSafeAreaInsets();
  const saving = useRecorder((state) => state.matches('saving'));
  const [asking, setAsking] = useState(false);
  const [size, onLayout] = useSize();
  const landscape = size !== null && size.width > size.height;
  const targetHeight = mode === 'motorbike' ? 96 : 76;

  return (
    <View onLayout={onLayout} style={[styles.fill, { marginTop: top }, landscape && styles.row]}>
      <View style={styles.fill}>
        <View style={styles.top}>
          <IconButton
            label="Leave Live and keep recording"
            icon="chevron-left"
            tone="muted"
            onPress={onLeave}
            style={styles.leave}
          />
          <View style={styles.fill}>
            <StatusStrip />
            <Banner />
          </View>
        </View>
        <View style={styles.middle}>
          {asking || saving ? (
            <StopQuestion saving={saving} targetHeight={targetHeight} />
          ) : (
            <Figures mode={mode} landscape={landscape} />
          )}
        </View>
      </View>
      <View
        style={[
          styles.controls,
          landscape ? styles.controlColumn : [styles.row, { height: targetHeight }],
        ]}
      >
        {!saving &&
          (asking ? (
            <Control label="Keep recording" icon="undo" onPress={() => setAsking(false)} />
          ) : (
            <Controls onStop={() => setAsking(true)} />
          ))}
      </View>
    </View>
  );
}

export function LiveScreen({ navigation }: ScreenProps<'Live'>): ReactNode {
  const mode = useRecorder(({ context }) => context.underway?.mode);
  const savedId = useRecorder(({ context }) => context.saved?.id);
  useEffect(() => {
    if (savedId) navigation.replace('Detail', { id: savedId });
  }, [navigation, savedId]);
  return mode && <Dashboard mode={mode} onLeave={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  top: { flexDirection: 'row', paddingRight: SPACE.m },
  leave: { height: 'auto', justifyContent: 'flex-start', paddingTop: SPACE.s },
  middle: { flex: 1, paddingHorizontal: SPACE.s },
  controls: { gap: SPACE.s, marginHorizontal: SPACE.m, marginVertical: SPACE.s },
  controlColumn: { width: 104, marginLeft: 0 },
});
