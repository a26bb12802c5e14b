import { expect, test } from 'vitest';
import { EXPORT_FORMATS } from '../../src/journey/export-file';
import { newHeader } from '../../src/journey/journey';
import { launch, range, testPhone } from '../support/running-app';
import { at, leg, T0 } from '../support/samples';
import { heapMb } from './heap';
import { scaled } from './scale';

const HOURS = scaled({ short: 2, long: 7 * 24 });

async function recordUnfinished({ recordings }) {
  const header = newHeader({
    id: 'passage',
    mode: 'boat',
    state: 'recording',
    startedAt: T0,
    utcOffsetMin: 0,
  });
  const { id, write } = await recordings.begin(header);
  let from;
  for (const hour of range(0, HOURS - 1)) {
    const points = leg({ seconds: 3600, speedMs: 3, startS: hour * 3600, from, bearingDeg: hour });
    from = points.pop();
    await write({ points, readings: [], markers: [], pauses: null });
  }
  return id;
}

test(`an interrupted journey of ${HOURS} hours does not hold up the launch, and recovers and exports in flat memory`, async () => {
  const killed = await launch();
  const id = await recordUnfinished(killed.logbook);
  await killed.database.kill();

  // Every pass over the journey queries its chunks, so the queries are where memory is watched.
  const phone = testPhone(killed.folder, at(HOURS * 3600));
  const { open } = phone.platform.database;
  const heapsMb = [heapMb()];
  let queries = 0;
  phone.platform.database.open = async () => {
    const connection = await open();
    function all(sql, params) {
      if (++queries % 15 === 0) heapsMb.push(heapMb());
      return connection.all(sql, params);
    }
    return { ...connection, all };
  };

  // Recovery ends by naming the places, so with that held up, the launch cannot have waited for it.
  let answer;
  const name = new Promise((resolve) => (answer = resolve));
  phone.platform.places = { ...phone.platform.places, nameFor: () => name };
  const app = await launch(phone);
  expect(await app.journeys()).toMatchObject([{ id, state: 'interrupted' }]);
  answer('Portville');

  expect((await app.logbook.journeys.overview(id)).journey).toMatchObject({
    pointCount: HOURS * 3600,
    endedAt: at(HOURS * 3600 - 1),
    distanceM: expect.closeTo(3 * HOURS * 3600, -2),
  });
  for (const format of EXPORT_FORMATS) {
    expect((await app.exporter.exportJourney(id, { format })).sizeBytes).toBeGreaterThan(
      HOURS * 3600,
    );
  }
  expect(heapsMb.length).toBeGreaterThan(2);
  expect(Math.max(...heapsMb) - heapsMb[0]!).toBeLessThan(8);
});
