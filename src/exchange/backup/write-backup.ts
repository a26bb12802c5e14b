import { str as crc32 } from 'crc-32';
import { parse } from 'valibot';
import { spanOf } from '../../journey/journey';
import { lastTimeOf } from '../../journey/page';
import { fractionOf } from '../../journey/span';
import type { Track } from '../../journey/track';
import { encodeChunks } from '../../logbook/chunks/chunk-codec';
import type { ListedJourney } from '../../logbook/journey-list';
import type { Logbook } from '../../logbook/logbook';
import { Refusal } from '../../logbook/refusal';
import { stepOf, type Progress } from '../../time/progress';
import { headerSchema } from '../import/schemas';
import { BACKUP_FORMAT, BACKUP_VERSION, chunkLine, preferencesSchema, recordLine } from './records';

const JOURNEYS_PER_QUERY = 200;

interface Loan {
  track: Track;
  giveBack: () => void;
}

/** Oldest first, so that a restored list has the same order. */
async function journeyIds({ journeys }: Logbook): Promise<string[]> {
  const ids: string[] = [];
  let after: ListedJourney | undefined;
  do {
    const rows = await journeys.list({ limit: JOURNEYS_PER_QUERY, after });
    ids.push(...rows.map(({ journey }) => journey.id));
    after = rows[JOURNEYS_PER_QUERY - 1];
  } while (after);
  return ids.reverse();
}

/** For a generator, which cannot yield inside a callback. Null for a journey deleted meanwhile. */
function borrow({ journeys }: Logbook, id: string): Promise<Loan | null> {
  return new Promise<Loan>((lend, fail) => {
    const hold = (track: Track): Promise<void> =>
      new Promise((giveBack) => lend({ track, giveBack }));
    journeys.withUntrimmedTrack(id, hold).catch(fail);
  }).catch((error: unknown) => {
    if (error instanceof Refusal && error.reason === 'missing') return null;
    throw error;
  });
}

async function* journeyLines(track: Track, progress: Progress): AsyncGenerator<string> {
  const header = parse(headerSchema, track.journey);
  const firstLine = recordLine({ is: 'journey', header, markers: track.markers });
  yield firstLine;
  let chunks = 0;
  for await (const page of track.pages()) {
    for (const chunk of encodeChunks(page, Infinity)) yield chunkLine(chunk);
    chunks++;
    progress(fractionOf(header.untrimmed ?? spanOf(header), lastTimeOf(page)));
  }
  yield recordLine({ is: 'journey-end', chunks, checksum: crc32(firstLine) });
}

async function* backupLines(logbook: Logbook, progress: Progress): AsyncGenerator<string> {
  const preferences = parse(preferencesSchema, logbook.settings.get());
  yield recordLine({ format: BACKUP_FORMAT, is: 'start', version: BACKUP_VERSION });
  yield recordLine({ is: 'preferences', preferences });
  const ids = await journeyIds(logbook);
  let journeys = 0;
  for (const [index, id] of ids.entries()) {
    const loan = await borrow(logbook, id);
    if (!loan) continue;
    try {
      yield* journeyLines(loan.track, stepOf(progress, index, ids.length));
      journeys++;
    } finally {
      loan.giveBack();
    }
  }
  yield recordLine({ is: 'end', journeys });
}

/** The text of a backup of everything that the logbook holds. */
export async function* writeBackup(logbook: Logbook, progress: Progress): AsyncGenerator<string> {
  for await (const line of backupLines(logbook, progress)) yield `${line}\n`;
}
