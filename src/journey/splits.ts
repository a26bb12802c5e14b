import { roundStepsAround } from './round-steps';
import { createStatistics } from './statistics';
import type { Trace } from './trace';

export interface Split {
  /** Where it ends, from the start of the journey. */
  endM: number;
  movingS: number;
  /** Over its moving time, like the journey's average. */
  speedMs: number | null;
  /** Its ascent less its descent. */
  riseM: number;
}

interface Milestone {
  distanceM: number;
  movingS: number;
  riseM: number;
}

const MOST_SPLITS = 25;
/** What is left after the last whole split says nothing when it is shorter than this. */
const LEAST_REST_M = 20;

/** A round number of kilometres, miles or nautical miles that keeps the list short. */
export function splitLengthM(distanceM: number, unitM: number): number {
  return unitM * roundStepsAround(Math.max(1, distanceM / unitM / MOST_SPLITS)).above;
}

function milestoneBetween(a: Milestone, b: Milestone, distanceM: number): Milestone {
  const share = (distanceM - a.distanceM) / (b.distanceM - a.distanceM);
  return {
    distanceM,
    movingS: a.movingS + share * (b.movingS - a.movingS),
    riseM: a.riseM + share * (b.riseM - a.riseM),
  };
}

function splitBetween(from: Milestone, to: Milestone): Split {
  const movingS = to.movingS - from.movingS;
  const speedMs = movingS > 0 ? (to.distanceM - from.distanceM) / movingS : null;
  return { endM: to.distanceM, movingS, speedMs, riseM: to.riseM - from.riseM };
}

export async function splitsOf({ span, pauses, pages }: Trace, lengthM: number): Promise<Split[]> {
  let latest: Milestone = { distanceM: 0, movingS: 0, riseM: 0 };
  const milestones = [latest];
  const statistics = createStatistics(pauses, ({ distanceM, movingS, elevGainM, elevLossM }) => {
    const reached = { distanceM, movingS, riseM: elevGainM - elevLossM };
    while (distanceM >= milestones.length * lengthM)
      milestones.push(milestoneBetween(latest, reached, milestones.length * lengthM));
    latest = reached;
  });
  for await (const { points } of pages(span)) points.forEach(statistics.addPoint);
  const { maxSpeedMs } = statistics.finish();
  if (latest.distanceM - milestones.at(-1)!.distanceM >= LEAST_REST_M) milestones.push(latest);
  return milestones.slice(1).map((to, index) => {
    const split = splitBetween(milestones[index]!, to);
    // A slow drift adds distance without moving time.
    return { ...split, speedMs: split.speedMs && Math.min(split.speedMs, maxSpeedMs) };
  });
}
