import fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, gazetteerOf, nearestOf, world, worldPlaces } from './gazetteers';

const eastOf = (west, lon) => (((lon - west) % 360) + 360) % 360;

test.each([
  ['a county', { west: 11, south: 47.5, east: 11.6, north: 48 }, 0.6],
  ['a continent', { west: -10, south: 36, east: 40, north: 70 }, 50],
  ['the antimeridian', { west: 165, south: -45, east: -165, north: -10 }, 30],
  ['longitudes past 180°', { west: 165, south: -45, east: 195, north: -10 }, 30],
  ['more than the world', { west: -400, south: -85, east: 400, north: 85 }, 360],
])('a view of %s has a handful of places inside it, well apart', async (_, bounds, widthDeg) => {
  const { west, south, north } = bounds;
  const spots = (await world.placesIn(bounds)).map(({ lat, lon }) => ({
    x: eastOf(west, lon) / widthDeg,
    y: (lat - south) / (north - south),
  }));
  expect(spots.length).toBeGreaterThanOrEqual(5);
  expect(spots.length).toBeLessThanOrEqual(9);
  spots.forEach(({ x, y }, index) => {
    expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThanOrEqual(0.5);
    for (const other of spots.slice(0, index)) {
      expect(Math.hypot(x - other.x, y - other.y)).toBeGreaterThan(1 / 6);
    }
  });
});

test('places on both sides of the antimeridian have their short names and true positions', async () => {
  const places = [
    { name: 'Westport', lat: -17, lon: 179.2 },
    { name: 'Eastport', lat: -17, lon: -179.2 },
  ];
  expect(
    await gazetteerOf(places).placesIn({ west: 179, south: -18, east: -179, north: -16 }),
  ).toEqual(places.map((place) => ({ ...place, lon: expect.closeTo(place.lon, 4) })));
});

test('a lone place anywhere in the view wins over a nearer one outside', async () => {
  await fc.assert(
    fc.asyncProperty(between(40.5, 49.5), between(-59.5, 59.5), async (lat, lon) => {
      const gazetteer = gazetteerOf([
        { name: 'Inside', lat, lon },
        { name: 'Outside', lat: 50.1, lon: 0 },
      ]);
      const places = await gazetteer.placesIn({ west: -60, south: 40, east: 60, north: 50 });
      expect(places).toMatchObject([{ name: 'Inside' }]);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['a field', 48.02, 11.02],
  ['the Atlantic', 30, -40],
  ['the South Pacific', -48.9, -123.4],
  ['the Bering Sea', 57, 180],
  ['the Arctic', 89, 100],
])('an empty view of %s gets the nearest place', async (_, lat, lon) => {
  const places = await world.placesIn({
    west: lon - 0.001,
    south: lat - 0.001,
    east: lon + 0.001,
    north: lat + 0.001,
  });
  expect(places.map(({ name }) => name)).toEqual(nearestOf(worldPlaces, { lat, lon }).names);
});
