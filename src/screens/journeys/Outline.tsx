import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { OUTLINE_SIZE } from '../../journey/outline';
import { Icon, type IconName } from '../design/Icon';
import { usePalette } from '../design/theme';
import { RADIUS } from '../design/tokens';

const SIDE = 56;
const MARGIN = OUTLINE_SIZE / 4;
const VIEW_SIDE = OUTLINE_SIZE + 2 * MARGIN;
const VIEW_BOX = [-MARGIN, -MARGIN, VIEW_SIDE, VIEW_SIDE].join(' ');
const LINE_WIDTH = (2.25 * VIEW_SIDE) / SIDE;

/** A track's shape on a tile, or an icon where there is none to draw. */
export function Outline({ path, otherwise }: { path: string; otherwise: IconName }): ReactNode {
  const { raised, accent } = usePalette();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: raised }]}>
      {path === '' ? (
        <Icon name={otherwise} tone="accent" />
      ) : (
        <Svg width={SIDE} height={SIDE} viewBox={VIEW_BOX}>
          <Path
            d={path}
            fill="none"
            stroke={accent}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
