import { existsSync, renameSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { DatabaseFile, SqlConnection, SqlValue } from '../../src/logbook/sql/database-file';

const promised = <T>(work: () => T): Promise<T> => new Promise((resolve) => resolve(work()));

function connect(path: string): SqlConnection {
  const sqlite = new Sqlite(path);
  // Off is SQLite's default and the phone's, so it is the app's own set-up that gets tested.
  sqlite.pragma('foreign_keys = OFF');
  return {
    exec: (sql) => promised(() => void sqlite.exec(sql)),
    run: (sql, params) => promised(() => void sqlite.prepare(sql).run(params)),
    all: <Row>(sql: string, params: SqlValue[]) =>
      promised(() => sqlite.prepare(sql).all(params) as Row[]),
    close: () => promised(() => void sqlite.close()),
  };
}

/** Real SQLite under Node. */
export function nodeDatabase(path = ':memory:'): DatabaseFile {
  return {
    open: () => promised(() => connect(path)),
    setAside: (label) =>
      promised(() => {
        for (const suffix of ['', '-wal', '-shm']) {
          if (existsSync(path + suffix)) renameSync(path + suffix, `${path}.${label}${suffix}`);
        }
      }),
  };
}
