import { hasBit, type Bytes } from '../bluetooth/bytes';
import type { Decoder, SerialProtocol, Sink } from '../bluetooth/protocol';
import { oximetry } from './health-value';

// There is no checksum. Only a frame's first byte has its top bit set; editions differ in length.
const FRAME_LENGTHS = [5, 6, 7, 8, 9];
const TOO_LONG = 10;
/** In byte 0: no signal, probe unplugged. In byte 2: no finger, searching. */
const FAULTS = 0b11_0000;

const TEN_EQUAL_FRAMES = FRAME_LENGTHS.map(
  (length) => new RegExp(`(?:[\x80-\xff][^\x80-\xff]{${length - 1}}){10}[\x80-\xff]`),
);

function readFrame(frame: Bytes, sink: Sink): void {
  if (!FRAME_LENGTHS.includes(frame.length)) return sink.dropped();
  if (frame.length > 5) sink.battery(frame.charCodeAt(5));
  if ((frame.charCodeAt(0) | frame.charCodeAt(2)) & FAULTS) return;
  const pulse = frame.charCodeAt(3) + (hasBit(frame.charCodeAt(2), 6) ? 128 : 0);
  const value = oximetry(frame.charCodeAt(4), pulse);
  if (value && value.value2 !== null) sink.value(value);
}

function createDecoder(sink: Sink): Decoder {
  let frame = '';
  return {
    push(packet) {
      for (const byte of packet) {
        if (byte >= '\x80') {
          const ended = frame;
          frame = byte;
          if (ended) readFrame(ended, sink);
        } else if (frame && frame.length < TOO_LONG) frame += byte;
      }
    },
  };
}

/** Berry's finger oximeters, when they send BCI frames. */
export const berryBci: SerialProtocol = {
  kinds: ['spo2'],
  model: 'Berry oximeter',
  recognises: (heard) => TEN_EQUAL_FRAMES.some((frames) => frames.test(heard)),
  createDecoder,
};
