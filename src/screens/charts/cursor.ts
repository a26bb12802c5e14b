import { momentAt, type Moment } from '../../journey/moment';
import type { Trace } from '../../journey/trace';
import { createLive, type Live } from '../../time/live';

/** It lives outside React, so that moving it renders only the parts that show it. */
export interface Cursor {
  /** Null until it is first moved. */
  time: Live<number | null>;
  /** Follows `time` as fast as samples can be read, skipping what was passed meanwhile. */
  moment: Live<Moment | null>;
  moveTo: (t: number) => void;
}

export function createCursor(trace: Trace, attempt: (reading: Promise<void>) => void): Cursor {
  const time = createLive<number | null>(null);
  const moment = createLive<Moment | null>(null);
  let reading = false;

  async function catchUp(): Promise<void> {
    reading = true;
    try {
      while (moment.get()?.t !== time.get()) moment.set(await momentAt(trace, time.get()!));
    } finally {
      reading = false;
    }
  }

  return {
    time,
    moment,
    moveTo(t) {
      time.set(t);
      if (!reading) attempt(catchUp());
    },
  };
}
