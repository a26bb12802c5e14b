import { byteSum, bytesOf, type Bytes } from '../bluetooth/bytes';
import type { Decoder, SerialProtocol, Sink } from '../bluetooth/protocol';
import type { CuffPhase } from './cuff';
import { createFrameReader, holdsFrames, type Framing } from './framing';
import { healthValue, oximetry } from './health-value';

// A frame is the marker, a count of the bytes after the marker, a type, its data and a checksum.
const MARKER = bytesOf(0x55, 0xaa);
const SHORTEST_FRAME = 5;
/** Far above any real frame, so that a damaged count cannot hold up the cuff's reports for long. */
const LONGEST_FRAME = 64;

const checksumOf = (counted: Bytes): Bytes => bytesOf(~byteSum(counted) & 0xff);

export function monitorFrame(type: number, ...data: number[]): Bytes {
  const counted = bytesOf(data.length + 3, type, ...data);
  return MARKER + counted + checksumOf(counted);
}

const framing: Framing = {
  marker: MARKER,
  headerLength: 3,
  lengthOf: (header) => Math.min(MARKER.length + header.charCodeAt(2), LONGEST_FRAME + 1),
  isIntact: (frame) =>
    frame.length >= SHORTEST_FRAME &&
    frame.length <= LONGEST_FRAME &&
    frame.endsWith(checksumOf(frame.slice(MARKER.length, -1))),
};

/** Add no others without care: the protocol also has leak tests and factory calibration. */
const COMMAND = {
  startCuff: monitorFrame(0x02, 1),
  stopCuff: monitorFrame(0x02, 0),
  adultMode: monitorFrame(0x09, 1),
  firstInflation150: monitorFrame(0x0a, 150 / 2),
  oximetryOn: monitorFrame(0x03, 1),
  temperatureOn: monitorFrame(0x04, 1),
  wavesOff: [0xfb, 0xfe, 0xff].map((wave) => monitorFrame(wave, 0)),
};

/** The others are a loose cuff, a time-out, an error, a disturbance and a result out of range. */
const PHASE_BY_RESULT: Partial<Record<number, CuffPhase>> = {
  0: 'finished',
  1: 'measuring',
  2: 'stopped',
  3: 'over-pressure',
  9: 'initialising',
  10: 'ready',
};

/** Pressure frames come twice a second, and so serve as a clock. */
const PULSE_LASTS_FRAMES = 10;

function createDecoder(sink: Sink): Decoder {
  let wasMeasuring = false;
  let pulse: number | null = null;
  let framesSincePulse = 0;

  function readPressure(data: Bytes): void {
    const systolic = data.charCodeAt(2);
    const diastolic = data.charCodeAt(4);
    let phase = PHASE_BY_RESULT[(data.charCodeAt(0) >> 2) & 0x0f] ?? 'failed';
    if (phase === 'finished' && !(systolic && diastolic)) phase = 'failed';
    if (++framesSincePulse > PULSE_LASTS_FRAMES) pulse = null;
    // The unit may repeat its last result for ever.
    const isNew = wasMeasuring && phase === 'finished';
    wasMeasuring = phase === 'measuring';
    sink.cuff({ phase, pressureMmHg: data.charCodeAt(1) * 2 });
    if (isNew) sink.value(healthValue('bp', systolic, diastolic, pulse));
  }

  function readOximetry(data: Bytes): void {
    // Only the AM4100 has the pulse's high byte.
    const rate = data.charCodeAt(2) + (data.length === 4 ? data.charCodeAt(3) * 256 : 0);
    const value = data.charCodeAt(0) === 0 ? oximetry(data.charCodeAt(1), rate) : null;
    pulse = value?.value2 ?? null;
    framesSincePulse = 0;
    if (value) sink.value(value);
  }

  function readTemperature(data: Bytes): void {
    const fault = data.charCodeAt(0) & 0x3f;
    const celsius = data.charCodeAt(1) + data.charCodeAt(2) / 10;
    if (!fault && celsius > 0 && celsius < 50) sink.value(healthValue('temp', celsius));
  }

  const readers: Partial<Record<number, { leastBytes: number; read: (data: Bytes) => void }>> = {
    0x03: { leastBytes: 5, read: readPressure },
    0x04: { leastBytes: 3, read: readOximetry },
    0x05: { leastBytes: 3, read: readTemperature },
    0x08: { leastBytes: 1, read: (data) => sink.battery(data.charCodeAt(0)) },
  };

  function readFrame(frame: Bytes): void {
    const reader = readers[frame.charCodeAt(3)];
    const data = frame.slice(4, -1);
    if (reader && data.length < reader.leastBytes) sink.dropped();
    else reader?.read(data);
  }

  return { push: createFrameReader(framing, readFrame, sink.dropped) };
}

/** Berry's multi-parameter monitors: a cuff, a temperature probe and an oximeter in one. */
export const berryMonitor: SerialProtocol = {
  kinds: ['bp', 'temp', 'spo2'],
  model: 'Berry monitor',
  recognises: (heard) => holdsFrames(framing, heard),
  createDecoder,
  setUp: [...COMMAND.wavesOff, COMMAND.temperatureOn, COMMAND.oximetryOn],
  cuffCommands: {
    // Unless told each time, the unit inflates to whatever it was last given, up to 300 mmHg.
    start: [COMMAND.adultMode, COMMAND.firstInflation150, COMMAND.startCuff],
    stop: COMMAND.stopCuff,
  },
};
