import { createMotion } from '../../../src/sensors/motion/motion';
import { createClock } from '../../../src/time/clock';
import { createLive, patchLive } from '../../../src/time/live';
import { createSimulatedAccelerometer } from '../../stand-ins/accelerometer';
import { createVirtualTime } from '../../stand-ins/virtual-time';

/** A phone in a vehicle whose speed and heading are a function of seconds. */
export function createCockpit(velocityAt = () => null) {
  const time = createVirtualTime(0);
  const clock = createClock(time.phone);
  const velocityNow = () => velocityAt(time.world.now() / 1000);
  const accelerometer = createSimulatedAccelerometer(time.world, velocityNow);
  const stored = createLive({ calibPitch: 0, calibRoll: 0 });
  const settings = { get: stored.get, update: async (patch) => patchLive(stored, patch) };
  const motion = createMotion({ accelerometer, clock, settings });
  return {
    time,
    clock,
    accelerometer,
    settings,
    motion,
    velocityNow,
    set: (controls) => patchLive(accelerometer.controls, controls),
    calibrate() {
      const outcome = motion.calibrate();
      time.advance(2000);
      return outcome;
    },
  };
}

export function listenTo(feed) {
  const heard = [];
  feed.subscribe((value) => heard.push(value));
  return heard;
}
