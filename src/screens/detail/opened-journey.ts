import { spanOf, type Journey, type Marker } from '../../journey/journey';
import type { Trace } from '../../journey/trace';
import type { Logbook } from '../../logbook/logbook';
import { Refusal } from '../../logbook/refusal';
import { reporting } from '../../journey/page';
import type { Progress } from '../../time/progress';

export interface OpenedJourney {
  journey: Journey;
  markers: Marker[];
  /** The same object for as long as the samples are, so a rename moves neither map nor cursor. */
  trace: Trace;
}

/** Changes whenever the samples that a journey shows do. */
export function editionOf({ startedAt, endedAt, pointCount, damagedChunks }: Journey): string {
  return [startedAt, endedAt, pointCount, damagedChunks].join();
}

/** Gives the query for one journey. It reads no samples, so it is as quick for any length. */
export function createJourneyOpener(id: string): (logbook: Logbook) => Promise<OpenedJourney> {
  let kept: { edition: string; trace: Trace } | undefined;
  return async ({ journeys, markers }) => {
    if ((await journeys.get(id))?.state === 'recording') throw new Refusal('recording');
    const { journey, overview } = await journeys.overview(id);
    const edition = editionOf(journey);
    if (kept?.edition !== edition) {
      const pages: Trace['pages'] = (window) => journeys.pages(id, window);
      kept = {
        edition,
        trace: { ...overview, span: spanOf(journey), pauses: journey.pauses, pages },
      };
    }
    return { journey, trace: kept.trace, markers: await markers.of(id) };
  };
}

/** The same trace, but reading it reports progress and so can be called off. */
export function watched(trace: Trace, progress: Progress): Trace {
  return { ...trace, pages: (window) => reporting(trace.pages(window), trace.span, progress) };
}
