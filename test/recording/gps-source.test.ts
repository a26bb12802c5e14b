import { expect, test } from 'vitest';
import { sentencesAt } from '../stand-ins/bluetooth/nmea-text';
import { launch, range } from '../support/running-app';
import { leg, T0 } from '../support/samples';
import { startWithQuietReceiver } from './quiet-receiver';

const fixes = leg({ seconds: 120, speedMs: 25 });

/** The stored track as runs of one source, such as `external 0–10`. */
function runsOf({ points, seconds }) {
  const starts = range(0, points.length - 1).filter(
    (i) => points[i].source !== points[i - 1]?.source,
  );
  return starts.map(
    (from, run) =>
      `${points[from].source} ${seconds[from]}–${seconds.at((starts[run + 1] ?? 0) - 1)}`,
  );
}

/** The receiver sends the fixes of these seconds, each when it is due or `lateS` after. */
async function receive(app, seconds: number[], { lateS = 0, ...fields } = {}) {
  for (const fix of seconds.map((second) => fixes[second]!)) {
    await app.pass(fix.t + lateS * 1000 - app.time.world.now());
    app.receiver.send(sentencesAt(fix.t, { ...fix, ...fields }));
  }
}

const fallback = (app) => app.recorder.alerts.get().fallback;

test('a lost link falls back at once, and the receiver takes over again by itself', async () => {
  const app = await launch();
  await app.pair('receiver');
  await app.start();
  await app.wait(10);
  expect(app.recorder.figures.get().satellites).toBeGreaterThan(4);
  app.receiver.power.set(false);
  expect(fallback(app)).toBe(true);
  await app.wait(5);
  expect(app.recorder.figures.get()).toMatchObject({ signal: 'found', satellites: null });
  app.receiver.power.set(true);
  await app.wait(45);
  expect(fallback(app)).toBe(false);

  const stored = await app.stop();
  expect(runsOf(stored).join()).toMatch(/^external 0.25–10,internal 11–(\d+),external \1.\d+–60$/);
  expect(stored.journey.source).toBe('external');
});

test("a silent receiver falls back after 10 s, and the phone's fixes from then are stored at once", async () => {
  const app = await startWithQuietReceiver(T0, fixes);
  await receive(app, range(0, 11));
  await app.wait(9.9);
  expect(fallback(app)).toBe(false);
  await app.wait(0.1);
  expect(fallback(app)).toBe(true);
  expect(runsOf(await (await app.relaunch()).stored(app.id))).toEqual([
    'external 0–11',
    'internal 12–21',
  ]);
});

test('while the phone has fixes, the receiver returns only with its third good one running', async () => {
  const app = await startWithQuietReceiver(T0, fixes);
  await receive(app, [0, 1, 20, 21, 30, 31]);
  expect(fallback(app)).toBe(true);
  await receive(app, range(40, 50));
  expect(runsOf(await app.stop())).toEqual(['external 0–1', 'internal 2–42', 'external 43–50']);
});

test('while the phone has none, the receiver returns at once', async () => {
  const app = await startWithQuietReceiver();
  await receive(app, [0, 1, 20, 40, 41]);
  expect((await app.stop()).seconds).toEqual([0, 1, 20, 40, 41]);
});

test("a receiver that lags does not write between the phone's stored fixes", async () => {
  const app = await startWithQuietReceiver(T0, fixes);
  await app.wait(20);
  for (const fix of fixes.slice(17, 30)) {
    app.receiver.send(sentencesAt(fix.t + 500, fix));
    await app.wait(1);
  }
  expect(runsOf(await app.stop()).slice(0, 2)).toEqual(['internal 0–22', 'external 22.5–29.5']);
});

test("phone fixes that come a minute late fill the receiver's silence, and no more", async () => {
  const app = await startWithQuietReceiver();
  app.handset.inFront.set(false);
  await receive(app, [...range(0, 10), ...range(40, 60)]);
  fixes.slice(0, 61).forEach(app.gps.send);
  expect(runsOf(await app.stop())).toEqual(['external 0–10', 'internal 11–39', 'external 40–60']);
});

test("Stop keeps the phone's fixes from a silence too short for a fallback", async () => {
  const app = await startWithQuietReceiver(T0, fixes);
  await receive(app, range(0, 10));
  await app.wait(8);
  expect(runsOf(await app.stop())).toEqual(['external 0–10', 'internal 11–18']);
});

test('two sources that disagree on the altitude make no climb', async () => {
  const app = await startWithQuietReceiver(T0, fixes);
  await receive(app, range(0, 30), { altM: 485 });
  await app.wait(90);
  const { journey, points } = await app.stop();
  expect([points[0]?.altM, points.at(-1)?.altM, journey.elevGainM]).toEqual([485, 500, 0]);
});

test('a new receiver becomes the preferred source, and a forgotten one stops being so', async () => {
  const app = await launch();
  const preferred = () => app.logbook.settings.get().gpsSource;
  await app.pair('strap');
  expect(preferred()).toBe('internal');
  await app.pair('receiver');
  expect(preferred()).toBe(app.receiver.id);
  await app.start();
  await app.wait(5);
  await app.accessories.forget(app.receiver.id);
  await app.wait(15);
  expect([preferred(), fallback(app)]).toEqual(['internal', false]);
  expect(runsOf(await app.stop())).toEqual(['external 0.25–5', 'internal 6–20']);
});

test("a connected receiver is not stored while the phone's GPS is preferred", async () => {
  const app = await launch();
  await app.pair('receiver');
  await app.logbook.settings.update({ gpsSource: 'internal' });
  await app.pair('receiver', 'strap');
  await app.start();
  await app.wait(15);
  expect(fallback(app)).toBe(false);
  expect(runsOf(await app.stop())).toEqual(['internal 0–15']);
});
