import type { Span } from './span';

/** Points further apart than this are not joined by a line. */
export const LONGEST_STEP_MS = 30_000;

/** Whether any of the pauses, which are in order, reaches into the time between two moments. */
export function pausedBetween(pauses: readonly Span[], earlierT: number, laterT: number): boolean {
  let low = 0;
  let high = pauses.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (pauses[middle]!.to > earlierT) high = middle;
    else low = middle + 1;
  }
  return low < pauses.length && pauses[low]!.from < laterT;
}

/** The one rule for where a line breaks: on the map, in charts and in exports. */
export function startsSegment(pauses: readonly Span[], previousT: number, t: number): boolean {
  return t - previousT > LONGEST_STEP_MS || pausedBetween(pauses, previousT, t);
}
