import { Refusal } from '../refusal';
import { inTransaction } from './database';
import type { SqlConnection } from './database-file';
import { MIGRATIONS } from './migrations';

/** Synchronous because batteries go flat; secure_delete leaves no trace of a deleted track. */
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Reads the pages that a new recording writes to. A full check would take as long as the file is. */
const PROBE = `
  SELECT (SELECT max(key) FROM track), (SELECT max(key) FROM journey), (SELECT max(key) FROM chunk),
    (SELECT max(track) FROM chunk), (SELECT max(track) FROM overview), (SELECT max(track) FROM marker),
    (SELECT max(id) FROM journey), (SELECT max(started_at) FROM journey),
    (SELECT min(summary_version) FROM journey), (SELECT max(fingerprint) FROM journey),
    (SELECT count(*) FROM journey WHERE state = 'recording'), (SELECT count(*) FROM sqlite_sequence),
    (SELECT max(id) FROM export_file)
`;

/** Brings a connection's database up to date. One from a newer app is left untouched. */
export async function prepare(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const found = row?.user_version ?? 0;
  if (found > MIGRATIONS.length) throw new Refusal('newer-version');
  // It gives deleted space back, and can only be chosen before the first table exists.
  if (found === 0) await connection.exec('PRAGMA auto_vacuum = FULL');
  await connection.exec(PRAGMAS);
  for (let version = found; version < MIGRATIONS.length; version++) {
    await inTransaction(connection, () =>
      connection.exec(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
  await connection.all(PROBE, []);
}
