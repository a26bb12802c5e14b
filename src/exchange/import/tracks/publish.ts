import { newHeader, type JourneyHeader, type Marker } from '../../../journey/journey';
import type { Logbook } from '../../../logbook/logbook';
import type { Clock } from '../../../time/clock';
import { stepOf, type Progress } from '../../../time/progress';
import type { FileOutcome } from '../outcome';
import type { Contents } from './contents';
import { intact, type WrittenTrack } from './draft-track';
import { modeOfSpeeds } from './mode';
import { markersFor } from './waypoints';

export interface Destination {
  logbook: Logbook;
  clock: Pick<Clock, 'utcOffsetMin'>;
  newId: () => string;
}

function headerOf(
  { clock, newId }: Destination,
  { label, span, pauses }: WrittenTrack,
): JourneyHeader {
  const essentials = newHeader({
    id: newId(),
    mode: label.mode ?? 'car',
    state: 'saved',
    startedAt: span.from,
    utcOffsetMin:
      label.utcOffsetMin ?? clock.utcOffsetMin(label.exact?.header.startedAt ?? span.from),
  });
  return { ...essentials, givenName: label.name, endedAt: span.to, pauses, ...label.exact?.header };
}

function placeWaypoints(
  destination: Destination,
  { tracks, waypoints }: Contents,
  progress: Progress,
): Promise<Marker[][]> {
  const stillAtStart = (): void => progress(0);
  const hosts = tracks.map((track) => ({
    span: track.span,
    line: async () =>
      (await track.finish(headerOf(destination, track), [], stillAtStart)).overview.line,
  }));
  return markersFor(hosts, waypoints, () => destination.logbook.giveWay().then(stillAtStart));
}

/** Makes a journey of each track, one at a time, so that memory does not grow with their number. */
export async function publishTracks(
  destination: Destination,
  contents: Contents,
  outcome: FileOutcome,
  progress: Progress,
): Promise<void> {
  const { tracks, invalidPoints } = contents;
  const placed = await placeWaypoints(destination, contents, progress);
  for (const [index, track] of tracks.entries()) {
    const markers = track.label.exact?.markers ?? placed[index]!;
    const step = stepOf(progress, index, tracks.length);
    const draft = await track.finish(headerOf(destination, track), markers, step);
    draft.header.mode = track.label.mode ?? modeOfSpeeds(draft.totals);
    const [journey] = await destination.logbook.drafts.publish([intact(draft)]);
    if (journey) outcome.added.push(journey);
    else outcome.alreadyThere++;
    outcome.skippedPoints += track.validPoints - draft.totals.pointCount;
  }
  outcome.skippedPoints += invalidPoints;
}
