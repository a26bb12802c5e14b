import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { unwatched } from '../../src/time/progress';
import { gpx, trk, trkseg } from '../exchange/import/documents';
import { pickedFile } from '../stand-ins/node-files';
import { addJourney } from '../support/logbook';
import { launch, testPhone } from '../support/running-app';
import { at, leg, PORTVILLE, reading } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';
import { expectPromiseKept, expectSoundFile } from './promise';
import { scaled } from './scale';

/**
 * Does the work on a copy of a folder: killed before its first write, then before its second,
 * and so on until it gets through. Gives what `inspect` makes of each next launch.
 */
async function killAtEveryWrite(original: string, work, inspect) {
  const findings = [];
  for (let writes = 0, finished = false; !finished; writes++) {
    const phone = testPhone();
    cpSync(original, phone.folder, { recursive: true });
    const done = work(phone, () => phone.database.killAfterWrites(writes));
    finished = await Promise.race([done.then(() => true), phone.database.killed]);
    await phone.database.kill();

    const next = await launch(testPhone(phone.folder, phone.time.world.now() + 60_000));
    findings.push(await inspect(next));
    await next.close();
    expectSoundFile(phone.folder);
  }
  return findings;
}

test('a first launch that is killed at any write, in its migration too, is completed by the next', async () => {
  const pointCounts = await killAtEveryWrite(
    scratchFolder(),
    (phone, startCounting) => {
      startCounting();
      return launch(phone);
    },
    async (app) => {
      expect(app.logbook.wasSetAside).toBe(false);
      await app.start();
      await app.wait(1);
      return (await app.stop()).journey.pointCount;
    },
  );
  expect(pointCounts.length).toBeGreaterThan(5);
  expect(new Set(pointCounts)).toEqual(new Set([2]));
});

test('a journey that is killed at any write loses five seconds at most, and can go on', async () => {
  const seconds = scaled({ short: 27, long: 400 });
  let received: number[];

  async function drive(phone, startCounting) {
    const app = await launch(phone);
    const { send } = app.gps;
    received = [];
    app.gps.send = (fix) => {
      if (app.recorder.activity.get() === 'running' && app.database.isAlive()) received.push(fix.t);
      send(fix);
    };
    startCounting();
    await app.start();
    const taps = { 12: app.recorder.mark, 21: app.recorder.pause, 23: app.recorder.resume };
    for (let second = 0; second < seconds && app.database.isAlive(); second++) {
      taps[second]?.();
      await app.wait(1);
    }
    await app.recorder.stop();
  }

  const states = await killAtEveryWrite(scratchFolder(), drive, async (app) => {
    const [listed] = await app.journeys();
    if (!listed) return `not begun, after ${received.length} fixes`;
    const { journey, times } = await app.stored(listed.id);
    expectPromiseKept(times, received);
    expect(journey.endedAt).toBe(times.at(-1) ?? journey.startedAt);
    if (journey.state === 'saved') expect(times).toEqual(received);

    await app.start({ continueId: journey.id });
    await app.wait(2);
    expect((await app.stop()).times.slice(0, -3)).toEqual(times);
    return journey.state;
  });
  expect([...new Set(states)]).toEqual(['not begun, after 0 fixes', 'interrupted', 'saved']);
});

const legS = scaled({ short: 20, long: 3000 });
const trip = (index: number) => leg({ seconds: legS, speedMs: 25, startS: 2 * legS * index });
const edit = (change) => (app) => app.logbook.edits.apply({ id: 'first', ...change }, unwatched);

test.each([
  ['a split', edit({ kind: 'split', t: at(10) })],
  ['a merge', edit({ kind: 'merge', laterId: 'second' })],
  ['a trim', edit({ kind: 'trim', window: { from: at(5), to: at(10) } })],
  ['a delete', (app) => app.logbook.journeys.remove('first')],
  [
    'an import',
    async (app) => app.importer.importFiles([await pickedFile(join(app.folder, 'third.gpx'))]),
  ],
])('%s that is killed at any write happens whole or not at all', async (_, change) => {
  const original = await launch();
  for (const [index, id] of ['first', 'second'].entries()) {
    const readings = [reading('hr', 2 * legS * index + 15, 120)];
    const markers = [{ t: readings[0]!.t, ...PORTVILLE, name: id }];
    await addJourney(original.logbook, { id, points: trip(index), readings, markers });
    await original.exporter.exportJourney(id, { format: 'gpx' });
  }
  await original.close();
  writeFileSync(join(original.folder, 'third.gpx'), gpx(trk(trkseg(trip(2)))));

  const contents = await killAtEveryWrite(
    original.folder,
    async (phone, startCounting) => {
      const app = await launch(phone);
      startCounting();
      await change(app);
    },
    async (app) => {
      const described = (await app.journeys()).map(async ({ id }) => {
        const all = [await app.stored(id), await app.logbook.exportFiles.of(id)];
        return JSON.stringify(all).replaceAll(id, '');
      });
      return (await Promise.all(described)).join();
    },
  );
  expect(contents.length).toBeGreaterThan(4);
  expect([...new Set(contents)]).toEqual([contents[0], contents.at(-1)]);
});
