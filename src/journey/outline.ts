import simplify from 'simplify-js';
import { createFlattener, type Vertex } from './line';

/** The side of the square that an outline is centred in. */
export const OUTLINE_SIZE = 100;
const TOLERANCE = 1.5;

/** A thumbnail of a line, as an SVG path. It is too small to show gaps, so it bridges them. */
export function outlineOf(line: Vertex[]): string {
  const flat = line.map(createFlattener());
  const xs = flat.map(({ x }) => x);
  const ys = flat.map(({ y }) => y);
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [south, north] = [Math.min(...ys), Math.max(...ys)];
  const scale = OUTLINE_SIZE / Math.max(east - west, north - south, 1);
  const fitted = flat.map(({ x, y }) => ({
    x: Math.round(OUTLINE_SIZE / 2 + (x - (west + east) / 2) * scale),
    y: Math.round(OUTLINE_SIZE / 2 - (y - (south + north) / 2) * scale),
  }));
  return simplify(fitted, TOLERANCE)
    .map(({ x, y }, index) => `${index === 0 ? `M${x} ${y}` : ''}L${x} ${y}`)
    .join('');
}
