import removeAccents from 'remove-accents';
import { spanOf, type Journey, type JourneyHeader, type Totals } from '../journey/journey';
import { nameOf } from '../journey/name';
import { ALL_TIME, unpausedS, type Span } from '../journey/span';
import { createStatistics } from '../journey/statistics';
import { journeyOf } from '../journey/summary';
import { Refusal } from './refusal';
import type { Database, Statement } from './sql/database';

/** Raise it when the statistics or the overview change: every journey is then worked out anew. */
export const SUMMARY_VERSION = 1;

/** A journey as the logbook holds it. */
export interface Entry {
  /** The key of its track. Splitting and merging change it; the journey's id stays. */
  key: number;
  header: JourneyHeader;
  journey: Journey;
  /** False while it is recorded, and until its figures have been worked out. */
  summarised: boolean;
  outline: string;
}

interface JourneyRow {
  key: number;
  header: string;
  totals: string | null;
  summary_version: number;
  damaged_chunks: number;
  outline: string;
}

const NO_TOTALS = createStatistics([]).finish();

/** `clauses` is what follows FROM: WHERE, ORDER BY and LIMIT. */
export async function selectEntries(
  database: Database,
  ...[clauses, ...params]: Statement
): Promise<Entry[]> {
  const rows = await database.read<JourneyRow>(
    `SELECT key, header, totals, summary_version, damaged_chunks, outline FROM journey ${clauses}`,
    ...params,
  );
  return rows.map((row) => {
    const header = JSON.parse(row.header) as JourneyHeader;
    const totals = row.totals === null ? NO_TOTALS : (JSON.parse(row.totals) as Totals);
    return {
      key: row.key,
      header,
      journey: journeyOf(header, totals, row.damaged_chunks),
      summarised: row.summary_version === SUMMARY_VERSION,
      outline: row.outline,
    };
  });
}

export async function findEntry(database: Database, id: string): Promise<Entry | undefined> {
  const [entry] = await selectEntries(database, 'WHERE id = ?', id);
  return entry;
}

export async function requireEntry(database: Database, id: string): Promise<Entry> {
  const entry = await findEntry(database, id);
  if (!entry) throw new Refusal('missing');
  return entry;
}

export async function requireEnded(database: Database, id: string): Promise<Entry> {
  const entry = await requireEntry(database, id);
  if (entry.header.state === 'recording') throw new Refusal('recording');
  return entry;
}

/** The stored samples that a journey shows. A recording goes on past an end that it is given. */
export function windowOf(header: JourneyHeader): Span {
  const stillGrowing = header.state === 'recording' && header.endedAt !== null;
  return header.untrimmed || stillGrowing ? spanOf(header) : ALL_TIME;
}

/** Text without case and accents, as it is searched. */
export function searchable(text: string): string {
  const unmarked = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  // Letters such as ø and ł have no decomposed form. Upper case joins ß with ss, and ς with σ.
  return removeAccents(unmarked).toUpperCase();
}

export function putHeader(key: number, header: JourneyHeader): Statement {
  const words = [nameOf(header), header.startPlace, header.endPlace].join('\n');
  return [
    `INSERT INTO journey (key, header, search_text, duration_s) VALUES (?, ?, ?, ?)
     ON CONFLICT (key) DO UPDATE SET
       header = excluded.header, search_text = excluded.search_text, duration_s = excluded.duration_s`,
    ...[key, JSON.stringify(header), searchable(words), unpausedS(spanOf(header), header.pauses)],
  ];
}

export function expireSummary(key: number): Statement {
  return ['UPDATE journey SET summary_version = 0 WHERE key = ?', key];
}

/** Makes an empty track, which is a draft until a journey is put on its key. */
export async function newTrack(database: Database): Promise<number> {
  const [row] = await database.read<{ key: number }>(
    'INSERT INTO track DEFAULT VALUES RETURNING key',
  );
  return row!.key;
}

/** Takes the track's journey, chunks, overview and markers with it. */
export function deleteTrack(key: number): Statement {
  return ['DELETE FROM track WHERE key = ?', key];
}
