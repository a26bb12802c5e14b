import type { JourneyHeader, Mode } from './journey';

const OUTINGS: Record<Mode, string> = {
  car: 'drive',
  motorbike: 'ride',
  boat: 'boat trip',
  plane: 'flight',
  foot: 'walk',
  bicycle: 'bike ride',
};

/** The "Name" of "Name, Region, Country". */
export function townOf(place: string): string {
  return place.split(', ')[0]!;
}

/** A date whose UTC fields are the local time of a moment in a journey. */
export function localDate(t: number, utcOffsetMin: number): Date {
  return new Date(t + utcOffsetMin * 60_000);
}

function partOfDay(hour: number): string {
  if (hour < 5 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

export function nameOf(header: JourneyHeader): string {
  if (header.givenName !== null) return header.givenName;
  const from = header.startPlace && townOf(header.startPlace);
  const to = header.endPlace && townOf(header.endPlace);
  if (from && to && from !== to) return `${from} to ${to}`;
  const hour = localDate(header.startedAt, header.utcOffsetMin).getUTCHours();
  const outing = `${partOfDay(hour)} ${OUTINGS[header.mode]}`;
  if (from) return `${outing} ${to ? 'around' : 'from'} ${from}`;
  return to ? `${outing} to ${to}` : outing;
}
