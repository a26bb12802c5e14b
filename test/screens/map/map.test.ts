import fc from 'fast-check';
import { expect, test } from 'vitest';
import { destination, haversineM } from '../../../src/journey/geodesy';
import type { Vertex } from '../../../src/journey/line';
import { DAY, NIGHT } from '../../../src/screens/design/tokens';
import { trackDrawing, type Stroke } from '../../../src/screens/map/drawings';
import { gridLines, scaleAt } from '../../../src/screens/map/grid';
import { labelsFor } from '../../../src/screens/map/labels';
import { mapTilerStyleUrls } from '../../../src/screens/map/maptiler';
import { plainStroke, shadedStroke, shadesOf } from '../../../src/screens/map/shading';
import { frameOf, pointOf } from '../../../src/screens/map/viewport';

const PANE = { width: 390, height: 320, top: 50, bottom: 60, side: 64 };

const lineOf = (...vertices: Partial<Vertex>[]) =>
  vertices.map((vertex, t) => ({
    t,
    lat: 48,
    lon: t,
    segment: 0,
    distanceM: 0,
    speedMs: 0,
    altM: 0,
    hr: null,
    ...vertex,
  }));

const drawn = (stroke: Stroke, layer: string) =>
  trackDrawing([stroke]).data.features.filter(({ properties }) => properties?.layer === layer);
const shapes = (stroke: Stroke, layer: string) =>
  drawn(stroke, layer).map(
    ({ geometry }) => 'coordinates' in geometry && geometry.coordinates.join(' '),
  );

test('a frame holds any track clear of the edges, over the antimeridian too', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const start = fc.record({
    lat: between(-70, 70),
    lon: fc.oneof(between(-180, 180), fc.constant(179.999)),
  });
  const hops = fc.array(fc.tuple(fc.nat(359), fc.nat(500_000)), { maxLength: 5 });
  fc.assert(
    fc.property(start, hops, (from, away) => {
      const line = [from, ...away.map(([bearing, metres]) => destination(from, bearing, metres))];
      for (const { x, y } of line.map((at) => pointOf(at, frameOf(line, PANE), PANE))) {
        expect(Math.abs(x - 195)).toBeLessThan(131.01);
        expect(Math.abs(y - 155)).toBeLessThan(105.01);
      }
    }),
  );
});

test('a line over the antimeridian goes the short way', () => {
  const line = lineOf({ lon: 179.75 }, { lon: -179.75 });
  expect(shapes(plainStroke(line, DAY), 'trip-line')).toEqual(['179.75,48 180.25,48']);
  expect(frameOf(line, PANE).zoom).toBeGreaterThan(8);
});

test('segments are not joined, and a lone point is a dot', () => {
  const stroke = plainStroke(lineOf(...[0, 0, 1, 2, 2].map((segment) => ({ segment }))), DAY);
  expect(shapes(stroke, 'trip-line')).toEqual(['0,48 1,48', '3,48 4,48']);
  expect(shapes(stroke, 'trip-dot')).toEqual(['2 48']);
});

test('a stretch without a value is grey, and one beyond the legend takes its last shade', () => {
  const line = lineOf(...[100, 100, null, 250].map((hr) => ({ hr })));
  const stroke = shadedStroke(line, DAY, { series: 'hr', least: 100, greatest: 160 });
  expect(drawn(stroke, 'trip-line').map(({ properties }) => properties?.colour)).toEqual([
    shadesOf(DAY)[0],
    DAY.rule,
    shadesOf(DAY).at(-1),
  ]);
});

test.each([DAY, NIGHT])(
  'shades can be told apart by lightness alone (night: $night)',
  (palette) => {
    const lightness = shadesOf(palette).map((shade) => {
      const linear = (at: number) => (parseInt(shade.slice(at, at + 2), 16) / 255) ** 2.2;
      return 116 * Math.cbrt(0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5));
    });
    lightness
      .slice(1)
      .forEach((value, index) => expect(value - lightness[index]!).toBeGreaterThan(4));
  },
);

test('at every zoom the grid has a few squares, as long on the ground as the scale bar says', () => {
  for (let zoom = 0; zoom <= 20; zoom += 0.5) {
    const camera = { lat: 48, lon: 11, zoom };
    const { count, unit, lengthDp } = scaleAt(camera, 'nautical');
    const lines = gridLines(camera, PANE, lengthDp);
    const [a, b] = lines.map(([from]) => ({ lat: 48, lon: from![0]! }));
    expect(unit.convert(haversineM(a!, b!)) / count).toBeCloseTo(1, 1);
    expect(lengthDp).toBeGreaterThan(38);
    expect(lines.length).toBeLessThan(130);
  }
});

test('place names keep off the track and off each other', () => {
  const camera = { lat: 48, lon: 11, zoom: 10 };
  const places = [
    { name: 'Portville', lat: 48, lon: 11 },
    { name: 'Portville East', lat: 48.01, lon: 11.02 },
    { name: 'Crossroads', lat: 48.05, lon: 11 },
  ];
  expect(
    labelsFor(
      places,
      [47.995, 48.045, 48.055].map((lat) => ({ lat, lon: 11 })),
      camera,
      PANE,
    ),
  ).toMatchObject([{ place: places[0], above: true }]);
});

test('MapTiler is asked only with a key, and blank settings take the usual styles', () => {
  expect(mapTilerStyleUrls({ key: '', dayStyle: 'outdoor-v4' })).toBeNull();
  expect(mapTilerStyleUrls({ key: 'k', dayStyle: 'outdoor-v4', nightStyle: '' })).toEqual({
    day: 'https://api.maptiler.com/maps/outdoor-v4/style.json?key=k',
    night: 'https://api.maptiler.com/maps/streets-v4-dark/style.json?key=k',
  });
});
