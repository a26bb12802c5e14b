import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createApp, type App } from '../../src/app';
import type { Fix } from '../../src/journey/point';
import { pour } from '../../src/journey/page';
import { createStatistics } from '../../src/journey/statistics';
import type { Plan } from '../../src/recording/set-off';
import { fixedPlaces } from '../stand-ins/fixed-places';
import { nodeHost } from '../stand-ins/node-host';
import { playbackOf } from '../stand-ins/playback';
import { createSimulation } from '../stand-ins/simulation';
import { readAll } from './logbook';
import { mortalDatabase } from './mortal-database';
import { T0 } from './samples';
import { scratchFolder } from './scratch-folder';

/** A simulated phone that keeps everything in `folder`. Its platform can be changed until launch. */
export function testPhone(folder = scratchFolder(), startAt = T0) {
  const host = nodeHost(startAt, folder, join(folder, 'logbook.db'));
  const database = mortalDatabase(host.database);
  onTestFinished(database.kill);
  return { ...createSimulation({ ...host, database, places: fixedPlaces }), folder, database };
}

/** A journey with its samples, checked: each point once and in order, and totals to match. */
async function storedJourney({ logbook }: App, id: string) {
  const stored = await logbook.journeys.withTrack(id, async ({ journey, markers, pages }) => ({
    ...(await readAll(pages())),
    journey,
    markers,
  }));
  const times = stored.points.map(({ t }) => t);
  expect(times.filter((t, index) => t <= times[index - 1]!)).toEqual([]);
  const statistics = createStatistics(stored.journey.pauses);
  pour(stored, statistics);
  expect(stored.journey).toMatchObject(statistics.finish());
  return { ...stored, times, seconds: times.map((t) => (t - stored.journey.startedAt) / 1000) };
}

/** The real app on that phone. Unless told otherwise, a journey follows a made-up route. */
export async function launch(phone = testPhone()) {
  const app = await createApp(phone.platform);
  const { logbook, recorder } = app;
  const wait = (seconds: number) => phone.pass(seconds * 1000);
  const stored = (id: string) => storedJourney(app, id);

  return {
    ...app,
    ...phone,
    ...phone.bluetooth.peripherals,
    wait,
    stored,
    journeys: async () => (await logbook.journeys.list({ limit: 999 })).map((row) => row.journey),
    /** From the next Start, the phone's GPS gives these fixes and no others. */
    follow: (fixes: Fix[]) =>
      phone.traveller.playback.set(playbackOf(fixes.map((fix) => ({ fix, hr: null })))),
    async pair(...names: (keyof typeof phone.bluetooth.peripherals)[]) {
      for (const name of names)
        await logbook.devices.save(phone.bluetooth.peripherals[name].asSaved());
      await wait(5);
    },
    /** Gives the journey's id. */
    async start(plan: Plan = { mode: 'car' }) {
      expect(await recorder.start(plan)).toBeNull();
      return recorder.machine.getSnapshot().context.underway!.journeyId;
    },
    stop: async () => stored((await recorder.stop())!.id),
    /** Kills the app, and launches it again when the phone's clock is so many seconds on. */
    async relaunch(afterS = 0) {
      await phone.database.kill();
      return launch(testPhone(phone.folder, phone.time.world.now() + afterS * 1000));
    },
  };
}

/** The whole numbers from one to another, with both. */
export const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
