import { createFeed, type Feed } from '../time/feed';
import { createDrafts, type Drafts } from './drafts';
import { createEdits, type Edits } from './edits';
import { createExportFiles, type ExportFiles } from './export-files';
import { createJourneyChanges, type JourneyChanges } from './journey-changes';
import { createJourneyList, type JourneyList } from './journey-list';
import { createJourneyReader, type JourneyReader } from './journey-reader';
import { createMarkers, type Markers } from './markers';
import { createRecordings, type Recordings } from './open-journey';
import { createPeriodTotals, type PeriodTotals } from './period-totals';
import { recover, tidyUp } from './recovery';
import { loadDevices, type SavedDevices } from './saved-devices';
import { createDatabase, isDamage, type Database } from './sql/database';
import type { DatabaseFile, SqlConnection } from './sql/database-file';
import { prepare } from './sql/prepare';
import type { Store } from './store';
import { loadSettings, type StoredSettings } from './stored-settings';
import { createTurns } from './turns';

/** Everything that is stored. */
export interface Logbook extends Pick<Database, 'giveWay'> {
  journeys: JourneyReader & JourneyList & JourneyChanges;
  recordings: Recordings;
  drafts: Drafts;
  edits: Edits;
  totalsBy: PeriodTotals;
  markers: Markers;
  exportFiles: ExportFiles;
  settings: StoredSettings;
  devices: SavedDevices;
  /** Journeys, markers or export files have changed. The recording's samples do not count. */
  changes: Feed<void>;
  /** The journey that this launch found still recording. */
  interruptedId: string | null;
  /** Whether this launch found the database damaged, set it aside and began a new one. */
  wasSetAside: boolean;
  close: () => Promise<void>;
}

type Surroundings = Pick<Store, 'places' | 'newId' | 'report'>;

async function assemble(connection: SqlConnection, surroundings: Surroundings): Promise<Logbook> {
  await prepare(connection);
  const database = createDatabase(connection);
  const changes = createFeed();
  const store: Store = { ...surroundings, database, inTurn: createTurns(), changed: changes.emit };
  const settings = await loadSettings(database);
  const devices = await loadDevices(database);
  const interruptedId = await recover(store);
  const reader = createJourneyReader(store);
  const drafts = createDrafts(store);
  const tidied = tidyUp(store, reader).catch(store.report);
  return {
    journeys: { ...reader, ...createJourneyList(database), ...createJourneyChanges(store) },
    recordings: createRecordings(store),
    drafts,
    edits: createEdits(store, drafts),
    totalsBy: createPeriodTotals(database),
    markers: createMarkers(store),
    exportFiles: createExportFiles(store),
    settings,
    devices,
    changes,
    interruptedId,
    wasSetAside: false,
    giveWay: database.giveWay,
    close: () => tidied.then(database.close),
  };
}

async function openOnce(file: DatabaseFile, surroundings: Surroundings): Promise<Logbook> {
  const connection = await file.open();
  try {
    return await assemble(connection, surroundings);
  } catch (error) {
    await connection.close().catch(surroundings.report);
    throw error;
  }
}

/** Rejects with a Refusal when the file comes from a newer version of the app. */
export async function openLogbook(
  file: DatabaseFile,
  surroundings: Surroundings,
): Promise<Logbook> {
  try {
    return await openOnce(file, surroundings);
  } catch (error) {
    if (!isDamage(error)) throw error;
    surroundings.report(error);
    await file.setAside(`damaged-${surroundings.newId()}`);
    return { ...(await openOnce(file, surroundings)), wasSetAside: true };
  }
}
