import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '../../src/logbook/sql/database-file';
import { sqliteConnection } from '../../src/phone/sqlite-connection';

const generation = (): number => Number(localStorage.getItem('database-generation'));

/** The web build of expo-sqlite cannot rename a file, so one is set aside by opening the next. */
export const browserDatabase: DatabaseFile = {
  open: async () => sqliteConnection(await openDatabaseAsync(`logbook-${generation()}.db`)),
  setAside: () =>
    Promise.resolve(localStorage.setItem('database-generation', String(generation() + 1))),
};
