import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { DatabaseFile, SqlConnection, SqlValue } from '../../src/logbook/sql/database-file';
import { sqliteConnection } from '../../src/phone/sqlite-connection';

const generation = (): number => Number(localStorage.getItem('database-generation'));

interface TextQuery {
  names: string[];
  statement: SQLiteStatement;
}

async function prepareAsText(database: SQLiteDatabase, sql: string): Promise<TextQuery> {
  const original = await database.prepareAsync(sql);
  const names = await original.getColumnNamesAsync();
  await original.finalizeAsync();
  const columns = names.map((name) => {
    const isBlob = `typeof("${name}") = 'blob'`;
    return `${isBlob} AS "${name} is hex", iif(${isBlob}, hex("${name}"), "${name}") AS "${name}"`;
  });
  return {
    names,
    statement: await database.prepareAsync(`SELECT ${columns.join()} FROM (${sql})`),
  };
}

/**
 * The web build of expo-sqlite gives a blob as a view of SQLite's memory. The next row overwrites
 * it, and all that memory is copied to the page along with it. So blobs travel as text.
 */
function withBlobsAsText(database: SQLiteDatabase): SqlConnection {
  const connection = sqliteConnection(database);
  const prepared = new Map<string, TextQuery>();

  async function all<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    if (!sql.startsWith('SELECT')) return connection.all(sql, params);
    const { names, statement } = prepared.get(sql) ?? (await prepareAsText(database, sql));
    // One that has failed would give the same error at its next use.
    prepared.delete(sql);
    const result = await statement.executeAsync<Record<string, SqlValue>>(params);
    const rows = await result.getAllAsync();
    prepared.set(sql, { names, statement });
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
