import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AIRFRAME } from '../../../src/screens/aircraft/airframe';
import { project } from '../../../src/screens/aircraft/projection';

function wingSlopeDeg(rollDeg) {
  const spots = project({ pitchDeg: 0, rollDeg }).vertices.sort((a, b) => a.x - b.x);
  const [left, right] = [spots[0], spots.at(-1)];
  return (Math.atan2(right.y - left.y, right.x - left.x) * 180) / Math.PI;
}

test.each([-30, 0, 15])('a bank of %d° tilts the wings by as much on screen', (rollDeg) => {
  expect(Math.abs(wingSlopeDeg(rollDeg) - rollDeg)).toBeLessThan(2);
});

test('the nose rises with the pitch', () => {
  const [down, level, up] = [-10, 0, 10].map(
    (pitchDeg) => project({ pitchDeg, rollDeg: 0 }).propeller[0].y,
  );
  expect(up).toBeLessThan(level);
  expect(level).toBeLessThan(down);
});

test('no part is inside out: the outermost corners face outwards', () => {
  const part = fc.integer({ min: -9, max: 9 });
  const facesOutwards = fc.property(part, part, fc.constantFrom(-9, 9), (...direction) => {
    const along = (vector) => vector.reduce((sum, value, i) => sum + value * direction[i], 0);
    const outermost = AIRFRAME.corners.reduce((a, b) =>
      along(b.position) > along(a.position) ? b : a,
    );
    const meeting = AIRFRAME.corners.filter(
      ({ position }) => along(position) === along(outermost.position),
    );
    expect(Math.max(...meeting.map(({ normal }) => along(normal)))).toBeGreaterThan(0);
  });
  fc.assert(facesOutwards);
});

test('at any attitude, every vertex is in view and shaded within its own finish', () => {
  const angle = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const isDrawable = fc.property(angle(90), angle(720), (pitchDeg, rollDeg) => {
    const { vertices, shades } = project({ pitchDeg, rollDeg });
    expect(shades).toHaveLength(vertices.length);
    expect(vertices.length).toBeGreaterThan(300);
    expect(vertices.every(({ x, y }) => Math.hypot(x, y) < 5.8)).toBe(true);
    expect(shades.every(({ x }) => x >= 0 && x % 2 <= 1)).toBe(true);
  });
  fc.assert(isDrawable);
});
