import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCsv } from '../../../src/exchange/export/formats/csv';
import { writeGpx } from '../../../src/exchange/export/formats/gpx';
import { writeJson } from '../../../src/exchange/export/formats/json';
import { writeKml } from '../../../src/exchange/export/formats/kml';
import { createJsonParser } from '../../../src/exchange/import/json';
import { MODES } from '../../../src/journey/journey';
import { addJourney } from '../../support/logbook';
import { at, leg, PORTVILLE, reading } from '../../support/samples';
import { anyJourney } from './any-journey';
import { newPhone } from './phone';

const points = leg({ seconds: 20, speedMs: 1.45, each: () => ({ altM: 1234, satellites: 9 }) });
const readings = [
  reading('hr', 1, 120),
  reading('bp', 2, 120, 80, 70),
  reading('temp', 3, 36.65),
  reading('accel', 4, -0.012, 0, 0.998),
  reading('spo2', 25, 97, 71),
];
const markers = [{ t: at(5), ...PORTVILLE, name: 'Café <1>' }];

async function exported(write: typeof writeCsv, contents: Parameters<typeof addJourney>[1] = {}) {
  const phone = await newPhone();
  const { id } = await addJourney(phone.logbook, { points, readings, markers, ...contents });
  return { phone, text: await phone.exported(id, write) };
}

async function imported(text: string) {
  const phone = await newPhone();
  expect(await phone.take(text)).toMatchObject({ problem: null, skippedPoints: 0 });
  return phone.stored();
}

test('JSON gives back exactly what was stored', () =>
  fc.assert(
    fc.asyncProperty(anyJourney, async (contents) => {
      const { phone, text } = await exported(writeJson, contents);
      expect(await imported(text)).toEqual(await phone.stored());
    }),
    { numRuns: 40 },
  ));

test('JSON may be indented and have its keys in another order', async () => {
  const { phone, text } = await exported(writeJson);
  const reversed = Object.fromEntries(Object.entries(JSON.parse(text) as object).reverse());
  expect(await imported(JSON.stringify(reversed, null, 2))).toEqual(await phone.stored());
});

test('splitting JSON anywhere gives the same findings', async () => {
  const { text } = await exported(writeJson);
  function findings(blockChars: number) {
    const parser = createJsonParser();
    const blocks = text.match(new RegExp(`.{1,${blockChars}}`, 'gs'))!;
    return [...blocks.flatMap((block) => [...parser.write(block)]), ...parser.end()];
  }
  const expected = findings(1);
  expect(expected).toHaveLength(points.length + readings.length + 1);
  fc.assert(
    fc.property(fc.integer({ min: 2, max: text.length }), (blockChars) => {
      expect(findings(blockChars)).toEqual(expected);
    }),
  );
});

test('the JSON of a trimmed journey comes back with no trim to undo', async () => {
  const trim = { startedAt: at(5), endedAt: at(9), untrimmed: { from: at(0), to: at(25) } };
  const [stored] = await imported((await exported(writeJson, trim)).text);
  expect(stored!.journey).toMatchObject({ pointCount: 5, durationS: 4, untrimmed: null });
});

test.each([
  ['newer-version', (text: string) => text.replace('"version":1', '"version":2')],
  ['cut', (text: string) => text.slice(0, -3)],
  [
    'malformed',
    (text: string) => text.replace(/"markers":.*/s, '"markers":[{"t":9e15,"lat":1,"lon":1}]}'),
  ],
  ['malformed', (text: string) => text.replace('"car"', '"horse"')],
  ['malformed', (text: string) => text.replace('"lat":', '"lat"')],
  ['too-deep', (text: string) => text.replace('"points":', `"points":${'['.repeat(100)}`)],
])('JSON is refused as %s', async (problem, spoil) => {
  const { text } = await exported(writeJson);
  expect(await (await newPhone()).take(spoil(text))).toMatchObject({ problem, added: [] });
});

test.each([writeCsv, writeGpx, writeJson])(
  '%o adds nothing to the phone it came from',
  async (write) => {
    const { phone, text } = await exported(write);
    expect(await phone.take(text)).toMatchObject({ added: [], alreadyThere: 1 });
  },
);

test.each(MODES)('GPX carries the name, the markers and the mode %s', async (mode) => {
  const { text } = await exported(writeGpx, { mode, givenName: 'A&B ⛵' });
  expect(await imported(text)).toMatchObject([{ journey: { mode, name: 'A&B ⛵' }, markers }]);
});

test('GPX keeps the distance across a lost signal, and adds none across a pause', async () => {
  const drive = leg({ seconds: 500, speedMs: 10 });
  const { text } = await exported(writeGpx, {
    points: [...drive.slice(0, 101), ...drive.slice(200, 301), ...drive.slice(400)],
    pauses: [{ from: at(300), to: at(400) }],
  });
  const [{ journey }] = await imported(text);
  expect(journey.pauses).toEqual([{ from: at(300), to: at(400) }]);
  expect(journey.distanceM).toBeCloseTo(4000, 0);
});

test('GPX keeps poor fixes out of the distance', async () => {
  const each = (second: number) => ({ accuracyM: second > 100 ? 80 : 5 });
  const { text } = await exported(writeGpx, { points: leg({ seconds: 200, speedMs: 10, each }) });
  expect((await imported(text))[0].journey.distanceM).toBeCloseTo(1000, 0);
});

test('our KML has no times', async () => {
  const { phone, text } = await exported(writeKml);
  expect((await phone.take(text)).problem).toBe('no-times');
});

test('CSV gives back every column of every point', () =>
  fc.assert(
    fc.asyncProperty(anyJourney, async (contents) => {
      fc.pre(contents.points.length > 0);
      const { phone, text } = await exported(writeCsv, contents);
      const [[before], [after]] = [await phone.stored(), await imported(text)];
      const columns = before!.points.map((point) => ({
        ...point,
        fixQuality: null,
        source: 'internal',
      }));
      expect(after!.points).toEqual(columns);
    }),
    { numRuns: 25 },
  ));

const german = (text: string) => text.replaceAll(',', ';').replaceAll('.', ',');

test.each<[string, (text: string) => string]>([
  ['no change', (text) => text],
  ['semicolons and decimal commas', german],
  ['quoted decimal commas', (text) => text.replace(/[^,\n]+/g, '"$&"').replaceAll('.', ',')],
  ['points in thousands', (text) => german(text).replaceAll(';1234;', ';1.234;')],
  ['commas in thousands', (text) => text.replaceAll(',1234,', ',"1,234",')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['a byte order mark and CR LF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['CR and no last line end', (text) => text.trim().replaceAll('\n', '\r')],
  ['capitals', (text) => text.toUpperCase()],
  ['small letters', (text) => text.toLowerCase()],
  ['empty rows', (text) => text.replaceAll('\n', '\n\n,,,,\n')],
  ['title rows', (text) => `sep=,\nMy "long, walk,,\n\n${text}`],
  ['times with no zone', (text) => text.replace(/T(.{8})\S*?Z/g, ' $1')],
  ['columns in another order', (text) => text.replace(/^([^,\n]*),(.*)$/gm, '$2,$1')],
])('CSV with %s gives the same samples', async (_, resave) => {
  const [stored] = await imported(resave((await exported(writeCsv)).text));
  expect(stored!.points).toEqual(points);
  expect(stored!.readings).toEqual(readings.map((each) => ({ ...each, deviceId: 'imported' })));
});

test.each([
  ['csv-times', (text: string) => text.replaceAll(/2027-01-08T(?!09:00:00)/g, '01/08/2027 ')],
  ['csv-times', (text: string) => text.replaceAll('2027-01-08T', '01/08/2027 ')],
  ['csv-numbers', (text: string) => text.replace(',1234,', ',4049 ft,')],
  ['csv-columns', (text: string) => text.replaceAll('.', ',')],
  ['cut', (text: string) => text.slice(0, -12)],
])('CSV is refused as %s', async (problem, spoil) => {
  const { text } = await exported(writeCsv);
  expect(await (await newPhone()).take(spoil(text))).toMatchObject({ problem, added: [] });
});
