import type { PbfWriter } from 'pbf';

/** Writes each value as whole steps from the one before. A null is not written. */
export function deltaWriter(
  writer: PbfWriter,
  stepsPerUnit: number,
): (value: number | null) => void {
  let previous = 0;
  return (value) => {
    if (value === null) return;
    const steps = Math.round(value * stepsPerUnit);
    writer.writeSVarint(steps - previous);
    previous = steps;
  };
}

/** Writes whole numbers as the change of their change, which is near 0 at a steady pace. */
export function secondOrderWriter(writer: PbfWriter): (value: number) => void {
  let previous = 0;
  let previousStep = 0;
  return (value) => {
    const step = value - previous;
    writer.writeSVarint(step - previousStep);
    previous = value;
    previousStep = step;
  };
}
