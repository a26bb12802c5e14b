import type { JourneyHeader, Mode } from '../journey/journey';
import { withPlaces } from '../journey/place-namer';
import { reassignExports } from './export-files';
import { forgetMarks } from './identity';
import { deleteTrack, putHeader, requireEnded, type Entry } from './journey-rows';
import type { Store } from './store';

/** Each is refused for the journey being recorded, and waits for an export of it to end. */
export interface JourneyChanges {
  /** A blank name brings back the one made from the places. */
  rename: (id: string, name: string) => Promise<void>;
  setMode: (id: string, mode: Mode) => Promise<void>;
  /** Looks up the place names that are still null. */
  retryPlaces: (id: string) => Promise<void>;
  /** Its export files stay, as orphans. */
  remove: (id: string) => Promise<void>;
}

export function createJourneyChanges(store: Store): JourneyChanges {
  const { database, places, inTurn, changed } = store;

  const revise = (
    id: string,
    revised: (entry: Entry) => JourneyHeader | Promise<JourneyHeader>,
  ): Promise<void> =>
    inTurn([id], async () => {
      const entry = await requireEnded(database, id);
      const header = await revised(entry);
      if (JSON.stringify(header) === JSON.stringify(entry.header)) return;
      await database.write([putHeader(entry.key, header)]);
      changed();
    });

  return {
    rename: (id, name) =>
      revise(id, ({ header }) => ({ ...header, givenName: name.trim() || null })),
    setMode: (id, mode) => revise(id, ({ header }) => ({ ...header, mode })),
    retryPlaces: (id) => revise(id, ({ header, journey }) => withPlaces(header, journey, places)),
    remove: (id) =>
      inTurn([id], async () => {
        const { key } = await requireEnded(database, id);
        await database.write([reassignExports(id, null), forgetMarks(id), deleteTrack(key)]);
        changed();
        await database.purgeLog().catch(store.report);
      }),
  };
}
