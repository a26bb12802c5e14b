import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../logbook/sql/database-file';

/** Only the asynchronous calls are used: the others block the screen, and cut results short on the web. */
export function sqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => void (await database.runAsync(sql, params)),
    all: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}
