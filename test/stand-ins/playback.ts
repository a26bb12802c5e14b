import type { Fix } from '../../src/journey/point';
import { readNmeaLog, type NmeaLog } from './bluetooth/nmea-log';
import { readGpxRecording } from './gpx-recording';

/** A recorded journey to play: through the phone's GPS and a strap, or through the receiver. */
export interface Playback {
  startAt: number;
  /** When there is something to send, from the start and never stepping back. */
  momentsMs: number[];
  /** One for each moment, or none for a log. */
  points: { fix: Fix; hr: number | null }[];
  log: NmeaLog | null;
}

/** Fixes from before Start are dropped, which is right for one stale fix but not for a track. */
function withEarliestFirst(points: Playback['points']): Playback['points'] {
  const beforeFirst = points.filter(({ fix }) => fix.t < points[0]!.fix.t);
  return beforeFirst.length > 1 ? [...points].sort((a, b) => a.fix.t - b.fix.t) : points;
}

export function playbackOf(given: Playback['points']): Playback {
  const points = withEarliestFirst(given);
  const startAt = Math.round(points[0]?.fix.t ?? 0);
  let latestMs = 0;
  const momentsMs = points.map(
    ({ fix }) => (latestMs = Math.max(latestMs, Math.round(fix.t) - startAt)),
  );
  return { startAt, momentsMs, points, log: null };
}

export async function readPlayback(name: string, bytes: Uint8Array): Promise<Playback> {
  if (/\.gpx$/i.test(name)) return playbackOf(await readGpxRecording(bytes));
  if (!/\.nmea$/i.test(name)) throw new Error('Only .gpx and .nmea files can be played.');
  const log = readNmeaLog(bytes);
  return { startAt: log.startAt, momentsMs: log.bursts.map(({ atMs }) => atMs), points: [], log };
}
