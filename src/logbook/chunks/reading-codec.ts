import type { PbfReader, PbfWriter } from 'pbf';
import {
  READING_KINDS,
  READING_RULES,
  type ReadingKind,
  type SensorReading,
} from '../../journey/reading';
import { deltaWriter, secondOrderWriter } from './deltas';

// A reading starts with its stream's number and a mask of its optional values. A stream is one
// kind from one device: it has deltas of its own, and is spelled out where it first appears.
const HAS_VALUE2 = 1;
const HAS_VALUE3 = 2;
const MASK_BITS = 2;

interface StreamEncoder {
  kind: ReadingKind;
  deviceId: string;
  write: (reading: SensorReading) => void;
}

function startStream(writer: PbfWriter, { kind, deviceId }: SensorReading): StreamEncoder {
  writer.writeVarint(READING_KINDS.indexOf(kind));
  writer.writeString(deviceId);
  const { steps } = READING_RULES[kind];
  const writeTime = secondOrderWriter(writer);
  const writeValue1 = deltaWriter(writer, steps);
  const writeValue2 = deltaWriter(writer, steps);
  const writeValue3 = deltaWriter(writer, steps);
  return {
    kind,
    deviceId,
    write({ t, value1, value2, value3 }) {
      writeTime(t);
      writeValue1(value1);
      writeValue2(value2);
      writeValue3(value3);
    },
  };
}

/** Gives a function that appends readings, which must come in time order. */
export function createReadingEncoder(writer: PbfWriter): (reading: SensorReading) => void {
  const streams: StreamEncoder[] = [];
  return (reading) => {
    const { kind, deviceId, value2, value3 } = reading;
    const known = streams.findIndex(
      (stream) => stream.kind === kind && stream.deviceId === deviceId,
    );
    const index = known < 0 ? streams.length : known;
    const mask = (value2 === null ? 0 : HAS_VALUE2) | (value3 === null ? 0 : HAS_VALUE3);
    writer.writeVarint((index << MASK_BITS) | mask);
    (streams[index] ??= startStream(writer, reading)).write(reading);
  };
}

function readStream(reader: PbfReader): (mask: number) => SensorReading {
  const kind = READING_KINDS[reader.readVarint()]!;
  const deviceId = reader.readString();
  const { steps } = READING_RULES[kind];
  let [t, tStep, first, second, third] = [0, 0, 0, 0, 0];
  return (mask) => ({
    t: (t += tStep += reader.readSVarint()),
    kind,
    value1: (first += reader.readSVarint()) / steps,
    value2: mask & HAS_VALUE2 ? (second += reader.readSVarint()) / steps : null,
    value3: mask & HAS_VALUE3 ? (third += reader.readSVarint()) / steps : null,
    deviceId,
  });
}

export function decodeReadings(reader: PbfReader): SensorReading[] {
  const streams: ((mask: number) => SensorReading)[] = [];
  const readings: SensorReading[] = [];
  while (reader.pos < reader.length) {
    const head = reader.readVarint();
    readings.push((streams[head >> MASK_BITS] ??= readStream(reader))(head));
  }
  return readings;
}
