import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';
import { createGazetteer } from '../../src/places/gazetteer';
import { nodeDatabase } from './node-database';
import { nodeFiles, type NodeFiles } from './node-files';
import type { Host } from './simulation';

const GAZETTEER = join(__dirname, '../../assets/gazetteer.bin');

/** Real SQLite, real files and the real gazetteer. With no path, the database is in memory. */
export function nodeHost(
  startAt: number,
  documents: string,
  databasePath?: string,
): Host & { files: NodeFiles } {
  return {
    startAt,
    settle,
    database: nodeDatabase(databasePath),
    files: nodeFiles(documents),
    places: createGazetteer(() => readFile(GAZETTEER), console.error),
    locale: 'en-GB',
  };
}
