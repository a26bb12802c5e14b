import {
  destination,
  haversineM,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Position,
} from '../../../src/journey/geodesy';
import type { Waypoint } from './itineraries';
import { createNoise, type Noise } from './noise';
import type { Vehicle } from './vehicles';

const SPEED_SWING_S = 50;
const BENDS_PER_SWEEP = 7;
const BENDS_PER_HILL = 5;
const HALT_S = 40;
/** A waypoint on the way counts as passed this long before it would be reached. */
const CORNER_CUT_S = 12;
const ARRIVED_M = 5;

const limit = (value: number, most: number): number => Math.max(-most, Math.min(most, value));

function bearingDeg(from: Position, to: Position): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE;
}

/** There is one halt in each period, somewhere in its second half. */
function isHalting(second: number, periodS: number, halts: Noise): boolean {
  const sinceS = (second % periodS) - periodS * (0.7 + 0.2 * halts(Math.floor(second / periodS)));
  return sinceS >= 0 && sinceS < HALT_S;
}

/** Steers a vehicle past the waypoints, from rest to rest, and gives its place at each second. */
export function travel(waypoints: Waypoint[], vehicle: Vehicle, seed: number): Waypoint[] {
  const { cruiseMs, accelerationMs2, bendM, haltEveryS, runwayM } = vehicle;
  const bends = createNoise(seed, 'bends');
  const sweeps = createNoise(seed, 'sweeps');
  const hills = createNoise(seed, 'hills');
  const paces = createNoise(seed, 'paces');
  const halts = createNoise(seed, 'halts');
  const trail: Waypoint[] = [];
  let here: Position = waypoints[0]!;
  let baseAltM = waypoints[0]!.altM;
  let headingDeg = bearingDeg(here, waypoints[1]!);
  let speedMs = 0;
  let travelledM = 0;

  function steer(goal: Waypoint, awayM: number): void {
    const bend = travelledM / bendM;
    const straying =
      (bends(bend) + sweeps(bend / BENDS_PER_SWEEP)) * Math.min(1, awayM / bendM / 3);
    const wantedDeg = bearingDeg(here, goal) + vehicle.windingDeg * straying;
    headingDeg += limit(wrapDegrees(wantedDeg - headingDeg), vehicle.turnDegPerS);
  }

  function throttle(stopInM: number): void {
    const second = trail.length;
    const freeMs = cruiseMs * (1 + vehicle.speedSwing * paces(second / SPEED_SWING_S));
    const halting = haltEveryS !== null && isHalting(second, haltEveryS, halts);
    const wantedMs = halting ? 0 : Math.min(freeMs, Math.sqrt(accelerationMs2 * stopInM));
    speedMs += limit(wantedMs - speedMs, accelerationMs2);
  }

  function move(goal: Waypoint, awayM: number): void {
    here = destination(here, headingDeg, speedMs);
    travelledM += speedMs;
    const slopeM = Math.max(awayM - runwayM, cruiseMs);
    if (travelledM > runwayM) baseAltM += ((goal.altM - baseAltM) * speedMs) / slopeM;
    const altM = baseAltM + vehicle.hillM * hills(travelledM / bendM / BENDS_PER_HILL);
    trail.push({ lat: here.lat, lon: here.lon, altM });
  }

  move(waypoints[0]!, 0);
  for (const goal of waypoints.slice(1)) {
    const isLast = goal === waypoints.at(-1);
    const nearM = isLast ? ARRIVED_M : cruiseMs * CORNER_CUT_S;
    for (let awayM = haversineM(here, goal); awayM > nearM; awayM = haversineM(here, goal)) {
      steer(goal, awayM);
      throttle(isLast ? awayM - ARRIVED_M : Infinity);
      move(goal, awayM);
    }
  }
  return trail;
}
