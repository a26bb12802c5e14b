import { setImmediate as settled } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createListing, PAGE_ROWS } from '../../../src/screens/journeys/listing';
import { underMonths } from '../../../src/screens/journeys/month-groups';
import { addJourney, testLogbook } from '../../support/logbook';
import { at } from '../../support/samples';

const EVERYTHING = {};

async function shownListing(count: number) {
  const logbook = await testLogbook();
  for (let index = 0; index < count; index++)
    await addJourney(logbook, { givenName: `No. ${index}`, startedAt: at(-index) });
  const list = vi.fn(logbook.journeys.list);
  const listing = createListing(list);
  logbook.changes.subscribe(listing.expire);
  listing.show(EVERYTHING);
  await settled();
  async function names() {
    await settled();
    return listing.query.get().value?.rows.map(({ journey }) => journey.name);
  }
  return { logbook, list, listing, names };
}

test('scrolling reads each page once, and nothing after the last', async () => {
  const length = 2 * PAGE_ROWS + 3;
  const { list, listing, names } = await shownListing(length);
  expect(await names()).toHaveLength(PAGE_ROWS);
  for (let scrolls = 0; scrolls < 4; scrolls++) {
    listing.readMore();
    listing.readMore();
    await settled();
  }
  expect(await names()).toEqual(Array.from({ length }, (_, index) => `No. ${index}`));
  expect(list.mock.calls.map(([{ limit }]) => limit)).toEqual([PAGE_ROWS, PAGE_ROWS, PAGE_ROWS]);
});

test('a hidden list reads nothing, and comes back with the changes and as long as it was', async () => {
  const { logbook, list, listing, names } = await shownListing(3 * PAGE_ROWS);
  listing.readMore();
  await settled();
  listing.hide();
  list.mockClear();
  await addJourney(logbook, { givenName: 'New', startedAt: at(1) });
  await addJourney(logbook, { givenName: 'Newer', startedAt: at(2) });
  expect(list).not.toHaveBeenCalled();

  listing.show(EVERYTHING);
  expect((await names()).slice(0, 3)).toEqual(['Newer', 'New', 'No. 0']);
  expect(await names()).toHaveLength(2 * PAGE_ROWS);
  expect(list).toHaveBeenCalledOnce();
});

test('quick typing skips the searches in between, and ends on the last', async () => {
  const { list, listing, names } = await shownListing(20);
  list.mockClear();
  for (const search of ['n', 'no', 'no 1', 'no 17']) listing.show({ search });
  expect(await names()).toEqual(['No. 17']);
  expect(list.mock.calls.map(([{ search }]) => search)).toEqual(['n', 'no 17']);
});

test('a failed read is shown, and trying again brings the rows back', async () => {
  const { list, listing, names } = await shownListing(1);
  const error = new Error('disk I/O error');
  list.mockRejectedValueOnce(error);
  listing.expire();
  expect(await names()).toBeUndefined();
  expect(listing.query.get().failure).toEqual({ error });

  listing.query.get().retry();
  expect(await names()).toEqual(['No. 0']);
});

test('a month has one heading, even when time zones take turns around its first midnight', async () => {
  const logbook = await testLogbook();
  for (const [minute, utcOffsetMin] of [0, 60, 0, 60, 0].entries()) {
    const startedAt = Date.UTC(2024, 0, 31, 23, minute);
    await addJourney(logbook, { givenName: `:${minute}`, startedAt, utcOffsetMin });
  }
  const items = underMonths(await logbook.journeys.list({ limit: 9 }));
  expect(
    items.map((item) => (item.type === 'month' ? item.firstDayAt : item.listed.journey.name)),
  ).toEqual([Date.UTC(2024, 1), ':3', ':1', Date.UTC(2024, 0), ':4', ':2', ':0']);
});
