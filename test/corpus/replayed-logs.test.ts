import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { filesUnder, replay } from '../support/replay-command';
import { scratchFolder } from '../support/scratch-folder';
import { corpusPath, corpusTable } from './corpus';

const timeOfDay = (iso: string) => iso.split('T').at(-1);

/** Not every row has a date, so a step of over half a day is taken for midnight. */
function stepsBack(...rows) {
  const [from, to] = rows.map(({ time }) => Date.parse(`1970-01-01T${timeOfDay(time)}`));
  return to < from && from - to < 43_200_000;
}

test.each(corpusTable('nmea', 'summary.csv'))(
  '$file replays to a journey of its fixes',
  ({ file }) => {
    const folder = scratchFolder();
    const rows = corpusTable('nmea', file.replace(/nmea$/, 'expected.csv'));
    expect(replay(folder, '--out', '.', corpusPath('nmea', file))).toMatchObject({
      status: 0,
      journeys: [{ pointCount: rows.length }],
    });

    // Where a log's time steps back, the journey's goes on, and differs from there.
    const stepBack = rows.findIndex((row, index) => stepsBack(rows[index - 1] ?? row, row));
    const { points } = JSON.parse(readFileSync(filesUnder(folder).json[0], 'utf8'));
    expect(
      points.map((point) => ({ ...point, t: timeOfDay(new Date(point.t).toISOString()) })),
    ).toMatchObject(
      rows.map((row, index) => ({
        ...((stepBack < 0 || index < stepBack) && { t: timeOfDay(row.time) }),
        lat: expect.closeTo(Number(row.lat), 6),
        lon: expect.closeTo(Number(row.lon), 6),
        source: 'external',
      })),
    );
  },
);
