import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { destination } from '../../src/journey/geodesy';
import { townOf } from '../../src/journey/name';
import { createGazetteer } from '../../src/places/gazetteer';
import {
  between,
  gazetteerOf,
  loadWorld,
  nearestOf,
  PACKING_ERROR_M,
  world,
  worldPlaces,
} from './gazetteers';

async function expectAsBruteForce(gazetteer, places, position) {
  const name = await gazetteer.nameFor(position.lat, position.lon);
  const { distanceM, names } = nearestOf(places, position);
  fc.pre(Math.abs(distanceM - 25_000) > PACKING_ERROR_M);
  expect(distanceM < 25_000 ? names : [null]).toContain(name && townOf(name));
}

const around = (centre, metres) =>
  fc.tuple(between(0, 360), between(0, metres)).map((way) => destination(centre, ...way));

describe('naming a position', () => {
  test.each([
    [47.492, 11.095, 'Garmisch-Partenkirchen, Bavaria, Germany'],
    [-33.036, -71.63, 'Valparaíso, Valparaiso, Chile'],
    [30, -40, null],
    [90, 0, null],
    [NaN, NaN, null],
  ])('%d, %d is %s', async (lat, lon, name) => {
    expect(await world.nameFor(lat, lon)).toBe(name);
  });

  test('reaches 25 km and no further', async () => {
    const portville = { name: 'Portville', lat: 48, lon: 11 };
    const gazetteer = gazetteerOf([portville]);
    const near = destination(portville, 250, 24_990);
    const far = destination(portville, 250, 25_010);
    expect(await gazetteer.nameFor(near.lat, near.lon)).toBe('Portville, Freedonia');
    expect(await gazetteer.nameFor(far.lat, far.lon)).toBeNull();
  });

  test('agrees with brute force over the source of the bundled file', async () => {
    const positions = fc
      .noBias(fc.nat(worldPlaces.length - 1))
      .chain((index) => around(worldPlaces[index], 40_000));
    await fc.assert(
      fc.asyncProperty(positions, (position) => expectAsBruteForce(world, worldPlaces, position)),
      { numRuns: 30 },
    );
  });

  test.each([
    ['where four cells meet', { lat: 48, lon: 11 }],
    ['where the signs change', { lat: 0, lon: 0 }],
    ['over the antimeridian', { lat: -17, lon: 180 }],
    ['where 25 km spans many cells', { lat: 89.4, lon: -179 }],
    ['at the North Pole', { lat: 89.999, lon: 0 }],
    ['at the South Pole', { lat: -89.999, lon: 0 }],
  ])('agrees with brute force %s', async (_, centre) => {
    const places = fc
      .sample(around(centre, 50_000), 15)
      .map((position, index) => ({ ...position, name: `Place ${index}` }));
    const gazetteer = gazetteerOf(places);
    await fc.assert(
      fc.asyncProperty(around(centre, 70_000), (at) => expectAsBruteForce(gazetteer, places, at)),
    );
  });

  test.each([
    [90, 0],
    [-90, 0],
    [10, 180],
    [10, -180],
  ])('finds a place at the very edge, %d, %d', async (lat, lon) => {
    expect(await gazetteerOf([{ name: 'Edge', lat, lon }]).nameFor(lat, -lon)).toBe(
      'Edge, Freedonia',
    );
  });

  test('gives back any name as it was packed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (name) => {
        const gazetteer = gazetteerOf([
          { name, lat: 2, lon: 2 },
          { name: 'Åre', lat: 1, lon: 1 },
        ]);
        expect(await gazetteer.nameFor(2, 2)).toBe(`${name}, Freedonia`);
      }),
      { numRuns: 20 },
    );
  });
});

describe('loading', () => {
  test('the bundled file is under 5 MB', async () => {
    expect((await loadWorld()).length).toBeLessThan(5e6);
  });

  test('happens once, on first use', async () => {
    const load = vi.fn(loadWorld);
    const gazetteer = createGazetteer(load, vi.fn());
    expect(load).not.toHaveBeenCalled();
    await Promise.all([gazetteer.nameFor(48, 11), gazetteer.nameFor(49, 11)]);
    await gazetteer.nameFor(50, 11);
    expect(load).toHaveBeenCalledOnce();
  });

  test.each([
    ['a failed read', () => Promise.reject(new Error('No such file'))],
    ['a cut file', async () => (await loadWorld()).subarray(0, -1)],
    ['another kind of file', async () => new TextEncoder().encode('<!doctype html>')],
  ])('%s gives no name, is reported and is tried again', async (_, badLoad) => {
    const report = vi.fn();
    const gazetteer = createGazetteer(vi.fn(loadWorld).mockImplementationOnce(badLoad), report);
    expect(await gazetteer.nameFor(47.492, 11.095)).toBeNull();
    expect(await gazetteer.nameFor(47.492, 11.095)).toMatch(/^Garmisch/);
    expect(report).toHaveBeenCalledOnce();
  });

  test('a failed read leaves the map without places', async () => {
    const gazetteer = createGazetteer(() => Promise.reject(new Error('No such file')), vi.fn());
    expect(await gazetteer.placesIn({ west: 11, south: 48, east: 12, north: 49 })).toEqual([]);
  });
});
