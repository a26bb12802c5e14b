import { emptyPage, lastTimeOf, type Page } from '../../../journey/page';
import type { TrackPoint } from '../../../journey/point';
import type { ReadingKind, SensorReading } from '../../../journey/reading';

/** How far in time a reading may be from the point that it is shown with. */
export const REACH_MS = 1000;

/** A point with at most one reading of each kind, or a reading alone. */
export interface Row extends Record<ReadingKind, SensorReading | null> {
  t: number;
  point: TrackPoint | null;
}

function newRow(t: number, point: TrackPoint | null): Row {
  return { t, point, hr: null, bp: null, temp: null, spo2: null, accel: null };
}

function alone(reading: SensorReading): Row {
  const row = newRow(reading.t, null);
  row[reading.kind] = reading;
  return row;
}

/** The rows that no sample after `knownUntilT` can change, and the samples that must wait. */
function settle({ points, readings }: Page, knownUntilT: number): { rows: Row[]; rest: Page } {
  const rows: Row[] = [];
  const readingCount = readings.length;
  let next = 0;
  let index = 0;
  for (; index < points.length && points[index]!.t + 2 * REACH_MS < knownUntilT; index++) {
    const { t } = points[index]!;
    const row = newRow(t, points[index]!);
    const halfStepMs = ((points[index + 1]?.t ?? Infinity) - t) / 2;
    const untilT = t + (halfStepMs < REACH_MS ? halfStepMs : REACH_MS);
    let end = next;
    for (; end < readingCount && readings[end]!.t <= untilT; end++) {
      const reading = readings[end]!;
      const rival = row[reading.kind];
      const fits = rival
        ? Math.abs(reading.t - t) < Math.abs(rival.t - t)
        : reading.t >= t - REACH_MS;
      if (fits) row[reading.kind] = reading;
    }
    rows.push(row);
    for (; next < end; next++) {
      const reading = readings[next]!;
      if (row[reading.kind] === reading) continue;
      rows.splice(reading.t < t ? -1 : rows.length, 0, alone(reading));
    }
  }
  const outOfReachT = Math.min(points[index]?.t ?? Infinity, knownUntilT) - REACH_MS;
  while (next < readingCount && readings[next]!.t < outOfReachT)
    rows.push(alone(readings[next++]!));
  return { rows, rest: { points: points.slice(index), readings: readings.slice(next) } };
}

/**
 * Every sample once, in time order. A reading joins its nearest point if that is within reach
 * and has no nearer reading of the same kind.
 */
export async function* rowsOf(pages: AsyncIterable<Page>): AsyncGenerator<Row[]> {
  let waiting = emptyPage();
  for await (const page of pages) {
    const points = waiting.points.concat(page.points);
    const readings = waiting.readings.concat(page.readings);
    const { rows, rest } = settle({ points, readings }, lastTimeOf(page));
    waiting = rest;
    yield rows;
  }
  yield settle(waiting, Infinity).rows;
}
