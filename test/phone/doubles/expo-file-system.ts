import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { zipSync } from 'fflate';

/** Android hands every URI to java.net.URI, which is stricter than the URL of JavaScript. */
function pathOf(uri: string) {
  if (/[ [\]^|{}<>"`]/.test(uri)) throw new Error('Illegal character in path');
  return fileURLToPath(uri);
}

const statOf = (uri: string) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

class Entry {
  constructor(public uri: string) {}

  get name() {
    return basename(pathOf(this.uri));
  }

  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class File extends Entry {
  get exists() {
    return statOf(this.uri)?.isFile() ?? false;
  }

  get size() {
    return statOf(this.uri)?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false }) {
    if (intermediates) fs.mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }

  async move(target: File) {
    await fs.promises.rename(pathOf(this.uri), pathOf(target.uri));
    this.uri = target.uri;
  }

  open(mode: string) {
    const descriptor = fs.openSync(pathOf(this.uri), mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory extends Entry {
  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false }) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }

  list() {
    const names = fs.readdirSync(pathOf(this.uri));
    return names.map((name) => new Entry(`${this.uri}/${encodeURIComponent(name)}`));
  }
}

/** expo-file-system over a real folder: mostly synchronous, and it throws for what is missing. */
export function expoFileSystem(documents: string) {
  const Paths = {
    document: new Directory(pathToFileURL(join(documents, '/')).href),
    availableDiskSpace: 1e9 as number | null,
  };
  return { File, Directory, Paths, FileMode: { ReadOnly: 'r', Truncate: 'wt' } };
}

/** react-native-zip-archive, which takes off "file://" and decodes nothing. */
export async function zip(sources: string[], target: string) {
  const plain = (path: string) => path.replace('file://', '');
  const entries = sources.map(plain).map((path) => [basename(path), fs.readFileSync(path)]);
  await fs.promises.writeFile(plain(target), zipSync(Object.fromEntries(entries)));
  return target;
}
