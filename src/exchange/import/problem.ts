import { LIMITS } from './limits';

const unread = (format: string): string =>
  `This is ${format}, which the app does not read, so convert it to GPX first.`;
const tooMany = (limit: number, things: string): string =>
  `This file has more than ${limit} ${things}, so split it first.`;

const SENTENCES = {
  empty: 'This file is empty.',
  'unknown-format': 'This is not a GPX, KML or KMZ file, nor a CSV or JSON file from this app.',
  fit: unread('a FIT file'),
  tcx: unread('a TCX file'),
  igc: unread('an IGC file'),
  nmea: unread('an NMEA log'),
  'foreign-csv': unread('another program’s CSV'),
  'foreign-json': unread('another program’s JSON'),
  archive: 'This is an archive and not a KMZ, so unpack it and choose the files inside.',
  'utf-16': 'This file is saved as UTF-16 text, so save it again as UTF-8.',
  'no-track': 'This file has no track in it.',
  'no-times': 'This file has a route with no times, and a journey needs a time for each point.',
  'csv-times': 'The times in this CSV are not in the form 2027-01-31T09:30:00Z.',
  'csv-columns': 'A row of this CSV has more values than its header has names.',
  'csv-numbers': 'A number in this CSV has a unit or other text after it, so take that out first.',
  'no-positions': 'None of the points in this file has a valid position.',
  cut: 'This file is cut short, so copy or export it again.',
  malformed: 'This file is damaged, so copy or export it again.',
  'newer-version': 'This file comes from a newer version of the app, so update the app first.',
  'not-backup': 'This is not a backup, so choose Import to add a track file.',
  'too-large': `This file is larger than the limit of ${LIMITS.bytes / 1e9} GB.`,
  'unzips-too-large': `This archive unzips past the limit of ${LIMITS.bytes / 1e9} GB or ${LIMITS.zipRatio} times its size.`,
  'too-deep': `This file is nested deeper than the limit of ${LIMITS.depth} levels.`,
  'value-too-long': `This file has a single value longer than the limit of ${LIMITS.valueChars / 1e6} MB.`,
  'too-many-tracks': tooMany(LIMITS.tracks, 'tracks'),
  'too-many-segments': tooMany(LIMITS.segments, 'segments in one track'),
  'too-many-waypoints': tooMany(LIMITS.waypoints, 'waypoints'),
  'too-many-points': tooMany(LIMITS.kmlTrackPoints, 'points in one KML track'),
  unreadable: 'This file could not be opened, so choose it again.',
  'not-saved': 'The journeys in this file could not be saved, so free some space and try again.',
};

export type Problem = keyof typeof SENTENCES;

export function describeProblem(problem: Problem): string {
  return SENTENCES[problem];
}

/** Why a file is not taken in. The message is for the user, and quotes nothing from the file. */
export class FileProblem extends Error {
  override name = 'FileProblem';

  constructor(readonly problem: Problem) {
    super(describeProblem(problem));
  }
}
