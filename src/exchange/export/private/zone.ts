import { NIL, v5 } from 'uuid';
import {
  destination,
  haversineM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from '../../../journey/geodesy';

const RADIUS_M = 400;
const LEAST_SHIFT_M = 60;
const GREATEST_SHIFT_M = 200;
const LATTICE_STEP_M = 2000;
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7];

/** In lattice steps from the Earth's centre, which leaves no seam at the poles or at 180°. */
function inSpace({ lat, lon }: Position): number[] {
  const radius = METRES_PER_DEGREE / RADIANS_PER_DEGREE / LATTICE_STEP_M;
  const fromAxis = radius * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    radius * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** A UUID that tells nothing of the secret or the text: version 5 is a hash. */
export function secretHash(secret: string, text: string): string {
  return v5(`${secret} ${text}`, NIL);
}

/** From 0 to 1: a blend of secret random values at the corners of the lattice cell around a place. */
function noiseAt(place: Position, secret: string): number {
  const coordinates = inSpace(place);
  return CORNERS.reduce((sum, bits) => {
    const corner = coordinates.map((value, axis) => Math.floor(value) + ((bits >> axis) & 1));
    const weight = coordinates.reduce(
      (product, value, axis) => product * (1 - Math.abs(value - corner[axis]!)),
      1,
    );
    const random = parseInt(secretHash(secret, corner.join()).slice(0, 8), 16) / 2 ** 32;
    return sum + weight * random;
  }, 0);
}

/**
 * The centre of the zone that hides a journey's end. The edge gives the centre away, so all rests
 * on the shift. It changes smoothly from place to place: one drawn for each journey or grid cell
 * would average out to the door, and a fixed one could be read off at any end that is known.
 */
export function zoneCentre(end: Position, secret: string): Position {
  // A blend crowds around one half. Winding and folding it spreads the shifts evenly over a ring.
  const bearingDeg = 720 * noiseAt(end, `${secret} bearing`);
  const areaShare = Math.abs(((4 * noiseAt(end, `${secret} distance`)) % 2) - 1);
  const shiftM = Math.sqrt(
    (1 - areaShare) * LEAST_SHIFT_M ** 2 + areaShare * GREATEST_SHIFT_M ** 2,
  );
  return destination(end, bearingDeg, shiftM);
}

/** Whether a position lies in any of the zones, or within `marginM` of one. */
export function inZones(centres: readonly Position[], position: Position, marginM = 0): boolean {
  const reachM = RADIUS_M + marginM;
  return centres.some(
    (centre) =>
      Math.abs(centre.lat - position.lat) * METRES_PER_DEGREE <= reachM &&
      haversineM(centre, position) <= reachM,
  );
}
