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

export const NO_FIGURES: LiveFigures = {
  signal: 'waiting',
  elapsedS: 0,
  distanceM: 0,
  speedMs: null,
  headingDeg: null,
  altM: null,
  accuracyM: null,
  satellites: null,
};

/** What Live shows at the end of `journey`. The latest point is shown during a pause too. */
export function liveFigures(
  journey: Span,
  pauses: readonly Span[],
  meter: TripMeter,
  latest: TrackPoint | null,
): LiveFigures {
  const ageMs = journey.to - (latest?.t ?? -Infinity);
  const fresh = ageMs <= FIX_LASTS_MS ? latest : null;
  return {
    signal: latest === null ? 'waiting' : ageMs > SIGNAL_LOST_MS ? 'lost' : 'found',
    elapsedS: unpausedS(journey, pauses),
    distanceM: meter.distanceM(),
    speedMs: fresh && (fresh.speedMs ?? meter.speedMs()),
    headingDeg: fresh?.headingDeg ?? null,
    altM: fresh?.altM ?? null,
    accuracyM: fresh?.accuracyM ?? null,
    satellites: fresh?.source === 'external' ? fresh.satellites : null,
  };
}
