import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { readOptions } from './options';
import { createReplay } from './replay';

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  ENOTDIR: 'A file stands where a folder is needed.',
};

function fail({ code = '', message }: NodeJS.ErrnoException, path?: string): void {
  const sentence = FILE_PROBLEMS[code] ?? message.split('\n')[0];
  console.error(path ? `${basename(path)}: ${sentence}` : sentence);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  const { files, importing, out, db } = options;
  const scratch = await mkdtemp(join(tmpdir(), 'trip-recording-'));
  // The app sweeps its documents folder, so that is never a folder of the user's.
  const documents = join(out ?? scratch, 'trip-recording');
  // Imports share a database, so that a journey is added once. Recording is quicker in memory.
  const database = db ?? (importing ? join(scratch, 'logbook.db') : undefined);
  try {
    await mkdir(documents, { recursive: true });
    if (db && files.length > 0) await mkdir(dirname(db), { recursive: true });
    const replay = createReplay({ ...options, db: database }, documents);
    const take = files.length === 0 ? replay.list : importing ? replay.import : replay.record;
    for (const path of files.length === 0 ? [db!] : files) {
      await take(path).catch((error: Error) => fail(error, path));
    }
  } finally {
    await rm(scratch, { recursive: true });
  }
}

main().catch((error: Error) => fail(error));
