import { Canvas, Group, LinearGradient, vec, Vertices } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { usePalette } from '../design/theme';
import type { Size } from '../design/use-size';
import { Horizon } from './Horizon';
import { FINISHES } from './mesh';
import { project } from './projection';
import { DAY_SCENERY, NIGHT_SCENERY } from './scenery';
import type { Pose } from './use-attitude';

/** The room that the aircraft needs, with a bank of 30°. */
const ROOM_M = { width: 11.6, height: 6 };
/** Skia does not smooth a mesh's edges, so a coarse screen gets a finer picture, shrunk. */
const ZOOM = PixelRatio.get() < 2 ? 2 : 1;

export function Scene({ size, pose }: { size: Size; pose: Pose }): ReactNode {
  const scenery = usePalette().night ? NIGHT_SCENERY : DAY_SCENERY;
  const stops = FINISHES.flatMap((finish) => scenery.shades[finish]);
  const { pitchDeg, rollDeg } = pose;
  const picture = useDerivedValue(() =>
    project({ pitchDeg: pitchDeg.get(), rollDeg: rollDeg.get() }),
  );
  const vertices = useDerivedValue(() => picture.get().vertices);
  const shades = useDerivedValue(() => picture.get().shades);
  const propeller = useDerivedValue(() => picture.get().propeller);

  const [width, height] = [size.width * ZOOM, size.height * ZOOM];
  const scale = Math.min(width / ROOM_M.width, height / ROOM_M.height);
  return (
    <>
      <Horizon size={size} scenery={scenery} />
      <View style={styles.shrunk}>
        <Canvas style={{ width, height }}>
          <Group transform={[{ translateX: width / 2 }, { translateY: height / 2 }, { scale }]}>
            <Vertices vertices={propeller} mode="triangleFan" color={scenery.propeller} />
            <Vertices vertices={vertices} textures={shades}>
              <LinearGradient start={vec(0, 0)} end={vec(stops.length - 1, 0)} colors={stops} />
            </Vertices>
          </Group>
        </Canvas>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shrunk: { position: 'absolute', transformOrigin: 'left top', transform: [{ scale: 1 / ZOOM }] },
});
