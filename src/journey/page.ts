import type { TrackPoint } from './point';
import type { SensorReading } from './reading';
import { fractionOf, within, type Span } from './span';

/** Some of a journey's samples. When read, both lists are in time order, after all earlier pages. */
export interface Page {
  points: TrackPoint[];
  readings: SensorReading[];
}

export function emptyPage(): Page {
  return { points: [], readings: [] };
}

export function sampleCount({ points, readings }: Page): number {
  return points.length + readings.length;
}

/** Infinity for an empty page. */
export function firstTimeOf({ points, readings }: Page): number {
  return Math.min(points[0]?.t ?? Infinity, readings[0]?.t ?? Infinity);
}

/** -Infinity for an empty page. */
export function lastTimeOf({ points, readings }: Page): number {
  const lastPointT = points[points.length - 1]?.t ?? -Infinity;
  return Math.max(lastPointT, readings[readings.length - 1]?.t ?? -Infinity);
}

export function pageWithin(page: Page, window: Span): Page {
  if (firstTimeOf(page) >= window.from && lastTimeOf(page) <= window.to) return page;
  return { points: within(page.points, window), readings: within(page.readings, window) };
}

/** The same pages, with a report after each of how far through the span they have come. */
export async function* reporting(
  pages: AsyncIterable<Page>,
  span: Span,
  progress: (fraction: number) => void,
): AsyncGenerator<Page> {
  for await (const page of pages) {
    yield page;
    progress(fractionOf(span, lastTimeOf(page)));
  }
}

export interface SampleSink {
  addPoint: (point: TrackPoint) => void;
  addReading: (reading: SensorReading) => void;
}

/** Hands over a page's samples in one time order. A reading goes before a point of its moment. */
export function pour({ points, readings }: Page, { addPoint, addReading }: SampleSink): void {
  let next = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    while (next < readings.length && readings[next]!.t <= point.t) addReading(readings[next++]!);
    addPoint(point);
  }
  while (next < readings.length) addReading(readings[next++]!);
}

/** Sorts a page. Of the points of one millisecond, or one sensor's readings, the first stays. */
export function inTimeOrder({ points, readings }: Page): Page {
  return {
    points: sortedOnce(points, () => true),
    readings: sortedOnce(readings, (a, b) => a.kind === b.kind && a.deviceId === b.deviceId),
  };
}

function sortedOnce<Sample extends { t: number }>(
  samples: Sample[],
  sameSensor: (a: Sample, b: Sample) => boolean,
): Sample[] {
  const inOrder = samples.every(
    (sample, index) => index === 0 || samples[index - 1]!.t <= sample.t,
  );
  const sorted = inOrder ? samples : [...samples].sort((a, b) => a.t - b.t);
  return sorted.filter((sample, index) => {
    for (let earlier = index - 1; earlier >= 0 && sorted[earlier]!.t === sample.t; earlier--) {
      if (sameSensor(sorted[earlier]!, sample)) return false;
    }
    return true;
  });
}
