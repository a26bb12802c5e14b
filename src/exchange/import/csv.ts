import Papa from 'papaparse';
import { bareFix } from '../../journey/point';
import { READING_KINDS } from '../../journey/reading';
import { POINT_COLUMNS, VALUE_COLUMNS } from '../csv-columns';
import { UNKNOWN_DEVICE, type Finding, type FormatParser } from './finding';
import { createLineSplitter } from './text/lines';
import { FileProblem } from './problem';
import { numberOf, timeOf, utcOffsetMinOf } from './text/values';

const DELIMITERS = [',', ';', '\t', '|'];

interface Header {
  delimiter: string;
  names: string[];
}

/** Other programs also write time, lat and lon, but only our names say what the units are. */
function isOurs({ names }: Header): boolean {
  const has = (name: string): boolean => names.includes(name);
  return ['time', 'lat', 'lon'].every(has) && ['alt_m', 'speed_ms', 'accuracy_m'].some(has);
}

/** Undefined for a line that is not our header, however a spreadsheet has spelled it. */
export function csvHeaderOf(line: string): Header | undefined {
  const bare = line.toLowerCase().replace(/"/g, '');
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    names: bare.split(delimiter).map((name) => name.trim().replace(/[ -]/g, '_')),
  })).find(isOurs);
}

/** Whether 1,201 is more than a thousand shows in the decimal mark of the row's position. */
function groupingBeside(position: string): RegExp | null {
  if (position.includes('.')) return /,(?=\d{3})/g;
  return position.includes(',') ? /\.(?=\d{3})/g : null;
}

function valueOf(cell: string | undefined, grouping: RegExp | null): number | null {
  if (!cell) return null;
  const value = numberOf(grouping ? cell.replace(grouping, '') : cell);
  if (value === null && /^\s*-?\d/.test(cell)) throw new FileProblem('csv-numbers');
  return value;
}

interface RowReader {
  read: (lines: string[]) => Finding[];
  end: (unendedLine: string) => Finding[];
}

function createRowReader({ delimiter, names }: Header): RowReader {
  const placesOf = (columns: string[]): number[] => columns.map((name) => names.indexOf(name));
  const time = names.indexOf('time');
  const [lat, lon, alt, speed, heading, accuracy, sats] = placesOf(POINT_COLUMNS);
  const sensors = READING_KINDS.map((kind) => ({ kind, at: placesOf(VALUE_COLUMNS[kind]) })).filter(
    ({ at }) => at[0] !== -1,
  );
  let firstTime = '';
  /** Rows whose time was read, less those whose time was not. */
  let timeBalance = 0;

  function readRow(cells: string[], found: Finding[]): void {
    const timeText = cells[time] ?? '';
    const t = timeOf(timeText);
    // One more may be a stray delimiter. Beyond that, unquoted decimal commas have shifted the row.
    if (t && cells.length > names.length + 1) throw new FileProblem('csv-columns');
    if (t) firstTime ||= timeText;
    if (timeText.trim()) timeBalance += t ? 1 : -1;
    const position = (cells[lat!] ?? '') + (cells[lon!] ?? '');
    const grouping = groupingBeside(position);
    const numberAt = (place = -1): number | null => (t ? valueOf(cells[place], grouping) : null);
    if (position.trim()) {
      const fix = bareFix(t, numberOf(cells[lat!]), numberOf(cells[lon!]));
      fix.altM = numberAt(alt);
      fix.speedMs = numberAt(speed);
      fix.headingDeg = numberAt(heading);
      fix.accuracyM = numberAt(accuracy);
      fix.satellites = numberAt(sats);
      found.push({ is: 'point', fix, hr: null });
    }
    for (const { kind, at } of sensors) {
      const value1 = numberAt(at[0]);
      if (value1 === null) continue;
      const [value2, value3] = [numberAt(at[1]), numberAt(at[2])];
      const reading = { t, kind, value1, value2, value3, deviceId: UNKNOWN_DEVICE };
      found.push({ is: 'reading', reading });
    }
  }

  function read(lines: string[]): Finding[] {
    const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
    if (errors.length > 0) throw new FileProblem('malformed');
    const found: Finding[] = [];
    for (const cells of data) readRow(cells, found);
    return found;
  }

  function end(unendedLine: string): Finding[] {
    const isCut = /^"?\d/.test(unendedLine) && unendedLine.split(delimiter).length < names.length;
    if (isCut) throw new FileProblem('cut');
    const found = read([unendedLine]);
    if (timeBalance < 0) throw new FileProblem('csv-times');
    const label = { name: null, mode: null, utcOffsetMin: utcOffsetMinOf(firstTime) };
    return [...found, { is: 'track-end', label }];
  }

  return { read, end };
}

/** Our own CSV, also after a spreadsheet has saved it. Lines above the header are passed over. */
export function createCsvParser(): FormatParser {
  const splitter = createLineSplitter();
  let rows: RowReader | undefined;
  return {
    write(block) {
      const lines = splitter.write(block);
      while (!rows && lines.length > 0) {
        const header = csvHeaderOf(lines.shift()!);
        rows = header && createRowReader(header);
      }
      return rows?.read(lines) ?? [];
    },
    end: () => rows?.end(splitter.rest()) ?? [],
  };
}
