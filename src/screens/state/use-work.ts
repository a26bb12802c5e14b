import { startTransition, useRef, useState } from 'react';
import { createLive, type Live } from '../../time/live';
import { Cancelled, type Progress } from '../../time/progress';
import { useAttempt } from './use-attempt';

export interface Job {
  title: string;
  fraction: Live<number>;
  cancel: () => void;
}

export interface Work {
  job: Job | null;
  /**
   * Ignored while another job runs. `afterwards` gets the result once the job is over, so the dialog
   * does not linger around a share sheet. A failure that either lets through is told to the user.
   */
  run: <Result>(
    title: string,
    task: (progress: Progress) => Promise<Result>,
    afterwards?: (result: Result) => unknown,
  ) => void;
}

/** Long work, one job at a time. Show it with WorkDialog. */
export function useWork(): Work {
  const attempt = useAttempt();
  const [job, setJob] = useState<Job | null>(null);
  const running = useRef(false);

  const run: Work['run'] = (title, task, afterwards) => {
    if (running.current) return;
    running.current = true;
    const fraction = createLive(0);
    const cancelled = createLive(false);
    // Rendered apart from the tap, as the two together would hold up a recording.
    startTransition(() => setJob({ title, fraction, cancel: () => cancelled.set(true) }));
    const progress: Progress = (reached) => {
      if (cancelled.get()) throw new Cancelled();
      fraction.set(reached);
    };
    const end = (): void => {
      running.current = false;
      setJob(null);
    };
    attempt(task(progress).finally(end).then(afterwards));
  };

  return { job, run };
}
