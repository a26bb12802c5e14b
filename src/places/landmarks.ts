import { METRES_PER_DEGREE, wrapDegrees } from '../journey/geodesy';
import { nearestInBox, nearestWithin, type Box, type Match } from './nearest';
import type { PlaceTable } from './place-table';

/** Over the antimeridian, `east` may be less than `west`, or either may run past ±180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A view is cut three by three, and each tile gives a place. The middle one has first pick. */
const TILE_OFFSETS = [0, -2 / 3, 2 / 3];
const FIRST_REACH_DEG = 0.25;

function boxOf({ west, south, east, north }: Bounds): Box {
  const halfLon = Math.min(360, east < west ? east - west + 360 : east - west) / 2;
  const halfLat = (north - south) / 2;
  return { lat: south + halfLat, lon: wrapDegrees(west + halfLon), halfLat, halfLon };
}

function tilesOf({ lat, lon, halfLat, halfLon }: Box): Box[] {
  return TILE_OFFSETS.flatMap((north) =>
    TILE_OFFSETS.map((east) => ({
      lat: lat + north * halfLat,
      lon: lon + east * halfLon,
      halfLat: halfLat / 3,
      halfLon: halfLon / 3,
    })),
  );
}

/** Looks close by first, so that a continent's places are never all read. */
function widen(mostDeg: number, search: (reachDeg: number) => Match | null): Match | null {
  let reachDeg = FIRST_REACH_DEG;
  let match = search(reachDeg);
  while (!match && reachDeg < mostDeg) {
    reachDeg *= 2;
    match = search(reachDeg);
  }
  return match;
}

function middlemost(table: PlaceTable, tile: Box): Match | null {
  return widen(Math.max(tile.halfLat, tile.halfLon), (reachDeg) =>
    nearestInBox(table, {
      ...tile,
      halfLat: Math.min(tile.halfLat, reachDeg),
      halfLon: Math.min(tile.halfLon, reachDeg),
    }),
  );
}

/** Up to nine places in the bounds, half a tile or more apart; or else the nearest one outside. */
export function landmarksIn(table: PlaceTable, bounds: Bounds): Match[] {
  const view = boxOf(bounds);
  const landmarks: Match[] = [];
  for (const tile of tilesOf(view)) {
    const match = middlemost(table, tile);
    if (!match) continue;
    const crowds = ({ lat, lon }: Match): boolean =>
      Math.abs(lat - match.lat) <= tile.halfLat && Math.abs(lon - match.lon) <= tile.halfLon;
    if (!landmarks.some(crowds)) landmarks.push(match);
  }
  if (landmarks.length > 0) return landmarks;
  const nearest = widen(180, (reachDeg) =>
    nearestWithin(table, view, reachDeg * METRES_PER_DEGREE),
  );
  return nearest ? [nearest] : [];
}
