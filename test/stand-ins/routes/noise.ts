/** A smooth random curve between -1 and 1, whose values at whole numbers are independent. */
export type Noise = (x: number) => number;

function scramble(n: number): number {
  const once = Math.imul(n ^ (n >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

/** The same seed and purpose always give the same curve. */
export function createNoise(seed: number, purpose: string): Noise {
  const key = [...purpose].reduce((sum, letter) => scramble(sum + letter.charCodeAt(0)), seed);
  return (x) => {
    const whole = Math.floor(x);
    const part = x - whole;
    const from = scramble(key + whole);
    const to = scramble(key + whole + 1);
    return (from + (to - from) * part * part * (3 - 2 * part)) / 2 ** 31;
  };
}
