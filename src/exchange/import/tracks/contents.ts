import type { Marker } from '../../../journey/journey';
import type { Draft } from '../../../logbook/drafts';
import { createDraftTrack, type WrittenTrack } from './draft-track';
import type { Finding } from '../finding';
import { LIMITS } from '../limits';
import { FileProblem } from '../problem';
import { isRealTime } from '../text/values';

/** A file that has been read to its end. */
export interface Contents {
  tracks: WrittenTrack[];
  waypoints: Marker[];
  /** Those with no time or no valid position. */
  invalidPoints: number;
}

/** Sorts what a parser finds into a draft for each track. Rejects when that makes no journey. */
export async function gatherContents(
  blocks: AsyncIterable<Iterable<Finding>>,
  newDraft: () => Promise<Draft>,
): Promise<Contents> {
  const tracks: WrittenTrack[] = [];
  const waypoints: Marker[] = [];
  let track = createDraftTrack(newDraft);
  let pointCount = 0;
  let hasRoute = false;
  let hasTimes = false;

  for await (const findings of blocks) {
    for (const finding of findings) {
      switch (finding.is) {
        case 'point':
          pointCount++;
          hasTimes ||= isRealTime(finding.fix.t);
          track.addPoint(finding.fix, finding.hr, finding.source);
          break;
        case 'reading':
          track.addReading(finding.reading);
          break;
        case 'segment-end':
          track.endSegment();
          break;
        case 'track-end': {
          const written = await track.end(finding.label);
          if (written) tracks.push(written);
          track = createDraftTrack(newDraft);
          break;
        }
        case 'waypoint':
          waypoints.push(finding.waypoint);
          break;
        case 'untimed-route':
          hasRoute = true;
      }
      if (track.isFull()) await track.flush();
    }
    if (tracks.length > LIMITS.tracks) throw new FileProblem('too-many-tracks');
    if (waypoints.length > LIMITS.waypoints) throw new FileProblem('too-many-waypoints');
  }

  if (tracks.length === 0 && hasTimes) throw new FileProblem('no-positions');
  if (tracks.length === 0) throw new FileProblem(hasRoute || pointCount ? 'no-times' : 'no-track');
  const invalidPoints = tracks.reduce((rest, { validPoints }) => rest - validPoints, pointCount);
  return { tracks, waypoints, invalidPoints };
}
