import {
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from '../journey/geodesy';
import { COLUMNS, rowOf, STEPS_PER_DEGREE, type PlaceTable } from './place-table';

/** What lies within so many degrees of a centre. It may reach over a pole or the antimeridian. */
export interface Box extends Position {
  halfLat: number;
  halfLon: number;
}

/** Its longitude runs on past ±180° where that of the box does. */
export interface Match extends Position {
  place: number;
}

/** The place in a box that is nearest to its centre. */
export function nearestInBox(table: PlaceTable, box: Box, withinM = Infinity): Match | null {
  const { cellStarts, latSteps, lonSteps } = table;
  const lastRow = rowOf(box.lat + box.halfLat);
  let nearest: Match | null = null;
  let nearestM = withinM;
  let halfLat = box.halfLat;

  for (let row = rowOf(box.lat - box.halfLat); row <= lastRow; row++) {
    for (let west = Math.floor(box.lon - box.halfLon); west <= box.lon + box.halfLon; west++) {
      const cell = row * COLUMNS + ((west + 180 + COLUMNS) % COLUMNS);
      for (let place = cellStarts[cell]!, end = cellStarts[cell + 1]!; place < end; place++) {
        const lat = row - 90 + latSteps[place]! / STEPS_PER_DEGREE;
        const lon = west + lonSteps[place]! / STEPS_PER_DEGREE;
        if (Math.abs(lat - box.lat) > halfLat || Math.abs(lon - box.lon) > box.halfLon) continue;
        const match = { place, lat, lon };
        const distanceM = haversineM(box, match);
        if (distanceM >= nearestM) continue;
        nearest = match;
        nearestM = distanceM;
        halfLat = Math.min(halfLat, distanceM / METRES_PER_DEGREE);
      }
    }
  }
  return nearest;
}

export function nearestWithin(table: PlaceTable, centre: Position, radiusM: number): Match | null {
  const halfLat = radiusM / METRES_PER_DEGREE;
  const holdsPole = Math.abs(centre.lat) + halfLat >= 90;
  const sine = Math.sin(halfLat * RADIANS_PER_DEGREE) / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const halfLon = holdsPole ? 180 : Math.asin(sine) / RADIANS_PER_DEGREE;
  return nearestInBox(table, { ...centre, halfLat, halfLon }, radiusM);
}
