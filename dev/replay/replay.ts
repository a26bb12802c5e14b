import { access, readFile } from 'node:fs/promises';
import { createApp, type App } from '../../src/app';
import { describeProblem } from '../../src/exchange/import/problem';
import { journeyRecord } from '../../src/exchange/journey-record';
import { EXPORT_FORMATS } from '../../src/journey/export-file';
import type { Journey } from '../../src/journey/journey';
import { createFeed } from '../../src/time/feed';
import { pickedFile } from '../../test/stand-ins/node-files';
import { nodeHost } from '../../test/stand-ins/node-host';
import { readPlayback } from '../../test/stand-ins/playback';
import { createSimulation, type Simulation } from '../../test/stand-ins/simulation';
import type { Options } from './options';
import { PAIRING_MS, recordPlayback } from './record-playback';

const NO_ACCELEROMETER = { ...createFeed<never>(), isAvailable: () => Promise.resolve(false) };

type Gather = (app: App, simulation: Simulation) => Promise<Journey[]>;

/** Each launches the app once, and prints the journeys that come of it. */
interface Replay {
  record: (file: string) => Promise<void>;
  import: (file: string) => Promise<void>;
  list: (database: string) => Promise<void>;
}

export function createReplay({ mode, name, out, db }: Options, documents: string): Replay {
  async function launch(startAt: number, gather: Gather): Promise<void> {
    const simulation = createSimulation(nodeHost(startAt, documents, db));
    const app = await createApp({ ...simulation.platform, accelerometer: NO_ACCELEROMETER });
    try {
      if (app.logbook.wasSetAside)
        console.error('The database was damaged, and has been set aside for a new one.');
      for (const { id } of await gather(app, simulation)) {
        for (const format of out ? EXPORT_FORMATS : [])
          await app.exporter.exportJourney(id, { format });
        console.log(JSON.stringify(journeyRecord((await app.logbook.journeys.get(id))!)));
      }
    } finally {
      await app.close();
    }
  }

  async function label({ logbook }: App, journeys: Journey[]): Promise<Journey[]> {
    for (const { id } of journeys) {
      if (mode) await logbook.journeys.setMode(id, mode);
      if (name !== undefined) await logbook.journeys.rename(id, name);
    }
    return journeys;
  }

  return {
    async record(file) {
      const playback = await readPlayback(file, await readFile(file));
      await launch(playback.startAt - PAIRING_MS, async (app, simulation) =>
        label(app, [await recordPlayback(app, simulation, playback, mode ?? 'car')]),
      );
    },
    import: (file) =>
      launch(Date.now(), async (app) => {
        const [outcome] = await app.importer.importFiles([await pickedFile(file)]);
        if (outcome?.problem) throw new Error(describeProblem(outcome.problem));
        if (outcome?.skippedPoints) console.error(`Points skipped: ${outcome.skippedPoints}.`);
        return label(app, outcome?.added ?? []);
      }),
    async list(database) {
      await access(database);
      await launch(Date.now(), async ({ logbook }) => {
        const newestFirst = await logbook.journeys.list({ limit: Number.MAX_SAFE_INTEGER });
        return newestFirst.map(({ journey }) => journey).reverse();
      });
    },
  };
}
