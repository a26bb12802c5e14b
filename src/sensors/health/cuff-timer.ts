import type { Clock } from '../../time/clock';
import type { Cancel } from '../../time/feed';
import type { Cuff, CuffPhase, CuffStatus } from './cuff';

const PERIOD_MS = 60_000;
const LEAST_REST_MS = 30_000;
const LONGEST_RUN_MS = 120_000;
const LONGEST_SILENCE_MS = 30_000;
/** Below this the arm counts as resting. */
const DEFLATED_MMHG = 15;

interface CuffTimer {
  /** Runs this cuff again and again; with null, stops it. */
  drive: (cuff: Cuff | null) => void;
  /** Takes every report, driven or not: the wearer can start a run on the unit itself. */
  hear: (status: CuffStatus) => void;
  /** Stops a run that went on out of reach. When it ended is unknown, so a whole rest follows. */
  recover: (cuff: Cuff) => void;
  isMeasuring: () => boolean;
}

interface RunListener {
  onStarted: () => void;
  onEnded: (outcome: CuffPhase) => void;
}

/** Says when a cuff inflates. It outlives every loop and link, so that none can shorten a rest. */
export function createCuffTimer(clock: Clock, { onStarted, onEnded }: RunListener): CuffTimer {
  let driven: Cuff | null = null;
  let run: 'none' | 'requested' | 'under-way' = 'none';
  let startedAt = -Infinity;
  let progressedAt = -Infinity;
  /** On the monotonic clock, so that a step forward of the wall clock cannot hasten a run. */
  let earliestStart = -Infinity;
  let wasSqueezing = false;
  let cancelNext: Cancel | undefined;

  const waitLeftMs = (): number => earliestStart - clock.monotonicMs();

  function holdOff(ms: number): void {
    earliestStart = Math.max(earliestStart, clock.monotonicMs() + ms);
  }

  function at(time: number, act: () => void): void {
    cancelNext = clock.after(Math.max(0, time - clock.steadyNow()), act);
  }

  function planNext(): void {
    cancelNext?.();
    if (run !== 'none') {
      at(Math.min(startedAt + LONGEST_RUN_MS, progressedAt + LONGEST_SILENCE_MS), giveUp);
    } else if (driven && driven.status.get()?.phase !== 'initialising') {
      at(clock.steadyNow() + waitLeftMs(), startRun);
    }
  }

  function startRun(): void {
    if (waitLeftMs() > 0) return planNext();
    holdOff(PERIOD_MS);
    run = 'requested';
    startedAt = progressedAt = clock.steadyNow();
    planNext();
    driven?.start();
    onStarted();
  }

  function beginRest(): void {
    run = 'none';
    holdOff(LEAST_REST_MS);
  }

  function giveUp(): void {
    driven?.stop();
    beginRest();
    planNext();
    onEnded('failed');
  }

  return {
    isMeasuring: () => run !== 'none',
    drive(cuff) {
      if (cuff === driven) return;
      driven?.stop();
      driven = cuff;
      if (run !== 'none') beginRest();
      planNext();
    },
    recover(cuff) {
      cuff.stop();
      beginRest();
    },
    hear({ phase, pressureMmHg }) {
      const squeezing = phase === 'measuring' || pressureMmHg >= DEFLATED_MMHG;
      if (squeezing || wasSqueezing) holdOff(LEAST_REST_MS);
      wasSqueezing = squeezing;
      if (run !== 'none' && phase === 'measuring') {
        run = 'under-way';
        progressedAt = clock.steadyNow();
      }
      // Until a run is under way, the unit may still be repeating how the last one ended.
      const ended = run === 'under-way' && phase !== 'measuring';
      if (ended) beginRest();
      planNext();
      if (ended) onEnded(phase);
    },
  };
}
