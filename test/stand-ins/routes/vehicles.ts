import type { Mode } from '../../../src/journey/journey';

export interface Vehicle {
  cruiseMs: number;
  /** How far the speed strays from the cruise, as a share of it. */
  speedSwing: number;
  accelerationMs2: number;
  turnDegPerS: number;
  /** How far the way strays from the straight line, and the length of one bend. */
  windingDeg: number;
  bendM: number;
  hillM: number;
  /** The usual time from one halt to the next, or null for none. */
  haltEveryS: number | null;
  /** The level stretch at either end. */
  runwayM: number;
}

const car: Vehicle = {
  cruiseMs: 20,
  speedSwing: 0.4,
  accelerationMs2: 1.6,
  turnDegPerS: 9,
  windingDeg: 55,
  bendM: 350,
  hillM: 30,
  haltEveryS: 420,
  runwayM: 0,
};

export const VEHICLES: Record<Mode, Vehicle> = {
  car,
  motorbike: { ...car, cruiseMs: 21, accelerationMs2: 2.4, turnDegPerS: 12, windingDeg: 75 },
  bicycle: { ...car, cruiseMs: 6.5, accelerationMs2: 0.7, bendM: 180, hillM: 18, haltEveryS: 800 },
  foot: {
    ...car,
    cruiseMs: 1.4,
    speedSwing: 0.08,
    accelerationMs2: 0.7,
    bendM: 60,
    hillM: 8,
    haltEveryS: 1100,
  },
  boat: {
    ...car,
    cruiseMs: 5,
    speedSwing: 0.2,
    accelerationMs2: 0.4,
    turnDegPerS: 4,
    windingDeg: 20,
    hillM: 0,
    haltEveryS: 1300,
  },
  plane: {
    ...car,
    cruiseMs: 54,
    speedSwing: 0.06,
    turnDegPerS: 3,
    windingDeg: 0,
    hillM: 0,
    haltEveryS: null,
    runwayM: 400,
  },
};
