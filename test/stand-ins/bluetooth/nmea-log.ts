import { strFromU8 } from 'fflate';
import type { Bytes } from '../../../src/sensors/bluetooth/bytes';
import { fixOf, timeOfDayIn, type Instant } from '../../../src/sensors/gps/nmea-fields';
import { createSentenceReader } from '../../../src/sensors/gps/nmea-sentences';

const DAY_MS = 86_400_000;
/** For a log that gives no date. */
const DEFAULT_DAY = Date.UTC(2020, 0, 1);
/** A longer step in the date is a receiver's fault, such as a week number rolling over. */
const LONGEST_GAP_MS = 30 * DAY_MS;
/** A receiver with no fix guesses the time, so only steps as short as this are believed. */
const LONGEST_UNFIXED_STEP_MS = 30_000;
/** Stands in for a step that cannot be true. */
const USUAL_STEP_MS = 1000;

export interface NmeaLog {
  /** When to begin playing for the first fix to arrive at its own time, in epoch ms. */
  startAt: number;
  durationMs: number;
  /** All of the log's bytes, cut where its time changes. */
  bursts: { atMs: number; bytes: Bytes }[];
}

interface Stretch extends Instant {
  timeOfDayMs: number;
  bytes: Bytes;
}

function cutByTime(text: Bytes): Stretch[] {
  const stretches: Stretch[] = [{ timeOfDayMs: 0, bytes: '', RMC: null, GGA: null, GST: null }];
  const read = createSentenceReader(
    (type, fields) => {
      const timeOfDayMs = timeOfDayIn(fields[1]);
      if (timeOfDayMs === null) return;
      const last = stretches.at(-1)!;
      if (timeOfDayMs !== last.timeOfDayMs && (last.RMC ?? last.GGA ?? last.GST)) {
        stretches.push({ timeOfDayMs, bytes: '', RMC: null, GGA: null, GST: null, [type]: fields });
      } else Object.assign(last, { timeOfDayMs, [type]: last[type] ?? fields });
    },
    () => undefined,
  );
  for (const piece of text.split(/(?=\$)/)) {
    read(piece);
    stretches.at(-1)!.bytes += piece;
  }
  return stretches;
}

function momentOf({ RMC, timeOfDayMs }: Stretch): number | null {
  const [, day, month, year] = /^(\d\d)(\d\d)(\d\d)$/.exec(RMC?.[9] ?? '')?.map(Number) ?? [];
  if (!day || !month || year === undefined) return null;
  return Date.UTC(year + (year < 80 ? 2000 : 1900), month - 1, day) + timeOfDayMs;
}

function stepBetween(from: Stretch, to: Stretch, longestMs: number): number {
  const stepMs = (to.timeOfDayMs - from.timeOfDayMs + DAY_MS) % DAY_MS;
  return stepMs <= longestMs ? stepMs : USUAL_STEP_MS;
}

function stepBetweenFixes(from: Stretch, to: Stretch): number {
  const datedStepMs = (momentOf(to) ?? NaN) - (momentOf(from) ?? NaN);
  if (datedStepMs > 0 && datedStepMs <= LONGEST_GAP_MS) return datedStepMs;
  return stepBetween(from, to, DAY_MS / 2);
}

/** Gaps are kept. Where the log's time steps back, playing goes on a second later. */
export function readNmeaLog(file: Uint8Array): NmeaLog {
  const stretches = cutByTime(strFromU8(file, true));
  let atMs = 0;
  let lastFix: { stretch: Stretch; atMs: number } | undefined;
  let undatedStart: number | undefined;
  let datedStart: number | undefined;

  const bursts = stretches.map((stretch, index) => {
    const hasFix = fixOf(stretch, stretch.timeOfDayMs) !== null;
    if (hasFix && lastFix) {
      atMs = Math.max(atMs, lastFix.atMs + stepBetweenFixes(lastFix.stretch, stretch));
    } else atMs += stepBetween(stretches[index - 1] ?? stretch, stretch, LONGEST_UNFIXED_STEP_MS);
    if (hasFix) {
      const moment = momentOf(stretch);
      lastFix = { stretch, atMs };
      undatedStart ??= DEFAULT_DAY + stretch.timeOfDayMs - atMs;
      if (moment !== null) datedStart ??= moment - atMs;
    }
    return { atMs, bytes: stretch.bytes };
  });

  return { startAt: datedStart ?? undatedStart ?? DEFAULT_DAY, durationMs: atMs, bursts };
}
