import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Position } from '../../journey/geodesy';
import type { Live } from '../../time/live';
import type { Tone } from '../design/tokens';
import type { Size } from '../design/use-size';
import { useLive } from '../state/use-live';
import type { Camera } from './map-view';
import { MapText } from './MapText';
import { isInside, pointOf } from './viewport';

export const PinBoard = createContext<{ camera: Live<Camera>; size: Size } | null>(null);

const CAPTION_WIDTH = 128;

interface Props {
  at: Position;
  /** What a screen reader says. */
  label: string;
  /** The width and height of its shape, which is centred on the position. */
  size: number;
  shape: StyleProp<ViewStyle>;
  caption?: string | null;
  captionTone?: Tone;
  children?: ReactNode;
}

/** A view that follows a place on the map. Words in the map itself would need hosted fonts. */
export function Pin({ at, label, size, shape, caption, captionTone, children }: Props): ReactNode {
  const board = use(PinBoard)!;
  const point = pointOf(at, useLive(board.camera), board.size);
  if (!isInside(point, board.size)) return null;
  const transform = [
    { translateX: point.x - CAPTION_WIDTH / 2 },
    { translateY: point.y - size / 2 },
  ];
  const maxWidth = Math.min(CAPTION_WIDTH, 2 * point.x, 2 * (board.size.width - point.x));
  return (
    <View style={[styles.pin, { transform }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.shape, { width: size, height: size, borderRadius: size / 2 }, shape]}
      >
        {children}
      </View>
      {!!caption && (
        <MapText aria-hidden tone={captionTone} style={{ maxWidth }}>
          {caption}
        </MapText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    gap: 1,
    pointerEvents: 'none',
  },
  shape: { alignItems: 'center', justifyContent: 'center' },
});
