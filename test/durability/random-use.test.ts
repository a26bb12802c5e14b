import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { launch } from '../support/running-app';
import { createModel, expectAgreement } from './model';
import { scaled } from './scale';

/** Gives the number of subscriptions to these feeds that are made from now on and still open. */
function countSubscriptions(feeds) {
  const open = new Set();
  for (const feed of feeds) {
    const { subscribe } = feed;
    feed.subscribe = (listener) => {
      const cancel = subscribe(listener);
      open.add(cancel);
      return () => open.delete(cancel) && cancel();
    };
  }
  return () => open.size;
}

async function withAccessories(app) {
  app.receiver.rateHz.set(1);
  await app.pair('receiver', 'strap');
  const { receiver, measurements } = app.accessories;
  const feeds = [receiver.link, receiver.fixes, measurements, app.handset.inFront];
  return { ...app, newSubscriptions: countSubscriptions(feeds) };
}

const always = () => true;
const recording = (model) => model.current !== null;
const canStart = (model) => !recording(model) && model.inFront;
const hasJourneys = (model) => model.journeys.size > 0;
const pickId = ({ journeys }, choice: number) => [...journeys.keys()][choice % journeys.size];

async function setOff(model, app, plan) {
  if (model.diskFull) expect(await app.recorder.start(plan)).toBe('storage-failed');
  else model.begin(await app.start(plan), app.time.world.now());
}

function setDiskFull(model, app, full: boolean) {
  model.diskFull = full;
  app.disk.space.set(full ? 'full' : 'roomy');
}

/** For each: when it can happen, and what it does to the model and to the real app. */
const ACTIONS = {
  start: [canStart, (model, { app }) => setOff(model, app, { mode: 'car' })],
  continue: [
    (model) => canStart(model) && hasJourneys(model),
    (model, { app }, choice) => setOff(model, app, { continueId: pickId(model, choice) }),
  ],
  'pause or resume': [
    recording,
    (model, { app }) => app.recorder[(model.paused = !model.paused) ? 'pause' : 'resume'](),
  ],
  stop: [
    recording,
    async (model, { app }) => {
      const stopped = app.recorder.stop();
      await app.wait(0);
      if (model.diskFull) {
        expect(app.recorder.alerts.get().cannotSave).toBe(true);
        setDiskFull(model, app, false);
        await app.wait(5);
      }
      await stopped;
      model.end('saved');
    },
  ],
  kill: [
    always,
    async (model, real) => {
      real.app = await withAccessories(await real.app.relaunch());
      Object.assign(model, { inFront: true, diskFull: false }).end('interrupted');
    },
  ],
  'leave or return': [
    always,
    (model, { app }) => app.handset.inFront.set((model.inFront = !model.inFront)),
  ],
  'lose or regain the link': [
    always,
    (_, { app }) => app.receiver.power.set(!app.receiver.power.get()),
  ],
  'fill or free the disk': [always, (model, { app }) => setDiskFull(model, app, !model.diskFull)],
  delete: [
    hasJourneys,
    async (model, { app }, choice) => {
      const id = pickId(model, choice);
      const removed = app.logbook.journeys.remove(id);
      if (model.journeys.get(id) === model.current)
        await expect(removed).rejects.toThrow('Stop it first');
      else await removed.then(() => model.journeys.delete(id));
    },
  ],
  export: [
    hasJourneys,
    async (model, { app }, choice) => {
      const id = pickId(model, choice);
      const exported = app.exporter.exportJourney(id, { format: 'json' });
      if (model.diskFull) return expect(exported).rejects.toThrow('free some space');
      const { points } = JSON.parse(readFileSync(join(app.folder, (await exported).path), 'utf8'));
      expect(points.map(({ t }) => t)).toEqual((await app.stored(id)).times);
    },
  ],
};

const commands = Object.entries(ACTIONS).map(([name, [check, act]]) =>
  fc.record({ choice: fc.nat(5), thenS: fc.nat(12) }).map(({ choice, thenS }) => ({
    check,
    async run(model, real) {
      await act(model, real, choice);
      for (let second = 0; second < thenS; second++) {
        await real.app.wait(1);
        model.reach(real.app.time.world.now());
      }
      await expectAgreement(model, real.app);
    },
    toString: () => `${name} (${choice}), then ${thenS} s`,
  })),
);

test('no sequence of taps and mishaps loses or doubles a point, or leaves anything running', async () => {
  const sequences = fc.commands(commands, { maxCommands: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const real = { app: await withAccessories(await launch()) };
      await fc
        .asyncModelRun(() => ({ model: createModel(), real }), sequence)
        .finally(() => real.app.database.kill());
    }),
    { numRuns: scaled({ short: 5, long: 200 }) },
  );
});
