import { describe, expect, test } from 'vitest';
import { closeUp } from '../../src/journey/close-up';
import { haversineM } from '../../src/journey/geodesy';
import { momentAt } from '../../src/journey/moment';
import { splitLengthM, splitsOf } from '../../src/journey/splits';
import type { Trace } from '../../src/journey/trace';
import { createJourneyOpener } from '../../src/screens/detail/opened-journey';
import { addJourney, testLogbook } from '../support/logbook';
import { at, leg, reading, withStray } from '../support/samples';

async function traceOf(contents: Parameters<typeof addJourney>[1]) {
  const logbook = await testLogbook();
  const { id } = await addJourney(logbook, contents);
  return (await createJourneyOpener(id)(logbook)).trace;
}

function counting(trace: Trace) {
  const counted = {
    ...trace,
    pointsRead: 0,
    async *pages(window: Trace['span']) {
      for await (const page of trace.pages(window)) {
        counted.pointsRead += page.points.length;
        yield page;
      }
    },
  };
  return counted;
}

const drive = leg({ seconds: 600, speedMs: 25 });
const zigzag = leg({
  seconds: 20_000,
  speedMs: 10,
  each: (second) => ({ lon: 11 + (second % 2) / 10_000, altM: second % 977 }),
});
const long = await traceOf({ points: zigzag });

describe('a moment', () => {
  test('is the stored point, found by reading little of a long journey', async () => {
    const trace = counting(long);
    const { vertex } = await momentAt(trace, at(12_345.6));
    const { t, lat, lon, altM } = zigzag[12_345]!;
    const travelledM = zigzag
      .slice(1, 12_346)
      .reduce((sum, to, index) => sum + haversineM(zigzag[index]!, to), 0);
    expect(vertex).toMatchObject({ t, lat, lon, altM, distanceM: expect.closeTo(travelledM, 0) });
    expect(trace.pointsRead).toBeLessThan(150);
  });

  test('is never a stray fix, wherever that lies in a bucket', async () => {
    for (const second of [300, 301, 302, 303]) {
      const trace = await traceOf({
        points: withStray(leg({ seconds: 600, speedMs: 1.4 }), second),
      });
      expect((await momentAt(trace, at(second))).vertex).toMatchObject({ lon: 11, speedMs: 1.4 });
    }
  });

  test('in a tunnel has the heart rate but no speed, and no reading outlives its sensor', async () => {
    const trace = await traceOf({
      points: drive.filter(({ t }) => t <= at(100) || t >= at(220)),
      readings: [reading('bp', 20, 120, 80), reading('hr', 160.4, 141)],
    });
    expect(await momentAt(trace, at(160))).toMatchObject({
      vertex: { t: at(100), distanceM: 2500, speedMs: null, altM: null },
      readings: { hr: { value1: 141 }, bp: { value2: 80 } },
    });
    expect(Object.keys((await momentAt(trace, at(200))).readings)).toEqual(['bp']);
    expect((await momentAt(trace, at(400))).readings).toEqual({});
  });

  test('of a journey without a fix has its readings alone', async () => {
    const trace = await traceOf({ readings: [reading('hr', 0, 90), reading('hr', 10, 95)] });
    expect(await momentAt(trace, at(5))).toMatchObject({
      vertex: null,
      readings: { hr: { value1: 90 } },
    });
  });
});

describe('a close-up', () => {
  test('has every corner in view, which the overview lacks, and reads little else', async () => {
    const trace = counting(long);
    const area = { centre: zigzag[9000]!, radiusM: 300 };
    const inView = (line: { t: number; lat: number; lon: number }[]) =>
      line.filter((vertex) => haversineM(vertex, area.centre) < area.radiusM).map(({ t }) => t);
    const line = await closeUp(trace, area);
    expect(inView(long.line).length).toBeLessThan(10);
    expect(inView(line)).toEqual(inView(zigzag));
    expect([line[0], line.at(-1)]).toEqual([long.line[0], long.line.at(-1)]);
    expect(trace.pointsRead).toBeLessThan(400);
  });

  test('keeps gaps open and strays out', async () => {
    const points = withStray(drive, 50).filter(({ t }) => t <= at(100) || t >= at(131));
    const line = await closeUp(await traceOf({ points }), { centre: drive[100]!, radiusM: 3000 });
    expect(
      line.filter(({ t, segment, lon }) => lon !== 11 || segment !== Number(t > at(100))),
    ).toEqual([]);
  });
});

describe('splits', () => {
  test.each([
    [900, 1000, 1],
    [25_000, 1000, 1],
    [42_195, 1000, 2],
    [400_000, 1609.344, 10],
    [5_500_000, 1852, 200],
  ])('of %i m in units of %d m are %i long', (distanceM, unitM, count) => {
    expect(splitLengthM(distanceM, unitM)).toBe(count * unitM);
  });

  test('share out a gap that crosses several, and end with what is left', async () => {
    const points = drive.filter(({ t }) => t <= at(100) || t >= at(400));
    const splits = await splitsOf(await traceOf({ points }), 2000);
    expect(splits.map(({ movingS }) => Math.round(movingS))).toEqual([...Array(7).fill(80), 40]);
    expect(splits.at(-1)).toMatchObject({
      endM: expect.closeTo(15_000, 0),
      speedMs: expect.closeTo(25, 1),
    });
  });

  test('leave out a pause', async () => {
    const points = drive.filter(({ t }) => t <= at(20) || t >= at(580));
    const trace = await traceOf({ points, pauses: [{ from: at(20), to: at(580) }] });
    expect((await splitsOf(trace, 1000)).map(({ movingS }) => Math.round(movingS))).toEqual([40]);
  });
});
