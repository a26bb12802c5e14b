import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MODES, type Mode } from '../../src/journey/journey';

const USAGE =
  'Usage: npm run -s replay -- [--mode MODE] [--name TEXT] [--out DIR] [--db FILE] [--import] [FILE...]';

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

export function readOptions(args: string[]): Options {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      mode: text,
      name: text,
      out: text,
      db: text,
      import: { type: 'boolean', default: false },
    },
  });
  const mode = MODES.find((known) => known === values.mode);
  if (values.mode !== undefined && !mode)
    throw new Error(`The mode must be one of ${MODES.join(', ')}, not "${values.mode}".`);
  if (positionals.length === 0 && (!values.db || values.import)) throw new Error(USAGE);
  return {
    files: positionals.map(absolute),
    importing: values.import,
    mode,
    name: values.name,
    out: values.out && absolute(values.out),
    db: values.db && absolute(values.db),
  };
}
