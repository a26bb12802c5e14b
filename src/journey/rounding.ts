/** Rounds to whole steps of 1 / `stepsPerUnit`. Adding 0 turns -0, which no file keeps, into 0. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
}

/** The rounded value, or null when it is unknown, not a number or out of range. */
export function roundWithin(
  value: number | null,
  least: number,
  greatest: number,
  stepsPerUnit: number,
): number | null {
  return value !== null && value >= least && value <= greatest
    ? roundTo(value, stepsPerUnit)
    : null;
}
