import { expect, onTestFinished, test, vi } from 'vitest';
import { journeyRecord } from '../../../src/exchange/journey-record';
import { at, leg, point, reading } from '../../support/samples';
import { exportRig } from './export-rig';
import { contentsOf, csvRows, kmlCoordinates } from './read-back';

async function exported(contents) {
  const { add, inEveryFormat } = await exportRig();
  const journey = await add(contents);
  return { journey, ...(await inEveryFormat(journey.id)) };
}

const fullPoint = point({
  altM: -3.5,
  speedMs: 12.05,
  headingDeg: 90,
  satellites: 9,
  fixQuality: 1,
});
const everyKind = [
  reading('hr', 0, 71),
  reading('bp', 0.1, 120, 80, 64),
  reading('temp', 0.2, 36.55),
  reading('spo2', 0.3, 98, 65),
  reading('accel', 0.4, 0.6, 0, -0.8),
];

test('CSV has the columns of a point and of each kind present', async () => {
  const { csv } = await exported({ points: [fullPoint], readings: everyKind });
  expect(csv.split('\n')).toEqual([
    'time,lat,lon,alt_m,speed_ms,heading,accuracy_m,sats,hr,bp,bp_dia,bp_pulse,temp,spo2,spo2_pulse,accel,accel_x,accel_y,accel_z',
    '2027-01-08T09:00:00.000Z,48.0000000,11.0000000,-3.5,12.05,90,5,9,71,120,80,64,36.55,98,65,1,0.6,0,-0.8',
    '',
  ]);
});

test('GPX has a point’s details in the order of its schemas, and the mode', async () => {
  const { gpx } = await exported({ mode: 'boat', points: [fullPoint], readings: everyKind });
  expect(contentsOf(gpx, 'type')).toEqual(['boat']);
  expect(contentsOf(gpx, 'trkpt')).toEqual([
    '<ele>-3.5</ele><time>2027-01-08T09:00:00.000Z</time><sat>9</sat><extensions><gpxtpx:TrackPointExtension>' +
      '<gpxtpx:hr>71</gpxtpx:hr><gpxtpx:speed>12.05</gpxtpx:speed><gpxtpx:course>90</gpxtpx:course>' +
      '</gpxtpx:TrackPointExtension><trip:accuracy>5</trip:accuracy></extensions>',
  ]);
});

test('JSON has the journey with ISO times, and its id on every sample', async () => {
  const pauses = [{ from: at(0.1), to: at(0.2) }];
  const { json, journey } = await exported({
    points: [fullPoint],
    readings: everyKind,
    pauses,
    utcOffsetMin: 60,
  });
  const file = JSON.parse(json);
  expect(Object.keys(file)).toEqual(['version', 'journey', 'points', 'readings', 'markers']);
  expect(file.journey).toMatchObject({
    ...journeyRecord(journey),
    givenName: null,
    utcOffsetMin: 60,
    pauses,
  });
  expect(file.journey.startedAt).toBe('2027-01-08T09:00:00.000Z');
  expect(file.points).toEqual([{ journeyId: journey.id, ...fullPoint }]);
  expect(file.readings).toEqual(everyKind.map((each) => ({ journeyId: journey.id, ...each })));
});

test('a gap of 31 s or a pause breaks the line, and a gap of 30 s does not', async () => {
  const points = [0, 30, 61, 62, 70].map((second) => point({ t: at(second) }));
  const { gpx, kmz } = await exported({ points, pauses: [{ from: at(63), to: at(69) }] });
  expect(contentsOf(gpx, 'trkseg').map((each) => contentsOf(each, 'trkpt').length)).toEqual([
    2, 2, 1,
  ]);
  expect(kmlCoordinates(kmz).map(({ length }) => length)).toEqual([2, 2, 1]);
  expect([contentsOf(kmz, 'LineString').length, contentsOf(kmz, 'Point').length]).toEqual([2, 1]);
});

test.each([0, 1])('a journey of %i fixes exports', async (count) => {
  const { gpx, kmz, csv, json } = await exported({ points: [point()].slice(0, count) });
  const lists = [
    contentsOf(gpx, 'trkpt'),
    kmlCoordinates(kmz),
    csvRows(csv),
    JSON.parse(json).points,
  ];
  expect(lists.map(({ length }) => length)).toEqual([count, count, count, count]);
  expect(gpx + kmz + csv + json).not.toMatch(/NaN|undefined|Infinity/);
});

test('a tiny longitude has no exponent, and GPX has 180 as -180', async () => {
  const points = [point({ lon: 0.0000001 }), point({ t: at(1), lon: 180 })];
  const { gpx, kmz, csv, json } = await exported({ points });
  for (const text of [gpx, kmz, csv, json]) expect(text).toContain('0.0000001');
  expect(gpx).toContain('lon="-180.0000000"');
});

test.each(['de-DE', 'fa-IR'])(
  'the bytes are the same under %s and in any units',
  async (locale) => {
    const { add, inEveryFormat, logbook } = await exportRig();
    const { id } = await add({ points: [fullPoint], readings: everyKind });
    const usual = await inEveryFormat(id);
    onTestFinished(() => void vi.restoreAllMocks());
    for (const { prototype } of [Number, Date]) {
      const { toLocaleString } = prototype;
      vi.spyOn(prototype, 'toLocaleString').mockImplementation(function () {
        return toLocaleString.call(this, locale);
      });
    }
    await logbook.settings.update({ units: 'imperial' });
    expect(await inEveryFormat(id)).toEqual(usual);
  },
);

test('unknown values and impossible heart rates are left out', async () => {
  const readings = [reading('hr', 0, 0), reading('hr', 0.5, 300)].filter(Boolean);
  const { gpx, kmz, csv } = await exported({ points: [point({ accuracyM: null })], readings });
  expect(contentsOf(gpx, 'trkpt')).toEqual(['<time>2027-01-08T09:00:00.000Z</time>']);
  expect(kmlCoordinates(kmz)).toEqual([[[11, 48]]]);
  expect(csv).toMatch(/sats\n.*,11\.0000000,,,,,\n$/);
});

test('a heart rate 0.4 s after each fix is in every point and row, across stored chunks', async () => {
  const points = leg({ seconds: 2000, speedMs: 3 });
  const readings = points.map((_, second) => reading('hr', second + 0.4, 60 + (second % 100)));
  const rates = readings.map(({ value1 }) => String(value1));
  const { gpx, csv } = await exported({ points, readings });
  expect(contentsOf(gpx, 'gpxtpx:hr')).toEqual(rates);
  expect(csvRows(csv).map(({ hr }) => hr)).toEqual(rates);
});

test('at 25 Hz a heart rate stands once in CSV and lasts its second in GPX', async () => {
  const points = Array.from({ length: 100 }, (_, index) => point({ t: at(index / 25) }));
  const { gpx, csv } = await exported({
    points,
    readings: [reading('hr', 0, 70), reading('hr', 1, 71)],
  });
  expect(csvRows(csv).flatMap(({ hr }, index) => (hr ? [index] : []))).toEqual([0, 25]);
  expect(contentsOf(gpx, 'gpxtpx:hr')).toEqual([...Array(25).fill('70'), ...Array(25).fill('71')]);
});

test('heart rate through a tunnel is in the CSV and the JSON', async () => {
  const readings = Array.from({ length: 121 }, (_, second) => reading('hr', second, 80));
  const { csv, json } = await exported({ points: [point(), point({ t: at(120) })], readings });
  expect(csvRows(csv).filter(({ hr }) => hr === '80')).toHaveLength(121);
  expect(csvRows(csv).filter(({ lat }) => lat === '')).toHaveLength(119);
  expect(JSON.parse(json).readings).toHaveLength(121);
});

test.each([
  ['plane', 'absolute'],
  ['car', 'clampToGround'],
])('the line of a %s at 1,500 m is %s in KML', async (mode, altitudeMode) => {
  const { kmz } = await exported({
    mode,
    points: leg({ seconds: 1, speedMs: 50, each: () => ({ altM: 1500 }) }),
  });
  expect(contentsOf(kmz, 'altitudeMode')).toEqual([altitudeMode]);
  expect(kmlCoordinates(kmz)[0][0]).toEqual([11, 48, 1500]);
});

test('a flight keeps its altitude in KML through points that have none', async () => {
  const altitudes = [null, 1500, null, 1510, null];
  const points = leg({ seconds: 4, speedMs: 50, each: (second) => ({ altM: altitudes[second] }) });
  const { kmz } = await exported({ mode: 'plane', points });
  expect(kmlCoordinates(kmz)[0].map(([, , altM]) => altM)).toEqual([1500, 1500, 1500, 1510, 1510]);
});

test('a flight with no altitude at all lies on the ground in KML', async () => {
  const points = leg({ seconds: 4, speedMs: 50, each: () => ({ altM: null }) });
  const { kmz } = await exported({ mode: 'plane', points });
  expect(contentsOf(kmz, 'altitudeMode')).toEqual(['clampToGround']);
});

test('markers are waypoints, placemarks in their own folder, and a list in JSON', async () => {
  const markers = [
    { t: at(0), lat: 48, lon: 11, name: 'Fish & <chips>' },
    { t: at(1), lat: 48.5, lon: -11, name: null },
  ];
  const { gpx, kmz, json } = await exported({ points: leg({ seconds: 1, speedMs: 1 }), markers });
  const [folder] = contentsOf(kmz, 'Folder');
  expect(contentsOf(gpx, 'wpt').map((each) => contentsOf(each, 'name'))).toEqual([
    ['Fish &amp; &lt;chips&gt;'],
    [],
  ]);
  expect(kmlCoordinates(folder).flat()).toEqual([
    [11, 48],
    [-11, 48.5],
  ]);
  expect(JSON.parse(json).markers).toEqual(markers);
});

test('a name stays text inside the file', async () => {
  const givenName = 'S/V Ægir: A&B <1> ]]> 100% ⛵🚲\u0007"';
  const { gpx, kmz, json } = await exported({ givenName, points: [point()] });
  expect(new Set(contentsOf(gpx + kmz, 'name'))).toEqual(
    new Set(['S/V Ægir: A&amp;B &lt;1&gt; ]]&gt; 100% ⛵🚲"']),
  );
  expect(JSON.parse(json).journey.name).toBe(givenName);
});

test('a trimmed journey gives nothing of what the trim hides', async () => {
  const { csv, json } = await exported({
    points: leg({ seconds: 100, speedMs: 3 }),
    startedAt: at(20),
    endedAt: at(60),
    untrimmed: { from: at(0), to: at(100) },
    pauses: [{ from: at(5), to: at(6) }],
  });
  expect(csvRows(csv)).toHaveLength(41);
  expect(JSON.parse(json).journey).toMatchObject({ pointCount: 41, untrimmed: null, pauses: [] });
});
