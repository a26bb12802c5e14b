import { ellipse, meshOf, type Part, type Vector } from './mesh';

const FUSELAGE_SIDES = 12;
const AEROFOIL_SIDES = 6;

/** From the spinner to the tail. */
const FUSELAGE: [y: number, z: number, halfWidth: number, halfHeight: number][] = [
  [3.3, 0, 0, 0],
  [2.9, -0.03, 0.36, 0.3],
  [1.7, 0, 0.6, 0.5],
  [0.9, 0.22, 0.68, 0.76],
  [-0.1, 0.24, 0.68, 0.78],
  [-0.5, 0.22, 0.64, 0.74],
  [-1.5, 0.1, 0.46, 0.48],
  [-2.7, 0.12, 0.25, 0.28],
  [-4, 0.2, 0.12, 0.15],
  [-4.4, 0.22, 0, 0],
];
/** The sides that are glass, behind each ring that has any. Sides 0 to 5 are the upper half. */
const WINDOWS: Record<number, number[]> = { 2: [1, 2, 3, 4], 3: [1, 4], 5: [1, 2, 3, 4] };

/** From root to tip. `rise` is across the surface, and `y` is the middle of the chord. */
type Rib = [span: number, y: number, rise: number, halfChord: number];

const WING: Rib[] = [
  [0.5, 0.45, -0.25, 1.05],
  [1.5, 0.55, -0.16, 0.88],
  [4.3, 0.55, 0.1, 0.6],
  [4.85, 0.48, 0.17, 0.5],
  [5.1, 0.25, 0.36, 0.26],
  [5.15, 0.05, 0.5, 0],
];
const TAILPLANE: Rib[] = [
  [0.1, -3.7, 0.2, 0.55],
  [0.8, -3.76, 0.2, 0.48],
  [1.5, -3.82, 0.2, 0.4],
  [1.9, -3.9, 0.2, 0.3],
  [2, -4, 0.2, 0],
];
const FIN: Rib[] = [
  [0.28, -3.6, 0, 0.85],
  [0.9, -3.9, 0, 0.62],
  [1.75, -4.25, 0, 0.38],
  [1.85, -4.4, 0, 0],
];
const THICKNESS = 0.14;
/** Wings and tailplanes have the trim's colour from this rib on. */
const TIP_RIB = 2;

function aerofoil(ribs: Rib[], place: (point: Vector) => Vector): Vector[][] {
  return ribs.map(([span, y, rise, halfChord]) =>
    ellipse(AEROFOIL_SIDES, (cos, sin) =>
      place([span, y + halfChord * cos, rise + THICKNESS * halfChord * sin]),
    ),
  );
}

function onBothSides(ribs: Rib[]): Part[] {
  const right = aerofoil(ribs, (point) => point);
  // A mirror image runs the other way round.
  const left = aerofoil(ribs, ([x, y, z]) => [-x, y, z]).map((ring) => ring.reverse());
  return [left, right].map((rings) => ({
    rings,
    finishOf: (rib) => (rib < TIP_RIB ? 'body' : 'trim'),
  }));
}

/** A low-winged light aircraft. */
export const AIRFRAME = meshOf([
  {
    rings: FUSELAGE.map(([y, z, halfWidth, halfHeight]) =>
      ellipse(FUSELAGE_SIDES, (cos, sin) => [halfWidth * cos, y, z + halfHeight * sin]),
    ),
    finishOf: (ring, side) => (WINDOWS[ring]?.includes(side) ? 'glass' : 'body'),
  },
  ...onBothSides(WING),
  ...onBothSides(TAILPLANE),
  { rings: aerofoil(FIN, ([span, y, rise]) => [-rise, y, span]), finishOf: () => 'trim' },
]);

export const PROPELLER_DISC = ellipse(24, (cos, sin) => [1.1 * cos, 3.05, 1.1 * sin]);
