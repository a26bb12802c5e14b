import { expect, test } from 'vitest';
import { createBucketFiller } from '../../../src/journey/chart-buckets';
import { columnsOf, runsOf } from '../../../src/screens/charts/columns';

function bucketsOf(valueAt: (bucket: number) => number | null) {
  const { buckets, add } = createBucketFiller({ from: 0, to: 180 });
  for (let bucket = 0; bucket < 180; bucket++) {
    const value = valueAt(bucket);
    if (value !== null) add(bucket + 0.5, value, false);
  }
  return buckets;
}

test.each([100, 121, 156, 250])('peaks and dips of one bucket all show in %i columns', (count) => {
  const spikes: Record<number, number> = { 20: 90, 61: 70, 100: 5, 143: 30 };
  const columns = columnsOf(
    bucketsOf((bucket) => spikes[bucket] ?? 50),
    count,
  );
  expect(columns).toHaveLength(count);
  expect([...new Set(columns)]).toEqual([50, 90, 70, 5, 30]);
});

test('silence is a gap, and the line stays level up to its edges', () => {
  const buckets = bucketsOf((bucket) => (bucket < 10 ? 140 : bucket === 90 ? 60 : null));
  expect(runsOf(buckets).map(({ count, isGap }) => (isGap ? -count : count))).toEqual([
    10, -80, 1, -89,
  ]);
  const columns = columnsOf(buckets, 180);
  expect([columns[10], columns[89], columns[179]]).toEqual([140, 60, 60]);
});
