import { isBackup } from '../backup/records';
import type { PickedFile } from '../files';
import { readBlock } from './text/blocks';
import { csvHeaderOf } from './csv';
import { FileProblem, type Problem } from './problem';

type Format = 'gpx' | 'kml' | 'kmz' | 'csv' | 'json' | 'backup';

const MOST_LINES_ABOVE_HEADER = 50;

const UNREAD_FORMATS: [Problem, RegExp][] = [
  ['empty', /^$/],
  ['tcx', /<(\w+:)?TrainingCenterDatabase/],
  ['unknown-format', /^</],
  ['foreign-json', /^[{[]\s*["{[]/],
  ['igc', /^H[FO]DTE/m],
  ['nmea', /\$[A-Z]{2}(GGA|RMC|GS[AV]),/],
  ['foreign-csv', /(^|[,;\t])[" ]?lat(itude)?\b/im],
];

function textFormatOf(text: string): Format | undefined {
  if (text.startsWith('{') && /"journey(Id)?"\s*:/.test(text)) return 'json';
  const root = text.startsWith('<') && /<(?:\w+:)?(gpx|kml)[\s/>]/i.exec(text)?.[1]?.toLowerCase();
  if (root === 'gpx' || root === 'kml') return root;
  return text.split(/[\r\n]+/, MOST_LINES_ABOVE_HEADER).some(csvHeaderOf) ? 'csv' : undefined;
}

/** Goes by the first block, since mail and chat apps rename files. Rejects with a FileProblem. */
export async function formatOf(file: PickedFile): Promise<Format> {
  const head = await readBlock(file, 0);
  if (isBackup(head)) return 'backup';
  const signature = String.fromCharCode(...head.subarray(0, 12));
  if (signature.startsWith('PK\x03\x04')) return 'kmz';
  if (signature.startsWith('\x1f\x8b')) throw new FileProblem('archive');
  if (signature.slice(8) === '.FIT') throw new FileProblem('fit');
  if (/^(\xff\xfe|\xfe\xff)/.test(signature)) throw new FileProblem('utf-16');

  const text = new TextDecoder().decode(head).trimStart();
  const format = textFormatOf(text);
  if (format) return format;
  const known = UNREAD_FORMATS.find(([, pattern]) => pattern.test(text));
  throw new FileProblem(known?.[0] ?? 'unknown-format');
}
