import { LONGEST_STEP_MS } from '../journey/segments';
import { unpausedS, type Span } from '../journey/span';

/** One stay in the background, and how much of it went without a fix. */
export interface Absence {
  /** Takes times in any order, as fixes that the system held back fill their holes late. */
  addFix: (t: number) => void;
  end: (returnedAt: number) => void;
  /** 0 until it has ended. */
  missingS: (pauses: readonly Span[]) => number;
}

export function beginAbsence(leftAt: number): Absence {
  let holes: Span[] = [{ from: leftAt, to: Infinity }];
  let ended = false;
  const isGap = ({ from, to }: Span): boolean => to - from > LONGEST_STEP_MS;

  return {
    addFix(t) {
      const index = holes.findIndex(({ from, to }) => t > from && t < to);
      const hole = holes[index];
      if (hole)
        holes.splice(
          index,
          1,
          ...[
            { ...hole, to: t },
            { ...hole, from: t },
          ].filter(isGap),
        );
    },
    end(returnedAt) {
      ended = true;
      holes = holes.map(({ from, to }) => ({ from, to: Math.min(to, returnedAt) })).filter(isGap);
    },
    missingS: (pauses) =>
      ended ? holes.reduce((sum, hole) => sum + unpausedS(hole, pauses), 0) : 0,
  };
}
