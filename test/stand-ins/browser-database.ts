import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile, SqlConnection, SqlValue } from '../../src/logbook/sql/database-file';
import { sqliteConnection } from '../../src/phone/sqlite-connection';

const generation = (): number => Number(localStorage.getItem('database-generation'));

/**
 * The web build of expo-sqlite gives a blob as a view of SQLite's memory. The next row overwrites
 * it, and all that memory is copied to the page along with it. So blobs travel as text.
 */
function withBlobsAsText(database: SQLiteDatabase): SqlConnection {
  const connection = sqliteConnection(database);
  const knownColumns = new Map<string, string[]>();

  async function columnsOf(sql: string): Promise<string[]> {
    if (!knownColumns.has(sql)) {
      const statement = await database.prepareAsync(sql);
      knownColumns.set(sql, await statement.getColumnNamesAsync());
      await statement.finalizeAsync();
    }
    return knownColumns.get(sql)!;
  }

  async function all<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    if (!sql.startsWith('SELECT')) return connection.all(sql, params);
    const names = await columnsOf(sql);
    const columns = names.map((name) => {
      const isBlob = `typeof("${name}") = 'blob'`;
      return `${isBlob} AS "${name} is hex", iif(${isBlob}, hex("${name}"), "${name}") AS "${name}"`;
    });
    const asText = `SELECT ${columns.join()} FROM (${sql})`;
    const rows = await connection.all<Record<string, SqlValue>>(asText, params);
    return rows.map((row) => {
      const valueOf = (name: string): unknown =>
        row[`${name} is hex`] ? Uint8Array.fromHex(row[name] as string) : row[name];
      return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Row;
    });
  }

  return { ...connection, all };
}

/** The web build of expo-sqlite cannot rename a file, so one is set aside by opening the next. */
export const browserDatabase: DatabaseFile = {
  async open() {
    const database = await openDatabaseAsync(`logbook-${generation()}.db`);
    // With no shared memory, SQLite keeps a write-ahead log as on the phone only in this mode.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return withBlobsAsText(database);
  },
  setAside: () =>
    Promise.resolve(localStorage.setItem('database-generation', String(generation() + 1))),
};
