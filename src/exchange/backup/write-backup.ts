import { str as crc32 } from 'crc-32';
import { parse } from 'valibot';
import { spanOf } from '../../journey/journey';
import { reporting } from '../../journey/page';
import type { Track } from '../../journey/track';
import { encodeChunks } from '../../logbook/chunks/chunk-codec';
import type { Logbook } from '../../logbook/logbook';
import { Refusal } from '../../logbook/refusal';
import { stepOf, type Progress } from '../../time/progress';
import { everyJourney } from '../every-journey';
import { headerSchema } from '../schemas';
import type { Append } from '../staging';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  chunkLine,
  preferencesSchema,
  recordLine,
  type BackupRecord,
} from './records';

const ended = (line: string): string => `${line}\n`;

/** Oldest first, so that a restored list has the same order. */
async function journeyIds({ journeys }: Logbook): Promise<string[]> {
  const ids: string[] = [];
  for await (const { journey } of everyJourney(journeys)) ids.push(journey.id);
  return ids.reverse();
}

async function* journeyLines(track: Track, progress: Progress): AsyncGenerator<string> {
  const header = parse(headerSchema, track.journey);
  const firstLine = recordLine({ is: 'journey', header, markers: track.markers });
  yield ended(firstLine);
  let chunks = 0;
  for await (const page of reporting(track.pages(), header.untrimmed ?? spanOf(header), progress)) {
    const lines = encodeChunks(page, Infinity).map(chunkLine);
    yield* lines.map(ended);
    chunks += lines.length;
  }
  yield ended(recordLine({ is: 'journey-end', chunks, checksum: crc32(firstLine) }));
}

/** Writes a backup of everything that the logbook holds. */
export async function writeBackup(
  logbook: Logbook,
  append: Append,
  progress: Progress,
): Promise<void> {
  const appendRecord = (record: BackupRecord): Promise<void> => append([ended(recordLine(record))]);
  const preferences = parse(preferencesSchema, logbook.settings.get());
  await appendRecord({ format: BACKUP_FORMAT, is: 'start', version: BACKUP_VERSION });
  await appendRecord({ is: 'preferences', preferences });
  const ids = await journeyIds(logbook);
  let journeys = 0;
  for (const [index, id] of ids.entries()) {
    const step = stepOf(progress, index, ids.length);
    try {
      await logbook.journeys.withUntrimmedTrack(id, (track) => append(journeyLines(track, step)));
      journeys++;
    } catch (error) {
      const deletedMeanwhile = error instanceof Refusal && error.reason === 'missing';
      if (!deletedMeanwhile) throw error;
    }
  }
  await appendRecord({ is: 'end', journeys });
}
