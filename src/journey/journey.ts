import type { Source, TimedPosition } from './point';
import type { ReadingKind } from './reading';
import type { Span } from './span';

export const MODES = ['car', 'motorbike', 'boat', 'plane', 'foot', 'bicycle'] as const;
export type Mode = (typeof MODES)[number];

type JourneyState = 'recording' | 'saved' | 'interrupted';

/** What is known of a journey apart from its samples. Times are epoch ms. */
export interface JourneyHeader {
  id: string;
  /** The name that the user or a file gave it. */
  givenName: string | null;
  mode: Mode;
  state: JourneyState;
  startedAt: number;
  endedAt: number | null;
  /** Minutes east of UTC where and when it started. It is always shown in that local time. */
  utcOffsetMin: number;
  /** In order. They may reach outside a journey that was trimmed, or cut off while paused. */
  pauses: Span[];
  /** When a trim has moved `startedAt` and `endedAt`, what they were before. */
  untrimmed: Span | null;
  startPlace: string | null;
  endPlace: string | null;
}

/** What the statistics make of a journey's samples. */
export interface Totals {
  distanceM: number;
  movingS: number;
  maxSpeedMs: number;
  avgSpeedMs: number;
  elevGainM: number;
  elevLossM: number;
  avgHr: number | null;
  maxHr: number | null;
  pointCount: number;
  /** The source of most points. */
  source: Source;
  /** The kinds of reading present, in the order of READING_KINDS. */
  kinds: ReadingKind[];
  /** The first and last points that count. */
  start: TimedPosition | null;
  end: TimedPosition | null;
}

export interface Journey extends JourneyHeader, Totals {
  /** The given name, or else one made from the places or the time of day. */
  name: string;
  /** From start to end, less pauses. */
  durationS: number;
  /** Stored chunks that could not be read. Everything else here is of what remains. */
  damagedChunks: number;
}

export interface Marker extends TimedPosition {
  name: string | null;
}

export function spanOf({ startedAt, endedAt }: JourneyHeader): Span {
  return { from: startedAt, to: endedAt ?? startedAt };
}

/** A header with nothing but its essentials. */
export function newHeader(
  essentials: Pick<JourneyHeader, 'id' | 'mode' | 'state' | 'startedAt' | 'utcOffsetMin'>,
): JourneyHeader {
  return {
    ...essentials,
    givenName: null,
    endedAt: null,
    pauses: [],
    untrimmed: null,
    startPlace: null,
    endPlace: null,
  };
}
