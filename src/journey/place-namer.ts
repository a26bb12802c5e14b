import type { Position } from './geodesy';
import type { JourneyHeader, Totals } from './journey';

export interface PlaceNamer {
  /** The nearest populated place within 25 km, as "Name, Region, Country". Never rejects. */
  nameFor: (lat: number, lon: number) => Promise<string | null>;
}

/** The header with the place names that it lacked, as far as there are any. */
export async function withPlaces(
  header: JourneyHeader,
  { start, end }: Totals,
  places: PlaceNamer,
): Promise<JourneyHeader> {
  const nameAt = async (at: Position | null): Promise<string | null> =>
    at && places.nameFor(at.lat, at.lon);
  return {
    ...header,
    startPlace: header.startPlace ?? (await nameAt(start)),
    endPlace: header.endPlace ?? (await nameAt(end)),
  };
}
