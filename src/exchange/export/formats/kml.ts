import type { Position } from '../../../journey/geodesy';
import type { Marker } from '../../../journey/journey';
import type { TrackPoint } from '../../../journey/point';
import { startsSegment } from '../../../journey/segments';
import type { Track } from '../../../journey/track';
import { decimal, degrees } from './notation';
import { nameElement, XML_DECLARATION } from './xml';

/** KML colours read alpha, blue, green, red: an orange that stands out on aerial pictures. */
const STYLE =
  '<Style id="track"><LineStyle><color>ff006aff</color><width>4</width></LineStyle></Style>';

function coordinate({ lat, lon }: Position, altM: number | null): string {
  const position = degrees(lon) + ',' + degrees(lat);
  return altM === null ? position : position + ',' + decimal(altM);
}

function markerPlacemark(marker: Marker): string {
  const when = `<TimeStamp><when>${new Date(marker.t).toISOString()}</when></TimeStamp>`;
  const where = `<Point><coordinates>${coordinate(marker, null)}</coordinates></Point>`;
  return `<Placemark>${nameElement(marker.name)}${when}${where}</Placemark>\n`;
}

async function firstAltitudeM({ pages }: Track): Promise<number | null> {
  for await (const { points } of pages()) {
    const first = points.find(({ altM }) => altM !== null);
    if (first) return first.altM;
  }
  return null;
}

/** A line needs two points, so each point is written once it is known whether the next joins it. */
async function* geometries(track: Track): AsyncGenerator<string> {
  const { journey, pages } = track;
  // Viewers draw a point with no altitude at sea level, so a flight keeps the last one known.
  let flightAltM = journey.mode === 'plane' ? await firstAltitudeM(track) : null;
  const inTheAir = flightAltM !== null;
  const altitudeMode = `<altitudeMode>${inTheAir ? 'absolute' : 'clampToGround'}</altitudeMode>`;
  const lineStart = `<LineString><tessellate>${inTheAir ? 0 : 1}</tessellate>${altitudeMode}<coordinates>`;
  let held: TrackPoint | null = null;
  let inLine = false;

  function advanceTo(next: TrackPoint | null): string {
    const point = held;
    held = next;
    if (point === null) return '';
    if (inTheAir) flightAltM = point.altM ?? flightAltM;
    const text = coordinate(point, flightAltM ?? point.altM);
    const continues = inLine;
    inLine = next !== null && !startsSegment(journey.pauses, point.t, next.t);
    if (inLine) return continues ? text + '\n' : `${lineStart}${text}\n`;
    if (continues) return `${text}</coordinates></LineString>\n`;
    return `<Point>${altitudeMode}<coordinates>${text}</coordinates></Point>\n`;
  }

  for await (const { points } of pages()) yield points.map(advanceTo).join('');
  yield advanceTo(null);
}

export async function* writeKml(track: Track): AsyncGenerator<string> {
  const { journey, markers } = track;
  const name = nameElement(journey.name);
  yield `${XML_DECLARATION}\n<kml xmlns="http://www.opengis.net/kml/2.2">\n<Document>${name}\n${STYLE}\n`;
  if (journey.pointCount > 0) {
    yield `<Placemark>${name}<styleUrl>#track</styleUrl><MultiGeometry>\n`;
    yield* geometries(track);
    yield '</MultiGeometry></Placemark>\n';
  }
  if (markers.length > 0) {
    yield `<Folder><name>Markers</name>\n${markers.map(markerPlacemark).join('')}</Folder>\n`;
  }
  yield '</Document>\n</kml>\n';
}
