import { vec3 } from 'gl-matrix';
import type { Clock } from '../../time/clock';
import type { Feed } from '../../time/feed';
import type { Force } from './accelerometer';
import { meanOf } from './averages';
import { tiltOf, type Mount } from './mount';

export type CalibrationRefusal = 'notStill' | 'noAccelerometer';

const LISTEN_MS = 2000;
const LEAST_SAMPLES = 5;
/** A steady hand passes. Tilting by more than 3° a second does not. */
const GREATEST_SPREAD_G = 0.03;
/** A steady force that is further than this from 1 g is not gravity alone. */
const GREATEST_EXCESS_G = 0.1;

function isStill(samples: Force[], mean: Force): boolean {
  const squares = samples.reduce((sum, sample) => sum + vec3.squaredDistance(sample, mean), 0);
  const spreadG = Math.sqrt(squares / samples.length);
  return spreadG <= GREATEST_SPREAD_G && Math.abs(vec3.length(mean) - 1) <= GREATEST_EXCESS_G;
}

/** Listens for a moment to learn how the phone sits. */
export async function measureMount(
  forces: Feed<Force>,
  clock: Clock,
): Promise<Mount | CalibrationRefusal> {
  const samples: Force[] = [];
  const stop = forces.subscribe((force) => samples.push(force));
  await new Promise<void>((resolve) => clock.after(LISTEN_MS, () => resolve(stop())));
  if (samples.length < LEAST_SAMPLES) return 'noAccelerometer';
  const mean = meanOf(samples);
  if (!isStill(samples, mean)) return 'notStill';
  const { pitchDeg, rollDeg } = tiltOf(mean);
  return { calibPitch: pitchDeg, calibRoll: rollDeg };
}
