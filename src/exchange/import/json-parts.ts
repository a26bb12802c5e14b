import * as v from 'valibot';
import type { Marker } from '../../journey/journey';
import { READING_KINDS } from '../../journey/reading';
import { UNKNOWN_DEVICE, type Finding, type TrackLabel } from './finding';
import { FileProblem } from './problem';
import { headerSchema } from '../schemas';
import { numberOf, timeOf } from './text/values';

const { entries } = headerSchema;
const isoTime = v.pipe(v.string(), v.transform(timeOf), entries.startedAt);
const journeySchema = v.object({
  ...v.omit(headerSchema, ['untrimmed']).entries,
  name: v.nullish(v.string(), null),
  givenName: v.optional(v.nullable(v.string())),
  startedAt: isoTime,
  endedAt: v.nullish(isoTime, null),
  utcOffsetMin: v.nullish(entries.utcOffsetMin, null),
  pauses: v.nullish(entries.pauses, []),
});

type Fields = Record<string, unknown>;

function numberIn(value: unknown): number | null {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? numberOf(value) : null;
}

// Samples get no schema: a bad one costs only itself, and all are checked on entering the track.

export function pointOf(fields: Fields): Finding {
  const fix = {
    t: numberIn(fields.t) ?? NaN,
    lat: numberIn(fields.lat) ?? NaN,
    lon: numberIn(fields.lon) ?? NaN,
    altM: numberIn(fields.altM),
    speedMs: numberIn(fields.speedMs),
    headingDeg: numberIn(fields.headingDeg),
    accuracyM: numberIn(fields.accuracyM),
    satellites: numberIn(fields.satellites),
    fixQuality: numberIn(fields.fixQuality),
  };
  return {
    is: 'point',
    fix,
    hr: null,
    source: fields.source === 'external' ? 'external' : 'internal',
  };
}

export function readingOf(fields: Fields): Finding | null {
  const kind = READING_KINDS.find((known) => known === fields.kind);
  if (!kind) return null;
  const reading = {
    t: numberIn(fields.t) ?? NaN,
    kind,
    value1: numberIn(fields.value1) ?? NaN,
    value2: numberIn(fields.value2),
    value3: numberIn(fields.value3),
    deviceId: typeof fields.deviceId === 'string' ? fields.deviceId : UNKNOWN_DEVICE,
  };
  return { is: 'reading', reading };
}

/** The file holds nothing that a trim hid, so the journey comes back with no trim to undo. */
export function labelOf(journey: unknown, markers: Marker[]): TrackLabel {
  if (journey === undefined) throw new FileProblem('foreign-json');
  const { name, givenName = name, mode, utcOffsetMin, ...header } = v.parse(journeySchema, journey);
  return { name: givenName, mode, utcOffsetMin, exact: { header, markers } };
}
