import { emptyPage, sampleCount } from '../../../journey/page';
import { toTrackPoint, type Fix, type Source } from '../../../journey/point';
import { toReading, type SensorReading } from '../../../journey/reading';
import type { Span } from '../../../journey/span';
import type { Draft, FinishedDraft } from '../../../logbook/drafts';
import { UNKNOWN_DEVICE, type TrackLabel } from '../finding';
import { LIMITS } from '../limits';
import { FileProblem } from '../problem';
import { isRealTime } from '../text/values';

export const SAMPLES_PER_WRITE = 2000;

/** A track whose samples are all in a draft. */
export interface WrittenTrack {
  label: TrackLabel;
  span: Span;
  pauses: Span[];
  /** Those of the same millisecond included, of which the draft keeps one. */
  validPoints: number;
  finish: Draft['finish'];
}

/** Checks one track's samples, in any order, on their way into a draft. */
export interface DraftTrack {
  addPoint: (fix: Fix, hr: number | null, source?: Source) => void;
  addReading: (reading: SensorReading) => void;
  endSegment: () => void;
  isFull: () => boolean;
  flush: () => Promise<unknown>;
  /** Null for a track with nothing to make a journey of. */
  end: (label: TrackLabel) => Promise<WrittenTrack | null>;
}

/** Publishing what did not read back would pass half a journey off as whole. */
export function intact(draft: FinishedDraft): FinishedDraft {
  if (draft.damagedChunks > 0) throw new Error('A draft did not read back as it was written');
  return draft;
}

const noTime = (): Span => ({ from: Infinity, to: -Infinity });

function stretch(span: Span, t: number): void {
  if (t < span.from) span.from = t;
  if (t > span.to) span.to = t;
}

/** The time that no segment covers. So no pause holds a point, even where segments overlap. */
function pausesBetween(segments: Span[]): Span[] {
  const pauses: Span[] = [];
  let coveredUntil: number | undefined;
  for (const { from, to } of [...segments].sort((a, b) => a.from - b.from)) {
    coveredUntil ??= from;
    if (from > coveredUntil) pauses.push({ from: coveredUntil, to: from });
    coveredUntil = Math.max(coveredUntil, to);
  }
  return pauses;
}

export function createDraftTrack(newDraft: () => Promise<Draft>): DraftTrack {
  const span = noTime();
  const segments: Span[] = [];
  let segment = noTime();
  let waiting = emptyPage();
  let validPoints = 0;
  let draft: Draft | undefined;

  function addReading(raw: SensorReading): void {
    const reading = isRealTime(raw.t) && toReading(raw, raw.t);
    if (!reading) return;
    waiting.readings.push(reading);
    stretch(span, reading.t);
  }

  function addPoint(fix: Fix, hr: number | null, source: Source = 'internal'): void {
    const point = isRealTime(fix.t) && toTrackPoint(fix, source);
    if (!point) return;
    const { t } = point;
    waiting.points.push(point);
    validPoints++;
    stretch(segment, t);
    if (hr === null) return;
    addReading({ t, kind: 'hr', value1: hr, value2: null, value3: null, deviceId: UNKNOWN_DEVICE });
  }

  function endSegment(): void {
    if (segment.from > segment.to) return;
    if (segments.push(segment) > LIMITS.segments) throw new FileProblem('too-many-segments');
    stretch(span, segment.from);
    stretch(span, segment.to);
    segment = noTime();
  }

  async function flush(): Promise<Draft> {
    draft ??= await newDraft();
    await draft.write(waiting);
    waiting = emptyPage();
    return draft;
  }

  async function end(label: TrackLabel): Promise<WrittenTrack | null> {
    if (validPoints === 0 && !label.exact) return null;
    endSegment();
    const { finish } = await flush();
    return { label, span, pauses: pausesBetween(segments), validPoints, finish };
  }

  const isFull = (): boolean => sampleCount(waiting) >= SAMPLES_PER_WRITE;
  return { addPoint, addReading, endSegment, isFull, flush, end };
}
