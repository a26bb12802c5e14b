import { useEffect, useState } from 'react';
import { createLive, type Live } from '../../time/live';
import { Cancelled, type Progress } from '../../time/progress';
import { useApp } from '../state/app-context';
import type { Query } from '../state/use-query';

/** Long enough for a screen to be drawn first, and for a sliding finger to move on. */
const SETTLE_MS = 200;

type Read<T> = (progress: Progress) => Promise<T>;

export interface SlowQuery<T> extends Query<T> {
  /** Whether `value` is still the answer to an earlier question. */
  outdated: boolean;
  fraction: Live<number>;
}

/** Reads through samples. A new `read` (useCallback), or leaving the screen, calls that off. */
export function useSlowQuery<T>(read: Read<T>): SlowQuery<T> {
  const { clock } = useApp();
  const [fraction] = useState(() => createLive(0));
  const [answer, setAnswer] = useState<Omit<Query<T>, 'retry'> & { to?: Read<T> }>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    const progress: Progress = (reached) => {
      if (!wanted) throw new Cancelled();
      fraction.set(reached);
    };
    progress(0);
    const cancelStart = clock.after(SETTLE_MS, () => {
      read(progress).then(
        (value) => wanted && setAnswer({ to: read, value }),
        (error: unknown) => wanted && setAnswer({ to: read, failure: { error } }),
      );
    });
    return () => {
      wanted = false;
      cancelStart();
    };
  }, [clock, fraction, read, tries]);

  const { to, ...outcome } = answer;
  return { ...outcome, outdated: to !== read, fraction, retry: () => setTries(tries + 1) };
}
