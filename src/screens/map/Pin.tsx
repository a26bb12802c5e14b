import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Position } from '../../journey/geodesy';
import type { Tone } from '../design/tokens';
import type { Size } from '../design/use-size';
import { useLive } from '../state/use-live';
import { LONGEST_LABEL_DP } from './labels';
import { MapText } from './MapText';
import type { Steering } from './steering';
import { isInside, pointOf } from './viewport';

export const PinBoard = createContext<{ steering: Steering; pane: Size } | null>(null);

interface Props {
  at: Position;
  /** What a screen reader says. */
  label: string;
  /** The width and height of its shape, which is centred on the position. */
  size: number;
  shape: StyleProp<ViewStyle>;
  caption?: { text: string | null; tone?: Tone; above?: boolean };
  children?: ReactNode;
}

/** A view that follows a place on the map. Words in the map itself would need hosted fonts. */
export function Pin({ at, label, size, shape, caption, children }: Props): ReactNode {
  const { steering, pane } = use(PinBoard)!;
  const { x, y } = pointOf(at, useLive(steering.current), pane);
  if (!isInside({ x, y }, pane)) return null;
  const translateY = caption?.above ? y + size / 2 - pane.height : y - size / 2;
  const transform = [{ translateX: x - LONGEST_LABEL_DP / 2 }, { translateY }];
  const round = { width: size, height: size, borderRadius: size / 2 };
  const maxWidth = Math.min(LONGEST_LABEL_DP, 2 * x, 2 * (pane.width - x));
  return (
    <View style={[styles.pin, caption?.above ? styles.upwards : styles.downwards, { transform }]}>
      <View accessible role="img" aria-label={label} style={[styles.shape, round, shape]}>
        {children}
      </View>
      {!!caption?.text && (
        <MapText aria-hidden tone={caption.tone} style={{ maxWidth }}>
          {caption.text}
        </MapText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: 0,
    width: LONGEST_LABEL_DP,
    alignItems: 'center',
    gap: 1,
    pointerEvents: 'none',
  },
  downwards: { top: 0 },
  upwards: { bottom: 0, flexDirection: 'column-reverse' },
  shape: { alignItems: 'center', justifyContent: 'center' },
});
