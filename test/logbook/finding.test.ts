import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localDate } from '../../src/journey/name';
import { periodNumberAt, PERIODS, periodSpan } from '../../src/journey/periods';
import { byPeriodNumber } from '../../src/journey/tally';
import type { ListQuery } from '../../src/logbook/journey-list';
import { addJourney, testLogbook } from '../support/logbook';
import { at, leg } from '../support/samples';

test('search ignores case and accents, looks at places too, and takes wildcards as text', async () => {
  const logbook = await testLogbook();
  for (const givenName of ['Zürich to Łódź', 'Tromsø, Große Straße', '100% fun', 'Αθήνα']) {
    await addJourney(logbook, { givenName, mode: 'boat' });
  }
  await addJourney(logbook, { givenName: 'Errand', points: leg({ seconds: 600, speedMs: 25 }) });
  const names = async (query: Partial<ListQuery>) =>
    (await logbook.journeys.list({ limit: 9, ...query })).map(({ journey }) => journey.name);

  expect(await names({ search: ' lodz  ZURICH' })).toEqual(['Zürich to Łódź']);
  expect(await names({ search: 'tromso strasse' })).toEqual(['Tromsø, Große Straße']);
  expect(await names({ search: 'ΑΘΗΝΑ' })).toEqual(['Αθήνα']);
  expect(await names({ search: '%' })).toEqual(['100% fun']);
  expect(await names({ search: 'highmoor' })).toEqual(['Errand']);
  expect(await names({ search: 'highmoor', mode: 'boat' })).toEqual([]);
  expect(await names({ mode: 'car' })).toEqual(['Errand']);
});

test('pages of the list run newest first, and miss none that started together', async () => {
  const logbook = await testLogbook();
  for (const second of [5, 1, 3, 3, 3]) await addJourney(logbook, { startedAt: at(second) });
  const first = await logbook.journeys.list({ limit: 2 });
  const rest = await logbook.journeys.list({ limit: 9, after: first[1] });
  expect([...first, ...rest].map(({ journey }) => journey.startedAt)).toEqual(
    [5, 3, 3, 3, 1].map(at),
  );
});

test('the ids of all that match come newest first', async () => {
  const logbook = await testLogbook();
  const older = await addJourney(logbook, {
    givenName: 'To Évian',
    mode: 'boat',
    startedAt: at(1),
  });
  const newer = await addJourney(logbook, { givenName: 'Evian', mode: 'boat', startedAt: at(2) });
  await addJourney(logbook, { givenName: 'Evian', mode: 'car' });
  await addJourney(logbook, { givenName: 'Lausanne', mode: 'boat' });
  const ids = await logbook.journeys.matchingIds({ search: 'evian', mode: 'boat' });
  expect(ids).toEqual([newer.id, older.id]);
});

test('the database and the calendar agree on which period any moment is in', async () => {
  const moment = fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2100, 0) });
  const offset = fc.integer({ min: -720, max: 840 });
  await fc.assert(
    fc.asyncProperty(moment, offset, async (startedAt, utcOffsetMin) => {
      const logbook = await testLogbook();
      await addJourney(logbook, { startedAt, utcOffsetMin });
      for (const period of PERIODS) {
        const totals = await logbook.totalsBy(period);
        const number = periodNumberAt(period, localDate(startedAt, utcOffsetMin));
        expect(Date.parse(totals[0].firstDay)).toBe(periodSpan(period, number).from);
        expect(byPeriodNumber(period, totals).get(number)).toEqual(totals);
      }
      await logbook.close();
    }),
    { numRuns: 40 },
  );
});

test('a journey counts in the week, month and year of its own local day', async () => {
  const logbook = await testLogbook();
  const startedAt = Date.parse('2023-12-31T23:30:00Z');
  const points = leg({ seconds: 100, speedMs: 10, startS: (startedAt - at(0)) / 1000 });
  for (const utcOffsetMin of [0, 60, 120]) await addJourney(logbook, { points, utcOffsetMin });

  const afterMidnight = {
    firstDay: '2024-01-01',
    count: 2,
    durationS: 200,
    distanceM: expect.closeTo(2000, 0),
  };
  expect(await logbook.totalsBy('week')).toMatchObject([
    { firstDay: '2023-12-25', count: 1 },
    afterMidnight,
  ]);
  expect(await logbook.totalsBy('month')).toMatchObject([
    { firstDay: '2023-12-01' },
    afterMidnight,
  ]);
  expect(await logbook.totalsBy('year')).toMatchObject([{ firstDay: '2023-01-01' }, afterMidnight]);
});

test('a place name that was not found is found on a later try, and a blank name brings it back', async () => {
  let name: string | null = null;
  const logbook = await testLogbook(undefined, { nameFor: () => Promise.resolve(name) });
  const { id } = await addJourney(logbook, {
    givenName: 'Errand',
    points: leg({ seconds: 9, speedMs: 9 }),
  });
  name = 'Portville, Freedonia';
  await logbook.journeys.retryPlaces(id);
  await logbook.journeys.rename(id, '  ');
  expect(await logbook.journeys.get(id)).toMatchObject({
    endPlace: name,
    name: 'Morning drive around Portville',
  });
});
