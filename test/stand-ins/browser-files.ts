import { AsyncZipDeflate, ZipDeflate } from 'fflate';
import type { Files, FileSink, PickedFile } from '../../src/exchange/files';
import { zipInto } from './zip';

/** The browser's writes are slow and asynchronous. Gathered, they are more like the phone's. */
const WRITES_PER_FLUSH = 16;
/** The phone zips on another thread. */
const WORTH_A_WORKER_BYTES = 1e6;

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['documents', ...names])
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names.at(-1)!];
}

/** TypeScript's DOM types lack `move`. */
type MovableHandle = FileSystemFileHandle & {
  move: (folder: FileSystemDirectoryHandle, name: string) => Promise<void>;
};

async function handleAt(path: string, create = false): Promise<MovableHandle> {
  const [folder, name] = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as MovableHandle;
}

const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

const ifMissing =
  <T>(value: T) =>
  (error: DOMException): T => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };

function picked(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => Promise.resolve(),
  };
}

async function create(path: string): Promise<FileSink> {
  const stream = await (await handleAt(path, true)).createWritable();
  const waiting: BlobPart[] = [];
  const flush = (): Promise<void> => stream.write(new Blob(waiting.splice(0)));
  return {
    async write(bytes) {
      waiting.push(bytes as BlobPart);
      if (waiting.length === WRITES_PER_FLUSH) await flush();
    },
    close: () => flush().then(() => stream.close()),
  };
}

/** The browser's private file system in place of the documents folder. Sharing downloads. */
export const browserFiles: Files = {
  create,
  move: async (from, to) => (await handleAt(from)).move(...(await locate(to, true))),
  remove: (path) =>
    locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  list: (path) =>
    folderAt(path.split('/'), false).then(
      (folder) => Array.fromAsync(folder.keys()),
      ifMissing([]),
    ),
  sizeBytes: (path) => fileAt(path).then(({ size }) => size, ifMissing(null)),
  zip: async (paths, target) =>
    zipInto(
      await create(target),
      (await Promise.all(paths.map(fileAt))).map(picked),
      ({ sizeBytes }) => (sizeBytes > WORTH_A_WORKER_BYTES ? AsyncZipDeflate : ZipDeflate),
    ),
  async share(path) {
    const file = await fileAt(path);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(file),
      download: file.name,
    }).click();
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].map(picked));
      input.click();
    }),
  freeBytes: () => navigator.storage.estimate().then(({ quota = 0, usage = 0 }) => quota - usage),
};
