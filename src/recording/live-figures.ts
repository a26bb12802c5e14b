import type { TrackPoint } from '../journey/point';
import { unpausedS, type Span } from '../journey/span';
import type { TripMeter } from './trip-meter';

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

/** What Live shows at the end of `journey`. The latest point is shown during a pause too. */
export function liveFigures(
  journey: Span,
  pauses: readonly Span[],
  meter: TripMeter,
  latest: TrackPoint | null,
): LiveFigures {
  const travel = { elapsedS: unpausedS(journey, pauses), distanceM: meter.distanceM() };
  if (latest === null) return { ...NO_FIGURES, ...travel };
  const ageMs = journey.to - latest.t;
  const signal = ageMs > SIGNAL_LOST_MS ? 'lost' : 'found';
  if (ageMs > FIX_LASTS_MS) return { ...UNKNOWN, ...travel, signal };
  const { headingDeg, altM, accuracyM } = latest;
  const satellites = latest.source === 'external' ? latest.satellites : null;
  const speedMs = latest.speedMs ?? meter.speedMs();
  return { ...travel, signal, speedMs, headingDeg, altM, accuracyM, satellites };
}
