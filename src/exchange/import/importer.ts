import { newHeader, type JourneyHeader, type Marker } from '../../journey/journey';
import type { Logbook } from '../../logbook/logbook';
import type { Clock } from '../../time/clock';
import { stepOf, unwatched, type Progress } from '../../time/progress';
import { readBackup } from '../backup/read-backup';
import type { PickedFile } from '../files';
import { blocksOf, textOf } from './blocks';
import { gatherContents, type Contents } from './contents';
import { createCsvParser } from './csv';
import type { WrittenTrack } from './draft-track';
import type { Finding } from './finding';
import { formatOf } from './format';
import { giveWay } from './give-way';
import { createGpxParser } from './gpx';
import { createJsonParser } from './json';
import { createKmlParser } from './kml';
import { kmlOf } from './kmz';
import { LIMITS } from './limits';
import { modeOfSpeeds } from './mode';
import { takeEach, type FileOutcome, type TakeFile } from './outcome';
import { FileProblem } from './problem';
import { markersFor } from './waypoints';

const PARSERS = {
  gpx: createGpxParser,
  kml: createKmlParser,
  kmz: createKmlParser,
  csv: createCsvParser,
  json: createJsonParser,
};

export interface Importer {
  /**
   * An outcome for each file. A backup gives its journeys, and leaves the settings alone.
   * It rejects only with Cancelled, and the journeys that were whole by then stay.
   */
  importFiles: (files: PickedFile[], progress?: Progress) => Promise<FileOutcome[]>;
}

interface Surroundings {
  logbook: Logbook;
  clock: Pick<Clock, 'utcOffsetMin'>;
  newId: () => string;
  report: (error: unknown) => void;
}

export function createImporter({ logbook, clock, newId, report }: Surroundings): Importer {
  async function* findingsIn(
    file: PickedFile,
    format: keyof typeof PARSERS,
    progress: Progress,
  ): AsyncGenerator<Iterable<Finding>> {
    const blocks = blocksOf(file, progress);
    const parser = PARSERS[format]();
    for await (const text of textOf(format === 'kmz' ? kmlOf(blocks) : blocks)) {
      yield parser.write(text);
      await giveWay(logbook);
    }
    yield parser.end();
  }

  function headerOf({ label, span, pauses }: WrittenTrack): JourneyHeader {
    const essentials = newHeader({
      id: newId(),
      mode: label.mode ?? 'car',
      state: 'saved',
      startedAt: span.from,
      utcOffsetMin:
        label.utcOffsetMin ?? clock.utcOffsetMin(label.exact?.header.startedAt ?? span.from),
    });
    return {
      ...essentials,
      givenName: label.name,
      endedAt: span.to,
      pauses,
      ...label.exact?.header,
    };
  }

  function placeWaypoints(
    { tracks, waypoints }: Contents,
    progress: Progress,
  ): Promise<Marker[][]> {
    const stillAtStart = (): void => progress(0);
    const hosts = tracks.map((track) => ({
      span: track.span,
      line: async () => (await track.finish(headerOf(track), [], stillAtStart)).overview.line,
    }));
    return markersFor(hosts, waypoints, () => giveWay(logbook).then(stillAtStart));
  }

  /** One at a time, so that memory does not grow with the number of tracks. */
  async function publish(
    contents: Contents,
    outcome: FileOutcome,
    progress: Progress,
  ): Promise<void> {
    const { tracks, invalidPoints } = contents;
    const placed = await placeWaypoints(contents, progress);
    for (const [index, track] of tracks.entries()) {
      const markers = track.label.exact?.markers ?? placed[index]!;
      const step = stepOf(progress, index, tracks.length);
      const draft = await track.finish(headerOf(track), markers, step);
      draft.header.mode = track.label.mode ?? modeOfSpeeds(draft.totals);
      const [journey] = await logbook.drafts.publish([draft]);
      if (journey) outcome.added.push(journey);
      else outcome.alreadyThere++;
      outcome.skippedPoints += track.validPoints - draft.totals.pointCount;
    }
    outcome.skippedPoints += invalidPoints;
  }

  const take: TakeFile = async (file, outcome, progress) => {
    const format = await formatOf(file);
    if (format === 'backup') return void (await readBackup(logbook, file, outcome, progress));
    if (file.sizeBytes > LIMITS.bytes) throw new FileProblem('too-large');
    await logbook.drafts.using(async (newDraft) => {
      const findings = findingsIn(file, format, stepOf(progress, 0, 2));
      await publish(await gatherContents(findings, newDraft), outcome, stepOf(progress, 1, 2));
    });
  };

  return { importFiles: (files, progress = unwatched) => takeEach(files, take, progress, report) };
}
