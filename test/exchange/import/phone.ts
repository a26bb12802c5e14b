import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createBackups } from '../../../src/exchange/backup/backups';
import { createImporter } from '../../../src/exchange/import/importer';
import { createStaging } from '../../../src/exchange/staging';
import type { Track } from '../../../src/journey/track';
import type { Progress } from '../../../src/time/progress';
import { nodeDatabase } from '../../stand-ins/node-database';
import { nodeFiles } from '../../stand-ins/node-files';
import { readAll, testLogbook } from '../../support/logbook';
import { T0 } from '../../support/samples';
import { scratchFolder } from '../../support/scratch-folder';

export function fileOf(content: string | Uint8Array, name = 'file') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = {
    name,
    sizeBytes: bytes.length,
    discarded: false,
    read: (offset: number, length: number) =>
      Promise.resolve(bytes.subarray(offset, offset + length)),
    discard: () => Promise.resolve(void (file.discarded = true)),
  };
  return file;
}

/** One hour east of UTC in January, and two from April on. */
const clock = {
  now: () => T0,
  utcOffsetMin: (t: number) => (new Date(t).getUTCMonth() < 3 ? 60 : 120),
};

/** A fresh install, with all that takes journeys in and out. */
export async function newPhone(database = nodeDatabase()) {
  const logbook = await testLogbook(database);
  const files = nodeFiles(scratchFolder());
  const reported: unknown[] = [];
  const report = (error: unknown) => void reported.push(error);
  const parts = { logbook, files, clock, newId: randomUUID, report };
  const { importFiles } = createImporter(parts);
  const backups = createBackups({ ...parts, staging: createStaging(parts) });
  const whole = async ({ journey, markers, pages }: Track) => ({
    journey,
    markers,
    ...(await readAll(pages())),
  });

  return {
    logbook,
    files,
    reported,
    importFiles,
    take: async (content: string | Uint8Array) => (await importFiles([fileOf(content)]))[0]!,
    restore: async (content: string, progress?: Progress) =>
      (await backups.restore([fileOf(content)], progress))[0]!,
    async backUp(progress?: Progress) {
      await (await backups.pack(progress)).share();
      return readFileSync(files.shared.at(-1)!.path, 'utf8');
    },
    exported: (id: string, write: (track: Track) => AsyncIterable<string>) =>
      logbook.journeys.withTrack(id, async (track) => {
        let text = '';
        for await (const piece of write(track)) text += piece;
        return text;
      }),
    /** Oldest first. */
    async stored() {
      const rows = (await logbook.journeys.list({ limit: 10_000 })).reverse();
      return Promise.all(
        rows.map(({ journey }) => logbook.journeys.withUntrimmedTrack(journey.id, whole)),
      );
    },
  };
}
