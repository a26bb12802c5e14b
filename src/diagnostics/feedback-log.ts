import type { Clock } from '../time/clock';

/** What happened since launch, for the user to read and perhaps to send. It is kept in memory. */
interface FeedbackLog {
  add: (text: string) => void;
  text: () => string;
}

const MOST_ENTRIES = 100;

export function createFeedbackLog(clock: Pick<Clock, 'now'>): FeedbackLog {
  const entries: { at: number; text: string; times: number }[] = [];
  return {
    add(text) {
      // A fault that comes back every few seconds must not push out what led to it.
      const last = entries[entries.length - 1];
      if (last?.text === text) last.times++;
      else entries.push({ at: clock.now(), text, times: 1 });
      if (entries.length > MOST_ENTRIES) entries.shift();
    },
    text: () =>
      entries
        .map(({ at, text, times }) => {
          const repeats = times > 1 ? ` (${times} times)` : '';
          return `${new Date(at).toISOString()}${repeats} ${text}`;
        })
        .join('\n'),
  };
}
