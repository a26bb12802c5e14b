import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MODES, type Mode } from '../../src/journey/journey';

const USAGE =
  'Usage: npm run -s replay -- [--mode MODE] [--name TEXT] [--out DIR] [--db FILE] [--import] [FILE...]';

const TEXT = { type: 'string' } as const;
const SYNTAX = {
  allowPositionals: true,
  options: {
    mode: TEXT,
    name: TEXT,
    out: TEXT,
    db: TEXT,
    import: { type: 'boolean', default: false },
  },
} as const;

/** Paths are absolute. */
export interface Options {
  files: string[];
  importing: boolean;
  mode?: Mode;
  name?: string;
  out?: string;
  db?: string;
}

/** npm moves to the project's root, and leaves the user's own folder in INIT_CWD. */
const absolute = (path: string): string => resolve(String(process.env.INIT_CWD ?? '.'), path);

function parse(args: string[]): ReturnType<typeof parseArgs<typeof SYNTAX>> {
  try {
    return parseArgs({ ...SYNTAX, args });
  } catch {
    throw new Error(USAGE);
  }
}

export function readOptions(args: string[]): Options {
  const { values, positionals } = parse(args);
  const mode = MODES.find((known) => known === values.mode);
  if (values.mode !== undefined && !mode)
    throw new Error(`The mode must be one of ${MODES.join(', ')}, not "${values.mode}".`);
  if (positionals.length === 0 && (!values.db || values.import)) throw new Error(USAGE);
  // The app would take such a file for a damaged database, and set it aside.
  if (/\.(gpx|nmea|km[lz]|csv|json)$/i.test(values.db ?? ''))
    throw new Error('--db takes the path of a database, not of a track.');
  return {
    files: positionals.map(absolute),
    importing: values.import,
    mode,
    name: values.name,
    out: values.out && absolute(values.out),
    db: values.db && absolute(values.db),
  };
}
