import type { Span } from '../journey/span';
import type { Cancel } from '../time/feed';
import { beginAbsence, type Absence } from './absence';
import type { Handset } from './handset';
import type { TimeLine } from './time-line';

/** Fixes that the system held back get this long to arrive before any are called missing. */
const GRACE_MS = 2000;
/** It goes by itself, as a driver should not have to tap it away. */
const SHOWN_FOR_MS = 60_000;

export interface BackgroundWatch {
  addFix: (t: number) => void;
  /** What to tell the user now of the last stay in the background. */
  missingS: (pauses: readonly Span[]) => number;
  stop: Cancel;
}

/** Warns on leaving the front, and keeps count of what the system withheld meanwhile. */
export function watchBackground(
  handset: Handset,
  timeLine: TimeLine,
  onLeave: () => void,
): BackgroundWatch {
  const { inFront, backgroundWarning } = handset;
  let absence: Absence | null = null;
  let returnedAt = 0;

  const unsubscribe = inFront.subscribe((isInFront) => {
    if (isInFront) {
      returnedAt = timeLine.now();
      absence?.end(returnedAt);
      backgroundWarning.dismiss();
    } else {
      absence = beginAbsence(timeLine.now());
      backgroundWarning.show();
      onLeave();
    }
  });

  return {
    addFix: (t) => absence?.addFix(t),
    missingS(pauses) {
      const backForMs = timeLine.now() - returnedAt;
      return absence && backForMs >= GRACE_MS && backForMs <= SHOWN_FOR_MS
        ? absence.missingS(pauses)
        : 0;
    },
    stop() {
      unsubscribe();
      backgroundWarning.dismiss();
    },
  };
}
