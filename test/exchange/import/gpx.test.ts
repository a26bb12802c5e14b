import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGpxParser } from '../../../src/exchange/import/gpx';
import { readGpxRecording } from '../../stand-ins/gpx-recording';
import { at, leg, point } from '../../support/samples';
import { gpx, iso, trk, trkpt, trkseg } from './documents';
import { newPhone } from './phone';

const walk = leg({ seconds: 60, speedMs: 1.4 });
const drive = leg({ seconds: 600, speedMs: 25, startS: 3600 });

async function imported(text: string) {
  const phone = await newPhone();
  return { outcome: await phone.take(text), stored: await phone.stored() };
}

test('each track becomes a journey with figures and place names, once', async () => {
  const phone = await newPhone();
  const file = gpx(trk('<name> Stroll </name>', trkseg(walk)), trk(trkseg([])), trk(trkseg(drive)));
  const { added } = await phone.take(file);
  expect(added).toMatchObject([
    { name: 'Stroll', mode: 'foot', state: 'saved', pointCount: 61, durationS: 60 },
    { name: 'Portville to Highmoor', mode: 'car', source: 'internal' },
  ]);
  expect(added[1]!.distanceM).toBeCloseTo(15_000, -1);
  expect(await phone.take(file)).toMatchObject({
    added: [],
    alreadyThere: 2,
    skippedPoints: 0,
    problem: null,
  });
  expect(await phone.stored()).toHaveLength(2);
});

test('details are read under any prefix and at any depth', async () => {
  const details =
    '<extensions><a:x><a:hr>140</a:hr><b:speed>2.5</b:speed></a:x><hAcc>4</hAcc></extensions><course>90</course><sat>7</sat><ele> 12,5 </ele>';
  const { stored } = await imported(gpx(trk(trkpt(point(), details))));
  expect(stored[0]).toMatchObject({
    points: [{ speedMs: 2.5, accuracyM: 4, headingDeg: 90, satellites: 7, altM: 12.5 }],
    readings: [{ kind: 'hr', value1: 140, t: at(0) }],
  });
});

test('a name keeps its entities, emoji and CDATA', async () => {
  const name = '<name>A&amp;B &#127969;&#x1F3E1; &amp;#127969; <![CDATA[<&amp;>]]></name>';
  const { outcome } = await imported(gpx(trk(name, trkseg(walk))));
  expect(outcome.added[0]!.name).toBe('A&B 🏡🏡 &#127969; <&amp;>');
});

test.each([
  ['motorcycling', 1, 'motorbike'],
  ['MountainBike', 1, 'bicycle'],
  ['trail_running', 25, 'foot'],
  ['Sailing', 1, 'boat'],
  ['cardio', 1.4, 'foot'],
  ['9', 6, 'bicycle'],
  ['', 33, 'car'],
  ['', 55, 'plane'],
])('the type "%s" at %d m/s is %s', async (type, speedMs, mode) => {
  const { outcome } = await imported(
    gpx(trk(`<type>${type}</type>`, trkseg(leg({ seconds: 20, speedMs })))),
  );
  expect(outcome.added[0]!.mode).toBe(mode);
});

test.each([
  ['2026-07-01T12:00:00Z', 120],
  ['2026-07-01T12:00:00+00:00', 120],
  ['2026-07-01T12:00:00', 120],
  ['\n 2026-07-01 12:00:00.0000000Z ', 120],
  ['2026-07-01T08:00:00-04:00', -240],
  ['2026-07-01T17:30:00+0530', 330],
])('%j is noon UTC, shown %d minutes east', async (time, utcOffsetMin) => {
  const { outcome } = await imported(
    gpx(trk(`<trkpt lat="1" lon="1"><time>${time}</time></trkpt>`)),
  );
  expect(outcome.added).toMatchObject([{ startedAt: Date.UTC(2026, 6, 1, 12), utcOffsetMin }]);
});

test('points with no time, no position or a repeated time are counted as skipped', async () => {
  const bad = [
    '<trkpt lat="48" lon="11"/>',
    `<trkpt lat="" lon="11"><time>${iso(at(70))}</time></trkpt>`,
    trkpt({ t: at(71), lat: 91, lon: 11 }),
    trkpt({ t: at(72), lat: 0, lon: 0 }),
    trkpt({ t: 0, lat: 48, lon: 11 }),
    trkpt(walk[5]!),
  ];
  const { outcome } = await imported(gpx(trk(trkseg(walk), ...bad)));
  expect(outcome).toMatchObject({ added: [{}], alreadyThere: 0, skippedPoints: 6, problem: null });
});

test('a segment boundary is a pause, which adds neither distance nor time', async () => {
  const { outcome } = await imported(gpx(trk(trkseg(drive.slice(500)), trkseg(walk))));
  const [journey] = outcome.added;
  expect(journey).toMatchObject({ pauses: [{ from: at(60), to: at(4100) }], durationS: 160 });
  expect(journey!.distanceM).toBeCloseTo(84 + 2500, -1);
});

test('however a file steps back, points and pauses are in order and no pause holds a point', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.nat(60), { minLength: 1, maxLength: 3 }), { minLength: 1 }),
      async (segments) => {
        const parts = segments.map((seconds) => trkseg(seconds.map((second) => walk[second]!)));
        const { journey, points } = (await imported(gpx(trk(...parts)))).stored[0]!;
        const times = [...new Set(segments.flat().map(at))].sort();
        const edges = journey.pauses.flatMap(({ from, to }) => [from, to]);
        expect(points.map(({ t }) => t)).toEqual(times);
        expect(edges).toEqual([...edges].sort());
        expect(
          journey.pauses.filter(({ from, to }) => times.some((t) => t > from && t < to)),
        ).toEqual([]);
      },
    ),
    { numRuns: 40 },
  ));

test('a waypoint joins the journey of its time, or else the one that passes closest', async () => {
  const { stored } = await imported(
    gpx(
      `<wpt lat="48.1" lon="11"><time>${iso(at(30))}</time><name>Timed</name></wpt>`,
      `<wpt lat="${drive[301]!.lat}" lon="11.001"><name>Untimed</name></wpt>`,
      '<wpt lat="north" lon="11"/>',
      trk(trkseg(walk)),
      trk(trkseg(drive)),
      `<wpt lat="49" lon="11"><time>2001-01-01T00:00:00Z</time></wpt>`,
    ),
  );
  expect(stored.map(({ markers }) => markers)).toEqual([
    [{ t: at(30), lat: 48.1, lon: 11, name: 'Timed' }],
    [
      { t: at(3901), lat: drive[301]!.lat, lon: 11.001, name: 'Untimed' },
      { t: at(4200), lat: 49, lon: 11, name: null },
    ],
  ]);
});

test('splitting the text anywhere gives the same findings', () => {
  const text = gpx(
    '<!-- a > b -->',
    trk('<name>a &amp; <![CDATA[b]]></name>', trkseg(walk.slice(0, 3))),
  );
  function findings(cuts: number[]) {
    const parser = createGpxParser();
    const blocks = [0, ...cuts].map((from, index) => text.slice(from, cuts[index]));
    return [...blocks.flatMap((block) => [...parser.write(block)]), ...parser.end()];
  }
  expect(findings([])).toHaveLength(5);
  fc.assert(
    fc.property(fc.array(fc.nat(text.length)), (cuts) => {
      expect(findings(cuts.sort((a, b) => a - b))).toEqual(findings([]));
    }),
  );
});

test('a recording has the timed points of all tracks, unchecked and in the order of the file', async () => {
  const read = (text: string) => readGpxRecording(new TextEncoder().encode(text));
  const untimed = trk('<trkpt lat="1" lon="1"/>');
  const late = trk(trkpt({ t: at(9), lat: 0, lon: 0 }, '<x:hr>99</x:hr>'));
  expect(await read(gpx(late, untimed, trk(trkpt(point()))))).toMatchObject([
    { fix: { t: at(9), lat: 0 }, hr: 99 },
    { fix: { t: at(0), lat: 48 }, hr: null },
  ]);
  await expect(read(gpx(untimed))).rejects.toThrow('no times');
});
