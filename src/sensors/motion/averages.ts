import { vec3 } from 'gl-matrix';
import type { Measurement } from '../../journey/reading';
import type { Clock } from '../../time/clock';
import { cancelAll, type Feed } from '../../time/feed';
import type { Force } from './accelerometer';

const WINDOW_MS = 1000;
const DEVICE_ID = 'internal';

export function meanOf(samples: Force[]): Force {
  const mean: Force = [0, 0, 0];
  for (const sample of samples) vec3.add(mean, mean, sample);
  vec3.scale(mean, mean, 1 / samples.length);
  return mean;
}

/** The mean of each second that had samples, however many. */
export function averagesOf(forces: Feed<Force>, clock: Clock): Feed<Measurement> {
  return {
    subscribe(listener) {
      const samples: Force[] = [];
      let openedAt = clock.steadyNow();

      function closeWindow(): void {
        const now = clock.steadyNow();
        // Samples from before the app was suspended say nothing about now.
        const isStale = now - openedAt > 2 * WINDOW_MS;
        const taken = samples.splice(0);
        openedAt = now;
        if (isStale || taken.length === 0) return;
        const [value1, value2, value3] = meanOf(taken);
        listener({ kind: 'accel', value1, value2, value3, deviceId: DEVICE_ID });
      }

      return cancelAll([
        forces.subscribe((force) => samples.push(force)),
        clock.every(WINDOW_MS, closeWindow),
      ]);
    },
  };
}
