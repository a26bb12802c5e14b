import type { Clock } from '../time/clock';
import type { Cancel } from '../time/feed';
import { createLive, patchLive, type Live } from '../time/live';
import type { Report } from '../time/report';
import type { Handset } from './handset';

const LOW_DISK_BYTES = 50_000_000;
const LOW_BATTERY_LEVEL = 0.15;
const CHECK_EVERY_MS = 5000;

/** What a recording could run out of. Neither ever blocks one. */
export interface Supplies {
  lowDisk: boolean;
  lowBattery: boolean;
}

interface Gauges {
  clock: Clock;
  battery: Handset['battery'];
  freeBytes: () => Promise<number | null>;
  report: Report;
}

/** The gauges are read only while somebody looks. */
export function createSupplies({ clock, battery, freeBytes, report }: Gauges): Live<Supplies> {
  const supplies = createLive<Supplies>({ lowDisk: false, lowBattery: false });
  let watchers = 0;
  let stopChecking: Cancel;

  function check(): void {
    Promise.all([freeBytes(), battery()]).then(([free, charge]) => {
      patchLive(supplies, {
        lowDisk: free !== null && free < LOW_DISK_BYTES,
        lowBattery: charge !== null && !charge.charging && charge.level <= LOW_BATTERY_LEVEL,
      });
    }, report);
  }

  return {
    get: supplies.get,
    subscribe(listener) {
      const unsubscribe = supplies.subscribe(listener);
      if (watchers++ === 0) stopChecking = clock.every(CHECK_EVERY_MS, check);
      check();
      return () => {
        unsubscribe();
        if (--watchers === 0) stopChecking();
      };
    },
  };
}
