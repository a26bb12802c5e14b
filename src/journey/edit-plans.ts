import { spanOf, type JourneyHeader } from './journey';
import { ALL_TIME, clipSpans, type Span } from './span';

/** A journey that an edit makes, and the stored samples that it is made of, in order. */
export interface PlannedJourney {
  header: JourneyHeader;
  sources: { id: string; window: Span }[];
}

const storedSpanOf = (header: JourneyHeader): Span => header.untrimmed ?? spanOf(header);

/** The header showing `shown` out of `stored`. Its place names are to be looked up anew. */
function showing(header: JourneyHeader, shown: Span, stored: Span): JourneyHeader {
  const whole = shown.from <= stored.from && shown.to >= stored.to;
  return {
    ...header,
    startedAt: Math.max(shown.from, stored.from),
    endedAt: Math.min(shown.to, stored.to),
    untrimmed: whole ? null : stored,
    startPlace: null,
    endPlace: null,
  };
}

/** A window of ALL_TIME takes a trim back. */
export function planTrim(header: JourneyHeader, window: Span): PlannedJourney[] {
  const sources = [{ id: header.id, window: ALL_TIME }];
  return [{ header: showing(header, window, storedSpanOf(header)), sources }];
}

/** The first part keeps the id, and the samples of the moment itself. */
export function planSplit(header: JourneyHeader, t: number, secondId: string): PlannedJourney[] {
  const { id, givenName, pauses } = header;
  const [shown, stored] = [spanOf(header), storedSpanOf(header)];
  const before = { ...ALL_TIME, to: t };
  const first: JourneyHeader = { ...header, state: 'saved', pauses: clipSpans(pauses, before) };
  const second: JourneyHeader = {
    ...header,
    id: secondId,
    givenName: givenName && `${givenName} (2)`,
    pauses: clipSpans(pauses, { ...ALL_TIME, from: t }),
  };
  return [
    {
      header: showing(first, { ...shown, to: t }, { ...stored, to: t }),
      sources: [{ id, window: before }],
    },
    {
      header: showing(second, { ...shown, from: t }, { ...stored, from: t }),
      sources: [{ id, window: { ...ALL_TIME, from: t + 1 } }],
    },
  ];
}

/** The time between the two becomes a pause. What trims hid at the seam is left behind. */
export function planMerge(earlier: JourneyHeader, later: JourneyHeader): PlannedJourney[] {
  const seam = { from: spanOf(earlier).to, to: later.startedAt };
  const before = { ...ALL_TIME, to: seam.from };
  const after = { ...ALL_TIME, from: seam.to };
  const joined: JourneyHeader = {
    ...earlier,
    givenName: earlier.givenName ?? later.givenName,
    state: later.state,
    pauses: [
      ...clipSpans(earlier.pauses, before),
      ...(seam.to > seam.from ? [seam] : []),
      ...clipSpans(later.pauses, after),
    ],
  };
  const shown = { from: earlier.startedAt, to: spanOf(later).to };
  const stored = { from: storedSpanOf(earlier).from, to: storedSpanOf(later).to };
  const sources = [
    { id: earlier.id, window: earlier.untrimmed ? before : ALL_TIME },
    { id: later.id, window: later.untrimmed ? after : ALL_TIME },
  ];
  return [{ header: showing(joined, shown, stored), sources }];
}
