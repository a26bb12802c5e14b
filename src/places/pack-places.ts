import { wrapDegrees, type Position } from '../journey/geodesy';
import { COLUMNS, rowOf, ROWS, STEPS_PER_DEGREE } from './place-table';

export interface PlaceEntry extends Position {
  name: string;
  /** "Region, Country", or the country alone. */
  region: string;
}

function inCell({ name, region, lat, lon }: PlaceEntry): PlaceEntry & { cell: number } {
  const row = rowOf(lat);
  const east = wrapDegrees(lon) + 180;
  return {
    name,
    region,
    cell: row * COLUMNS + Math.floor(east),
    lat: lat + 90 - row,
    lon: east % 1,
  };
}

/** Where each of a run of things starts, and then where the last one ends. */
function startsOf(sizes: number[]): Uint32Array {
  let total = 0;
  return Uint32Array.from([0, ...sizes], (size) => (total += size));
}

/** The sections of the file that readPlaceTable reads, in order. */
export function packPlaces(entries: PlaceEntry[]): Uint8Array[] {
  const places = entries.map(inCell).sort((a, b) => a.cell - b.cell);
  const cellSizes = new Array<number>(ROWS * COLUMNS).fill(0);
  for (const { cell } of places) cellSizes[cell]!++;
  const regions = [...new Set(places.map(({ region }) => region))];
  const regionNumbers = new Map(regions.map((region, index) => [region, index]));
  const texts = [...places.map(({ name }) => name), ...regions];
  const encoder = new TextEncoder();
  return [
    Uint32Array.of(places.length, regions.length),
    startsOf(cellSizes),
    startsOf(texts.map((text) => encoder.encode(text).length)),
    Uint16Array.from(places, ({ lat }) => Math.round(lat * STEPS_PER_DEGREE)),
    Uint16Array.from(places, ({ lon }) => Math.round(lon * STEPS_PER_DEGREE)),
    Uint16Array.from(places, ({ region }) => regionNumbers.get(region)!),
    encoder.encode(texts.join('')),
  ].map(({ buffer }) => new Uint8Array(buffer));
}
