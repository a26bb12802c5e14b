import { localDate } from '../../journey/name';

const STYLES = {
  time: { timeStyle: 'short' },
  exactTime: { timeStyle: 'medium' },
  /** "8 Jan" */
  shortDay: { day: 'numeric', month: 'short' },
  /** "Fri 8 Jan" */
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "Fri, 8 Jan 2027" */
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Give a journey's own UTC offset, so that it reads the same wherever the phone is now. */
export type Dates = Record<keyof typeof STYLES, (t: number, utcOffsetMin?: number) => string>;

export function createDates(locale: string, phoneOffsetMin: (t: number) => number): Dates {
  const entries = Object.entries(STYLES).map(([name, style]) => {
    let format: Intl.DateTimeFormat | undefined;
    const show = (t: number, utcOffsetMin = phoneOffsetMin(t)): string => {
      // Journeys are grouped and totalled by Gregorian months, so their names must be too.
      format ??= new Intl.DateTimeFormat(locale, {
        ...style,
        timeZone: 'UTC',
        calendar: 'gregory',
      });
      return format.format(localDate(t, utcOffsetMin));
    };
    return [name, show];
  });
  return Object.fromEntries(entries) as Dates;
}
