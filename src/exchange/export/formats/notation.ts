import { POINT_STEPS } from '../../../journey/point';

// Turning fractions into text is most of an export's time on Hermes, so digits are looked up.

const table = (length: number, text: (index: number) => string): string[] =>
  Array.from({ length }, (_, index) => text(index));

const THREE_DIGITS = table(1000, (index) => String(index).padStart(3, '0'));
const THOUSANDTHS = table(1000, (index) => String(index / 1000).slice(1));
const TENTHS_OF_A_DEGREE = table(1801, (index) => (index / 10).toFixed(1));
const SECONDS = table(60, (index) => `${String(index).padStart(2, '0')}.`);

const STEPS_PER_DEGREE = POINT_STEPS.degree;

/** A latitude or longitude with seven decimals. */
export function degrees(value: number): string {
  if (value < 0) return '-' + degrees(-value);
  const steps = (value * STEPS_PER_DEGREE + 0.5) | 0;
  const thousands = (steps / 1000) | 0;
  const tenths = (thousands / 1000) | 0;
  return (
    TENTHS_OF_A_DEGREE[tenths]! +
    THREE_DIGITS[thousands - tenths * 1000]! +
    THREE_DIGITS[steps - thousands * 1000]!
  );
}

/** Any other stored value, none of which has over three decimals. An unknown one is empty. */
export function decimal(value: number | null): string {
  if (value === null) return '';
  if (value < 0) return '-' + decimal(-value);
  const whole = value | 0;
  return whole + THOUSANDTHS[((value - whole) * 1000 + 0.5) | 0]!;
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
    const ms = (t - minuteT) | 0;
    const second = (ms / 1000) | 0;
    return minute + SECONDS[second]! + THREE_DIGITS[ms - second * 1000]! + 'Z';
  };
}
