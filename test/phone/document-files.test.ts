import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { keepOutOfCloudBackup } from '../../src/phone/cloud-backup';
import { documentFiles } from '../../src/phone/document-files';
import { scratchFolder } from '../support/scratch-folder';
import { expoFileSystem, zip } from './doubles/expo-file-system';

const AWKWARD = 'Ægir [2] ^ 100% #1 & ⛵ %20.gpx';

function phone() {
  const root = join(scratchFolder(), 'My Documents');
  mkdirSync(root);
  const FileSystem = expoFileSystem(root);
  const Sharing = { shareAsync: vi.fn() };
  const DocumentPicker = { getDocumentAsync: vi.fn() };
  const files = documentFiles({ FileSystem, Sharing, DocumentPicker, zip } as never);
  async function write(path: string, ...texts: string[]) {
    const sink = await files.create(path);
    for (const text of texts) await sink.write(strToU8(text));
    await sink.close();
  }
  return { root, files, write, FileSystem, Sharing, DocumentPicker };
}

test('a file is written, moved to any name, listed, measured and shared', async () => {
  const { root, files, write, Sharing } = phone();
  await write('exports/new/part', 'one ', 'two');
  await files.move('exports/new/part', `exports/${AWKWARD}`);
  await files.share(`exports/${AWKWARD}`, 'application/gpx+xml');

  expect(readFileSync(join(root, 'exports', AWKWARD), 'utf8')).toBe('one two');
  expect((await files.list('exports')).sort()).toEqual(['new', AWKWARD]);
  expect(await files.sizeBytes(`exports/${AWKWARD}`)).toBe(7);
  const [uri, options] = Sharing.shareAsync.mock.lastCall!;
  expect(fileURLToPath(uri)).toBe(join(root, 'exports', AWKWARD));
  expect(options).toEqual({ mimeType: 'application/gpx+xml' });
});

test('what is missing has no size and no content, and can be removed', async () => {
  const { files } = phone();
  expect([await files.sizeBytes('gone'), await files.list('gone')]).toEqual([null, []]);
  await expect(files.remove('gone')).resolves.toBeUndefined();
});

test('removes a file, and a folder with all in it', async () => {
  const { root, files, write } = phone();
  await Promise.all([write('file'), write('folder/inner/file'), write('kept')]);
  await files.remove('file');
  await files.remove('folder');
  expect(readdirSync(root)).toEqual(['kept']);
});

test('an archive holds files of any name at its root', async () => {
  const { root, files, write } = phone();
  await write(`staging/${AWKWARD}`, 'track');
  await write('staging/doc.kml', 'kml');
  await files.zip([`staging/${AWKWARD}`, 'staging/doc.kml'], 'staging/archive');
  expect(unzipSync(new Uint8Array(readFileSync(join(root, 'staging/archive'))))).toEqual({
    [AWKWARD]: strToU8('track'),
    'doc.kml': strToU8('kml'),
  });
});

test('a call that the library fails by throwing rejects', async () => {
  const { files } = phone();
  const sink = await files.create('file');
  await sink.close();
  await expect(sink.write(strToU8('late'))).rejects.toThrow();
  await expect(files.create('file/below')).rejects.toThrow();
});

test('a picked file is read in parts under its own name, and its copy is discarded', async () => {
  const { files, DocumentPicker } = phone();
  const copy = join(scratchFolder(), 'b51c.gpx');
  writeFileSync(copy, '0123456789');
  const assets = [{ name: 'Morning ride.gpx', uri: pathToFileURL(copy).href }];
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const picked = (await files.pick())[0]!;
  expect(DocumentPicker.getDocumentAsync.mock.lastCall).toMatchObject([
    { type: '*/*', copyToCacheDirectory: true },
  ]);
  expect(picked).toMatchObject({ name: 'Morning ride.gpx', sizeBytes: 10 });
  expect(strFromU8(await picked.read(8, 5))).toBe('89');
  expect(strFromU8(await picked.read(2, 3))).toBe('234');
  await picked.discard();
  expect(existsSync(copy)).toBe(false);
});

test('backing out of the picker picks nothing', async () => {
  const { files, DocumentPicker } = phone();
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toEqual([]);
});

test.each([5e7, 0, null])('free space of %s is passed on', async (bytes) => {
  const { files, FileSystem } = phone();
  FileSystem.Paths.availableDiskSpace = bytes;
  expect(await files.freeBytes()).toBe(bytes);
});

test('iOS keeps the documents out of iCloud, and Android never loads that library', async () => {
  const FileSystem = expoFileSystem('/app/My Documents');
  const ios = { excludeFromBackupKey: vi.fn() };
  const loadBlobUtil = vi.fn().mockResolvedValue({ default: { ios } });
  await keepOutOfCloudBackup({ os: 'android', FileSystem, loadBlobUtil } as never);
  expect(loadBlobUtil).not.toHaveBeenCalled();
  await keepOutOfCloudBackup({ os: 'ios', FileSystem, loadBlobUtil } as never);
  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/app/My%20Documents/');
});
