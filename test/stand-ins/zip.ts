import { Zip, ZipDeflate, type AsyncZipDeflate } from 'fflate';
import type { FileSink, PickedFile } from '../../src/exchange/files';

const BLOCK_BYTES = 64 * 1024;

/** In place of the phone's native zip: a block at a time, so memory stays as flat as it does there. */
export async function zipInto(
  sink: FileSink,
  sources: PickedFile[],
  packerFor: (source: PickedFile) => typeof ZipDeflate | typeof AsyncZipDeflate = () => ZipDeflate,
): Promise<void> {
  const packed: Uint8Array[] = [];
  const zip = new Zip();
  const ended = new Promise<void>((resolve, reject) => {
    zip.ondata = (error, bytes, isLast) => {
      if (error) return reject(error);
      packed.push(bytes);
      if (isLast) resolve();
    };
  });
  async function drain(): Promise<void> {
    for (const bytes of packed.splice(0)) await sink.write(bytes);
  }

  try {
    for (const source of sources) {
      const entry = new (packerFor(source))(source.name, { level: 1 });
      zip.add(entry);
      for (let offset = 0; offset < source.sizeBytes; offset += BLOCK_BYTES) {
        entry.push(await source.read(offset, BLOCK_BYTES));
        await drain();
      }
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await ended;
    await drain();
  } finally {
    await sink.close();
  }
}
