import { byteSum, bytesOf, type Bytes } from '../bluetooth/bytes';
import type { SerialProtocol, Sink } from '../bluetooth/protocol';
import { createFrameReader, holdsFrames, type Framing } from './framing';
import { oximetry } from './health-value';

const OFFSET = { status: 3, percent: 4, pulse: 6, battery: 17, rate: 18, checksum: 19 };
/** Sensor off, no finger, no pulse. */
const FAULTS = 0b111;
const ONE_FRAME_A_SECOND = bytesOf(0xf3);

const framing: Framing = {
  marker: bytesOf(0xff, 0xaa),
  headerLength: 2,
  lengthOf: () => 20,
  isIntact: (frame) => byteSum(frame.slice(0, -1)) === frame.charCodeAt(OFFSET.checksum),
};

function readFrame(frame: Bytes, sink: Sink): void {
  const isVersionReply = frame.charCodeAt(OFFSET.rate) === 0;
  if (isVersionReply) return;
  sink.battery(frame.charCodeAt(OFFSET.battery));
  const value = oximetry(frame.charCodeAt(OFFSET.percent), frame.charCodeAt(OFFSET.pulse));
  if (value && (frame.charCodeAt(OFFSET.status) & FAULTS) === 0) sink.value(value);
}

/** Berry's finger oximeters, when they send 20-byte frames. */
export const berryOximeter: SerialProtocol = {
  kinds: ['spo2'],
  model: 'Berry oximeter',
  recognises: (heard) => holdsFrames(framing, heard),
  createDecoder: (sink) => ({
    push: createFrameReader(framing, (frame) => readFrame(frame, sink), sink.dropped),
  }),
  setUp: [ONE_FRAME_A_SECOND],
};
