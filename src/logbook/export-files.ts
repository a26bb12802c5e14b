import type { ExportFile } from '../journey/export-file';
import type { Statement } from './sql/database';
import type { Store } from './store';

/** The rows that list export files. The files themselves are not the logbook's business. */
export interface ExportFiles {
  /** Newest first. Null gives the orphans. */
  of: (journeyId: string | null) => Promise<ExportFile[]>;
  all: () => Promise<ExportFile[]>;
  add: (file: ExportFile) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function reassignExports(fromJourneyId: string, toJourneyId: string | null): Statement {
  return ['UPDATE export_file SET journey_id = ? WHERE journey_id = ?', toJourneyId, fromJourneyId];
}

export function createExportFiles({ database, changed }: Store): ExportFiles {
  async function select(...[where, ...params]: Statement): Promise<ExportFile[]> {
    const rows = await database.read<{ id: string; journeyId: string | null; file: string }>(
      `SELECT id, journey_id AS journeyId, file FROM export_file ${where}
       ORDER BY file ->> 'createdAt' DESC`,
      ...params,
    );
    return rows.map(({ file, ...ids }) => ({ ...(JSON.parse(file) as ExportFile), ...ids }));
  }

  const change = (...statement: Statement): Promise<void> =>
    database.write([statement]).then(changed);

  return {
    of: (journeyId) => select('WHERE journey_id IS ?', journeyId),
    all: () => select(''),
    add: ({ id, journeyId, ...file }) =>
      change('INSERT INTO export_file VALUES (?, ?, ?)', id, journeyId, JSON.stringify(file)),
    remove: (id) => change('DELETE FROM export_file WHERE id = ?', id),
  };
}
