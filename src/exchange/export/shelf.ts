import { EXPORT_FORMATS, type ExportFile } from '../../journey/export-file';
import type { ExportFiles } from '../../logbook/export-files';
import { createQueue } from '../../time/queue';
import type { Clock } from '../../time/clock';
import { ExportFailure, failingAs, writing } from '../export-failure';
import { createUniqueNames } from '../file-name';
import type { Files } from '../files';
import type { Stage } from '../staging';
import { FORMATS } from './formats/formats';

const FOLDER = 'exports';

type Description = Pick<ExportFile, 'journeyId' | 'format' | 'endsHidden' | 'healthLeftOut'>;

/** The finished export files, kept in step with the rows that list them. */
interface Shelf {
  put: (stage: Stage, path: string, stem: string, description: Description) => Promise<ExportFile>;
  share: (file: ExportFile) => Promise<void>;
  remove: (file: ExportFile) => Promise<void>;
  /** Drops rows that have no file, and lists files that have no row as orphans. */
  reconcile: () => Promise<void>;
}

interface Surroundings {
  rows: ExportFiles;
  files: Files;
  clock: Pick<Clock, 'now'>;
  newId: () => string;
}

export function createShelf({ rows, files, clock, newId }: Surroundings): Shelf {
  const enqueue = createQueue();

  async function addRow(path: string, description: Description): Promise<ExportFile> {
    const sizeBytes = (await files.sizeBytes(path)) ?? 0;
    const file = { ...description, id: newId(), path, sizeBytes, createdAt: clock.now() };
    await writing(rows.add(file));
    return file;
  }

  async function dropIfMissing({ id, path }: ExportFile): Promise<boolean> {
    const missing = (await files.sizeBytes(path)) === null;
    if (missing) await rows.remove(id);
    return missing;
  }

  return {
    put: (stage, stagedPath, stem, description) =>
      enqueue(async () => {
        const uniqueName = createUniqueNames(await files.list(FOLDER));
        const path = await stage.keep(stagedPath, FOLDER, uniqueName(stem, description.format));
        try {
          return await addRow(path, description);
        } catch (error) {
          await writing(files.remove(path));
          throw error;
        }
      }),
    async share(file) {
      if (await dropIfMissing(file)) throw new ExportFailure('file-missing');
      await failingAs('not-shared', files.share(file.path, FORMATS[file.format].mimeType));
    },
    remove: ({ id, path }) =>
      enqueue(async () => {
        await failingAs('not-deleted', files.remove(path));
        await rows.remove(id);
      }),
    reconcile: () =>
      enqueue(async () => {
        const unlisted = new Set(
          (await files.list(FOLDER)).map((name) => `${FOLDER}/${name.normalize('NFC')}`),
        );
        for (const file of await rows.all()) {
          if (!unlisted.delete(file.path)) await dropIfMissing(file);
        }
        for (const path of unlisted) {
          const format = EXPORT_FORMATS.find((extension) => path.endsWith(`.${extension}`));
          // What such a file hides is not known, so it is never shown as private.
          const unknown = { journeyId: null, endsHidden: false, healthLeftOut: false };
          if (format) await addRow(path, { ...unknown, format });
        }
      }),
  };
}
