export interface PlaceNamer {
  /** The nearest populated place within 25 km, as "Name, Region, Country". */
  nameFor: (lat: number, lon: number) => Promise<string | null>;
}
