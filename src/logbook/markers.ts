import type { Marker } from '../journey/journey';
import type { Span } from '../journey/span';
import { requireEntry, windowOf } from './journey-rows';
import type { Database, Statement } from './sql/database';
import type { Store } from './store';

export interface Markers {
  /** In time order, and within the trim. */
  of: (journeyId: string) => Promise<Marker[]>;
  rename: (journeyId: string, marker: Marker, name: string | null) => Promise<void>;
  remove: (journeyId: string, marker: Marker) => Promise<void>;
}

export function readMarkers(database: Database, track: number, window: Span): Promise<Marker[]> {
  return database.read<Marker>(
    'SELECT t, lat, lon, name FROM marker WHERE track = ? AND t BETWEEN ? AND ? ORDER BY t, lat, lon',
    ...[track, window.from, window.to],
  );
}

export function putMarker(track: number, { t, lat, lon, name }: Marker): Statement {
  return [
    'INSERT OR REPLACE INTO marker (track, t, lat, lon, name) VALUES (?, ?, ?, ?, ?)',
    ...[track, t, lat, lon, name],
  ];
}

export function createMarkers({ database, inTurn, changed }: Store): Markers {
  const change = (journeyId: string, statement: (track: number) => Statement): Promise<void> =>
    inTurn([journeyId], async () => {
      const { key } = await requireEntry(database, journeyId);
      await database.write([statement(key)]);
      changed();
    });

  return {
    async of(journeyId) {
      const { key, header } = await requireEntry(database, journeyId);
      return readMarkers(database, key, windowOf(header));
    },
    rename: (journeyId, marker, name) =>
      change(journeyId, (track) => putMarker(track, { ...marker, name })),
    remove: (journeyId, { t, lat, lon }) =>
      change(journeyId, (track) => [
        'DELETE FROM marker WHERE track = ? AND t = ? AND lat = ? AND lon = ?',
        ...[track, t, lat, lon],
      ]),
  };
}
