import type { Bytes } from '../bluetooth/bytes';

/** Frames that begin with a marker and carry a checksum. The marker may also occur as data. */
export interface Framing {
  marker: Bytes;
  /** How many bytes it takes to know a frame's length. */
  headerLength: number;
  lengthOf: (header: Bytes) => number;
  isIntact: (frame: Bytes) => boolean;
}

/** Noise passes a one-byte checksum now and then, but not this often. */
const FRAMES_TO_RECOGNISE = 3;

export function createFrameReader(
  { marker, headerLength, lengthOf, isIntact }: Framing,
  onFrame: (frame: Bytes) => void,
  onDropped?: () => void,
): (packet: Bytes) => void {
  let unread = '';
  return (packet) => {
    unread += packet;
    for (let start = unread.indexOf(marker); start >= 0; start = unread.indexOf(marker)) {
      unread = unread.slice(start);
      if (unread.length < headerLength) return;
      const length = lengthOf(unread);
      if (unread.length < length) return;
      const frame = unread.slice(0, length);
      const intact = isIntact(frame);
      // A frame that was cut off has the start of the next inside it.
      unread = unread.slice(intact ? length : 1);
      if (intact) onFrame(frame);
      else onDropped?.();
    }
    unread = unread.slice(-marker.length);
  };
}

export function holdsFrames(framing: Framing, heard: Bytes): boolean {
  let frames = 0;
  createFrameReader(framing, () => frames++)(heard);
  return frames >= FRAMES_TO_RECOGNISE;
}
