import type { PbfReader, PbfWriter } from 'pbf';
import type { Vertex } from '../../journey/line';
import { SERIES, type Overview } from '../../journey/overview';
import { POINT_STEPS } from '../../journey/point';
import { openBlob, sealBlob, startBlob } from './blob';

type Column = (number | null)[];

const CHART_STEPS = 100;
const VERTEX_STEPS: Record<keyof Vertex, number> = {
  t: 1,
  lat: POINT_STEPS.degree,
  lon: POINT_STEPS.degree,
  segment: 1,
  distanceM: 10,
  speedMs: POINT_STEPS.speedMs,
  altM: POINT_STEPS.altM,
  hr: 1,
};
const VERTEX_FIELDS = Object.keys(VERTEX_STEPS) as (keyof Vertex)[];

/** A length, then twice each delta, which leaves the odd number 1 to stand for null. */
function writeColumn(writer: PbfWriter, column: Column, stepsPerUnit: number): void {
  writer.writeVarint(column.length);
  let previous = 0;
  for (const value of column) {
    const steps = value === null ? previous : Math.round(value * stepsPerUnit);
    writer.writeSVarint(value === null ? 1 : 2 * (steps - previous));
    previous = steps;
  }
}

function readColumn(reader: PbfReader, stepsPerUnit: number): Column {
  const column: Column = [];
  for (let left = reader.readVarint(), steps = 0; left > 0; left--) {
    const code = reader.readSVarint();
    column.push(code === 1 ? null : (steps += code / 2) / stepsPerUnit);
  }
  return column;
}

function readLine(reader: PbfReader): Vertex[] {
  const columns = Object.fromEntries(
    VERTEX_FIELDS.map((field) => [field, readColumn(reader, VERTEX_STEPS[field])]),
  ) as { [Field in keyof Vertex]: Vertex[Field][] };
  return columns.t.map((t, index) => ({
    t,
    lat: columns.lat[index]!,
    lon: columns.lon[index]!,
    segment: columns.segment[index]!,
    distanceM: columns.distanceM[index]!,
    speedMs: columns.speedMs[index] ?? null,
    altM: columns.altM[index] ?? null,
    hr: columns.hr[index] ?? null,
  }));
}

export function encodeOverview({ line, charts }: Overview): Uint8Array {
  const writer = startBlob();
  for (const field of VERTEX_FIELDS) {
    const column = line.map((vertex) => vertex[field]);
    writeColumn(writer, column, VERTEX_STEPS[field]);
  }
  for (const series of SERIES) {
    writeColumn(writer, charts[series]?.least ?? [], CHART_STEPS);
    writeColumn(writer, charts[series]?.greatest ?? [], CHART_STEPS);
  }
  return sealBlob(writer);
}

/** Null for a missing or damaged blob. */
export function decodeOverview(blob: unknown): Overview | null {
  const reader = openBlob(blob);
  if (reader === null) return null;
  const line = readLine(reader);
  const charts: Overview['charts'] = {};
  for (const series of SERIES) {
    const least = readColumn(reader, CHART_STEPS);
    const greatest = readColumn(reader, CHART_STEPS);
    if (least.length > 0) charts[series] = { least, greatest };
  }
  return { line, charts };
}
