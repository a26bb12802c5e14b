import { planMerge, planSplit, planTrim, type PlannedJourney } from '../journey/edit-plans';
import { spanOf, type Journey, type JourneyHeader } from '../journey/journey';
import { reporting, type Page } from '../journey/page';
import { withPlaces } from '../journey/place-namer';
import { ALL_TIME, overlapOf, type Span } from '../journey/span';
import { journeyOf, summarise } from '../journey/summary';
import { inSteps, stepOf, type Progress } from '../time/progress';
import { readPages } from './chunks/chunk-reader';
import { putDraft, type Drafts, type FinishedDraft } from './drafts';
import { reassignExports } from './export-files';
import { keepMarks } from './identity';
import type { JourneyView } from './journey-reader';
import { deleteTrack, requireEnded, windowOf } from './journey-rows';
import { readMarkers } from './markers';
import { Refusal } from './refusal';
import type { Store } from './store';
import { endOf, putSummarised, summarisedJourney, summariseTrack } from './summaries';

export type Edit =
  /** A window of ALL_TIME takes the trim back. */
  | { kind: 'trim'; id: string; window: Span }
  | { kind: 'split'; id: string; t: number }
  | { kind: 'merge'; id: string; laterId: string };

export interface Edits {
  /** The journeys that an edit would leave. It writes nothing. */
  preview: (edit: Edit, progress: Progress) => Promise<JourneyView[]>;
  /** Whole or not at all. The first journey that it gives has the edit's `id`. */
  apply: (edit: Edit, progress: Progress) => Promise<Journey[]>;
}

const idsOf = (edit: Edit): string[] =>
  edit.kind === 'merge' ? [edit.id, edit.laterId] : [edit.id];

export function createEdits(store: Store, drafts: Drafts): Edits {
  const { database, places, inTurn } = store;
  const keyOf = async (id: string): Promise<number> => (await requireEnded(database, id)).key;

  async function headerOf(id: string): Promise<JourneyHeader> {
    const { key, header } = await requireEnded(database, id);
    return { ...header, endedAt: await endOf(database, key, header) };
  }

  async function plan(edit: Edit): Promise<PlannedJourney[]> {
    const header = await headerOf(edit.id);
    if (edit.kind === 'merge') {
      const later = await headerOf(edit.laterId);
      if (later.id === header.id || later.startedAt < spanOf(header).to)
        throw new Refusal('overlapping');
      return planMerge(header, later);
    }
    const planned =
      edit.kind === 'trim'
        ? planTrim(header, { from: Math.round(edit.window.from), to: Math.round(edit.window.to) })
        : planSplit(header, Math.round(edit.t), store.newId());
    const spans = planned.map((part) => spanOf(part.header));
    if (!spans.every(({ from, to }) => from < to)) throw new Refusal('outside-journey');
    return planned;
  }

  async function* pagesOf({ sources }: PlannedJourney, limit: Span): AsyncGenerator<Page> {
    for (const { id, window } of sources) {
      yield* readPages(database, await keyOf(id), overlapOf(window, limit));
    }
  }

  async function view(part: PlannedJourney, progress: Progress): Promise<JourneyView> {
    const { header } = part;
    const pages = reporting(pagesOf(part, windowOf(header)), spanOf(header), progress);
    const { totals, overview } = await summarise(header, pages);
    return { journey: journeyOf(await withPlaces(header, totals, places), totals), overview };
  }

  /** A trim moves no sample, so it needs no copy. */
  async function reframe({ header }: PlannedJourney, progress: Progress): Promise<Journey> {
    const summarised = await summariseTrack(store, await keyOf(header.id), header, progress);
    await database.write([...keepMarks(header.id, header.id), ...putSummarised(summarised)]);
    return summarisedJourney(summarised);
  }

  const rebuild = (edit: Edit, parts: PlannedJourney[], progress: Progress): Promise<Journey[]> =>
    drafts.using(async (newDraft) => {
      const finished = await inSteps(
        parts,
        progress,
        async (part, step): Promise<FinishedDraft> => {
          const draft = await newDraft();
          const pages = reporting(pagesOf(part, ALL_TIME), spanOf(part.header), stepOf(step, 0, 2));
          for await (const page of pages) await draft.write(page);
          const markers = await Promise.all(
            part.sources.map(async ({ id, window }) =>
              readMarkers(database, await keyOf(id), window),
            ),
          );
          return draft.finish(part.header, markers.flat(), stepOf(step, 1, 2));
        },
      );
      const replacedKeys = await Promise.all(idsOf(edit).map(keyOf));
      await database.write([
        ...idsOf(edit).flatMap((id) => [reassignExports(id, edit.id), ...keepMarks(id, edit.id)]),
        ...replacedKeys.map(deleteTrack),
        ...finished.flatMap(putDraft),
      ]);
      return finished.map(summarisedJourney);
    });

  return {
    preview: (edit, progress) =>
      inTurn(idsOf(edit), async () => inSteps(await plan(edit), progress, view)),
    apply: (edit, progress) =>
      inTurn(idsOf(edit), async () => {
        const parts = await plan(edit);
        const journeys = await (edit.kind === 'trim'
          ? inSteps(parts, progress, reframe)
          : rebuild(edit, parts, progress));
        store.changed();
        return journeys;
      }),
  };
}
