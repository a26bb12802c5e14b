import { spanOf, type Journey, type JourneyHeader, type Totals } from './journey';
import { nameOf } from './name';
import { createOverviewBuilder, type Overview } from './overview';
import { pour, type Page, type SampleSink } from './page';
import type { TrackPoint } from './point';
import { unpausedS } from './span';
import { createStatistics } from './statistics';

/** Everything that is worked out from a journey's samples. It can always be made again. */
export interface Summary {
  totals: Totals;
  overview: Overview;
  /** The same for the same points, whichever format carried them. Null when there are none. */
  fingerprint: string | null;
}

export async function summarise(
  header: JourneyHeader,
  pages: AsyncIterable<Page>,
): Promise<Summary> {
  const overview = createOverviewBuilder(spanOf(header), header.pauses);
  const statistics = createStatistics(header.pauses, overview.addStep);
  const sink: SampleSink = {
    addPoint: statistics.addPoint,
    addReading(reading) {
      statistics.addReading(reading);
      overview.addReading(reading);
    },
  };
  let first: TrackPoint | undefined;
  let last: TrackPoint | undefined;
  for await (const page of pages) {
    first ??= page.points[0];
    last = page.points[page.points.length - 1] ?? last;
    pour(page, sink);
  }
  const totals = statistics.finish();
  const fingerprint =
    first && last ? [first.t, first.lat, first.lon, last.t, totals.pointCount].join() : null;
  return { totals, overview: overview.finish(totals.maxSpeedMs), fingerprint };
}

export function journeyOf(header: JourneyHeader, totals: Totals, damagedChunks = 0): Journey {
  const durationS = unpausedS(spanOf(header), header.pauses);
  return { ...header, ...totals, name: nameOf(header), durationS, damagedChunks };
}
