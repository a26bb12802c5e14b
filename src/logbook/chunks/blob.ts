import { buf as crc32 } from 'crc-32';
import { PbfReader, PbfWriter } from 'pbf';

const FORMAT_VERSION = 1;
const CHECKSUM_BYTES = 4;

/** Every blob starts with the format's version and ends with a CRC-32 of all before. */
export function startBlob(): PbfWriter {
  const writer = new PbfWriter(new Uint8Array(4096));
  writer.writeVarint(FORMAT_VERSION);
  return writer;
}

export function sealBlob(writer: PbfWriter): Uint8Array {
  writer.writeSFixed32(crc32(writer.buf.subarray(0, writer.pos)));
  return writer.finish().slice();
}

/** Null for a damaged blob: one flipped bit would otherwise shift every later position. */
export function openBlob(blob: unknown): PbfReader | null {
  if (!(blob instanceof Uint8Array) || blob.length <= CHECKSUM_BYTES) return null;
  const content = blob.subarray(0, -CHECKSUM_BYTES);
  const checksum = new DataView(blob.buffer, blob.byteOffset).getInt32(content.length, true);
  if (crc32(content) !== checksum) return null;
  const reader = new PbfReader(content);
  return reader.readVarint() === FORMAT_VERSION ? reader : null;
}
