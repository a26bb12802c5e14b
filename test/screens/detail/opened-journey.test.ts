import { expect, test } from 'vitest';
import { createCursor } from '../../../src/screens/charts/cursor';
import { createJourneyOpener } from '../../../src/screens/detail/opened-journey';
import { unwatched } from '../../../src/time/progress';
import { addJourney, testLogbook } from '../../support/logbook';
import { at, leg } from '../../support/samples';

async function withDrive() {
  const logbook = await testLogbook();
  const { id } = await addJourney(logbook, { points: leg({ seconds: 100, speedMs: 20 }) });
  const opener = createJourneyOpener(id);
  return { logbook, id, open: () => opener(logbook) };
}

test('an open journey keeps its trace through a rename, but not through a trim', async () => {
  const { logbook, id, open } = await withDrive();
  const { trace } = await open();
  await logbook.journeys.rename(id, 'Home');
  expect((await open()).trace).toBe(trace);
  await logbook.edits.apply({ kind: 'trim', id, window: { from: at(0), to: at(50) } }, unwatched);
  expect((await open()).trace.line.at(-1)?.t).toBe(at(50));
});

test('a journey that was merged away while open says so', async () => {
  const { logbook, id, open } = await withDrive();
  await open();
  const earlier = await addJourney(logbook, {
    points: leg({ seconds: 9, speedMs: 20, startS: -60 }),
  });
  await logbook.edits.apply({ kind: 'merge', id: earlier.id, laterId: id }, unwatched);
  await expect(open()).rejects.toThrow('This journey no longer exists.');
});

test('a fast cursor skips the moments that it passed, and ends on the last', async () => {
  const { trace } = await (await withDrive()).open();
  const readings: Promise<void>[] = [];
  const cursor = createCursor(trace, (reading) => readings.push(reading));
  const shown: unknown[] = [];
  cursor.moment.subscribe((moment) => shown.push(moment?.vertex?.t));
  for (let second = 1; second <= 80; second++) cursor.moveTo(at(second));
  await Promise.all(readings);
  expect(shown).toEqual([at(1), at(80)]);
});
