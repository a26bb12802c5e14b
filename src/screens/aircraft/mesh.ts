import { vec3 } from 'gl-matrix';

/** In metres: towards the right wing, the nose and the roof. */
export type Vector = [x: number, y: number, z: number];

export const FINISHES = ['body', 'trim', 'glass'] as const;
export type Finish = (typeof FINISHES)[number];

export interface Mesh {
  corners: { position: Vector; normal: Vector }[];
  /** Indices of corners, anticlockwise as seen from outside. */
  faces: { corners: [number, number, number, number]; finish: Finish }[];
}

/** A skin over cross-sections, each of which runs anticlockwise as seen from the next. */
export interface Part {
  rings: Vector[][];
  finishOf: (ring: number, side: number) => Finish;
}

export function ellipse(sides: number, pointAt: (cos: number, sin: number) => Vector): Vector[] {
  return Array.from({ length: sides }, (_, side) => {
    const angle = (2 * Math.PI * side) / sides;
    return pointAt(Math.cos(angle), Math.sin(angle));
  });
}

function addSkin(mesh: Mesh, { rings, finishOf }: Part): void {
  rings.forEach((points, ring) => {
    const first = mesh.corners.length;
    const sides = points.length;
    points.forEach((position, side) => {
      mesh.corners.push({ position, normal: [0, 0, 0] });
      if (ring === rings.length - 1) return;
      const [a, b] = [first + side, first + ((side + 1) % sides)];
      mesh.faces.push({ corners: [a, b, b + sides, a + sides], finish: finishOf(ring, side) });
    });
  });
}

/** A corner takes the mean of the faces around it, which makes few faces look round. */
function smoothNormals({ corners, faces }: Mesh): void {
  const from = (start: number, end: number): vec3 =>
    vec3.subtract([0, 0, 0], corners[end]!.position, corners[start]!.position);
  for (const face of faces) {
    const [a, b, c, d] = face.corners;
    const outward = vec3.cross([0, 0, 0], from(a, c), from(b, d));
    for (const index of face.corners) {
      const { normal } = corners[index]!;
      vec3.add(normal, normal, outward);
    }
  }
  for (const { normal } of corners) vec3.normalize(normal, normal);
}

export function meshOf(parts: Part[]): Mesh {
  const mesh: Mesh = { corners: [], faces: [] };
  for (const part of parts) addSkin(mesh, part);
  smoothNormals(mesh);
  return mesh;
}
