import type { Position } from '../../../journey/geodesy';
import type { TrackPoint } from '../../../journey/point';
import type { SensorReading } from '../../../journey/reading';
import { pausedBetween, startsSegment } from '../../../journey/segments';
import type { Track } from '../../../journey/track';
import { createIsoTime, decimal, degrees } from './notation';
import { REACH_MS, rowsOf, type Row } from './rows';
import { nameElement, XML_DECLARATION } from './xml';

const GPX = 'http://www.topografix.com/GPX/1/1';
const GARMIN = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';
const OURS = 'urn:trip-recording:gpx';
/** Ends a segment that a lost signal cut off. Without it, import would take the gap for a pause. */
const GAP_FOLLOWS = '<extensions><trip:gapFollows/></extensions>';

/** The schema has no longitude 180, only -180. */
function positionAttributes({ lat, lon }: Position): string {
  return `lat="${degrees(lat)}" lon="${degrees(lon === 180 ? -180 : lon)}"`;
}

function extensions(
  { speedMs, headingDeg, accuracyM }: TrackPoint,
  heartRate: number | null,
): string {
  const garmin =
    (heartRate === null ? '' : `<gpxtpx:hr>${heartRate}</gpxtpx:hr>`) +
    (speedMs === null ? '' : `<gpxtpx:speed>${decimal(speedMs)}</gpxtpx:speed>`) +
    (headingDeg === null ? '' : `<gpxtpx:course>${decimal(headingDeg)}</gpxtpx:course>`);
  const content =
    (garmin && `<gpxtpx:TrackPointExtension>${garmin}</gpxtpx:TrackPointExtension>`) +
    (accuracyM === null ? '' : `<trip:accuracy>${decimal(accuracyM)}</trip:accuracy>`);
  return content && `<extensions>${content}</extensions>`;
}

function trackPoint(point: TrackPoint, time: string, heartRate: number | null): string {
  const ele = point.altM === null ? '' : `<ele>${decimal(point.altM)}</ele>`;
  const sat = point.satellites === null ? '' : `<sat>${point.satellites}</sat>`;
  return `<trkpt ${positionAttributes(point)}>${ele}<time>${time}</time>${sat}${extensions(point, heartRate)}</trkpt>\n`;
}

export async function* writeGpx({ journey, markers, pages }: Track): AsyncGenerator<string> {
  const isoTime = createIsoTime();
  const name = nameElement(journey.name);
  let previousT: number | null = null;
  let latestHr: SensorReading | null = null;

  function segmentBorder(t: number): string {
    if (previousT === null) return '<trkseg>\n';
    if (!startsSegment(journey.pauses, previousT, t)) return '';
    return `${pausedBetween(journey.pauses, previousT, t) ? '' : GAP_FOLLOWS}</trkseg>\n<trkseg>\n`;
  }

  function line({ t, point, hr }: Row): string {
    // A receiver gives many points for each heart rate, and other programs chart a hole as zero.
    latestHr = hr ?? (latestHr && t - latestHr.t < REACH_MS ? latestHr : null);
    if (point === null) return '';
    const border = segmentBorder(t);
    previousT = t;
    return border + trackPoint(point, isoTime(t), latestHr && latestHr.value1);
  }

  yield `${XML_DECLARATION}
<gpx version="1.1" creator="Trip Recording" xmlns="${GPX}" xmlns:gpxtpx="${GARMIN}" xmlns:trip="${OURS}">
<metadata>${name}<time>${isoTime(journey.startedAt)}</time></metadata>\n`;
  for (const marker of markers) {
    yield `<wpt ${positionAttributes(marker)}><time>${isoTime(marker.t)}</time>${nameElement(marker.name)}</wpt>\n`;
  }
  yield `<trk>${name}<type>${journey.mode}</type>\n`;
  for await (const rows of rowsOf(pages())) yield rows.map(line).join('');
  yield `${previousT === null ? '' : '</trkseg>\n'}</trk>\n</gpx>\n`;
}
