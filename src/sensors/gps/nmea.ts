import type { Bytes } from '../bluetooth/bytes';
import type { Decoder, SerialProtocol, Sink } from '../bluetooth/protocol';
import { fixOf, timeOfDayIn, type Instant } from './nmea-fields';
import { createSentenceReader, type SentenceType } from './nmea-sentences';

/** The first may have been joined halfway, so the second shows which sentences a receiver sends. */
const INSTANTS_TO_LEARN_FROM = 2;

/**
 * Joins sentences by their time. An instant is given out as soon as it has every type of sentence
 * that this receiver sends, or else when the next one begins.
 */
function createDecoder(sink: Sink): Decoder {
  const sends = { RMC: false, GGA: false, GST: false };
  let instant: Instant = { RMC: null, GGA: null, GST: null };
  let timeOfDayMs = -1;
  let instantCount = 0;
  let waiting = false;

  function flush(): void {
    if (!waiting) return;
    waiting = false;
    if (instant.RMC || instant.GGA) sink.fix(fixOf(instant, timeOfDayMs));
  }

  const lacks = (type: SentenceType): boolean =>
    !instant[type] && (sends[type] || instantCount <= INSTANTS_TO_LEARN_FROM);

  function add(type: SentenceType, fields: string[]): void {
    const time = timeOfDayIn(fields[1]);
    sends[type] = true;
    if (time === null) {
      // A receiver that has seen no satellite yet leaves the time empty.
      if (fields[1]) sink.dropped();
      else if (type !== 'GST') {
        flush();
        sink.fix(null);
      }
      return;
    }
    if (time !== timeOfDayMs) {
      flush();
      instant = { RMC: null, GGA: null, GST: null };
      timeOfDayMs = time;
      instantCount++;
      waiting = true;
    }
    // Some receivers follow the whole solution with one for each further constellation.
    instant[type] ??= fields;
    if (!lacks('RMC') && !lacks('GGA') && !lacks('GST')) flush();
  }

  return { push: createSentenceReader(add, sink.dropped), flush };
}

function recognises(heard: Bytes): boolean {
  let sentences = 0;
  createSentenceReader(
    () => sentences++,
    () => undefined,
  )(heard);
  return sentences > 0;
}

export const nmea: SerialProtocol = { kinds: ['gps'], model: null, recognises, createDecoder };
