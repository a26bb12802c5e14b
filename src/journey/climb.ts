const SMOOTHING_MS = 20_000;
/** A change of direction counts once the altitude has come back by more than this. */
const HYSTERESIS_M = 3;
const CLIFF_M = 30;

/** Ascent and descent from noisy altitudes, measured from valley to peak. */
export interface Climb {
  gainM: number;
  lossM: number;
  smooth: (t: number, altM: number) => void;
  /** Counts the smoothed altitude. Called only on the move, as altitude wanders at rest too. */
  count: () => void;
  /** Forgets the altitude, so that the difference to the next one is not counted. */
  restart: () => void;
}

export function createClimb(): Climb {
  let smoothedM: number | null = null;
  let smoothedAt = 0;
  let countedM: number | null = null;
  let direction = 0;

  const climb: Climb = {
    gainM: 0,
    lossM: 0,
    smooth(t, altM) {
      // Many devices and files give exactly 0 for an altitude that they do not know.
      if (smoothedM !== null && Math.abs(altM - smoothedM) > CLIFF_M) {
        if (altM === 0) return;
        if (smoothedM === 0) climb.restart();
      }
      const weight = 1 - Math.exp((smoothedAt - t) / SMOOTHING_MS);
      smoothedM = smoothedM === null ? altM : smoothedM + weight * (altM - smoothedM);
      smoothedAt = t;
    },
    count() {
      if (smoothedM === null) return;
      countedM ??= smoothedM;
      const changeM = smoothedM - countedM;
      if (changeM * direction <= 0 && Math.abs(changeM) <= HYSTERESIS_M) return;
      if (changeM > 0) climb.gainM += changeM;
      else climb.lossM -= changeM;
      direction = Math.sign(changeM);
      countedM = smoothedM;
    },
    restart() {
      smoothedM = countedM = null;
      direction = 0;
    },
  };
  return climb;
}
