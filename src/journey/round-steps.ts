/** The round numbers (… 0.5, 1, 2, 5, 10, 20 …) on either side of a positive value. */
export function roundStepsAround(value: number): { below: number; above: number } {
  const decade = 10 ** Math.floor(Math.log10(value));
  const steps = [0.5, 1, 2, 5, 10].map((step) => step * decade);
  return {
    below: steps.findLast((step) => step <= value)!,
    above: steps.find((step) => step >= value)!,
  };
}
