import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function launchOptions() {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH to it.');
  // The map and Skia need WebGL, which a machine without a GPU has only in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
