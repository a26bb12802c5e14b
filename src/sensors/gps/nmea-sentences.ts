import type { Bytes } from '../bluetooth/bytes';

export type SentenceType = 'RMC' | 'GGA' | 'GST';

/** The standard says 82, which high-precision receivers pass. */
const LONGEST_SENTENCE = 256;
const HEADER_LENGTH = '$GPRMC'.length;
const CHECKSUM_LENGTH = '*47'.length;

/** Of the text between `$` and `*`. */
export function checksumOf(body: string): number {
  let checksum = 0;
  for (let i = body.length - 1; i >= 0; i--) checksum ^= body.charCodeAt(i);
  return checksum;
}

/**
 * Picks the sentences that we use out of a stream. Most of a stream is other sentences, which
 * are passed over unread. Each runs from `$` to its checksum, so line ends do not matter.
 */
export function createSentenceReader(
  onSentence: (type: SentenceType, fields: string[]) => void,
  onDropped: () => void,
): (packet: Bytes) => void {
  let unfinished = '';

  /** Takes the text from one `$` up to the next, or up to where the stream has got. */
  function read(type: SentenceType, line: string, mayGoOn: boolean): void {
    const star = line.indexOf('*');
    const length = star < 0 ? Infinity : star + CHECKSUM_LENGTH;
    if (length <= line.length && length <= LONGEST_SENTENCE) {
      const body = line.slice(1, star);
      const intact = checksumOf(body) === Number(`0x${line.slice(star + 1, length)}`);
      if (intact) onSentence(type, body.split(','));
      else onDropped();
    } else if (mayGoOn && line.length < LONGEST_SENTENCE) unfinished = line;
    else onDropped();
  }

  return (packet) => {
    const text = unfinished + packet;
    unfinished = '';
    for (let start = text.indexOf('$'), next; start >= 0; start = next) {
      next = text.indexOf('$', start + 1);
      const end = next < 0 ? text.length : next;
      if (end - start < HEADER_LENGTH) {
        if (next < 0) unfinished = text.slice(start);
        continue;
      }
      const type = text.slice(start + 3, start + HEADER_LENGTH);
      if (type !== 'RMC' && type !== 'GGA' && type !== 'GST') continue;
      // P begins a maker's own sentence, such as Garmin's PGRMC.
      if (text[start + 1] !== 'P') read(type, text.slice(start, end), next < 0);
    }
  };
}
