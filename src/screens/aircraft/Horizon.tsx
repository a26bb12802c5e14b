import { Canvas, LinearGradient, Points, Rect, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Size } from '../design/use-size';
import type { Scenery } from './scenery';

const SKY_SHARE = 0.42;
const FIELD_EDGES = [1, 2, 3, 4, 5, 6];

/** The sky, and fields that narrow towards the horizon. On a canvas of its own, it is drawn once. */
export function Horizon({ size, scenery }: { size: Size; scenery: Scenery }): ReactNode {
  const { width, height } = size;
  const skyHeight = height * SKY_SHARE;
  const landHeight = height - skyHeight;
  const lineEnds = FIELD_EDGES.flatMap((edge) => {
    const across = skyHeight + landHeight / 1.6 ** edge;
    const along = [-1, 1].flatMap((side) => [
      vec(width / 2, skyHeight),
      vec(width / 2 + side * (edge - 0.5) * height, height),
    ]);
    return [vec(0, across), vec(width, across), ...along];
  });
  return (
    <Canvas style={{ position: 'absolute', ...size }}>
      <Rect x={0} y={0} width={width} height={height}>
        <LinearGradient start={vec(0, 0)} end={vec(0, skyHeight)} colors={scenery.sky} />
      </Rect>
      <Rect x={0} y={skyHeight} width={width} height={landHeight}>
        <LinearGradient start={vec(0, skyHeight)} end={vec(0, height)} colors={scenery.land} />
      </Rect>
      <Points points={lineEnds} mode="lines" strokeWidth={1}>
        <LinearGradient
          start={vec(0, skyHeight)}
          end={vec(0, height)}
          colors={scenery.fieldEdges}
        />
      </Points>
    </Canvas>
  );
}
