import type { Marker } from '../../../journey/journey';
import type { Page } from '../../../journey/page';
import type { TrackPoint } from '../../../journey/point';
import type { SensorReading } from '../../../journey/reading';
import type { Track } from '../../../journey/track';
import { fullJourneyRecord, JSON_VERSION } from '../../journey-record';
import { degrees } from './notation';

// Samples are spelt out because JSON.stringify gives the smallest coordinates an exponent.

function pointJson(journeyId: string, point: TrackPoint): string {
  const { t, lat, lon, altM, speedMs, headingDeg, accuracyM, satellites, fixQuality } = point;
  return `{"journeyId":${journeyId},"t":${t},"lat":${degrees(lat)},"lon":${degrees(lon)},"altM":${altM},"speedMs":${speedMs},"headingDeg":${headingDeg},"accuracyM":${accuracyM},"satellites":${satellites},"fixQuality":${fixQuality},"source":"${point.source}"}`;
}

function readingJson(journeyId: string, reading: SensorReading): string {
  const { t, kind, value1, value2, value3, deviceId } = reading;
  return `{"journeyId":${journeyId},"t":${t},"kind":"${kind}","value1":${value1},"value2":${value2},"value3":${value3},"deviceId":${JSON.stringify(deviceId)}}`;
}

function markerJson({ t, lat, lon, name }: Marker): string {
  return `\n{"t":${t},"lat":${degrees(lat)},"lon":${degrees(lon)},"name":${JSON.stringify(name)}}`;
}

/** The inside of an array, an element a line. */
async function* elements(
  pages: AsyncIterable<Page>,
  elementsOf: (page: Page) => string[],
): AsyncGenerator<string> {
  let separator = '\n';
  for await (const page of pages) {
    const lines = elementsOf(page);
    if (lines.length === 0) continue;
    yield separator + lines.join(',\n');
    separator = ',\n';
  }
}

/** Reads the track twice: for its points, then for its readings. */
export async function* writeJson({ journey, markers, pages }: Track): AsyncGenerator<string> {
  const id = JSON.stringify(journey.id);
  yield `{"version":${JSON_VERSION},\n"journey":${JSON.stringify(fullJourneyRecord(journey))},\n"points":[`;
  yield* elements(pages(), ({ points }) => points.map((point) => pointJson(id, point)));
  yield '\n],\n"readings":[';
  yield* elements(pages(), ({ readings }) => readings.map((reading) => readingJson(id, reading)));
  yield `\n],\n"markers":[${markers.map(markerJson).join()}\n]}\n`;
}
