import { extremesOf, type Buckets } from '../../journey/chart-buckets';

/** Buckets in a row that all have values, or all have none. */
interface Run {
  first: number;
  count: number;
  isGap: boolean;
}

export function runsOf({ least }: Buckets): Run[] {
  const runs: Run[] = [];
  least.forEach((value, first) => {
    const [open, isGap] = [runs.at(-1), value === null];
    if (open?.isGap === isGap) open.count++;
    else runs.push({ first, count: 1, isGap });
  });
  return runs;
}

function nearestKnown(values: (number | null)[], index: number): number {
  for (let away = 0; away < values.length; away++) {
    const value = values[index - away] ?? values[index + away] ?? null;
    if (value !== null) return value;
  }
  return 0;
}

/**
 * One value for each of `count` even columns: of the extremes there, the one that stands out more.
 * A gap takes the values at its edges, so that the line does not bend towards it.
 */
export function columnsOf(buckets: Buckets, count: number): number[] {
  const share = buckets.least.length / count;
  const slice = (from: number, to: number): Buckets => ({
    least: buckets.least.slice(Math.max(0, from), to),
    greatest: buckets.greatest.slice(Math.max(0, from), to),
  });
  const picked = Array.from({ length: count }, (_, column) => {
    const from = Math.floor(column * share);
    const to = Math.max(from + 1, Math.floor((column + 1) * share));
    const { least, greatest } = extremesOf(slice(from, to));
    if (least > greatest) return null;
    const around = extremesOf(slice(from - 1, from), slice(to, to + 1));
    return least + greatest >= around.least + around.greatest ? greatest : least;
  });
  const columns = picked.map((_, column) => nearestKnown(picked, column));

  // Smoothing takes a third off a peak of one column, so those that are labelled get two.
  const extremes = extremesOf(buckets);
  for (const end of ['least', 'greatest'] as const) {
    const column = Math.floor(buckets[end].indexOf(extremes[end]) / share);
    columns.fill(extremes[end], column, column + 2);
  }
  return columns;
}
