import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inZones, zoneCentre } from '../../../src/exchange/export/private/zone';
import { WriteFailure } from '../../../src/exchange/staging';
import { destination, haversineM } from '../../../src/journey/geodesy';
import { at, leg, point, PORTVILLE as HOME, reading } from '../../support/samples';
import { scratchFolder } from '../../support/scratch-folder';
import { exportRig } from './export-rig';
import { contentsOf, csvRows, gpxPositions, kmlCoordinates } from './read-back';

const north = (metres) => destination(HOME, 0, metres);
const nearestM = (positions, place) =>
  Math.min(...positions.map((each) => haversineM(each, place)));

/** From home 3 km north, back past home, and on to 3 km south. */
const pastHome = (each = undefined) => [
  ...leg({ seconds: 299, speedMs: 10, each }),
  ...leg({ seconds: 600, speedMs: 10, startS: 300, from: north(3000), bearingDeg: 180 }),
];

async function hidden(contents, privacy = { endsHidden: true }) {
  const rig = await exportRig();
  await rig.logbook.settings.update({ privacySecret: 'the secret' });
  const journey = await rig.add(contents);
  const texts = await rig.inEveryFormat(journey.id, privacy);
  return {
    ...rig,
    ...texts,
    journey,
    file: JSON.parse(texts.json),
    all: Object.values(texts).join(),
  };
}

describe('a zone', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const anyPlace = fc.record({ lat: between(-89.9, 89.9), lon: between(-180, 180) });

  test('covers 200 m around the end, and is never centred on it', () => {
    fc.assert(
      fc.property(anyPlace, fc.uuid(), between(0, 360), (end, secret, bearing) => {
        const centre = zoneCentre(end, secret);
        expect(haversineM(centre, end)).toBeGreaterThan(59);
        expect(inZones([centre], destination(end, bearing, 199))).toBe(true);
        expect(inZones([centre], destination(end, bearing, 601))).toBe(false);
      }),
    );
  });

  test.each([HOME, { lat: -0.01, lon: 179.99 }])(
    'never jumps between ends 5 m apart, from %j on',
    (from) => {
      const centres = Array.from({ length: 1000 }, (_, step) =>
        zoneCentre(destination(from, 45, step * 5), 's'),
      );
      const moves = centres.slice(1).map((centre, index) => haversineM(centre, centres[index]));
      expect(Math.max(...moves)).toBeLessThan(20);
    },
  );

  test('lies in any direction, for other installs and at other places', () => {
    const quadrant = (end, secret) => {
      const { lat, lon } = zoneCentre(end, secret);
      return Number(lat > end.lat) * 2 + Number(lon > end.lon);
    };
    const installs = Array.from({ length: 200 }, (_, index) => quadrant(HOME, `secret ${index}`));
    const places = Array.from({ length: 200 }, (_, index) => quadrant(north(index * 5000), 's'));
    for (const quadrants of [installs, places]) {
      const counts = [0, 1, 2, 3].map((each) => quadrants.filter((other) => other === each).length);
      expect(Math.min(...counts)).toBeGreaterThan(30);
    }
  });
});

describe('hiding the ends', () => {
  test('leaves nothing near either end in any format, also where the journey passes home', async () => {
    const markers = [
      { t: at(1), ...north(10), name: 'Door' },
      { t: at(150), ...north(1500), name: 'View' },
      { t: at(151), ...HOME, name: 'Door, from a stale fix' },
    ];
    const { gpx, kmz, csv, file } = await hidden({ points: pastHome(), markers });
    const inKml = kmlCoordinates(kmz)
      .flat()
      .map(([lon, lat]) => ({ lat, lon }));
    for (const positions of [gpxPositions(gpx), inKml, csvRows(csv), file.points]) {
      expect(positions.length).toBeGreaterThan(650);
      expect(nearestM(positions, HOME)).toBeGreaterThan(200);
      expect(nearestM(positions, north(-3000))).toBeGreaterThan(200);
    }
    expect(file.markers.map(({ name }) => name)).toEqual(['View']);
  });

  test('bridges no hidden stretch, however brief, with a line or a figure', async () => {
    const points = pastHome()
      .filter((_, index) => index % 5 === 0)
      .map((each, second) => ({ ...each, t: at(second), speedMs: 50 }));
    const { gpx, kmz, file } = await hidden({ points });
    expect([contentsOf(gpx, 'trkseg').length, contentsOf(kmz, 'LineString').length]).toEqual([
      2, 2,
    ]);
    expect(file.journey.distanceM).toBeCloseTo((file.points.length - 2) * 50, -1);
    expect(file.journey).toMatchObject({
      pointCount: file.points.length,
      startedAt: new Date(file.points[0].t).toISOString(),
      endedAt: new Date(file.points.at(-1).t).toISOString(),
    });
  });

  test('keeps no reading or pause of a hidden time', async () => {
    const points = pastHome();
    const readings = points.map((_, second) => reading('hr', second, 90));
    const { file } = await hidden({ points, readings, pauses: [{ from: at(2), to: at(3) }] });
    expect(file.readings.map(({ t }) => t)).toEqual(file.points.map(({ t }) => t));
    expect(file.journey.pauses.filter(({ from }) => from < file.points[0].t)).toEqual([]);
  });

  test.each([null, 'From 12 Elm Street'])(
    'leaves out places, ids and the name %j',
    async (givenName) => {
      const readings = [reading('hr', 150, 90)];
      const { all, journey, filesOnDisk, file } = await hidden({
        points: pastHome(),
        readings,
        givenName,
        startPlace: 'Portville',
      });
      for (const telltale of ['Portville', 'Elm', 'hr-sensor', 'the secret', journey.id]) {
        expect(all + filesOnDisk().join()).not.toContain(telltale);
      }
      expect([file.journey.name, file.readings.length]).toEqual(['Morning drive', 1]);
    },
  );

  test('hides where a journey ended before it was continued or merged', async () => {
    const toHome = leg({ seconds: 300, speedMs: 10, from: north(3000), bearingDeg: 180 });
    const onward = leg({ seconds: 300, speedMs: 10, startS: 900, bearingDeg: 90 });
    const { file } = await hidden({
      points: [...toHome, ...onward],
      pauses: [{ from: at(300), to: at(900) }],
    });
    expect(nearestM(file.points, HOME)).toBeGreaterThan(200);
  });

  test('hides home when the start there was trimmed away', async () => {
    const { file } = await hidden({
      points: pastHome(),
      startedAt: at(80),
      endedAt: at(900),
      untrimmed: { from: at(0), to: at(900) },
    });
    expect(nearestM(file.points, HOME)).toBeGreaterThan(200);
  });

  test.each([10, 60])(
    'takes no more than its zones from a drive logged every %i s',
    async (everyS) => {
      const points = leg({ seconds: 900, speedMs: 25 }).filter(
        (_, second) => second % everyS === 0,
      );
      const { file } = await hidden({ points });
      expect(file.journey.distanceM).toBeGreaterThan(22_500 - 2 * (600 + 25 * everyS));
    },
  );

  test('keeps the distance across very poor fixes on the way', async () => {
    const each = (second) => ({ accuracyM: second > 200 && second < 400 ? 3000 : 5 });
    const { file } = await hidden({ points: leg({ seconds: 600, speedMs: 10, each }) });
    expect(file.journey.distanceM).toBeGreaterThan(6000 - 2 * 610);
    expect(file.points.filter(({ accuracyM }) => accuracyM > 5)).toEqual([]);
  });

  const farAway = destination(HOME, 90, 9000);
  const poorAtFirst = (second) => ({ accuracyM: second < 100 ? 80 : 5 });
  const doubtfulStarts = [
    ['a stray fix', [point({ t: at(-1), ...farAway }), ...pastHome()]],
    ['a stale fix beyond a gap', [point({ t: at(-60), ...farAway }), ...pastHome()]],
    ['a kilometre of poor fixes', pastHome(poorAtFirst)],
    ['a stray and then poor fixes', [point({ t: at(-1), ...farAway }), ...pastHome(poorAtFirst)]],
  ];

  test.each(doubtfulStarts)('finds home behind %s, at either end', async (_, points) => {
    const backwards = points.map((each) => ({ ...each, t: at(1000) - (each.t - at(0)) })).reverse();
    for (const track of [points, backwards]) {
      const { file } = await hidden({ points: track });
      expect(nearestM(file.points, HOME)).toBeGreaterThan(200);
    }
  });

  test('drops the fixes that scatter out of the zone while at home', async () => {
    const scatter = (second) => {
      if (second % 20 === 19) return destination(HOME, second * 7, 700);
      return second > 40 && second < 55 ? { ...destination(HOME, 90, 800), accuracyM: 900 } : {};
    };
    const atHome = leg({ seconds: 110, speedMs: 0, startS: -111, each: scatter });
    const { file } = await hidden({ points: [...atHome, ...pastHome()] });
    expect(file.points[0].t).toBeGreaterThan(at(19));
  });

  test.each([0, 1, 100])(
    'refuses a journey of %i points that lies within the zones',
    async (count) => {
      const points = leg({ seconds: 100, speedMs: 3 }).slice(0, count);
      await expect(hidden({ points })).rejects.toMatchObject({ reason: 'nothing-left' });
    },
  );
});

test('health readings can be left out alone, with the whole track kept', async () => {
  const readings = [reading('hr', 0, 90), reading('bp', 1, 120, 80), reading('accel', 2, 0, 0, 1)];
  const { all, file, csv, journey } = await hidden(
    { points: pastHome(), readings },
    { healthLeftOut: true },
  );
  expect(all).not.toMatch(/\b(hr|bp)\b/);
  expect(csv).toContain('sats,accel,');
  expect(file.journey).toMatchObject({
    name: journey.name,
    pointCount: 901,
    distanceM: journey.distanceM,
  });
});

test('the secret is kept before it is used, and serves again after a relaunch', async () => {
  const databasePath = join(scratchFolder(), 'db');
  const options = { format: 'json', endsHidden: true } as const;
  const { add, logbook, exporter, textOf, filesOnDisk } = await exportRig({ databasePath });
  const { id } = await add({ points: pastHome() });
  const { update } = logbook.settings;
  logbook.settings.update = () => Promise.reject(new Error('database or disk is full'));
  await expect(exporter.exportJourney(id, options)).rejects.toThrow(WriteFailure);
  expect(filesOnDisk()).toEqual([]);

  logbook.settings.update = update;
  const first = textOf(await exporter.exportJourney(id, options));
  const relaunched = await exportRig({ databasePath });
  expect(relaunched.textOf(await relaunched.exporter.exportJourney(id, options))).toBe(first);
});
