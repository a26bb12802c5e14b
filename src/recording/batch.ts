import type { Marker } from '../journey/journey';
import { sampleCount, type SampleSink } from '../journey/page';
import type { SensorReading } from '../journey/reading';
import type { Span } from '../journey/span';
import type { Additions } from '../logbook/open-journey';
import { createQueue } from '../time/queue';

/** Up to 45 MB: two hours of a 25 Hz receiver, or eleven of the phone's GPS, with every sensor. */
export const MOST_WAITING_SAMPLES = 200_000;
/** Keeps each write short when a backlog is stored at last, and each failing retry cheap. */
const MOST_PER_WRITE = 1000;

/** What has been received and is not stored yet. A failed write keeps it for the next. */
export interface Batch extends SampleSink {
  addMarker: (marker: Marker) => void;
  setPauses: (pauses: Span[]) => void;
  /** Says whether all that was added before is now stored. Never rejects. */
  flush: () => Promise<boolean>;
}

/** Every second reading of each kind, but for blood pressure, whose readings are few and dear. */
function halveReadings(readings: SensorReading[]): SensorReading[] {
  const kept: Partial<Record<string, boolean>> = {};
  return readings.filter(({ kind }) => kind === 'bp' || (kept[kind] = !kept[kind]));
}

export function createBatch(
  write: (additions: Additions) => Promise<void>,
  onOutcome: (failure: { error: unknown } | null) => void,
): Batch {
  const waiting: Additions = { points: [], readings: [], markers: [], pauses: null };
  const enqueue = createQueue();

  /** At the bound, a coarser track of the whole way is worth more than a fine one of half of it. */
  function keepWithinBound(): void {
    if (sampleCount(waiting) <= MOST_WAITING_SAMPLES) return;
    waiting.points = waiting.points.filter((_, index) => index % 2 === 0);
    waiting.readings = halveReadings(waiting.readings);
  }

  async function writeSome(): Promise<void> {
    const taken: Additions = {
      points: waiting.points.splice(0, MOST_PER_WRITE),
      readings: waiting.readings.splice(0, MOST_PER_WRITE),
      markers: waiting.markers.splice(0),
      pauses: waiting.pauses,
    };
    waiting.pauses = null;
    try {
      await write(taken);
    } catch (error) {
      waiting.points.unshift(...taken.points);
      waiting.readings.unshift(...taken.readings);
      waiting.markers.unshift(...taken.markers);
      waiting.pauses ??= taken.pauses;
      throw error;
    }
  }

  async function drain(): Promise<boolean> {
    const samples = Math.max(waiting.points.length, waiting.readings.length);
    const others = waiting.markers.length > 0 || waiting.pauses ? 1 : 0;
    if (samples + others === 0) return true;
    try {
      for (let left = Math.max(samples, others); left > 0; left -= MOST_PER_WRITE)
        await writeSome();
    } catch (error) {
      onOutcome({ error });
      return false;
    }
    onOutcome(null);
    return true;
  }

  return {
    addPoint(point) {
      waiting.points.push(point);
      keepWithinBound();
    },
    addReading(reading) {
      waiting.readings.push(reading);
      keepWithinBound();
    },
    addMarker: (marker) => void waiting.markers.push(marker),
    setPauses(pauses) {
      waiting.pauses = pauses;
    },
    flush: () => enqueue(drain),
  };
}
