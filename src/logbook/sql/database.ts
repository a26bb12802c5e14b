import { createQueue } from '../../time/queue';
import type { SqlConnection, SqlValue } from './database-file';

export type Statement = [sql: string, ...params: SqlValue[]];

/**
 * One connection behind one queue. A transaction is a list of statements, not a callback,
 * so nothing can hold the connection while it thinks and keep the recording from being saved.
 */
export interface Database {
  read: <Row>(...statement: Statement) => Promise<Row[]>;
  /** All the statements or none. */
  write: (statements: Statement[]) => Promise<void>;
  /**
   * Lets fixes, taps and the recording's writes through. File access does not, as it is synchronous
   * on the phone, and a timer would be frozen in the background.
   */
  giveWay: () => Promise<void>;
  /** Empties the write-ahead log, which still holds copies of what was deleted. */
  purgeLog: () => Promise<void>;
  close: () => Promise<void>;
}

export async function inTransaction(
  connection: SqlConnection,
  work: () => Promise<void>,
): Promise<void> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    await work();
    await connection.exec('COMMIT');
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and refuses to do so again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createQueue();

  async function runAll(statements: Statement[]): Promise<void> {
    for (const [sql, ...params] of statements) await connection.run(sql, params);
  }

  return {
    read: (sql, ...params) => enqueue(() => connection.all(sql, params)),
    write: (statements) =>
      enqueue(() =>
        statements.length > 1
          ? inTransaction(connection, () => runAll(statements))
          : runAll(statements),
      ),
    giveWay: () => enqueue(() => connection.exec('SELECT 1')),
    purgeLog: () => enqueue(() => connection.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueue(connection.close),
  };
}

/** Whether SQLite says that the file's content is damaged, as opposed to full, busy or missing. */
export function isDamage(error: unknown): boolean {
  return /disk image is malformed|not a database|malformed database schema|unsupported file format/i.test(
    String(error),
  );
}
