import { expect, test } from 'vitest';
import { READING_KINDS } from '../../src/journey/reading';
import { launch } from '../support/running-app';
import { heapMb } from './heap';
import { scaled } from './scale';

const { laps, lapS } = scaled({ short: { laps: 3, lapS: 60 }, long: { laps: 24, lapS: 3600 } });

test(`the heap stays flat through ${(laps * lapS) / 60} minutes with every sensor and a 25 Hz receiver`, async () => {
  const app = await launch();
  app.receiver.rateHz.set(25);
  await app.pair('receiver', 'strap', 'cuff', 'thermometer', 'oximeter');
  await app.pair('berryMonitor', 'berryBci', 'berryOximeter');
  await app.start();
  const heapsMb = [];
  for (let lap = 0; lap < laps; lap++) {
    await app.wait(lapS);
    heapsMb.push(heapMb());
  }
  const { distanceM } = app.recorder.figures.get();

  expect(Math.max(...heapsMb) - heapsMb[0]!).toBeLessThan(1);
  expect(await app.recorder.stop()).toMatchObject({
    pointCount: 25 * laps * lapS,
    durationS: laps * lapS,
    distanceM: expect.closeTo(distanceM, -2),
    source: 'external',
    kinds: READING_KINDS,
  });
  expect(app.diagnostics.logText()).not.toContain('Error');
});
