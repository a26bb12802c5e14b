import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Vertex } from '../../journey/line';
import { usePalette } from '../design/theme';
import type { Size } from '../design/use-size';
import { TRACK_DP } from './drawings';
import type { Camera } from './map-view';
import { pointOf } from './viewport';

interface Props {
  line: Vertex[];
  camera: Camera;
  size: Size;
}

/** Shows the track, and holds off gestures, for as long as the map is not drawn. */
export function Sketch({ line, camera, size }: Props): ReactNode {
  const { accent, raised } = usePalette();
  const steps = line.map((vertex, index) => {
    const { x, y } = pointOf(vertex, camera, size);
    const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
    return vertex.segment === line[index - 1]?.segment ? `L${point}` : `M${point}l0 0`;
  });
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: raised }]}>
      <Svg width={size.width} height={size.height}>
        <Path
          d={steps.join('')}
          fill="none"
          stroke={accent}
          strokeWidth={TRACK_DP}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
