import { str as crc32 } from 'crc-32';
import type { Journey } from '../../journey/journey';
import { emptyPage, sampleCount } from '../../journey/page';
import type { Logbook } from '../../logbook/logbook';
import type { Progress } from '../../time/progress';
import type { PickedFile } from '../files';
import { blocksOf, textOf } from '../import/text/blocks';
import { intact, SAMPLES_PER_WRITE } from '../import/tracks/draft-track';
import { createLineSplitter } from '../import/text/lines';
import type { FileOutcome } from '../import/outcome';
import { FileProblem } from '../import/problem';
import {
  BACKUP_VERSION,
  isChunkLine,
  readChunkLine,
  readRecordLine,
  type BackupRecord,
  type Preferences,
} from './records';

interface Lines {
  /** Null at the end of the file. */
  next: () => Promise<string | null>;
  putBack: (line: string) => void;
}

function linesOf(logbook: Logbook, text: AsyncIterator<string>): Lines {
  const splitter = createLineSplitter();
  let ready: string[] = [];
  return {
    async next() {
      while (ready.length === 0) {
        await logbook.giveWay();
        const block = await text.next();
        if (block.done && !splitter.rest()) return null;
        ready = splitter
          .write(block.done ? '\n' : block.value)
          .filter(Boolean)
          .reverse();
      }
      return ready.pop()!;
    },
    putBack: (line) => void ready.push(line),
  };
}

/** Takes in the lines that follow a journey's first. Null when they are not whole. */
function restoreJourney(
  { drafts }: Logbook,
  { header, markers }: BackupRecord & { is: 'journey' },
  checksum: number,
  lines: Lines,
): Promise<Journey[] | null> {
  return drafts.using(async (newDraft) => {
    const draft = await newDraft();
    let waiting = emptyPage();
    let chunks = 0;
    let line: string | null;
    for (; (line = await lines.next()) !== null && isChunkLine(line); chunks++) {
      const page = readChunkLine(line);
      if (!page) return null;
      waiting.points = waiting.points.concat(page.points);
      waiting.readings = waiting.readings.concat(page.readings);
      if (sampleCount(waiting) < SAMPLES_PER_WRITE) continue;
      await draft.write(waiting);
      waiting = emptyPage();
    }
    if (line === null) return null;
    // Where the journey's last line is lost, this is the next one's first.
    lines.putBack(line);
    const end = readRecordLine(line);
    if (end?.is !== 'journey-end' || end.chunks !== chunks || end.checksum !== checksum)
      return null;
    await draft.write(waiting);
    return drafts.publish([intact(await draft.finish(header, markers))], { byIdAlone: true });
  });
}

/**
 * Adds the journeys that the logbook lacks. A backup may be the only copy, so one that is cut or
 * damaged gives every journey that is still whole before it rejects.
 */
export async function readBackup(
  logbook: Logbook,
  file: PickedFile,
  outcome: FileOutcome,
  progress: Progress,
): Promise<Preferences> {
  const lines = linesOf(logbook, textOf(blocksOf(file, progress)));
  let preferences: Preferences | undefined;
  for (let line; (line = await lines.next()) !== null;) {
    const record = isChunkLine(line) ? null : readRecordLine(line);
    switch (record?.is) {
      case 'start':
        if (record.version > BACKUP_VERSION) throw new FileProblem('newer-version');
        break;
      case 'preferences':
        preferences = record.preferences;
        break;
      case 'journey': {
        const isThere = await logbook.journeys.get(record.header.id);
        const added = isThere ? [] : await restoreJourney(logbook, record, crc32(line), lines);
        if (added?.length === 0) outcome.alreadyThere++;
        outcome.added.push(...(added ?? []));
        break;
      }
      case 'end': {
        const isWhole = outcome.added.length + outcome.alreadyThere === record.journeys;
        if (!preferences || !isWhole) throw new FileProblem('malformed');
        return preferences;
      }
      default:
        continue;
    }
  }
  throw new FileProblem('cut');
}
