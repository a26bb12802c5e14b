import type { Clock } from '../../time/clock';
import type { Cancel } from '../../time/feed';
import type { HealthValue } from './health-value';
import type { HealthRecord } from './profile';

/** A device empties its memory within this long of connecting. */
const OPENING_MS = 10_000;
/** Records that follow each other more closely are one burst. */
const BURST_GAP_MS = 2000;
const CLOCK_TOLERANCE_MS = 120_000;

interface Arrival extends HealthRecord {
  /** The phone's local time less the record's: its age plus the error of the device's clock. */
  lagMs: number | null;
  /** It came on connecting, or among others. */
  mayBeStored: boolean;
}

interface RecordSieve {
  connected: () => void;
  add: (record: HealthRecord) => void;
}

const isDatedNow = ({ lagMs }: Arrival): boolean =>
  lagMs !== null && Math.abs(lagMs) <= CLOCK_TOLERANCE_MS;

const contentOf = ({ value, deviceTime }: Arrival): string => JSON.stringify([value, deviceTime]);

/** Judges the newest record of a cuff's burst against that of the burst before. */
function isFresh(record: Arrival, before: Arrival | null): boolean {
  const repeated = before !== null && contentOf(record) === contentOf(before);
  // Two measurements can give the same figures, but not at the same time.
  if (repeated) return record.deviceTime === null && !record.mayBeStored;
  if (!record.mayBeStored || isDatedNow(record)) return true;
  if (!before) return false;
  // However wrong the clock is, a record that lags more than the last did is that much older.
  return (record.lagMs ?? 0) - (before.lagMs ?? 0) <= CLOCK_TOLERANCE_MS;
}

/** Passes on what one device has just measured, and keeps out what comes from its memory. */
export function createRecordSieve(
  clock: Clock,
  onFresh: (value: HealthValue) => void,
): RecordSieve {
  let connectedAt = -Infinity;
  let burst: { newest: Arrival; cancel: Cancel } | null = null;
  let before: Arrival | null = null;

  function addToBurst(arrival: Arrival): void {
    let newest = arrival;
    if (burst) {
      burst.cancel();
      const isOlder = (arrival.deviceTime ?? 0) < (burst.newest.deviceTime ?? 0);
      newest = { ...(isOlder ? burst.newest : arrival), mayBeStored: true };
    }
    const cancel = clock.after(BURST_GAP_MS, () => {
      const fresh = isFresh(newest, before);
      burst = null;
      before = newest;
      if (fresh) onFresh(newest.value);
    });
    burst = { newest, cancel };
  }

  return {
    connected() {
      connectedAt = clock.steadyNow();
    },
    add(record) {
      const localNow = clock.now() + clock.utcOffsetMin(clock.now()) * 60_000;
      const lagMs = record.deviceTime === null ? null : localNow - record.deviceTime;
      const mayBeStored = clock.steadyNow() - connectedAt < OPENING_MS;
      const arrival = { ...record, lagMs, mayBeStored };
      if (record.value.kind === 'bp') addToBurst(arrival);
      // Other sensors may send without a break, so their records are judged one by one.
      else if (lagMs === null || !mayBeStored || isDatedNow(arrival)) onFresh(record.value);
    },
  };
}
