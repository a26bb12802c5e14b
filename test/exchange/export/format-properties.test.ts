import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORMATS } from '../../../src/exchange/export/formats/formats';
import { createIsoTime, decimal, degrees } from '../../../src/exchange/export/formats/notation';
import { rowsOf } from '../../../src/exchange/export/formats/rows';
import { EXPORT_FORMATS } from '../../../src/journey/export-file';
import { newHeader } from '../../../src/journey/journey';
import { inTimeOrder, pageWithin, sampleCount } from '../../../src/journey/page';
import { journeyOf, summarise } from '../../../src/journey/summary';
import { anyPage } from '../../support/arbitrary-samples';
import { T0 } from '../../support/samples';
import { retimed } from '../retimed';
import { csvRows, gpxPositions, kmlCoordinates } from './read-back';

const time = fc
  .oneof(
    fc.nat(6000),
    fc.nat(20).map((n) => n * 500),
    fc.nat(200_000),
  )
  .map((ms) => T0 + ms);
const anyTimes = fc.array(time, { maxLength: 30, size: 'max' });
/** Close enough in time for readings to compete for points. */
const anySamples = fc
  .tuple(anyPage, anyTimes, anyTimes)
  .map(([{ points, readings }, pointTimes, readingTimes]) =>
    inTimeOrder({ points: retimed(points, pointTimes), readings: retimed(readings, readingTimes) }),
  );
const anyBorders = fc.uniqueArray(time).map((times) => times.sort((a, b) => a - b));

async function* paged(samples, borders = []) {
  for (const [index, to] of [...borders, Infinity].entries()) {
    const page = pageWithin(samples, { from: (borders[index - 1] ?? 0) + 1, to });
    if (sampleCount(page) > 0) yield page;
  }
}

async function collect(stream) {
  const pieces = [];
  for await (const piece of stream) pieces.push(piece);
  return pieces;
}

async function written(format, samples, borders = []) {
  const header = newHeader({
    id: 'id',
    mode: 'car',
    state: 'saved',
    startedAt: T0,
    utcOffsetMin: 0,
  });
  const { totals } = await summarise(header, paged(samples));
  const track = {
    journey: journeyOf(header, totals),
    markers: [],
    pages: () => paged(samples, borders),
  };
  return (await collect(FORMATS[format].write(track))).join('');
}

test('numbers and times are written as the language writes them', () => {
  const isoTime = createIsoTime();
  fc.assert(
    fc.property(
      fc.integer({ min: -18e8, max: 18e8 }),
      fc.integer({ min: -1e14, max: 1e15 }),
      (steps, t) => {
        expect(degrees(steps / 1e7)).toBe((steps / 1e7).toFixed(7));
        expect(decimal(steps / 1000)).toBe(String(steps / 1000));
        for (const each of [t, t + 999, t - 30_000])
          expect(isoTime(each)).toBe(new Date(each).toISOString());
      },
    ),
  );
});

test('page borders change no byte of any format', () =>
  fc.assert(
    fc.asyncProperty(anySamples, anyBorders, async (samples, borders) => {
      for (const format of EXPORT_FORMATS) {
        expect(await written(format, samples, borders)).toBe(await written(format, samples));
      }
    }),
  ));

test('every sample stands once and in time order, a reading only with its nearest point', () =>
  fc.assert(
    fc.asyncProperty(anySamples, anyBorders, async (samples, borders) => {
      const rows = (await collect(rowsOf(paged(samples, borders)))).flat();
      const times = rows.map(({ t }) => t);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(rows.flatMap((row) => row.point ?? [])).toEqual(samples.points);
      for (const each of samples.readings) {
        const holders = rows.filter((row) => row[each.kind] === each);
        const apartMs = ({ t }) => Math.abs(t - each.t);
        const [nearest] = rows
          .filter((row) => row.point && apartMs(row) <= 1000)
          .sort((a, b) => apartMs(a) - apartMs(b));
        expect(holders).toHaveLength(1);
        if (holders[0].point) expect(holders[0]).toBe(nearest);
        else expect(nearest?.[each.kind]).not.toBeNull();
      }
    }),
  ));

test('every format reads back to exactly the stored values', () =>
  fc.assert(
    fc.asyncProperty(anySamples, async (samples) => {
      const { points } = samples;
      const [kml, gpx, csv, json] = await Promise.all(
        EXPORT_FORMATS.map((format) => written(format, samples)),
      );
      expect(kml + gpx + csv + json).not.toMatch(/\de[+-]\d|undefined|NaN/);
      expect(JSON.parse(json)).toMatchObject(samples);
      expect(gpxPositions(gpx)).toEqual(
        points.map(({ lat, lon }) => ({ lat, lon: lon === 180 ? -180 : lon })),
      );
      expect(kmlCoordinates(kml).flat()).toEqual(
        points.map(({ lon, lat, altM }) => (altM === null ? [lon, lat] : [lon, lat, altM])),
      );
      const cells = csvRows(csv)
        .filter(({ lat }) => lat)
        .map((row) =>
          [row.lat, row.lon, row.alt_m, row.speed_ms, row.accuracy_m].map((cell) =>
            cell ? Number(cell) : null,
          ),
        );
      expect(cells).toEqual(
        points.map((each) => [each.lat, each.lon, each.altM, each.speedMs, each.accuracyM]),
      );
    }),
  ));
