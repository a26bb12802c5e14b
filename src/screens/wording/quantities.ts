import type { UnitSystem } from '../../journey/settings';
import { UNITS, type Unit } from '../../journey/units';

export const DASH = '–';
const COMPASS = [
  ['N', 'north'],
  ['NE', 'north-east'],
  ['E', 'east'],
  ['SE', 'south-east'],
  ['S', 'south'],
  ['SW', 'south-west'],
  ['W', 'west'],
  ['NW', 'north-west'],
] as const;

/** A value in the user's units and locale. An unknown one is a dash. */
export interface Quantity {
  figure: string;
  unit: string;
  /** The figure with its unit. */
  text: string;
  /** The same for a screen reader. */
  spoken: string;
}

type Formatter = (value: number | null) => Quantity;

export interface Quantities {
  number: (value: number, decimals?: number) => string;
  /** "1 journey" or "2 journeys". */
  counted: (count: number, noun: string) => string;
  distance: Formatter;
  speed: (speedMs: number | null, decimals?: number) => Quantity;
  /** Altitude, climb, and other short lengths. */
  height: Formatter;
  /** In metres whatever the units, as receivers state it. */
  accuracy: Formatter;
  temperature: Formatter;
  pulse: Formatter;
  percent: Formatter;
  pressure: (systolic: number | null, diastolic?: number | null) => Quantity;
  compassPoint: Formatter;
  /** In three digits, as at sea and in the air. */
  course: Formatter;
  /** As a stopwatch shows it. */
  duration: (seconds: number) => Quantity;
  /** "40 s", "12 min" or "3 h 5 min". */
  roughDuration: (seconds: number) => string;
}

function quantity(figure: string | null, unit: string, spoken: string): Quantity {
  if (figure === null) return { figure: DASH, unit, text: DASH, spoken: 'unknown' };
  return { figure, unit, text: `${figure} ${unit}`.trim(), spoken };
}

export function createQuantities(system: UnitSystem, locale: string): Quantities {
  const units = UNITS[system];
  const formats = new Map<string, Intl.NumberFormat>();

  function digits(value: number, decimals: number, minimumIntegerDigits: number): string {
    const useGrouping = Math.abs(value) >= 10_000;
    const key = [decimals, minimumIntegerDigits, useGrouping].join();
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
        minimumIntegerDigits,
        useGrouping,
      });
    formats.set(key, format);
    // Or a value just below zero would show as "-0".
    return format.format(Math.abs(value) < 0.5 / 10 ** decimals ? 0 : value);
  }

  const number = (value: number, decimals = 0): string =>
    digits(value, Math.abs(value) >= 999.95 ? 0 : decimals, 1);

  function measure(value: number | null, { symbol, name, convert }: Unit, decimals = 0): Quantity {
    const figure = value === null ? null : number(convert(value), decimals);
    return quantity(figure, symbol, `${figure} ${name}`);
  }

  const plain =
    (symbol: string, name: string): Formatter =>
    (value) =>
      measure(value, { symbol, name, convert: Number });

  return {
    number,
    counted: (count, noun) => `${number(count)} ${noun}${count === 1 ? '' : 's'}`,
    distance: (metres) =>
      measure(metres, units.distance, units.distance.convert(metres ?? 0) < 9.995 ? 2 : 1),
    speed: (speedMs, decimals = 1) => measure(speedMs, units.speed, decimals),
    height: (metres) => measure(metres, units.height),
    accuracy: (metres) =>
      measure(metres, UNITS.metric.height, metres !== null && metres < 1 ? 2 : 0),
    temperature: (celsius) => measure(celsius, units.temperature, 1),
    pulse: plain('bpm', 'beats a minute'),
    percent: plain('%', 'per cent'),
    pressure(systolic, diastolic = null) {
      const parts = [systolic, diastolic].flatMap((value) =>
        value === null ? [] : [number(value)],
      );
      return quantity(
        parts.join('/') || null,
        'mmHg',
        `${parts.join(' over ')} millimetres of mercury`,
      );
    },
    compassPoint(degrees) {
      const [point, name] = COMPASS[Math.round((degrees ?? 0) / 45) % COMPASS.length]!;
      return quantity(degrees === null ? null : point, '', name);
    },
    course(degrees) {
      const whole = Math.round(degrees ?? 0) % 360;
      return quantity(
        degrees === null ? null : `${digits(whole, 0, 3)}°`,
        '',
        `${number(whole)} degrees`,
      );
    },
    duration(total) {
      const [hours, minutes, seconds] = [
        Math.floor(total / 3600),
        Math.floor(total / 60) % 60,
        Math.floor(total) % 60,
      ];
      const parts = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
      const figure = parts.map((part, index) => digits(part, 0, index === 0 ? 1 : 2)).join(':');
      return quantity(
        figure,
        '',
        `${hours > 0 ? `${hours} hours ` : ''}${minutes} minutes ${seconds} seconds`,
      );
    },
    roughDuration(seconds) {
      if (seconds < 59.5) return `${number(seconds)} s`;
      const minutes = Math.round(seconds / 60);
      const rest = `${number(minutes % 60)} min`;
      return minutes < 60 ? rest : `${number(Math.floor(minutes / 60))} h ${rest}`;
    },
  };
}
