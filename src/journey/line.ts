import simplify from 'simplify-js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees, type Position } from './geodesy';
import type { TimedPosition } from './point';

/** A point of the drawn line, with what the line can be coloured by. */
export interface Vertex extends TimedPosition {
  /** Only vertices of the same segment are joined. */
  segment: number;
  /** From the start of the journey. */
  distanceM: number;
  speedMs: number | null;
  altM: number | null;
  hr: number | null;
}

export interface Flat<Original> {
  x: number;
  y: number;
  original: Original;
}

/** Gives a function that lays successive positions on a plane, in metres, across 180° too. */
export function createFlattener<Original extends Position>(): (
  position: Original,
) => Flat<Original> {
  let lon = 0;
  let metresPerLon: number | null = null;
  return (original) => {
    metresPerLon ??=
      METRES_PER_DEGREE * Math.max(0.05, Math.cos(original.lat * RADIANS_PER_DEGREE));
    lon += wrapDegrees(original.lon - lon);
    return { x: lon * metresPerLon, y: original.lat * METRES_PER_DEGREE, original };
  };
}

export interface LineSimplifier {
  /** A `fixed` vertex is never simplified away. Fewer than half the most may be fixed. */
  add: (vertex: Vertex, fixed: boolean) => void;
  finish: () => Vertex[];
}

interface Piece {
  fixed: boolean;
  vertices: Flat<Vertex>[];
}

const FINEST_TOLERANCE_M = 0.5;
const VERTICES_BETWEEN_PASSES = 4000;

/** Simplifies a line of any length as it arrives, coarsening until at most `most` vertices remain. */
export function createLineSimplifier(most: number): LineSimplifier {
  const flatten = createFlattener<Vertex>();
  let pieces: Piece[] = [];
  let segment = -1;
  let addedSincePass = 0;
  let toleranceM = FINEST_TOLERANCE_M;

  /** Returns how many vertices remain. */
  function simplifyPieces(): number {
    let count = 0;
    let lastKept: Flat<Vertex> | undefined;
    pieces = pieces.filter((piece) => {
      const vertices = (piece.vertices = simplify(piece.vertices, toleranceM) as Flat<Vertex>[]);
      const end = vertices[vertices.length - 1]!;
      const reachM = lastKept ? Math.hypot(end.x - lastKept.x, end.y - lastKept.y) : Infinity;
      // A track of countless short segments can only be thinned by leaving some out.
      if (!piece.fixed && vertices.length <= 2 && reachM < toleranceM) return false;
      lastKept = end;
      count += vertices.length;
      return true;
    });
    return count;
  }

  function shrink(): void {
    while (simplifyPieces() > most) toleranceM *= 1.5;
    addedSincePass = 0;
  }

  return {
    add(vertex, fixed) {
      if (fixed || vertex.segment !== segment) pieces.push({ fixed, vertices: [] });
      segment = vertex.segment;
      const piece = pieces[pieces.length - 1]!;
      piece.vertices.push(flatten(vertex));
      if (++addedSincePass < VERTICES_BETWEEN_PASSES) return;
      shrink();
      if (pieces[pieces.length - 1] !== piece) pieces.push(piece);
    },
    finish() {
      shrink();
      return pieces.flatMap((piece) => piece.vertices.map(({ original }) => original));
    },
  };
}
