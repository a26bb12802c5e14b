import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Fix } from '../../journey/point';
import type { Attitude } from '../../sensors/motion/mount';
import type { Feed } from '../../time/feed';
import type { Live } from '../../time/live';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { RADIUS, SPACE, TABULAR } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useLive } from '../state/use-live';
import { useFormat, type Format } from '../wording/format';
import { Scene } from './Scene';
import { useAttitude } from './use-attitude';

const DISCLAIMER = 'Not a flight instrument';
const CAPTION = { variant: 'fine', maxFontSizeMultiplier: 1.3 } as const;

interface Props {
  /** With them it banks in a balanced turn. */
  fixes?: Feed<Fix>;
  style: StyleProp<ViewStyle>;
}

function inWords(attitude: Attitude | null, format: Format): string {
  if (!attitude) return 'No accelerometer';
  function angle(degrees: number, positive: string, negative: string): string {
    const size = `${format.number(Math.abs(degrees))}°`;
    return Math.abs(degrees) < 0.5 ? size : `${size} ${degrees > 0 ? positive : negative}`;
  }
  const { pitchDeg, rollDeg } = attitude;
  return `Pitch ${angle(pitchDeg, 'up', 'down')}, bank ${angle(rollDeg, 'right', 'left')}`;
}

function Captions({ attitude }: { attitude: Live<Attitude | null> }): ReactNode {
  const { ground } = usePalette();
  const format = useFormat();
  const words = useLive(attitude, (now) => inWords(now, format));
  return (
    <View
      accessible
      role="img"
      aria-label={`Aircraft: ${words}. ${DISCLAIMER}`}
      style={styles.captions}
    >
      <Text {...CAPTION} style={TABULAR}>
        {words}
      </Text>
      <Text {...CAPTION} style={[styles.plate, { backgroundColor: ground }]}>
        {DISCLAIMER}
      </Text>
    </View>
  );
}

export function AircraftView({ fixes, style }: Props): ReactNode {
  const [size, onLayout] = useSize();
  const { latest, pose } = useAttitude(fixes);
  const isKnown = useLive(latest, (attitude) => attitude !== null);
  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, !isKnown && styles.faded]}>
        {size && <Scene size={size} pose={pose} />}
      </View>
      <Captions attitude={latest} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
  faded: { opacity: 0.25 },
  captions: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: SPACE.xs },
  plate: { paddingHorizontal: SPACE.s, borderRadius: SPACE.s, overflow: 'hidden' },
});
