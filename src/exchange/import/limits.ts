/** What one file may hold. Each is well above a week at 1 Hz with every sensor. */
export const LIMITS = {
  /** Also once unzipped. */
  bytes: 1e9,
  /** Unzipped over zipped size. Tracks reach about 30. */
  zipRatio: 200,
  depth: 64,
  /** Of one value or line, which a parser has to hold whole. */
  valueChars: 32e6,
  tracks: 5000,
  segments: 100_000,
  waypoints: 10_000,
  /** Of one gx:Track, which lists all its times before its first position. */
  kmlTrackPoints: 2_000_000,
};
