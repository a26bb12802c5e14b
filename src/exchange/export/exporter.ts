import type { ExportFile, ExportFormat } from '../../journey/export-file';
import type { Journey } from '../../journey/journey';
import type { Logbook } from '../../logbook/logbook';
import type { Clock } from '../../time/clock';
import { stepOf, unwatched, type Progress } from '../../time/progress';
import type { Report } from '../../time/report';
import { ExportFailure, failedAs, writing } from '../export-failure';
import { asciiFileStem, createUniqueNames, fileStem, today } from '../file-name';
import type { Files } from '../files';
import type { Parcel, Stage, Staging } from '../staging';
import { FORMATS } from './formats/formats';
import { writeMileageLog, type MileageQuery } from './mileage-log';
import { createShelf } from './shelf';
import { stageTrack, type ExportOptions } from './stage-track';

/**
 * Work that fails leaves nothing behind. It rejects with Cancelled, or with an ExportFailure
 * or a Refusal, whose messages are for the user. Anything else is a fault.
 */
export interface Exporter {
  /** Makes a file and lists it under the journey. */
  exportJourney: (id: string, options: ExportOptions, progress?: Progress) => Promise<ExportFile>;
  share: (file: ExportFile) => Promise<void>;
  remove: (file: ExportFile) => Promise<void>;
  /** Makes one zip. `leftOut` counts the journeys of which hiding the ends left nothing. */
  packSeveral: (
    ids: string[],
    options: ExportOptions,
    progress?: Progress,
  ) => Promise<Parcel & { leftOut: number }>;
  packMileageLog: (query: MileageQuery, onRow?: (rowCount: number) => void) => Promise<Parcel>;
  /** Tidies up after a kill. Await it at launch, before any file is made. It never rejects. */
  sweep: () => Promise<void>;
}

interface Surroundings {
  logbook: Logbook;
  files: Files;
  staging: Staging;
  clock: Pick<Clock, 'now' | 'utcOffsetMin'>;
  newId: () => string;
  onExported: (format: ExportFormat) => void;
  report: Report;
}

export function createExporter(surroundings: Surroundings): Exporter {
  const { logbook, files, staging, clock, newId, onExported, report } = surroundings;
  const { journeys, settings } = logbook;
  const shelf = createShelf({ rows: logbook.exportFiles, files, clock, newId });

  /** Stored at every use: after a failed write, a setting is in force without being kept. */
  async function secret(): Promise<string> {
    const privacySecret = settings.get().privacySecret ?? newId();
    await writing(settings.update({ privacySecret }));
    return privacySecret;
  }

  async function stageSeveral(
    stage: Stage,
    ids: string[],
    options: ExportOptions,
    overall: Progress,
  ): Promise<string[]> {
    const uniqueName = createUniqueNames([]);
    const nameFor = (journey: Journey): string =>
      uniqueName(asciiFileStem(journey), options.format);
    const paths: string[] = [];
    for (const [index, id] of ids.entries()) {
      const job = { stage, options, secret, nameFor, progress: stepOf(overall, index, ids.length) };
      try {
        paths.push((await journeys.withTrack(id, (track) => stageTrack(track, job))).path);
      } catch (error) {
        if (!failedAs('nothing-left', error)) throw error;
      }
    }
    if (paths.length === 0)
      throw new ExportFailure(ids.length > 0 ? 'nothing-left' : 'no-journeys');
    return paths;
  }

  return {
    // The row is added while the journey is still lent, so a delete that waits makes it an orphan.
    exportJourney: (id, options, progress = unwatched) =>
      journeys.withTrack(id, (track) =>
        staging.using(async (stage) => {
          const { format } = options;
          const job = { stage, options, secret, nameFor: () => `journey.${format}`, progress };
          const { path, journey, privacy } = await stageTrack(track, job);
          const description = { journeyId: id, format, ...privacy };
          const file = await shelf.put(stage, path, fileStem(journey), description);
          onExported(format);
          return file;
        }),
      ),
    share: shelf.share,
    remove: shelf.remove,
    async packSeveral(ids, options, progress = unwatched) {
      let paths: string[] = [];
      const name = `journeys-${today(clock)}.zip`;
      const parcel = await staging.parcel(name, 'application/zip', async (stage) => {
        paths = await stageSeveral(stage, ids, options, progress);
        const archive = await stage.zip('journeys.zip', paths);
        progress(1);
        onExported(options.format);
        return archive;
      });
      return { ...parcel, leftOut: ids.length - paths.length };
    },
    packMileageLog: (query, onRow) =>
      staging.parcel(`mileage-${today(clock)}.csv`, FORMATS.csv.mimeType, (stage) =>
        stage.write('mileage.csv', writeMileageLog(journeys, query, onRow)),
      ),
    async sweep() {
      await staging.sweep().catch(report);
      await shelf.reconcile().catch(report);
    },
  };
}
