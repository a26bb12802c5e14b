import { expect, test } from 'vitest';
import { sentence, sentencesAt } from '../stand-ins/bluetooth/nmea-text';
import { launch, range, testPhone } from '../support/running-app';
import { leg } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';
import { startWithQuietReceiver } from './quiet-receiver';

const HOUR_MS = 3_600_000;
const fixes = leg({ seconds: 60, speedMs: 25 });

/** A minute's drive, in which the wall clock steps before second 30 and each stamp is this far off. */
async function driveWith(stepMs: number, stampOffMs: (second: number) => number) {
  const app = await launch();
  app.follow([]);
  await app.start();
  for (const [second, fix] of fixes.entries()) {
    await app.wait(Math.min(second, 1));
    if (second === 30) app.time.stepWallClock(stepMs);
    app.gps.send({ ...fix, t: fix.t + stampOffMs(second) });
  }
  expect(app.recorder.figures.get()).toMatchObject({ signal: 'found', speedMs: 25 });
  return app.stop();
}

test.each([
  ['the clock and the stamps go back an hour', -HOUR_MS, (second) => (second < 30 ? 0 : -HOUR_MS)],
  ['the clock goes back an hour and the stamps do not', -HOUR_MS, () => 0],
  ['the clock and the stamps go back 3 s', -3000, (second) => (second < 30 ? 0 : -3000)],
  ['the clock is an hour behind the stamps', 0, () => HOUR_MS],
  ['one stamp is 20 s in the future', 0, (second) => (second === 30 ? 20_000 : 0)],
])(
  'when %s, every fix is kept in order and the duration is true',
  async (_, stepMs, stampOffMs) => {
    const { journey, points } = await driveWith(stepMs, stampOffMs);
    expect(points).toEqual(fixes);
    expect(journey.durationS).toBe(60);
  },
);

test.each([10_000, HOUR_MS])(
  'a phone whose clock is %i ms ahead of its GPS records',
  async (ms) => {
    expect((await driveWith(0, () => -ms)).points).toEqual(fixes.slice(2));
  },
);

test.each([
  ['follow it', (second) => (second < 30 ? 0 : HOUR_MS), 30],
  ['do not', () => 0, 32],
])('a step forward is a gap when the stamps %s', async (_, stampOffMs, gapS) => {
  const { seconds } = await driveWith(HOUR_MS, stampOffMs);
  expect(seconds).toEqual([...range(0, gapS - 1), ...range(3600 + gapS, 3660)]);
});

test('the hour in which summer time ends lasts an hour, and keeps the offset of its start', async () => {
  const phone = testPhone(scratchFolder(), Date.parse('2026-10-25T00:30Z'));
  phone.time.phone.utcOffsetMin = (t) => (t < Date.parse('2026-10-25T01:00Z') ? 120 : 60);
  const app = await launch(phone);
  await app.start();
  await app.wait(10);
  app.time.leap(HOUR_MS - 20_000);
  await app.wait(10);
  expect((await app.stop()).journey).toMatchObject({ durationS: 3600, utcOffsetMin: 120 });
});

const rmc = (time: string, date: string) =>
  sentence(`GPRMC,${time},A,4807.038,N,01131.000,E,5.0,90.0,${date},,,A`);

test("a receiver's wrong date is replaced by the phone's", async () => {
  const app = await startWithQuietReceiver(Date.parse('2027-01-08T11:59:59Z'));
  await app.wait(2);
  app.receiver.send(rmc('120000.00', '250507'));
  expect((await app.stop()).times).toEqual([Date.parse('2027-01-08T12:00Z')]);
});

test("a receiver's fixes on either side of midnight are a second apart", async () => {
  const app = await startWithQuietReceiver(Date.parse('2027-01-08T23:59:59Z'));
  app.receiver.send(rmc('235959', '080127'));
  await app.wait(1);
  app.receiver.send(sentence('GPGGA,000000,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,'));
  app.receiver.send(rmc('000000', '090127'));
  expect((await app.stop()).seconds).toEqual([0, 1]);
});

test.each([
  ['are held up for 20 s and come in a rush', (s) => (s > 20 && s < 40 ? 40 : s), () => 0],
  ['are three hours off', (s) => s, () => 3 * HOUR_MS],
  ['step back by 18 s', (s) => s, (s) => (s < 30 ? 0 : -18_000)],
  ['step forward by 18 s', (s) => s, (s) => (s < 30 ? 0 : 18_000)],
])("a receiver's fixes that %s get their true times", async (_, arrivalS, offMs) => {
  const app = await startWithQuietReceiver();
  for (const [second, fix] of fixes.entries()) {
    await app.wait(arrivalS(second) - arrivalS(Math.max(0, second - 1)));
    app.receiver.send(sentencesAt(fix.t + offMs(second), fix));
  }
  expect((await app.stop()).points).toMatchObject(fixes.map(({ t, lat }) => ({ t, lat })));
});

test("a receiver's first fixes keep their times when the next is a minute in coming", async () => {
  const app = await startWithQuietReceiver();
  for (const fix of fixes.slice(0, 4)) {
    app.receiver.send(sentencesAt(app.time.world.now(), fix));
    await app.wait(60);
  }
  expect((await app.stop()).seconds).toEqual([0, 60, 120, 180]);
});
