import * as v from 'valibot';
import type { Page } from '../../journey/page';
import { toTrackPoint } from '../../journey/point';
import { toReading } from '../../journey/reading';
import { settingsSchema } from '../../journey/settings';
import { decodeChunk, type Chunk } from '../../logbook/chunks/chunk-codec';
import { headerSchema, markerSchema } from '../schemas';

// A backup is a record a line. After a damaged line the next is found again, so damage stays local.

export const BACKUP_FORMAT = 'trip-recording-backup';
/** It rises when an older app would misread a newer backup, so also with the chunk format. */
export const BACKUP_VERSION = 1;

/** Consents, calibration, devices and the privacy secret belong to one phone, and stay on it. */
export const preferencesSchema = v.pick(settingsSchema, ['theme', 'units']);
export type Preferences = v.InferOutput<typeof preferencesSchema>;

const recordSchema = v.variant('is', [
  v.object({ format: v.literal(BACKUP_FORMAT), is: v.literal('start'), version: v.number() }),
  v.object({ is: v.literal('preferences'), preferences: preferencesSchema }),
  v.object({ is: v.literal('journey'), header: headerSchema, markers: v.array(markerSchema) }),
  // Chunks have checksums of their own. This one is of the journey's first line.
  v.object({ is: v.literal('journey-end'), chunks: v.number(), checksum: v.number() }),
  v.object({ is: v.literal('end'), journeys: v.number() }),
]);

export type BackupRecord = v.InferOutput<typeof recordSchema>;

export function isBackup(head: Uint8Array): boolean {
  return new TextDecoder().decode(head.subarray(0, 64)).startsWith(`{"format":"${BACKUP_FORMAT}"`);
}

export function recordLine(record: BackupRecord): string {
  return JSON.stringify(record);
}

function toBase64(bytes: Uint8Array): string {
  return btoa(Reflect.apply(String.fromCharCode, null, bytes) as string);
}

function fromBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = binary.length; index-- > 0;) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function chunkLine({ points, readings }: Chunk): string {
  return `${toBase64(points)} ${toBase64(readings)}`;
}

function pageOf(line: string): Page | null {
  const [points = '', readings = ''] = line.split(' ');
  const page = decodeChunk({ points: fromBase64(points), readings: fromBase64(readings) });
  if (!page) return null;
  return {
    points: page.points.map((raw) => toTrackPoint(raw, raw.source)).filter((point) => !!point),
    readings: page.readings.map((raw) => toReading(raw, raw.t)).filter((reading) => !!reading),
  };
}

export function isChunkLine(line: string): boolean {
  return !line.startsWith('{');
}

function unlessDamaged<T>(read: (line: string) => T): (line: string) => T | null {
  return (line) => {
    try {
      return read(line);
    } catch {
      return null;
    }
  };
}

export const readChunkLine = unlessDamaged(pageOf);
export const readRecordLine = unlessDamaged((line) => v.parse(recordSchema, JSON.parse(line)));
