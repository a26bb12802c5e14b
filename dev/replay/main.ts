import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { readOptions } from './options';
import { createReplay } from './replay';

function fail({ code, message }: NodeJS.ErrnoException, path?: string): void {
  const sentence = code === 'ENOENT' ? 'There is no such file.' : message.split('\n')[0];
  console.error(path ? `${basename(path)}: ${sentence}` : sentence);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  const { files, importing, out, db } = options;
  // The app sweeps its documents folder, so that is never a folder of the user's.
  const documents = out
    ? join(out, 'trip-recording')
    : await mkdtemp(join(tmpdir(), 'trip-recording-'));
  try {
    await mkdir(documents, { recursive: true });
    if (db && files.length > 0) await mkdir(dirname(db), { recursive: true });
    const replay = createReplay(options, documents);
    const take = files.length === 0 ? replay.list : importing ? replay.import : replay.record;
    for (const path of files.length === 0 ? [db!] : files) {
      await take(path).catch((error: Error) => fail(error, path));
    }
  } finally {
    if (!out) await rm(documents, { recursive: true });
  }
}

main().catch((error: Error) => fail(error));
