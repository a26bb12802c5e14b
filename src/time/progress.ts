/**
 * Long work reports how far it is, from 0 to 1, between its steps.
 * The listener calls the work off by throwing Cancelled, which unwinds it like any failure.
 */
export type Progress = (fraction: number) => void;

export class Cancelled extends Error {
  override name = 'Cancelled';
}

export const unwatched: Progress = () => undefined;

/** The progress of step `index` out of `count` equal steps. */
export function stepOf(progress: Progress, index: number, count: number): Progress {
  return (fraction) => progress((index + fraction) / count);
}
