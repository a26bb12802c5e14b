import Papa from 'papaparse';
import { spanOf, type Journey, type Mode } from '../../journey/journey';
import { localDate } from '../../journey/name';
import { roundTo } from '../../journey/rounding';
import { ALL_TIME, type Span } from '../../journey/span';
import type { Unit } from '../../journey/units';
import type { Logbook } from '../../logbook/logbook';
import { everyJourney } from '../every-journey';
import { ExportFailure } from '../export-failure';

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
const GREATEST_UTC_OFFSET_MS = 24 * 3_600_000;
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
const NUMBER_OR_DATE = /^[\s.]*\d[\d\s.,:/%eE+-]*$/;

export interface MileageQuery {
  /** Of distance. */
  unit: Unit;
  mode?: Mode | null;
  /** Takes the journeys that started in it by their own local time, as the totals count them. */
  span?: Span;
}

/** A leading apostrophe keeps a spreadsheet from running a name or making a number of it. */
function asText(text: string | null): string | null {
  return text !== null && (FORMULA.test(text) || NUMBER_OR_DATE.test(text)) ? `'${text}` : text;
}

function headerOf({ symbol }: Unit): string[] {
  const times = ['date', 'start', 'end_date', 'end'];
  return [
    ...times,
    'name',
    'mode',
    'from',
    'to',
    `distance_${symbol}`,
    'duration_min',
    'moving_min',
  ];
}

function rowOf(journey: Journey, unit: Unit): unknown[] {
  const dateAndTime = (t: number): string[] =>
    localDate(t, journey.utcOffsetMin).toISOString().slice(0, -':00.000Z'.length).split('T');
  const { from, to } = spanOf(journey);
  return [
    ...dateAndTime(from),
    ...dateAndTime(to),
    ...[journey.name, journey.mode, journey.startPlace, journey.endPlace].map(asText),
    roundTo(unit.convert(journey.distanceM), 100),
    roundTo(journey.durationS / 60, 10),
    roundTo(journey.movingS / 60, 10),
  ];
}

async function* endedJourneys(
  journeys: Logbook['journeys'],
  { mode, span = ALL_TIME }: MileageQuery,
): AsyncGenerator<Journey> {
  for await (const { journey, summarised } of everyJourney(journeys, mode)) {
    if (journey.startedAt < span.from - GREATEST_UTC_OFFSET_MS) return;
    const localStart = localDate(journey.startedAt, journey.utcOffsetMin).getTime();
    if (localStart < span.from || localStart > span.to || journey.state === 'recording') continue;
    const withFigures = summarised ? journey : await journeys.get(journey.id);
    if (withFigures) yield withFigures;
  }
}

const line = (cells: unknown[]): string => `${Papa.unparse([cells])}\r\n`;

/** A row for each journey, newest first. */
export async function* writeMileageLog(
  journeys: Logbook['journeys'],
  query: MileageQuery,
  onRow?: (rowCount: number) => void,
): AsyncGenerator<string> {
  let rowCount = 0;
  yield BYTE_ORDER_MARK + line(headerOf(query.unit));
  for await (const journey of endedJourneys(journeys, query)) {
    rowCount++;
    onRow?.(rowCount);
    yield line(rowOf(journey, query.unit));
  }
  if (rowCount === 0) throw new ExportFailure('no-journeys');
}
