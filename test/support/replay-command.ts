import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { extname, join } from 'node:path';

const PROJECT = join(__dirname, '../..');

/** Runs the command as a user in that folder would. */
export function replay(cwd: string, ...args: string[]) {
  const command = ['--prefix', PROJECT, 'run', '-s', 'replay', '--', ...args];
  const { status, stdout, stderr } = spawnSync('npm', command, { cwd, encoding: 'utf8' });
  const lines = stdout.match(/.*\n|.+/g) ?? [];
  return { status, stderr, journeys: lines.map((line) => JSON.parse(line)) };
}

/** The paths of all files under a folder, by extension. */
export function filesUnder(folder: string) {
  const files: Record<string, string[]> = {};
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (extname(name)) (files[extname(name).slice(1)] ??= []).push(join(folder, name));
  }
  return files;
}
