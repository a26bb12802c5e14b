import { useRef, useState } from 'react';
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
  /** Ignored while another job runs. A failure that `task` lets through is told to the user. */
  run: (title: string, task: (progress: Progress) => Promise<unknown>) => void;
}

/** Long work, one job at a time. Show it with WorkDialog. */
export function useWork(): Work {
  const attempt = useAttempt();
  const [job, setJob] = useState<Job | null>(null);
  const running = useRef(false);

  const run: Work['run'] = (title, task) => {
    if (running.current) return;
    running.current = true;
    const fraction = createLive(0);
    const cancelled = createLive(false);
    setJob({ title, fraction, cancel: () => cancelled.set(true) });
    const progress: Progress = (reached) => {
      if (cancelled.get()) throw new Cancelled();
      fraction.set(reached);
    };
    attempt(
      task(progress).finally(() => {
        running.current = false;
        setJob(null);
      }),
    );
  };

  return { job, run };
}
