import { expect, test } from 'vitest';
import { destination } from '../../src/journey/geodesy';
import { launch, range, testPhone } from '../support/running-app';
import { at, leg, PORTVILLE } from '../support/samples';

const drive = (fromM: number, seconds = 20) =>
  leg({ seconds, speedMs: 10, from: destination(PORTVILLE, 0, fromM) });

async function twentySecondsIn(fixes = drive(0, 100)) {
  const app = await launch();
  app.follow(fixes);
  const id = await app.start();
  await app.wait(20);
  return { app, id };
}

/** Goes on for 20 s from a kilometre up the road. Live must end on the figures that are saved. */
async function goOn(app, id: string) {
  app.follow(drive(1000));
  await app.start({ continueId: id });
  await app.wait(20);
  const { distanceM, elapsedS } = app.recorder.figures.get();
  const { journey } = await app.stop();
  expect(journey).toMatchObject({ id, state: 'saved', pointCount: 42, durationS: elapsedS });
  expect(journey.distanceM).toBeCloseTo(distanceM, 1);
  return { ...journey, distanceM: Math.round(distanceM), durationS: Math.round(elapsedS) };
}

test('a pause stores nothing and adds neither distance nor time, but Live shows the speed', async () => {
  const { app } = await twentySecondsIn();
  app.recorder.pause();
  await app.wait(59.5);
  expect(app.recorder.figures.get()).toMatchObject({
    elapsedS: 20,
    distanceM: expect.closeTo(200, 0),
    speedMs: 10,
  });
  app.recorder.resume();
  await app.wait(20.5);

  const { journey, seconds, readings } = await app.stop();
  expect(seconds).toEqual([...range(0, 20), ...range(80, 100)]);
  expect(readings.map(({ t }) => t)).toEqual(seconds.slice(1).map(at));
  expect(journey).toMatchObject({ durationS: 40.5, distanceM: expect.closeTo(400, 0) });
});

test('a late fix is stored or not by its own time, whenever in a pause it arrives', async () => {
  const { app } = await twentySecondsIn();
  app.handset.inFront.set(false);
  await app.wait(3);
  app.recorder.pause();
  await app.wait(10.5);
  app.recorder.resume();
  await app.wait(6.5);
  expect((await app.stop()).seconds).toEqual([...range(0, 23), ...range(34, 40)]);
});

test('Stop ends a pause', async () => {
  const { app } = await twentySecondsIn();
  app.recorder.pause();
  await app.wait(10);
  expect((await app.stop()).journey).toMatchObject({
    durationS: 20,
    pauses: [{ from: at(20), to: at(30) }],
  });
});

test('a kill after 103 fixes leaves all but the last two, and the journey ends at its last point', async () => {
  const { app, id } = await twentySecondsIn(drive(0, 102));
  await app.wait(82);
  expect((await (await app.relaunch()).stored(id)).journey).toMatchObject({
    state: 'interrupted',
    pointCount: 101,
    distanceM: expect.closeTo(1000, 0),
    endedAt: at(100),
  });
});

test('after a kill the journey is on offer, and continuing it makes a gap', async () => {
  const { app, id } = await twentySecondsIn();
  const next = await app.relaunch(80);
  expect(next.recorder.machine.getSnapshot()).toMatchObject({
    value: 'interrupted',
    context: { interruptedId: id },
  });
  expect(await goOn(next, id)).toMatchObject({ distanceM: 1200, durationS: 120, pauses: [] });
  expect(next.recorder.machine.getSnapshot().value).toBe('idle');
});

test('the offer outlasts a refused Start, and declining it keeps the journey', async () => {
  const { app, id } = await twentySecondsIn();
  const { recorder, gps, stored } = await app.relaunch();
  gps.access.set('denied');
  await recorder.start({ continueId: id });
  expect(recorder.machine.getSnapshot().value).toBe('interrupted');
  recorder.dismissInterrupted();
  expect(recorder.machine.getSnapshot().value).toBe('idle');
  expect((await stored(id)).journey).toMatchObject({ state: 'interrupted', endedAt: at(20) });
});

test('deleting the interrupted journey withdraws the offer', async () => {
  const { app, id } = await twentySecondsIn();
  const { recorder, logbook, wait } = await app.relaunch();
  await logbook.journeys.remove(id);
  await wait(0);
  expect(recorder.machine.getSnapshot().context.interruptedId).toBeNull();
});

test('splitting the interrupted journey withdraws the offer of its first part', async () => {
  const { app, id } = await twentySecondsIn();
  const { recorder, logbook, wait } = await app.relaunch();
  await logbook.edits.apply({ kind: 'split', id, t: at(10) }, () => undefined);
  await wait(0);
  expect(recorder.machine.getSnapshot().context.interruptedId).toBeNull();
});

test('a journey that is gone is not continued', async () => {
  const { recorder } = await launch();
  expect(await recorder.start({ continueId: 'gone' })).toBe('cannot-continue');
});

test('continuing after Stop makes a pause', async () => {
  const { app, id } = await twentySecondsIn();
  await app.stop();
  await app.wait(80);
  expect(await goOn(app, id)).toMatchObject({ distanceM: 400, durationS: 40 });
});

test.each([80, -3600])('a pause goes on through a kill, with the clock %i s on', async (afterS) => {
  const { app, id } = await twentySecondsIn(drive(0));
  await app.wait(3);
  app.recorder.pause();
  await app.wait(0);
  expect(await goOn(await app.relaunch(afterS), id)).toMatchObject({
    distanceM: 400,
    durationS: 43,
  });
});

test('with the clock set back, no new fix falls into a pause from before the kill', async () => {
  const { app, id } = await twentySecondsIn(drive(0));
  app.recorder.pause();
  await app.wait(60);
  app.recorder.resume();
  await app.wait(0);
  expect(await goOn(await app.relaunch(-3600), id)).toMatchObject({
    distanceM: 400,
    durationS: 40,
  });
});

test('with the clock set back, a saved journey goes on from its end', async () => {
  const { app, id } = await twentySecondsIn(drive(0));
  await app.wait(3);
  await app.stop();
  app.time.stepWallClock(-3_600_000);
  expect(await goOn(app, id)).toMatchObject({ distanceM: 400, durationS: 43 });
});

test('a journey can be continued after a launch on a disk too full to mark it', async () => {
  const { app, id } = await twentySecondsIn();
  await app.database.kill();
  const phone = testPhone(app.folder, at(100));
  phone.disk.space.set('full');
  const next = await launch(phone);
  phone.disk.space.set('roomy');
  expect(next.logbook.interruptedId).toBe(id);
  expect(await goOn(next, id)).toMatchObject({ distanceM: 1200, durationS: 120 });
});
