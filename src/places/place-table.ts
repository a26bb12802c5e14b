/** The gazetteer file as views on its bytes. docs/places.md has the layout. */
export interface PlaceTable {
  /** The first place of each 1° cell, row by row from 90° S, 180° W, and then the count. */
  cellStarts: Uint32Array;
  /** Where each text starts in `text`, and then its length. Place names come first, in order. */
  textStarts: Uint32Array;
  /** Each place's position, in steps from the south-west corner of its cell. */
  latSteps: Uint16Array;
  lonSteps: Uint16Array;
  /** Which of the texts after the place names is each place's "Region, Country". */
  regions: Uint16Array;
  text: Uint8Array;
}

export const ROWS = 180;
export const COLUMNS = 360;
export const STEPS_PER_DEGREE = 0xffff;

export const rowOf = (lat: number): number => Math.max(0, Math.min(ROWS - 1, Math.floor(lat) + 90));

interface ArrayType<T> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): T;
  BYTES_PER_ELEMENT: number;
}

/** Copies and parses nothing. It throws when the bytes are not a whole gazetteer. */
export function readPlaceTable(bytes: Uint8Array): PlaceTable {
  let offset = 0;

  function take<T>(Type: ArrayType<T>, length: number): T {
    const start = bytes.byteOffset + offset;
    offset += length * Type.BYTES_PER_ELEMENT;
    if (offset > bytes.length) throw new Error('The gazetteer file is incomplete');
    return new Type(bytes.buffer, start, length);
  }

  const [placeCount = 0, regionCount = 0] = take<Uint32Array>(Uint32Array, 2);
  const cellStarts = take<Uint32Array>(Uint32Array, ROWS * COLUMNS + 1);
  const textStarts = take<Uint32Array>(Uint32Array, placeCount + regionCount + 1);
  return {
    cellStarts,
    textStarts,
    latSteps: take<Uint16Array>(Uint16Array, placeCount),
    lonSteps: take<Uint16Array>(Uint16Array, placeCount),
    regions: take<Uint16Array>(Uint16Array, placeCount),
    text: take<Uint8Array>(Uint8Array, textStarts[placeCount + regionCount]!),
  };
}

function textAt({ text, textStarts }: PlaceTable, index: number): string {
  return new TextDecoder().decode(text.subarray(textStarts[index], textStarts[index + 1]));
}

/** "Name, Region, Country". */
export function nameAt(table: PlaceTable, place: number): string {
  const { regions } = table;
  return `${textAt(table, place)}, ${textAt(table, regions.length + regions[place]!)}`;
}
