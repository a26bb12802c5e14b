import { wrapDegrees, type Position } from '../journey/geodesy';
import { townOf } from '../journey/name';
import type { PlaceNamer } from '../journey/place-namer';
import type { Report } from '../time/report';
import { landmarksIn, type Bounds } from './landmarks';
import { nearestWithin } from './nearest';
import { nameAt, readPlaceTable, type PlaceTable } from './place-table';

export interface Place extends Position {
  /** Without region and country. */
  name: string;
}

export interface Gazetteer extends PlaceNamer {
  /** A few well-spread places in the bounds, or the nearest when there is none. Never rejects. */
  placesIn: (bounds: Bounds) => Promise<Place[]>;
}

export const NAMING_RADIUS_M = 25_000;

/** Loads on first use. While loading fails it knows no place, and tries again at each use. */
export function createGazetteer(load: () => Promise<Uint8Array>, report: Report): Gazetteer {
  let loading: Promise<PlaceTable> | null = null;

  async function open(): Promise<PlaceTable | null> {
    try {
      return await (loading ??= load().then(readPlaceTable));
    } catch (error) {
      loading = null;
      report(error);
      return null;
    }
  }

  return {
    async nameFor(lat, lon) {
      const table = await open();
      if (!table) return null;
      const match = nearestWithin(table, { lat, lon }, NAMING_RADIUS_M);
      return match && nameAt(table, match.place);
    },
    async placesIn(bounds) {
      const table = await open();
      if (!table) return [];
      return landmarksIn(table, bounds).map(({ place, lat, lon }) => ({
        name: townOf(nameAt(table, place)),
        lat,
        lon: wrapDegrees(lon),
      }));
    },
  };
}
