import type { Totals } from '../journey/journey';
import type { Step } from '../journey/odometer';
import type { TrackPoint } from '../journey/point';
import { unpausedS, type Span } from '../journey/span';
import { createStatistics } from '../journey/statistics';

/** After this long without a fix, its values become dashes. */
const FIX_LASTS_MS = 5000;
/** Longer than a receiver's fallback, so that the phone's GPS gets its chance first. */
const SIGNAL_LOST_MS = 15_000;

export interface LiveFigures {
  signal: 'waiting' | 'found' | 'lost';
  elapsedS: number;
  distanceM: number;
  speedMs: number | null;
  headingDeg: number | null;
  altM: number | null;
  accuracyM: number | null;
  satellites: number | null;
}

const UNKNOWN = { speedMs: null, headingDeg: null, altM: null, accuracyM: null, satellites: null };
export const NO_FIGURES: LiveFigures = { ...UNKNOWN, signal: 'waiting', elapsedS: 0, distanceM: 0 };

export interface Dashboard {
  /** Takes points in time order. During a pause they are shown, but not recorded. */
  add: (point: TrackPoint, recorded: boolean) => void;
  figuresAt: (now: number) => LiveFigures;
}

/** `before` is what a journey that is continued had come to. */
export function createDashboard(
  startedAt: number,
  pauses: readonly Span[],
  before: Totals | null,
): Dashboard {
  let latest: TrackPoint | null = null;
  let step: Step | null = null;
  const statistics = createStatistics(pauses, (counted) => (step = counted));
  if (before?.end) {
    statistics.addPoint({ ...before.end, ...UNKNOWN, fixQuality: null, source: before.source });
  }

  return {
    add(point, recorded) {
      latest = point;
      if (recorded) statistics.addPoint(point);
    },
    figuresAt(now) {
      const travel = {
        elapsedS: unpausedS({ from: startedAt, to: now }, pauses),
        distanceM: (before?.distanceM ?? 0) + (step?.distanceM ?? 0),
      };
      if (latest === null) return { ...NO_FIGURES, ...travel };
      const ageMs = now - latest.t;
      const signal = ageMs > SIGNAL_LOST_MS ? 'lost' : 'found';
      if (ageMs > FIX_LASTS_MS) return { ...UNKNOWN, ...travel, signal };
      const { headingDeg, altM, accuracyM } = latest;
      const satellites = latest.source === 'external' ? latest.satellites : null;
      const speedMs = latest.speedMs ?? step?.speedMs ?? null;
      return { ...travel, signal, speedMs, headingDeg, altM, accuracyM, satellites };
    },
  };
}
