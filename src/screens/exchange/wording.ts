import type { FileOutcome } from '../../exchange/import/outcome';
import type { ExportFile } from '../../journey/export-file';
import type { Format } from '../wording/format';

const listed = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

function sizeOf(format: Format, bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? `${format.number(kilobytes)} kB`
    : `${format.number(bytes / 1e6, 1)} MB`;
}

/** Its size and date, and then a line for each thing that a private one left out. */
export function describeFile(format: Format, file: ExportFile): string {
  const { sizeBytes, createdAt, endsHidden, healthLeftOut } = file;
  const made = listed([sizeOf(format, sizeBytes), format.date(createdAt)]);
  const leftOut = [endsHidden && 'Start and end hidden', healthLeftOut && 'No health readings'];
  return [made, ...leftOut].filter(Boolean).join('\n');
}

/** What a file gave. Empty when it gave nothing. */
export function describeYield(format: Format, outcome: FileOutcome): string {
  const part = (count: number, noun: string, fate: string): string | false =>
    count > 0 && `${format.counted(count, noun)} ${fate}`;
  return listed([
    part(outcome.added.length, 'journey', 'added'),
    part(outcome.alreadyThere, 'journey', 'already there'),
    part(outcome.skippedPoints, 'point', 'skipped'),
  ]);
}
