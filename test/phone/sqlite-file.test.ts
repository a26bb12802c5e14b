import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { sqliteFile } from '../../src/phone/sqlite-file';
import { nodeFiles } from '../stand-ins/node-files';
import { addJourney, readAll, testLogbook } from '../support/logbook';
import { leg } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';
import { expoSqlite } from './doubles/expo-sqlite';

function phone(os: string, contents: Record<string, string> = {}) {
  const documents = scratchFolder();
  const folder = join(documents, 'SQLite');
  mkdirSync(folder);
  for (const [name, text] of Object.entries(contents)) writeFileSync(join(folder, name), text);
  return { folder, file: sqliteFile(expoSqlite(documents, os) as never, nodeFiles(documents)) };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a journey is there at the next launch', async () => {
    const { file } = phone(os);
    const points = leg({ seconds: 60, speedMs: 10 });
    const first = await testLogbook(file);
    const journey = await addJourney(first, { points });
    await first.close();

    const second = await testLogbook(file);
    expect(await second.journeys.get(journey.id)).toEqual(journey);
    expect((await readAll(second.journeys.pages(journey.id))).points).toEqual(points);
    await second.close();
  });

  test('damage is recognised inside the wording of the library, and the file is kept', async () => {
    const damaged = 'no database'.repeat(100);
    const { file, folder } = phone(os, { 'logbook.db': damaged });
    const logbook = await testLogbook(file);
    await logbook.close();
    expect(logbook.wasSetAside).toBe(true);
    const kept = readdirSync(folder).filter((name) => name.includes('damaged'));
    expect(kept.map((name) => readFileSync(join(folder, name), 'utf8'))).toEqual([damaged]);
  });
});

test('a database is set aside with its log, under names that SQLite still pairs', async () => {
  const { file, folder } = phone('ios', { 'logbook.db': 'pages', 'logbook.db-wal': 'log' });
  await file.setAside('old');
  expect(readdirSync(folder)).toEqual(['logbook.db.old', 'logbook.db.old-wal']);
});
