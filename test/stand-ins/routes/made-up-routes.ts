import {
  destination,
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../src/journey/geodesy';
import type { Mode } from '../../../src/journey/journey';
import { ITINERARIES, type Waypoint } from './itineraries';
import { createNoise } from './noise';
import type { Route } from './route';
import { travel } from './travel';
import { VEHICLES } from './vehicles';

/** A route begins this long after its vehicle, so that its first fix is already moving. */
const HEAD_START_S = 3;
/** How far a seed may move a waypoint, as a share of the way to its nearer neighbour. */
const SCATTER = 0.2;
/** Below this a phone reports no heading. */
const LEAST_HEADING_SPEED_MS = 0.3;

function waypointsFor(mode: Mode, seed: number): Waypoint[] {
  const scatter = createNoise(seed, 'scatter');
  const itinerary = ITINERARIES[mode].at(seed % ITINERARIES[mode].length)!;
  return itinerary.map((waypoint, index) => {
    const [before, after] = [itinerary[index - 1], itinerary[index + 1]];
    if (!before || !after) return waypoint;
    const roomM = SCATTER * Math.min(haversineM(waypoint, before), haversineM(waypoint, after));
    return { ...waypoint, ...destination(waypoint, 180 * scatter(index), roomM * scatter(-index)) };
  });
}

/** The trail is travelled there and back for ever. */
function placeAt(trail: Waypoint[], second: number): Waypoint {
  const last = trail.length - 1;
  return trail[last - Math.abs(last - (Math.abs(second) % (2 * last)))]!;
}

/** A quadratic B-spline along the trail, so that the velocity has no steps. */
function follow(
  trail: Waypoint[],
  field: keyof Waypoint,
  seconds: number,
): { value: number; perSecond: number } {
  const second = Math.round(seconds);
  const part = seconds - second + 0.5;
  const middle = placeAt(trail, second)[field];
  const stepIn = middle - placeAt(trail, second - 1)[field];
  const change = placeAt(trail, second + 1)[field] - middle - stepIn;
  return {
    value: middle + stepIn * (part - 0.5) + (change * part * part) / 2,
    perSecond: stepIn + change * part,
  };
}

/** A journey between real towns as a phone would report it. At its end it turns round. */
export function madeUpRoute(mode: Mode, seed = 0): Route {
  const trail = travel(waypointsFor(mode, seed), VEHICLES[mode], seed);
  const northError = createNoise(seed, 'north');
  const eastError = createNoise(seed, 'east');
  const altitudeError = createNoise(seed, 'altitude');
  const speedError = createNoise(seed, 'speed');
  const headingError = createNoise(seed, 'heading');
  const sky = createNoise(seed, 'sky');

  return {
    fixAt(elapsedMs) {
      const seconds = HEAD_START_S + elapsedMs / 1000;
      const lat = follow(trail, 'lat', seconds);
      const lon = follow(trail, 'lon', seconds);
      const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(lat.value * RADIANS_PER_DEGREE);
      const northMs = lat.perSecond * METRES_PER_DEGREE;
      const eastMs = lon.perSecond * metresPerDegreeEast;
      const speedMs = Math.sqrt(northMs * northMs + eastMs * eastMs);
      const courseDeg = Math.atan2(eastMs, northMs) / RADIANS_PER_DEGREE;
      const openness = sky(seconds / 90);
      const accuracyM = 5 - 2 * openness;
      const driftM = accuracyM / 2;
      return {
        lat: lat.value + (driftM * northError(seconds / 31)) / METRES_PER_DEGREE,
        lon: lon.value + (driftM * eastError(seconds / 37)) / metresPerDegreeEast,
        altM: follow(trail, 'altM', seconds).value + 1.5 * altitudeError(seconds / 23),
        speedMs: Math.max(0, speedMs + 0.08 * speedError(seconds / 2)),
        headingDeg:
          speedMs < LEAST_HEADING_SPEED_MS
            ? null
            : (360 + courseDeg + (6 * headingError(seconds / 2)) / speedMs) % 360,
        accuracyM,
        satellites: Math.round(14 + 5 * openness),
        fixQuality: 1,
      };
    },
  };
}
