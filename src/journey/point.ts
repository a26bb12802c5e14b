import type { Position } from './geodesy';
import { roundWithin } from './rounding';

export type Source = 'internal' | 'external';

export interface TimedPosition extends Position {
  /** Epoch ms. */
  t: number;
}

/** What a GPS or a file reports. An unknown value is null. */
export interface Fix extends TimedPosition {
  /** Above sea level. */
  altM: number | null;
  speedMs: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
  satellites: number | null;
  fixQuality: number | null;
}

/** A fix that is valid and rounded, so storage gives it back exactly. */
export interface TrackPoint extends Fix {
  source: Source;
}

/** A fix of which nothing more is known. */
export function bareFix(t: number, lat: number | null, lon: number | null): Fix {
  return {
    t,
    lat: lat ?? NaN,
    lon: lon ?? NaN,
    altM: null,
    speedMs: null,
    headingDeg: null,
    accuracyM: null,
    satellites: null,
    fixQuality: null,
  };
}

/** The precision that is kept, as steps per degree, metre or m/s. */
export const POINT_STEPS = { degree: 1e7, altM: 10, speedMs: 100, headingDeg: 10, accuracyM: 100 };

/** The one way into a track. Null for a fix that is no position; a senseless detail is dropped. */
export function toTrackPoint(fix: Fix, source: Source): TrackPoint | null {
  const lat = roundWithin(fix.lat, -90, 90, POINT_STEPS.degree);
  const lon = roundWithin(fix.lon, -180, 180, POINT_STEPS.degree);
  // Receivers report exactly 0°, 0° when they have no idea where they are.
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  if (!Number.isFinite(fix.t)) return null;
  const headingDeg = roundWithin(fix.headingDeg, 0, 360, POINT_STEPS.headingDeg);
  return {
    t: Math.round(fix.t),
    lat,
    lon,
    altM: roundWithin(fix.altM, -12_000, 1e6, POINT_STEPS.altM),
    speedMs: roundWithin(fix.speedMs, 0, 1e4, POINT_STEPS.speedMs),
    headingDeg: headingDeg === 360 ? 0 : headingDeg,
    accuracyM: roundWithin(fix.accuracyM, 0, 1e8, POINT_STEPS.accuracyM),
    satellites: roundWithin(fix.satellites, 0, 255, 1),
    fixQuality: roundWithin(fix.fixQuality, 0, 255, 1),
    source,
  };
}
