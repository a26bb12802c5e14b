import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { wrapDegrees } from '../../journey/geodesy';
import type { Fix } from '../../journey/point';
import { SAMPLE_INTERVAL_MS } from '../../sensors/motion/accelerometer';
import type { Attitude } from '../../sensors/motion/mount';
import type { Feed } from '../../time/feed';
import { createLive, type Live } from '../../time/live';
import { useApp } from '../state/app-context';

const LEVEL: Attitude = { pitchDeg: 0, rollDeg: 0 };
/** Longer than a sample lasts, so that a late one does not make the aircraft halt. */
const GLIDE = { duration: 1.5 * SAMPLE_INTERVAL_MS, easing: Easing.linear };
/** Less moves a wing tip by under a dp. So in steady flight nothing is drawn at all. */
const LEAST_CHANGE_DEG = 0.2;

export type Pose = Record<keyof Attitude, SharedValue<number>>;

/**
 * Follows the attitude while the screen has the focus, and renders nothing. `latest` is null without
 * an accelerometer, and `pose` glides after it on the UI thread.
 */
export function useAttitude(fixes?: Feed<Fix>): { latest: Live<Attitude | null>; pose: Pose } {
  const { motion } = useApp();
  const [latest] = useState(() => createLive<Attitude | null>(LEVEL));
  const pitchDeg = useSharedValue(0);
  const rollDeg = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      let aim = latest.get() ?? LEVEL;
      function glideTo(next: Attitude): void {
        // The short way round, also when the roll passes 180°.
        const turnDeg = wrapDegrees(next.rollDeg - aim.rollDeg);
        if (Math.hypot(turnDeg, next.pitchDeg - aim.pitchDeg) < LEAST_CHANGE_DEG) return;
        aim = { pitchDeg: next.pitchDeg, rollDeg: aim.rollDeg + turnDeg };
        pitchDeg.set(withTiming(aim.pitchDeg, GLIDE));
        rollDeg.set(withTiming(aim.rollDeg, GLIDE));
      }
      return motion.attitude(fixes).subscribe((attitude) => {
        latest.set(attitude);
        if (attitude) glideTo(attitude);
      });
    }, [motion, fixes, latest, pitchDeg, rollDeg]),
  );

  return { latest, pose: { pitchDeg, rollDeg } };
}
