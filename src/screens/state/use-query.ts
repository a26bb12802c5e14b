import { useEffect, useState } from 'react';
import type { Logbook } from '../../logbook/logbook';
import { useApp } from './app-context';

export interface Query<T> {
  /** Undefined until the first answer. It stays while a newer one is read. */
  value?: T;
  failure?: { error: unknown };
  retry: () => void;
}

/** Reads from the logbook, and again whenever that changes. `read` must be stable (useCallback). */
export function useQuery<T>(read: (logbook: Logbook) => Promise<T>): Query<T> {
  const { logbook } = useApp();
  const [answer, setAnswer] = useState<Omit<Query<T>, 'retry'>>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    let reading = false;
    let outdated = false;

    // One read at a time, so that a restore's thousand changes do not queue a thousand.
    async function refresh(): Promise<void> {
      outdated = true;
      if (reading) return;
      reading = true;
      while (wanted && outdated) {
        outdated = false;
        const next = await read(logbook).then(
          (value) => ({ value }),
          (error: unknown) => ({ failure: { error } }),
        );
        if (wanted) setAnswer(next);
      }
      reading = false;
    }

    void refresh();
    const unsubscribe = logbook.changes.subscribe(() => void refresh());
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [logbook, read, tries]);

  return { ...answer, retry: () => setTries(tries + 1) };
}
