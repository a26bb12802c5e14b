import type { Progress } from '../../../time/progress';
import type { PickedFile } from '../../files';
import { FileProblem } from '../problem';

/** Little enough to parse between two fixes of a fast receiver. */
export const BLOCK_BYTES = 64 * 1024;

/** The system's own error is dropped, as it names the file. */
export async function readBlock(file: PickedFile, offset: number): Promise<Uint8Array> {
  try {
    return await file.read(offset, BLOCK_BYTES);
  } catch {
    throw new FileProblem('unreadable');
  }
}

export async function* blocksOf(file: PickedFile, progress: Progress): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.sizeBytes; offset += BLOCK_BYTES) {
    progress(offset / file.sizeBytes);
    yield await readBlock(file, offset);
  }
}

export async function* textOf(blocks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const block of blocks) yield decoder.decode(block, { stream: true });
}
