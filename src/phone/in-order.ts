import { createQueue } from '../time/queue';
import type { Report } from '../time/report';

/** Runs work after all that came before, and tells whether it succeeded. It never rejects. */
type InOrder = (work: () => Promise<unknown>) => Promise<boolean>;

/** Native calls that overlap have no order, so an "off" could overtake its "on". */
export function createInOrder(report: Report): InOrder {
  const enqueue = createQueue();
  return (work) =>
    enqueue(work).then(
      () => true,
      (error: unknown) => {
        report(error);
        return false;
      },
    );
}
