import type { Vertex } from './line';
import { vertexOf, type Overview } from './overview';
import { pour, type Page } from './page';
import type { SensorReading } from './reading';
import { LONGEST_STEP_MS } from './segments';
import type { Span } from './span';
import { createStatistics } from './statistics';

/** A journey's overview, and the way to the samples behind any part of it. */
export interface Trace extends Overview {
  span: Span;
  pauses: readonly Span[];
  pages: (window: Span) => AsyncIterable<Page>;
}

/** Takes the fold up at a vertex of the overview, and gives each counted point up to a moment. */
export async function retrace(
  { pauses, pages }: Trace,
  from: Vertex,
  untilT: number,
  onVertex: (vertex: Vertex) => void,
): Promise<void> {
  let latestHr: SensorReading | undefined;
  const { addPoint, finish } = createStatistics(pauses, (step) => {
    if (step.point.t > untilT) return;
    const vertex = vertexOf(step, latestHr);
    vertex.segment += from.segment;
    vertex.distanceM += from.distanceM;
    onVertex(vertex);
  });
  const addReading = (reading: SensorReading): void => {
    if (reading.kind === 'hr') latestHr = reading;
  };
  // The sieve judges its first points by those that follow them.
  const window = { from: from.t, to: untilT + LONGEST_STEP_MS };
  for await (const page of pages(window)) pour(page, { addPoint, addReading });
  finish();
}
