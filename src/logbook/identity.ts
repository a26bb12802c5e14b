import type { Database, Statement } from './sql/database';

// A journey is known by marks: its id and the fingerprint of its points. It keeps those that an
// edit takes from it, or the file that it came from would import again and count twice.

/** Goes before the edit itself. `heirId` is the journey that takes the other's place. */
export function keepMarks(id: string, heirId: string): Statement[] {
  return [
    ['UPDATE former_mark SET journey_id = ? WHERE journey_id = ?', heirId, id],
    ...['id', 'fingerprint'].map((mark): Statement => [
      `INSERT OR IGNORE INTO former_mark (mark, journey_id) SELECT ${mark}, ? FROM journey WHERE id = ?`,
      heirId,
      id,
    ]),
  ];
}

export function forgetMarks(id: string): Statement {
  return ['DELETE FROM former_mark WHERE journey_id = ?', id];
}

/** Those of the marks that a stored journey has or had. */
export async function knownMarks(database: Database, marks: string[]): Promise<Set<string>> {
  const rows = await database.read<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE value IN (SELECT id FROM journey) OR value IN (SELECT fingerprint FROM journey)
       OR value IN (SELECT mark FROM former_mark)`,
    JSON.stringify(marks),
  );
  return new Set(rows.map(({ value }) => value));
}
