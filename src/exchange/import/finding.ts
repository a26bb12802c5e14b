import type { JourneyHeader, Marker, Mode } from '../../journey/journey';
import type { Fix, Source } from '../../journey/point';
import type { SensorReading } from '../../journey/reading';

/** What a file says about a track, apart from its samples. */
export interface TrackLabel {
  name: string | null;
  mode: Mode | null;
  utcOffsetMin: number | null;
  /** What only our own JSON knows, and for any other file is worked out. */
  exact?: { header: Partial<JourneyHeader>; markers: Marker[] };
}

/** What a file holds, in its own order and unchecked. A missing time or position is NaN. */
export type Finding =
  | { is: 'point'; fix: Fix; hr: number | null; source?: Source }
  | { is: 'reading'; reading: SensorReading }
  | { is: 'segment-end' }
  | { is: 'track-end'; label: TrackLabel }
  | { is: 'waypoint'; waypoint: Marker }
  | { is: 'untimed-route' };

/** Reads one format, in blocks that may be split anywhere. It throws a FileProblem. */
export interface FormatParser {
  /** Gives what this block completed. */
  write: (text: string) => Iterable<Finding>;
  end: () => Iterable<Finding>;
}

/** The device of a reading from a file that names none. */
export const UNKNOWN_DEVICE = 'imported';
