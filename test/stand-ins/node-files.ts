import * as fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Files, FileSink, PickedFile } from '../../src/exchange/files';
import { zipInto } from './zip';

export interface NodeFiles extends Files {
  /** What went to the share sheet, by its full path. */
  shared: { path: string; mimeType: string }[];
  /** The full paths that the user will choose in the next picker. */
  toPick: string[];
}

export async function pickedFile(path: string): Promise<PickedFile> {
  return {
    name: basename(path),
    sizeBytes: (await fs.stat(path)).size,
    async read(offset, length) {
      const handle = await fs.open(path);
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    discard: () => Promise.resolve(),
  };
}

/** A real folder in place of the phone's documents folder. */
export function nodeFiles(root: string): NodeFiles {
  const full = (path: string): string => join(root, path);

  async function withFolders(path: string): Promise<string> {
    await fs.mkdir(dirname(full(path)), { recursive: true });
    return full(path);
  }

  async function create(path: string): Promise<FileSink> {
    const handle = await fs.open(await withFolders(path), 'w');
    return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
  }

  const files: NodeFiles = {
    shared: [],
    toPick: [],
    create,
    move: async (from, to) => fs.rename(full(from), await withFolders(to)),
    remove: (path) => fs.rm(full(path), { recursive: true, force: true }),
    list: (folder) => fs.readdir(full(folder)).catch(() => []),
    sizeBytes: (path) =>
      fs.stat(full(path)).then(
        ({ size }) => size,
        () => null,
      ),
    zip: async (paths, target) =>
      zipInto(await create(target), await Promise.all(paths.map(full).map(pickedFile))),
    async share(path, mimeType) {
      await fs.access(full(path));
      files.shared.push({ path: full(path), mimeType });
    },
    pick: () => Promise.all(files.toPick.splice(0).map(pickedFile)),
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
  return files;
}
