/** Smaller numbers print with an exponent. Only coordinates are kept finely enough to be one. */
const LEAST_PLAIN = 1e-6;

/** A latitude or longitude as a plain decimal. */
export function degrees(value: number): string {
  return value >= LEAST_PLAIN || value <= -LEAST_PLAIN ? '' + value : value.toFixed(7);
}

/** Gives what `toISOString` gives, several times as fast for times that follow each other. */
export function createIsoTime(): (t: number) => string {
  let minuteT = Infinity;
  let minute = '';
  return (t) => {
    if (t < minuteT || t >= minuteT + 60_000) {
      minuteT = Math.floor(t / 60_000) * 60_000;
      minute = new Date(minuteT).toISOString().slice(0, -'00.000Z'.length);
    }
    // The leading 1 keeps the zeros of the five digits behind it.
    const digits = '' + (100_000 + t - minuteT);
    return minute + digits.slice(1, 3) + '.' + digits.slice(3) + 'Z';
  };
}
