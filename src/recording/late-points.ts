import type { Page } from '../journey/page';
import type { Equipment } from './equipment';
import type { TripMeter } from './trip-meter';

/** A recount reads the whole journey, so it is rare, and done only while somebody can see it. */
const REST_MS = 60_000;

/** The meter cannot take a point behind its last, and would cut the corners that such points fill. */
export interface LatePoints {
  note: () => void;
  /** Call it when all that was received is stored. */
  catchUp: () => void;
}

export function followLatePoints(
  { clock, handset, report }: Equipment,
  meter: TripMeter,
  storedPages: () => AsyncIterable<Page>,
): LatePoints {
  let uncounted = false;
  let restsUntil = -Infinity;

  return {
    note() {
      uncounted = true;
    },
    catchUp() {
      if (!uncounted || !handset.inFront.get() || clock.steadyNow() < restsUntil) return;
      uncounted = false;
      restsUntil = Infinity;
      meter
        .recount(storedPages())
        .finally(() => (restsUntil = clock.steadyNow() + REST_MS))
        .catch(report);
    },
  };
}
