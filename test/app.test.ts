import { expect, test } from 'vitest';
import { launch } from './support/running-app';

test('the screen stays awake from Start to Stop, and otherwise as the setting says', async () => {
  const app = await launch();
  const awake = () => app.handset.signs.get().awake;
  expect(awake()).toBe(false);
  await app.start();
  app.recorder.pause();
  await app.logbook.settings.update({ theme: 'night' });
  expect(awake()).toBe(true);
  await app.stop();
  expect(awake()).toBe(false);
  await app.logbook.settings.update({ keepAwake: true });
  expect(awake()).toBe(true);
});

test('the background warning shows only while a recording is out of sight', async () => {
  const app = await launch();
  function warnsWhen(inFront: boolean) {
    app.handset.inFront.set(inFront);
    return app.handset.signs.get().warningShown;
  }
  expect([false, true].map(warnsWhen)).toEqual([false, false]);
  await app.start();
  expect([false, true, false].map(warnsWhen)).toEqual([true, false, true]);
  await app.stop();
  expect([false, true, false].map(warnsWhen)).toEqual([false, false, false]);
});

test('a low disk and a low battery warn, and do not keep a journey from starting', async () => {
  const app = await launch();
  const unsubscribe = app.supplies.subscribe(() => undefined);
  await app.wait(5);
  expect(app.supplies.get()).toEqual({ lowDisk: false, lowBattery: false });
  app.disk.space.set('low');
  app.handset.charge.set({ level: 0.15, charging: false });
  await app.start();
  await app.wait(5);
  expect(app.supplies.get()).toEqual({ lowDisk: true, lowBattery: true });
  app.handset.charge.set({ level: 0.15, charging: true });
  await app.wait(5);
  expect(app.supplies.get().lowBattery).toBe(false);
  await app.stop();
  unsubscribe();
  expect(app.time.timerCount()).toBe(0);
});

/** Does each of the things that monitoring hears of. */
async function useOnce(app) {
  await app.logbook.settings.update({ safetyAccepted: true });
  const id = await app.start();
  await app.wait(10);
  const { journey } = await app.stop();
  const file = await app.exporter.exportJourney(id, { format: 'gpx' });
  app.accessories.scan();
  await app.wait(2);
  app.strap.power.set(false);
  app.accessories.connect(app.strap.id);
  await app.wait(10);
  return { journey, file };
}

test('monitoring gets its four events, and nothing else', async () => {
  const app = await launch();
  await useOnce(app);
  expect(app.monitor.calls).toEqual([
    'start',
    { name: 'recording_started' },
    { name: 'recording_stopped', durationS: 10, points: 11 },
    { name: 'export_done', format: 'gpx' },
    { name: 'ble_connect_failed', type: 'hr' },
  ]);
});

test.each([
  [
    'throws',
    () => {
      throw new Error('No native module');
    },
  ],
  ['rejects', () => Promise.reject(new Error('Unreachable'))],
  ['never answers', () => new Promise(() => undefined)],
])('a monitor that %s changes nothing', async (_, fail) => {
  const app = await launch();
  Object.assign(app.monitor, { event: fail, error: fail });
  expect(await useOnce(app)).toMatchObject({
    journey: { state: 'saved', pointCount: 11 },
    file: { format: 'gpx' },
  });
});
