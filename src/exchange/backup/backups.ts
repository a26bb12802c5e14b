import type { Logbook } from '../../logbook/logbook';
import type { Clock } from '../../time/clock';
import { unwatched, type Progress } from '../../time/progress';
import type { Report } from '../../time/report';
import { ExportFailure, failedAs } from '../export-failure';
import { today } from '../file-name';
import type { PickedFile } from '../files';
import { readBlock } from '../import/text/blocks';
import { takeEach, type FileOutcome, type TakeFile } from '../import/outcome';
import { FileProblem } from '../import/problem';
import type { Parcel, Staging } from '../staging';
import { readBackup } from './read-backup';
import { isBackup } from './records';
import { writeBackup } from './write-backup';

export interface Backups {
  /** Makes the one file. Sharing it sets `lastBackupAt`. Both reject as an export does. */
  pack: (progress?: Progress) => Promise<Parcel>;
  /**
   * Adds the journeys that are missing, and takes the theme and units of a backup that is whole.
   * It rejects only with Cancelled, and the journeys that were whole by then stay.
   */
  restore: (files: PickedFile[], progress?: Progress) => Promise<FileOutcome[]>;
}

interface Surroundings {
  logbook: Logbook;
  clock: Pick<Clock, 'now' | 'utcOffsetMin'>;
  staging: Staging;
  report: Report;
}

function failAsBackup(error: unknown): never {
  throw failedAs('not-written', error) ? new ExportFailure('backup-not-written') : error;
}

export function createBackups({ logbook, clock, staging, report }: Surroundings): Backups {
  const take: TakeFile = async (file, outcome, progress) => {
    if (!isBackup(await readBlock(file, 0))) throw new FileProblem('not-backup');
    const preferences = await readBackup(logbook, file, outcome, progress);
    await logbook.settings.update(preferences).catch(report);
  };

  return {
    async pack(progress = unwatched) {
      const lastBackupAt = clock.now();
      const parcel = await staging
        .parcel(`journeys-${today(clock)}.tripbackup`, 'application/octet-stream', (stage) =>
          stage.compose('backup', (append) => writeBackup(logbook, append, progress)),
        )
        .catch(failAsBackup);
      return {
        async share() {
          await parcel.share();
          await logbook.settings.update({ lastBackupAt }).catch(report);
        },
      };
    },
    restore: (files, progress = unwatched) => takeEach(files, take, progress, report),
  };
}
