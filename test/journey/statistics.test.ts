import { describe, expect, test } from 'vitest';
import { destination } from '../../src/journey/geodesy';
import { pour } from '../../src/journey/page';
import type { TrackPoint } from '../../src/journey/point';
import type { SensorReading } from '../../src/journey/reading';
import type { Span } from '../../src/journey/span';
import { createStatistics } from '../../src/journey/statistics';
import { at, leg, point, PORTVILLE, reading, withStray } from '../support/samples';

function fold(points: TrackPoint[], pauses: Span[] = [], readings: SensorReading[] = []) {
  const statistics = createStatistics(pauses);
  pour({ points, readings }, statistics);
  return statistics.finish();
}

const walk = leg({ seconds: 600, speedMs: 1.4 });

describe('distance', () => {
  test('hopping between two spots at rest adds nothing', () => {
    const each = (second: number) => destination(PORTVILLE, 90, (second % 2) * 2);
    expect(fold(leg({ seconds: 600, speedMs: 0, each })).distanceM).toBe(0);
  });

  test('nor does it when no speed is reported', () => {
    const each = (second: number) => ({
      ...destination(PORTVILLE, 90, (second % 2) * 2),
      speedMs: null,
    });
    expect(fold(leg({ seconds: 600, speedMs: 0, each })).distanceM).toBeLessThan(10);
  });

  test('a first fix that is two hours old and 30 km away does not count', () => {
    const stale = point({ t: at(-7200), ...destination(PORTVILLE, 90, 30_000) });
    expect(fold([stale, ...walk])).toMatchObject({
      distanceM: expect.closeTo(840, 0),
      start: PORTVILLE,
    });
  });

  test('a lone fix between two gaps counts, unless it is a stray', () => {
    const inTunnel = ({ t }: TrackPoint) => t <= at(265) || t === at(300) || t >= at(335);
    expect(fold(withStray(walk, 300).filter(inTunnel)).distanceM).toBeCloseTo(840, 0);
    const bend = walk.with(300, point({ t: at(300), ...destination(walk[300]!, 90, 49) }));
    expect(fold(bend.filter(inTunnel)).distanceM).toBeCloseTo(840 + 98 * (Math.SQRT2 - 1), 0);
  });

  test('an hour of slow drift is counted', () => {
    const { distanceM } = fold(leg({ seconds: 3600, speedMs: 0.3 }));
    expect(Math.abs(distanceM / 1080 - 1)).toBeLessThan(0.03);
  });

  test.each([
    ['a car', 25, null, 15_000],
    ['a car that never sees five satellites', 25, 4, 15_000],
    ['a jet', 250, null, 150_000],
  ])('ten minutes in %s count in full', (_, speedMs, satellites, expectedM) => {
    const points = leg({ seconds: 600, speedMs, each: () => ({ satellites }) });
    expect(fold(points).distanceM).toBeCloseTo(expectedM, 0);
  });

  test.each([0, 1, 2, 3, 4, 5, 300, 599, 600])(
    'a stray fix at second %i does not count',
    (second) => {
      const totals = fold(withStray(walk, second));
      expect(Math.abs(totals.distanceM - 840)).toBeLessThan(2);
      expect(totals).toMatchObject({
        maxSpeedMs: 1.4,
        pointCount: 601,
        start: { lon: 11 },
        end: { lon: 11 },
      });
    },
  );

  test.each([340, 341])('a stray fix at second %i, just after a gap, does not count', (second) => {
    const points = withStray(walk, second).filter(({ t }) => t <= at(300) || t >= at(340));
    expect(fold(points).distanceM).toBeCloseTo(840, 0);
  });

  test('two cached fixes at the start do not count', () => {
    expect(fold(withStray(withStray(walk, 0), 1)).distanceM).toBeCloseTo(837.2, 0);
  });

  test('fixes worse than 50 m do not count, and fixes of 50 m do', () => {
    const withAccuracy = (accuracyM: number) => walk.map((fix) => ({ ...fix, accuracyM }));
    expect(fold(withAccuracy(50)).distanceM).toBeCloseTo(840, 0);
    expect(fold(withAccuracy(50.1))).toMatchObject({ distanceM: 0, pointCount: 601, start: null });
  });

  test('the antimeridian is crossed the short way', () => {
    const totals = fold([
      point({ lat: -16.8, lon: 179.999 }),
      point({ t: at(20), lat: -16.8, lon: -179.999 }),
    ]);
    expect(totals.distanceM).toBeCloseTo(213, 0);
    expect(totals.avgSpeedMs).toBeCloseTo(10.6, 1);
  });

  test('the jitter of a 25 Hz receiver does not lengthen a walk', () => {
    const points = Array.from({ length: 2501 }, (_, index) => {
      const along = destination(PORTVILLE, 0, (1.4 * index) / 25);
      return point({
        t: at(index / 25),
        ...destination(along, 90, (index % 2) * 0.1),
        speedMs: 1.4,
      });
    });
    expect(Math.abs(fold(points).distanceM - 140)).toBeLessThan(2);
  });

  test('a pause adds no distance, time or climb', () => {
    const from = destination(PORTVILLE, 90, 9000);
    const later = leg({
      seconds: 600,
      speedMs: 1.4,
      startS: 900,
      from,
      each: () => ({ altM: 900 }),
    });
    const totals = fold([...walk, ...later], [{ from: at(600), to: at(900) }]);
    expect(totals).toMatchObject({
      distanceM: expect.closeTo(1680, 0),
      movingS: 1200,
      elevGainM: 0,
    });
  });
});

describe('speed', () => {
  test('a ten-second sprint sets the top speed', () => {
    const each = (second: number) => ({ speedMs: second >= 100 && second < 110 ? 15 : 7 });
    expect(fold(leg({ seconds: 300, speedMs: 7, each })).maxSpeedMs).toBe(15);
  });

  test('a long gap counts as a straight line at its own speed', () => {
    const from = destination(PORTVILLE, 0, 90_000);
    const totals = fold([
      ...leg({ seconds: 600, speedMs: 25 }),
      ...leg({ seconds: 60, speedMs: 25, startS: 3600, from }),
    ]);
    expect(totals).toMatchObject({ distanceM: expect.closeTo(91_500, 0), avgSpeedMs: 25 });
  });

  test('a drive whose speeds are all 0 gets them from its positions', () => {
    const totals = fold(leg({ seconds: 600, speedMs: 25, each: () => ({ speedMs: 0 }) }));
    expect(totals).toMatchObject({
      avgSpeedMs: expect.closeTo(25, 1),
      maxSpeedMs: expect.closeTo(25, 1),
    });
  });

  test('standing still does not lower the average', () => {
    const rest = leg({ seconds: 600, speedMs: 0, startS: 601, from: walk[600] });
    expect(fold([...walk, ...rest])).toMatchObject({ avgSpeedMs: 1.4, movingS: 600 });
  });
});

describe('climb', () => {
  test('an altitude that flickers by 4 m is no climb', () => {
    const each = (second: number) => ({ altM: 100 + (second % 2) * 4 });
    expect(fold(leg({ seconds: 600, speedMs: 1.4, each })).elevGainM).toBeLessThan(5);
  });

  test.each([1, 0.4])('a steady 100 m at %d m/s is counted, up and down', (speedMs) => {
    const slope = (rate: number) =>
      fold(leg({ seconds: 500, speedMs, each: (s) => ({ altM: 200 + rate * s }) }));
    expect(Math.abs(slope(0.2).elevGainM - 100)).toBeLessThan(10);
    expect(slope(0.2).elevLossM).toBe(0);
    expect(Math.abs(slope(-0.2).elevLossM - 100)).toBeLessThan(10);
  });

  test('an unknown altitude is no valley', () => {
    const each = (second: number) => ({ altM: second > 100 && second < 200 ? null : 800 });
    expect(fold(leg({ seconds: 300, speedMs: 1.4, each })).elevGainM).toBe(0);
  });

  test('an altitude of 0 that stands for unknown is no valley either', () => {
    const each = (second: number) => ({ altM: second < 3 || second === 100 ? 0 : 800 });
    expect(fold(leg({ seconds: 300, speedMs: 1.4, each })).elevGainM).toBe(0);
  });

  test('a change of GPS is no hill', () => {
    const points = walk.map((fix, second): TrackPoint =>
      second < 200 ? fix : { ...fix, source: 'external', altM: 515 },
    );
    expect(fold(points)).toMatchObject({ elevGainM: 0, source: 'external' });
  });
});

test.each([0, 1])('%i fixes give zeros, never NaN', (count) => {
  expect(fold(walk.slice(0, count))).toMatchObject({
    distanceM: 0,
    movingS: 0,
    maxSpeedMs: 0,
    avgSpeedMs: 0,
    elevGainM: 0,
    avgHr: null,
    pointCount: count,
  });
});

test('heart rate is averaged apart from the pulse that other sensors give', () => {
  const readings = [reading('hr', 1, 100), reading('spo2', 2, 97, 200), reading('hr', 3, 150)];
  expect(fold(walk, [], readings)).toMatchObject({ avgHr: 125, maxHr: 150, kinds: ['hr', 'spo2'] });
});
