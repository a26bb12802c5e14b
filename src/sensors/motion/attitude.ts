import { vec3 } from 'gl-matrix';
import { wrapDegrees } from '../../journey/geodesy';
import type { Fix } from '../../journey/point';
import type { Clock } from '../../time/clock';
import type { Force } from './accelerometer';
import { createManoeuvre } from './manoeuvre';
import { tiltOf, toAircraftAxes, type Attitude, type Mount } from './mount';

const SENSOR_SMOOTHING_MS = 400;
/** Longer, since what GPS implies changes in steps, about once a second. */
const GPS_SMOOTHING_MS = 800;

interface AttitudeEstimator {
  addFix: (fix: Fix) => void;
  next: (force: Force, mount: Mount) => Attitude;
}

/** Smooths by time, not by count, and starts from the first value. Vectors have no ±180° seam. */
function createSmoother(timeConstantMs: number): (force: Force, t: number) => Force {
  const smoothed: Force = [0, 0, 0];
  let lastT = -Infinity;
  return (force, t) => {
    vec3.lerp(smoothed, force, smoothed, Math.exp((lastT - t) / timeConstantMs));
    lastT = t;
    return smoothed;
  };
}

/**
 * An accelerometer takes speeding up for a raised nose, and reads level in a balanced turn.
 * So the attitude is the tilt that it feels, less the tilt that the GPS track accounts for.
 */
export function createAttitudeEstimator(clock: Clock): AttitudeEstimator {
  const manoeuvre = createManoeuvre(clock);
  const smoothFelt = createSmoother(SENSOR_SMOOTHING_MS);
  const smoothImplied = createSmoother(GPS_SMOOTHING_MS);
  return {
    addFix: manoeuvre.add,
    next(force, mount) {
      const now = clock.steadyNow();
      const felt = tiltOf(toAircraftAxes(smoothFelt(force, now), mount));
      const implied = tiltOf(smoothImplied(manoeuvre.force(), now));
      return {
        pitchDeg: Math.max(-90, Math.min(90, felt.pitchDeg - implied.pitchDeg)),
        rollDeg: wrapDegrees(felt.rollDeg - implied.rollDeg),
      };
    },
  };
}
