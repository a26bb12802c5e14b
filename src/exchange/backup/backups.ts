import { localDate } from '../../journey/name';
import type { Logbook } from '../../logbook/logbook';
import type { Clock } from '../../time/clock';
import { unwatched, type Progress } from '../../time/progress';
import type { PickedFile } from '../files';
import { readBlock } from '../import/blocks';
import { takeEach, type FileOutcome, type TakeFile } from '../import/outcome';
import { FileProblem } from '../import/problem';
import type { Staging } from '../staging';
import { readBackup } from './read-backup';
import { isBackup } from './records';
import { writeBackup } from './write-backup';

export interface Backups {
  /** Hands one file to the share sheet, and sets `lastBackupAt`. Rejects as an export does. */
  backUp: (progress?: Progress) => Promise<void>;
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
  report: (error: unknown) => void;
}

export function createBackups({ logbook, clock, staging, report }: Surroundings): Backups {
  const take: TakeFile = async (file, outcome, progress) => {
    if (!isBackup(await readBlock(file, 0))) throw new FileProblem('not-backup');
    const preferences = await readBackup(logbook, file, outcome, progress);
    await logbook.settings.update(preferences).catch(report);
  };

  return {
    async backUp(progress = unwatched) {
      const now = clock.now();
      const day = localDate(now, clock.utcOffsetMin(now)).toISOString().slice(0, 10);
      await staging.shareOnce(`journeys-${day}.tripbackup`, 'application/octet-stream', (stage) =>
        stage.write('backup', writeBackup(logbook, progress)),
      );
      await logbook.settings.update({ lastBackupAt: now }).catch(report);
    },
    restore: (files, progress = unwatched) => takeEach(files, take, progress, report),
  };
}
