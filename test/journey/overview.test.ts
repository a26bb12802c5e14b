import { expect, test } from 'vitest';
import { destination } from '../../src/journey/geodesy';
import { addJourney, testLogbook } from '../support/logbook';
import { at, leg, point, PORTVILLE, reading, withStray } from '../support/samples';

async function overviewOf(contents: Parameters<typeof addJourney>[1]) {
  const logbook = await testLogbook();
  const { id } = await addJourney(logbook, contents);
  return (await logbook.journeys.overview(id)).overview;
}

const greatest = (values: (number | null)[] = []) => Math.max(...values.map(Number));
const drive = leg({ seconds: 600, speedMs: 25 });

test('a stray fix is neither drawn nor charted', async () => {
  const { line, charts } = await overviewOf({
    points: withStray(leg({ seconds: 600, speedMs: 1.4 }), 300),
  });
  expect(new Set(line.map(({ lon }) => lon))).toEqual(new Set([11]));
  expect(greatest(charts.speed?.greatest)).toBe(1.4);
});

test.each([
  [30, false],
  [31, true],
])('a gap of %i s splits the line and the charts: %s', async (seconds, splits) => {
  const points = drive.filter(({ t }) => t <= at(100) || t >= at(100 + seconds));
  const { line, charts } = await overviewOf({ points });
  expect(line.at(-1)?.segment).toBe(Number(splits));
  expect(charts.speed?.least.includes(null)).toBe(splits);
  expect(charts.altitude?.least.includes(null)).toBe(splits);
});

test('a journey with fewer points than buckets has an unbroken chart', async () => {
  const { charts } = await overviewOf({ points: drive.slice(0, 10) });
  expect(new Set(charts.speed?.least)).toEqual(new Set([25]));
});

test('heart rate runs through a tunnel, and breaks where the strap was silent', async () => {
  const seconds = [...drive.keys()].filter((second) => second < 400 || second > 500);
  const { charts } = await overviewOf({
    points: drive.filter(({ t }) => t <= at(100) || t >= at(220)),
    readings: seconds.map((second) => reading('hr', second, 140)),
  });
  const [inTunnel, inSilence] = [48, 135];
  expect([charts.speed?.least[inTunnel], charts.hr?.least[inTunnel]]).toEqual([null, 140]);
  expect([charts.speed?.least[inSilence], charts.hr?.least[inSilence]]).toEqual([25, null]);
});

test('a long winding journey keeps its peak and its ends in a line of bounded size', async () => {
  const each = (second: number) => ({
    lon: 11 + Math.sin(second / 20) / 500,
    altM: second === 12_345 ? 999 : 500,
  });
  const { line, charts } = await overviewOf({
    points: leg({ seconds: 40_000, speedMs: 10, each }),
  });
  expect(line.length).toBeLessThanOrEqual(1000);
  expect([line[0]?.t, line.at(-1)?.t]).toEqual([at(0), at(40_000)]);
  expect(greatest(charts.altitude?.greatest)).toBe(999);
});

test('a track of nothing but gaps is thinned too', async () => {
  const points = Array.from({ length: 9000 }, (_, index) =>
    point({ t: at(60 * index), ...destination(PORTVILLE, 90, 100 * index) }),
  );
  const { line } = await overviewOf({ points });
  expect(line.length).toBeGreaterThan(300);
  expect(line.length).toBeLessThanOrEqual(1000);
});
