import removeAccents from 'remove-accents';
import type { Journey } from '../journey/journey';
import { localDate } from '../journey/name';
import type { Clock } from '../time/clock';

/** At four bytes each, a name stays under the 255 bytes that file systems allow. */
const MOST_CHARACTERS = 50;

function isoDay(t: number, utcOffsetMin: number): string {
  return localDate(t, utcOffsetMin).toISOString().split('T')[0]!;
}

/** For the name of a file that is of no one journey. */
export function today(clock: Pick<Clock, 'now' | 'utcOffsetMin'>): string {
  return isoDay(clock.now(), clock.utcOffsetMin(clock.now()));
}

function stemOf(journey: Journey, words: string[] | null): string {
  const date = isoDay(journey.startedAt, journey.utcOffsetMin);
  const title = Array.from((words ?? [journey.mode]).join('-'))
    .slice(0, MOST_CHARACTERS)
    .join('');
  return `${date}-${title.replace(/-$/, '')}`;
}

/** The local date and the words of the name, in any script: `2027-01-08-Zürich-to-Bern`. */
export function fileStem(journey: Journey): string {
  return stemOf(journey, journey.name.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu));
}

/** The same for a file inside an archive, whose name must be ASCII. */
export function asciiFileStem(journey: Journey): string {
  return stemOf(journey, removeAccents(journey.name.normalize('NFC')).match(/[A-Za-z0-9]+/g));
}

/** Some file systems tell neither letter case apart, nor the two ways to spell an accent. */
const folded = (name: string): string => name.toLowerCase().toUpperCase().normalize('NFD');

/** Gives the function that hands out names unlike those taken, and unlike each other. */
export function createUniqueNames(taken: string[]): (stem: string, extension: string) => string {
  const used = new Set(taken.map(folded));
  return (stem, extension) => {
    let name = `${stem}.${extension}`;
    for (let copy = 2; used.has(folded(name)); copy++) name = `${stem}-${copy}.${extension}`;
    used.add(folded(name));
    return name;
  };
}
