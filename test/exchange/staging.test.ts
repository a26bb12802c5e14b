import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { ExportFailure } from '../../src/exchange/export-failure';
import { createStaging } from '../../src/exchange/staging';
import { nodeFiles } from '../stand-ins/node-files';
import { scratchFolder } from '../support/scratch-folder';

function setUp() {
  const root = scratchFolder();
  const files = nodeFiles(root);
  return { root, files, staging: createStaging({ files, newId: randomUUID, report: vi.fn() }) };
}

test('a kept file has all its text, and the rest of the stage goes', async () => {
  const { root, files, staging } = setUp();
  const pieces = Array.from({ length: 50_000 }, (_, index) => `⛵ ${index}\n`);
  const path = await staging.using(async (stage) => {
    await stage.write('other.txt', ['x']);
    return stage.keep(await stage.write('a.txt', pieces), 'kept', 'Ægir.txt');
  });
  expect(readFileSync(join(root, path), 'utf8')).toBe(pieces.join(''));
  expect(await files.list('staging')).toEqual([]);
});

test.each(['create', 'zip', 'move'] as const)(
  'a failure to %s is a failed write that names no path',
  async (step) => {
    const { files, staging } = setUp();
    files[step] = () => Promise.reject(new Error('ENOSPC: /home-to-work.gpx'));
    const packing = staging.parcel('a.zip', 'application/zip', async (stage) =>
      stage.zip('a.zip', [await stage.write('a.txt', ['a'])]),
    );
    await expect(packing).rejects.toEqual(new ExportFailure('not-written'));
    expect(await files.list('staging')).toEqual([]);
  },
);

test('a failure of the text is not blamed on the disk', async () => {
  const { files, staging } = setUp();
  function* text() {
    yield 'a';
    throw new RangeError('unreadable');
  }
  await expect(staging.using((stage) => stage.write('a', text()))).rejects.toThrow(RangeError);
  expect(await files.list('staging')).toEqual([]);
});

test('a parcel stays until the next launch', async () => {
  const { files, staging } = setUp();
  for (const text of ['first', 'second']) {
    const parcel = await staging.parcel('log.csv', 'text/csv', (stage) => stage.write('a', [text]));
    await parcel.share();
  }
  const paths = files.shared.map(({ path }) => path);
  expect(paths.map((path) => basename(path))).toEqual(['log.csv', 'log.csv']);
  expect(paths.map((path) => readFileSync(path, 'utf8'))).toEqual(['first', 'second']);
  await staging.sweep();
  expect(paths.filter((path) => existsSync(path))).toEqual([]);
});

test('a share sheet that does not open is its own failure', async () => {
  const { files, staging } = setUp();
  files.share = () => Promise.reject(new Error('busy'));
  const parcel = await staging.parcel('a.csv', 'text/csv', (stage) => stage.write('a', ['a']));
  await expect(parcel.share()).rejects.toEqual(new ExportFailure('not-shared'));
});
