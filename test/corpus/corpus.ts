import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import Papa from 'papaparse';

export function corpusPath(...parts: string[]) {
  if (!process.env.CORPUS)
    throw new Error('Set CORPUS to the folder of real tracks, logs and schemas.');
  return resolve(process.env.CORPUS, ...parts);
}

/** The rows of one of the corpus's tables of expected results. */
export function corpusTable(...parts: string[]) {
  const text = readFileSync(corpusPath(...parts), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
