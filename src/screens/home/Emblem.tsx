import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { OUTLINE_SIZE } from '../../journey/outline';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';

const SIDES = { least: 56, greatest: 176 };
const MARGIN = 12;
const VIEW_SIDE = OUTLINE_SIZE + 2 * MARGIN;

/** An outline from its ring to its square, in whatever height is left over above the children. */
export function Emblem({ outline, children }: { outline: string; children: ReactNode }): ReactNode {
  const { accent, ink, ground } = usePalette();
  const [room, onLayout] = useSize();
  const side = Math.min(SIDES.greatest, room?.height ?? 0);
  const dp = VIEW_SIDE / side;
  const numbers = outline.match(/[\d.]+/g)!.map(Number);
  const [startX, startY] = numbers;
  const [endX, endY] = numbers.slice(-2).map((centre) => centre - 5 * dp);
  return (
    <View style={styles.emblem}>
      <View aria-hidden onLayout={onLayout} style={styles.room}>
        {side >= SIDES.least && (
          <Svg
            width={side}
            height={side}
            viewBox={[-MARGIN, -MARGIN, VIEW_SIDE, VIEW_SIDE].join(' ')}
            style={styles.drawing}
          >
            <Path
              d={outline}
              fill="none"
              stroke={accent}
              strokeWidth={4 * dp}
              strokeLinejoin="round"
            />
            <Circle
              cx={startX}
              cy={startY}
              r={5 * dp}
              fill={ground}
              stroke={ink}
              strokeWidth={3 * dp}
            />
            <Rect x={endX} y={endY} width={10 * dp} height={10 * dp} fill={ink} />
          </Svg>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { flexGrow: 1, gap: SPACE.s },
  room: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, or it would hold open the room that it was measured by.
  drawing: { position: 'absolute' },
});
