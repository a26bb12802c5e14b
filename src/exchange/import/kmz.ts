import { Unzip, UnzipInflate, UnzipPassThrough, type UnzipFile } from 'fflate';
import { BLOCK_BYTES } from './text/blocks';
import { LIMITS } from './limits';
import { FileProblem } from './problem';

const MAIN_KML = 'doc.kml';
/** Unzips to about one block. */
const ZIPPED_BYTES_PER_STEP = 8 * 1024;

/** Passes over an entry without inflating it. fflate would keep one that nobody reads in memory. */
class Unread extends UnzipPassThrough {
  static override compression = UnzipInflate.compression;
}

function* slicesOf(bytes: Uint8Array, size: number): Generator<Uint8Array> {
  for (let from = 0; from < bytes.length; from += size) yield bytes.subarray(from, from + size);
}

function isKml({ name }: UnzipFile): boolean {
  return /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
}

/** A KMZ has one main file. Several side by side are a zip of tracks, and none may be passed over. */
function arePeers(first: string, other: string): boolean {
  const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);
  return first !== MAIN_KML && folderOf(first) === folderOf(other);
}

/** The first KML entry of an archive. Nothing is unpacked to disk, so no path in it matters. */
export async function* kmlOf(archive: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const kml = { name: '', whole: false, bytes: 0, pieces: [] as Uint8Array[] };
  let zippedBytes = 0;

  const unzip = new Unzip((entry) => {
    const wanted = !kml.name && isKml(entry);
    if (wanted) kml.name = entry.name;
    else if (isKml(entry) && arePeers(kml.name, entry.name)) throw new FileProblem('archive');
    unzip.register(wanted ? UnzipInflate : Unread);
    entry.ondata = (error, piece, isLast) => {
      if (error) throw new FileProblem('malformed');
      if (!wanted) return;
      kml.pieces.push(piece);
      kml.bytes += piece.length;
      kml.whole = isLast;
    };
    if (wanted && (entry.originalSize ?? 0) > LIMITS.bytes)
      throw new FileProblem('unzips-too-large');
    entry.start();
  });

  for await (const block of archive) {
    zippedBytes += BLOCK_BYTES;
    for (const zipped of slicesOf(block, ZIPPED_BYTES_PER_STEP)) {
      unzip.push(zipped);
      if (kml.bytes > Math.min(LIMITS.bytes, zippedBytes * LIMITS.zipRatio)) {
        throw new FileProblem('unzips-too-large');
      }
      for (const piece of kml.pieces.splice(0)) yield* slicesOf(piece, BLOCK_BYTES);
      if (kml.whole && kml.name === MAIN_KML) return;
    }
  }
  if (!kml.whole) throw new FileProblem(kml.name ? 'cut' : 'archive');
}
