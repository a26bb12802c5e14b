import { expect, test } from 'vitest';
import { ALL_TIME } from '../../src/journey/span';
import type { Edit } from '../../src/logbook/edits';
import { Cancelled, unwatched } from '../../src/time/progress';
import { addJourney, readAll, testLogbook } from '../support/logbook';
import { at, leg, reading } from '../support/samples';

const points = leg({ seconds: 600, speedMs: 25 });
const readings = points.map((_, second) => reading('hr', second, second < 300 ? 100 : 150));
const markers = [50, 550].map((second) => ({
  t: at(second),
  lat: 48,
  lon: 11,
  name: `At ${second}`,
}));

async function setUp() {
  const logbook = await testLogbook();
  const journey = await addJourney(logbook, { points, readings, markers });
  return {
    logbook,
    journey,
    id: journey.id,
    apply: (edit: Edit) => logbook.edits.apply(edit, unwatched),
    contentsOf: (id: string, lend = logbook.journeys.withTrack) =>
      lend(id, async (track) => ({ ...(await readAll(track.pages())), markers: track.markers })),
  };
}

test('a trim redoes figures and places, hides samples from every reader, and can be taken back', async () => {
  const { logbook, journey, id, apply, contentsOf } = await setUp();
  const [trimmed] = await apply({ kind: 'trim', id, window: { from: at(10), to: at(110) } });
  expect(journey.name).toBe('Portville to Highmoor');
  expect(trimmed).toMatchObject({
    name: 'Morning drive around Portville',
    distanceM: expect.closeTo(2500, 0),
    durationS: 100,
    pointCount: 101,
    maxHr: 100,
  });
  expect(await contentsOf(id)).toEqual({
    points: points.slice(10, 111),
    readings: readings.slice(10, 111),
    markers: [markers[0]],
  });
  expect(await contentsOf(id, logbook.journeys.withUntrimmedTrack)).toEqual({
    points,
    readings,
    markers,
  });
  expect(await apply({ kind: 'trim', id, window: ALL_TIME })).toEqual([journey]);
});

test('a split shares out every sample and marker, and a merge undoes it', async () => {
  const { logbook, journey, id, apply, contentsOf } = await setUp();
  const [first, second] = await apply({ kind: 'split', id, t: at(100) });
  expect([first?.durationS, second?.durationS]).toEqual([100, 500]);
  expect(await contentsOf(id)).toEqual({
    points: points.slice(0, 101),
    readings: readings.slice(0, 101),
    markers: [markers[0]],
  });
  expect(await contentsOf(second!.id)).toEqual({
    points: points.slice(101),
    readings: readings.slice(101),
    markers: [markers[1]],
  });

  expect(await apply({ kind: 'merge', id, laterId: second!.id })).toEqual([journey]);
  expect(await contentsOf(id)).toEqual({ points, readings, markers });
  expect(await logbook.journeys.list({ limit: 9 })).toHaveLength(1);
});

test('splitting a trimmed journey keeps what the trim hides', async () => {
  const { id, apply } = await setUp();
  await apply({ kind: 'trim', id, window: { from: at(100), to: at(500) } });
  const parts = await apply({ kind: 'split', id, t: at(200) });
  expect(parts.map(({ pointCount }) => pointCount)).toEqual([101, 300]);
  const whole = await Promise.all(
    parts.map((part) => apply({ kind: 'trim', id: part.id, window: ALL_TIME })),
  );
  expect(whole.flat().map(({ pointCount }) => pointCount)).toEqual([201, 400]);
});

test('the time between merged journeys is a pause', async () => {
  const { logbook, id, apply } = await setUp();
  const later = await addJourney(logbook, {
    points: leg({ seconds: 100, speedMs: 10, startS: 4000 }),
  });
  const [merged] = await apply({ kind: 'merge', id, laterId: later.id });
  expect(merged).toMatchObject({
    durationS: 700,
    distanceM: expect.closeTo(16_000, 0),
    pauses: [{ from: at(600), to: at(4000) }],
  });
});

test('an edited journey is still known by its former id and points, until it is deleted', async () => {
  const { logbook, id, apply } = await setUp();
  const later = await addJourney(logbook, {
    points: leg({ seconds: 9, speedMs: 9, startS: 4000 }),
  });
  await apply({ kind: 'trim', id, window: { from: at(60), to: at(600) } });
  await apply({ kind: 'merge', id, laterId: later.id });
  const bringBack = async () => [
    await addJourney(logbook, { points }, { byIdAlone: false }),
    await addJourney(logbook, { id: later.id }),
  ];
  expect(await bringBack()).toEqual([undefined, undefined]);
  await logbook.journeys.remove(id);
  expect(await bringBack()).toMatchObject([{ pointCount: 601 }, { id: later.id }]);
});

test('a preview shows the result and changes nothing', async () => {
  const { logbook, journey, id, apply } = await setUp();
  const edit: Edit = { kind: 'split', id, t: at(400) };
  const previews = await logbook.edits.preview(edit, unwatched);
  expect(await logbook.journeys.get(id)).toEqual(journey);
  expect(await apply(edit)).toEqual(
    previews.map((view) => ({ ...view.journey, id: expect.any(String) })),
  );
});

test('an edit that is cancelled late leaves the journey as it was', async () => {
  const { logbook, journey, id, contentsOf } = await setUp();
  const cancelLate = (fraction: number) => {
    if (fraction > 0.9) throw new Cancelled();
  };
  await expect(logbook.edits.apply({ kind: 'split', id, t: at(300) }, cancelLate)).rejects.toThrow(
    Cancelled,
  );
  expect(await logbook.journeys.list({ limit: 9 })).toMatchObject([{ journey }]);
  expect(await contentsOf(id)).toEqual({ points, readings, markers });
});

test('edits that make no sense are refused with the reason', async () => {
  const { logbook, id, apply } = await setUp();
  const overlapping = await addJourney(logbook, {
    points: leg({ seconds: 100, speedMs: 10, startS: 550 }),
  });
  await expect(apply({ kind: 'merge', id, laterId: overlapping.id })).rejects.toThrow(
    'overlap in time',
  );
  await expect(apply({ kind: 'split', id, t: at(600) })).rejects.toThrow(
    'between the start and the end',
  );
  await expect(apply({ kind: 'trim', id, window: { from: at(700), to: at(800) } })).rejects.toThrow(
    'between',
  );
});
