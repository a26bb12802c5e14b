import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect } from 'vitest';

/** The promise: the stored fixes are those received, less five seconds at most from the end. */
export function expectPromiseKept(storedTimes: number[], receivedTimes: number[]) {
  const owed = receivedTimes.filter((t) => t < receivedTimes.at(-1)! - 5000);
  expect(storedTimes).toEqual(receivedTimes.slice(0, Math.max(owed.length, storedTimes.length)));
}

/** SQLite finds no damage in the logbook's file, and it holds no half-made journey. */
export function expectSoundFile(folder: string) {
  const sqlite = new Sqlite(join(folder, 'logbook.db'));
  const findings = [
    'PRAGMA integrity_check',
    'PRAGMA foreign_key_check',
    'SELECT key FROM track EXCEPT SELECT key FROM journey',
  ].flatMap((sql) => sqlite.prepare(sql).pluck().all());
  sqlite.close();
  expect(findings).toEqual(['ok']);
}
