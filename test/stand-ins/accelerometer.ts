import { vec3 } from 'gl-matrix';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../../src/journey/geodesy';
import type { Fix } from '../../src/journey/point';
import {
  GRAVITY_MS2,
  SAMPLE_INTERVAL_MS,
  type Accelerometer,
  type Force,
} from '../../src/sensors/motion/accelerometer';
import { createLive, type WritableLive } from '../../src/time/live';
import { createNoise } from './routes/noise';
import type { WorldTime } from './virtual-time';

type Velocity = Pick<Fix, 'speedMs' | 'headingDeg'>;

/** With all angles at 0 the phone lies face up, with its top edge to the front of the vehicle. */
interface Controls {
  /** Turned clockwise in the vehicle, then its top edge raised, then its right edge lowered. */
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
  shaking: boolean;
  /** A plane or a bike leans into a turn, so that nothing pushes sideways. A car does not. */
  vehicleLeans: boolean;
  available: boolean;
}

export interface SimulatedAccelerometer extends Accelerometer {
  controls: WritableLive<Controls>;
  isRunning: () => boolean;
}

const ORIGIN: Force = [0, 0, 0];
const HISS_G = 0.004;
const SHAKE_G = 0.5;
const noise = createNoise(0, 'accelerometer');

/** To the vehicle's right, front and roof. */
function forceInVehicle(
  from: Velocity | null,
  to: Velocity | null,
  seconds: number,
  leans: boolean,
): Force {
  if (!from || !to || from.speedMs === null || to.speedMs === null || seconds <= 0)
    return [0, 0, 1];
  const turnDeg =
    from.headingDeg === null || to.headingDeg === null
      ? 0
      : wrapDegrees(to.headingDeg - from.headingDeg);
  const ahead = (to.speedMs - from.speedMs) / seconds / GRAVITY_MS2;
  const right = (to.speedMs * turnDeg * RADIANS_PER_DEGREE) / seconds / GRAVITY_MS2;
  return leans ? [0, ahead, Math.hypot(right, 1)] : [right, ahead, 1];
}

function feltByPhone(inVehicle: Force, controls: Controls, sample: number): Force {
  const force: Force = [...inVehicle];
  vec3.rotateZ(force, force, ORIGIN, controls.headingDeg * RADIANS_PER_DEGREE);
  vec3.rotateX(force, force, ORIGIN, -controls.pitchDeg * RADIANS_PER_DEGREE);
  vec3.rotateY(force, force, ORIGIN, -controls.rollDeg * RADIANS_PER_DEGREE);
  const jitter: Force = [noise(3 * sample), noise(3 * sample + 1), noise(3 * sample + 2)];
  vec3.scaleAndAdd(force, force, jitter, controls.shaking ? SHAKE_G : HISS_G);
  return force;
}

/** `fixNow` tells how the vehicle moves at this very moment, or null when it stands. */
export function createSimulatedAccelerometer(
  world: WorldTime,
  fixNow: () => Velocity | null = () => null,
): SimulatedAccelerometer {
  const controls = createLive<Controls>({
    headingDeg: 0,
    pitchDeg: 0,
    rollDeg: 0,
    shaking: false,
    vehicleLeans: true,
    available: true,
  });
  let listeners = 0;
  let samples = 0;

  return {
    controls,
    isRunning: () => listeners > 0,
    isAvailable: () => Promise.resolve(controls.get().available),
    subscribe(listener) {
      let before = { t: world.now(), velocity: fixNow() };
      let cancel = world.after(SAMPLE_INTERVAL_MS, function sample() {
        cancel = world.after(SAMPLE_INTERVAL_MS, sample);
        const { available, vehicleLeans } = controls.get();
        const now = { t: world.now(), velocity: fixNow() };
        const seconds = (now.t - before.t) / 1000;
        const force = forceInVehicle(before.velocity, now.velocity, seconds, vehicleLeans);
        before = now;
        if (available) listener(feltByPhone(force, controls.get(), samples++));
      });
      listeners++;
      return () => {
        listeners--;
        cancel();
      };
    },
  };
}
