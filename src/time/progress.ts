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

/** Does the work for each item, one after another, each as an equal step of the whole. */
export async function inSteps<Item, Result>(
  items: readonly Item[],
  progress: Progress,
  work: (item: Item, progress: Progress) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items)
    results.push(await work(item, stepOf(progress, results.length, items.length)));
  return results;
}
