import type * as ExpoSqlite from 'expo-sqlite';
import type { Files } from '../exchange/files';
import type { DatabaseFile } from '../logbook/sql/database-file';
import { sqliteConnection } from './sqlite-connection';

const NAME = 'logbook.db';
/** Where expo-sqlite keeps it within the documents folder, on both systems. */
const PATH = `SQLite/${NAME}`;
/** The database goes last: beside a new one, SQLite would discard a log that was left behind. */
const SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function sqliteFile(
  SQLite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>,
  files: Files,
): DatabaseFile {
  return {
    open: async () => sqliteConnection(await SQLite.openDatabaseAsync(NAME)),
    async setAside(label) {
      for (const suffix of SUFFIXES) {
        if ((await files.sizeBytes(PATH + suffix)) === null) continue;
        await files.move(PATH + suffix, `${PATH}.${label}${suffix}`);
      }
    },
  };
}
