import { fractionOf, type Span } from './span';

/** About one for every two pixels of a chart on a phone. */
export const BUCKET_COUNT = 180;

/** A series on an even grid of time, keeping each bucket's extremes. Null is a gap. */
export interface Buckets {
  least: (number | null)[];
  greatest: (number | null)[];
}

export interface BucketFiller {
  buckets: Buckets;
  /** `joined` says whether a line runs to this value from the one before. */
  add: (t: number, value: number, joined: boolean) => void;
}

export function bucketAt(span: Span, t: number): number {
  return Math.min(BUCKET_COUNT - 1, Math.floor(fractionOf(span, t) * BUCKET_COUNT));
}

export interface Extremes {
  least: number;
  greatest: number;
}

export function extremesOf(...series: Buckets[]): Extremes {
  const values = series
    .flatMap(({ least, greatest }) => [...least, ...greatest])
    .filter((value) => value !== null);
  return { least: Math.min(...values), greatest: Math.max(...values) };
}

export function createBucketFiller(span: Span): BucketFiller {
  const least = new Array<number | null>(BUCKET_COUNT).fill(null);
  const greatest = [...least];
  let previousIndex = BUCKET_COUNT;
  let previousValue = 0;

  function add(t: number, value: number, joined: boolean): void {
    const index = bucketAt(span, t);
    // A short journey has more buckets than samples, and an empty one would read as a gap.
    for (let between = previousIndex + 1; joined && between < index; between++) {
      const share = (between - previousIndex) / (index - previousIndex);
      least[between] = greatest[between] = previousValue + share * (value - previousValue);
    }
    least[index] = Math.min(least[index] ?? value, value);
    greatest[index] = Math.max(greatest[index] ?? value, value);
    previousIndex = index;
    previousValue = value;
  }

  return { buckets: { least, greatest }, add };
}
