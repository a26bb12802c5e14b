import type { Journey, Marker } from './journey';
import type { TrackPoint } from './point';
import type { SensorReading } from './reading';

/** Some of a journey's samples. When read, both lists are in time order, after all earlier pages. */
export interface Page {
  points: TrackPoint[];
  readings: SensorReading[];
}

/** A journey with all that belongs to it, a page at a time: no track is ever whole in memory. */
export interface Track {
  journey: Journey;
  markers: Marker[];
  /** Each call reads from the beginning. */
  pages: () => AsyncIterable<Page>;
}

/** The time of a page's last sample; -Infinity for an empty page. */
export function lastTimeOf({ points, readings }: Page): number {
  const lastPointT = points[points.length - 1]?.t ?? -Infinity;
  return Math.max(lastPointT, readings[readings.length - 1]?.t ?? -Infinity);
}
