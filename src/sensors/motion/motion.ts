import type { Fix } from '../../journey/point';
import type { Measurement } from '../../journey/reading';
import type { Clock } from '../../time/clock';
import { cancelAll, createFeed, type Feed } from '../../time/feed';
import type { Accelerometer } from './accelerometer';
import { createAttitudeEstimator } from './attitude';
import { averagesOf } from './averages';
import { measureMount, type CalibrationRefusal } from './calibration';
import type { Attitude, Mount } from './mount';

/** The accelerometer runs only while a feed has a listener or a calibration is under way. */
export interface Motion {
  /** One `accel` measurement a second, along the phone's own axes. */
  averages: Feed<Measurement>;
  /** A value with each sample, or a single null when the phone has no accelerometer. */
  attitude: (fixes?: Feed<Fix>) => Feed<Attitude | null>;
  /** Takes the way the phone sits as level. It rejects when that could not be stored. */
  calibrate: () => Promise<'calibrated' | CalibrationRefusal>;
}

interface Surroundings {
  accelerometer: Accelerometer;
  clock: Clock;
  settings: { get: () => Mount; update: (mount: Mount) => Promise<void> };
}

export function createMotion({ accelerometer, clock, settings }: Surroundings): Motion {
  return {
    averages: averagesOf(accelerometer, clock),

    attitude: (fixes = createFeed<Fix>()) => ({
      subscribe(listener) {
        const estimator = createAttitudeEstimator(clock);
        const attitudes = createFeed<Attitude | null>();
        void accelerometer.isAvailable().then((available) => {
          if (!available) attitudes.emit(null);
        });
        return cancelAll([
          attitudes.subscribe(listener),
          fixes.subscribe(estimator.addFix),
          accelerometer.subscribe((force) => attitudes.emit(estimator.next(force, settings.get()))),
        ]);
      },
    }),

    async calibrate() {
      const mount = await measureMount(accelerometer, clock);
      if (typeof mount === 'string') return mount;
      await settings.update(mount);
      return 'calibrated';
    },
  };
}
