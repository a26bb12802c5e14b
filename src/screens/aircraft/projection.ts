import { RADIANS_PER_DEGREE } from '../../journey/geodesy';
import type { Attitude } from '../../sensors/motion/mount';
import { AIRFRAME, PROPELLER_DISC } from './airframe';
import { FINISHES, type Vector } from './mesh';

const CAMERA_DISTANCE_M = 24;
const CAMERA_ELEVATION = 17 * RADIANS_PER_DEGREE;
/** High up, to the left and a little behind. */
const SUN: Vector = [-0.5, -0.3, 0.81];
const TWO_TRIANGLES = [0, 1, 2, 0, 2, 3] as const;

/** In metres from the middle of the picture, with y downwards. */
interface Spot {
  x: number;
  y: number;
  depth: number;
}

interface Picture {
  /** Three to a triangle, the farthest first. */
  vertices: Spot[];
  /** For each vertex, a place on a gradient with a stop for each finish in shadow, then in sun. */
  shades: { x: number; y: number }[];
  propeller: Spot[];
}

// A worklet can call only those that are defined above it.
function dot(a: Vector, b: Vector): number {
  'worklet';
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** Turning the camera and the sun to the aircraft's axes spares turning each of its corners. */
function asSeenOnBoard([x, y, z]: Vector, { pitchDeg, rollDeg }: Attitude): Vector {
  'worklet';
  const pitch = pitchDeg * RADIANS_PER_DEGREE;
  const roll = rollDeg * RADIANS_PER_DEGREE;
  const up = z * Math.cos(pitch) - y * Math.sin(pitch);
  return [
    x * Math.cos(roll) - up * Math.sin(roll),
    y * Math.cos(pitch) + z * Math.sin(pitch),
    x * Math.sin(roll) + up * Math.cos(roll),
  ];
}

function cameraFor(attitude: Attitude): (position: Vector) => Spot {
  'worklet';
  const [sin, cos] = [Math.sin(CAMERA_ELEVATION), Math.cos(CAMERA_ELEVATION)];
  const right = asSeenOnBoard([1, 0, 0], attitude);
  const down = asSeenOnBoard([0, -sin, -cos], attitude);
  const ahead = asSeenOnBoard([0, cos, -sin], attitude);
  return (position) => {
    const depth = 1 + dot(position, ahead) / CAMERA_DISTANCE_M;
    return { x: dot(position, right) / depth, y: dot(position, down) / depth, depth };
  };
}

/** The aircraft from behind and a little above. */
export function project(attitude: Attitude): Picture {
  'worklet';
  const see = cameraFor(attitude);
  const sun = asSeenOnBoard(SUN, attitude);
  const spots = AIRFRAME.corners.map(({ position }) => see(position));
  const lights = AIRFRAME.corners.map(({ normal }) => ((1 + dot(normal, sun)) / 2) ** 2);

  const visible = [];
  for (const { corners, finish } of AIRFRAME.faces) {
    const a = spots[corners[0]]!;
    const b = spots[corners[1]]!;
    const c = spots[corners[2]]!;
    const d = spots[corners[3]]!;
    const facesCamera = (c.x - a.x) * (d.y - b.y) < (c.y - a.y) * (d.x - b.x);
    if (facesCamera)
      visible.push({ corners, finish, depth: a.depth + b.depth + c.depth + d.depth });
  }

  const picture: Picture = {
    vertices: [],
    shades: [],
    propeller: PROPELLER_DISC.map(see),
  };
  for (const { corners, finish } of visible.sort((a, b) => b.depth - a.depth)) {
    const shadowStop = 2 * FINISHES.indexOf(finish);
    for (const turn of TWO_TRIANGLES) {
      const corner = corners[turn];
      picture.vertices.push(spots[corner]!);
      picture.shades.push({ x: shadowStop + lights[corner]!, y: 0 });
    }
  }
  return picture;
}
