import { haversineM, type Position } from './geodesy';
import { createLineSimplifier, type Vertex } from './line';
import { retrace, type Trace } from './trace';

export interface Area {
  centre: Position;
  radiusM: number;
}

interface Stretch {
  first: Vertex;
  last: Vertex;
}

const MOST_VERTICES = 8000;

/** The track can pass through the area only where it travels far enough to get there and back. */
function stretchesThrough(line: Vertex[], { centre, radiusM }: Area): Stretch[] {
  const stretches: Stretch[] = [];
  line.slice(1).forEach((last, index) => {
    const first = line[index]!;
    const detourM = haversineM(first, centre) + haversineM(centre, last) - 2 * radiusM;
    if (detourM > last.distanceM - first.distanceM) return;
    const open = stretches.at(-1);
    if (open?.last === first) open.last = last;
    else stretches.push({ first, last });
  });
  return stretches;
}

/** The overview's line, with what it left out put back wherever it may cross an area. */
export async function closeUp(trace: Trace, area: Area): Promise<Vertex[]> {
  const { line } = trace;
  const detailed = createLineSimplifier(MOST_VERTICES);
  let next = 0;

  function addKnownUntil(t: number): void {
    while (next < line.length && line[next]!.t <= t) detailed.add(line[next++]!, true);
  }

  for (const { first, last } of stretchesThrough(line, area)) {
    await retrace(trace, first, last.t, (vertex) => {
      addKnownUntil(vertex.t);
      if (vertex.t > line[next - 1]!.t) detailed.add(vertex, false);
    });
  }
  addKnownUntil(Infinity);
  return detailed.finish();
}
