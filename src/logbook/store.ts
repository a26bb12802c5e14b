import type { PlaceNamer } from '../journey/place-namer';
import type { Report } from '../time/report';
import type { Database } from './sql/database';
import type { InTurn } from './turns';

/** What the parts of the logbook share. */
export interface Store {
  database: Database;
  places: PlaceNamer;
  newId: () => string;
  inTurn: InTurn;
  /** Tells the screens that journeys, markers or export files have changed. */
  changed: () => void;
  /** For a failure that the user need not hear of, as nothing is lost by it. */
  report: Report;
}
