import type { Finding, FormatParser } from './finding';
import { createKmlTrack, type KmlTrack } from './kml-track';
import { modeOfActivity } from './tracks/mode';
import { numberOf, timeOf, utcOffsetMinOf } from './text/values';
import { createXmlParser, type Attributes } from './text/xml';

const ACTIVITY_FIELD = /^(type|activity_?type|category|mode)$/i;
const BLANK_PLACEMARK = { name: '', activity: '', firstTime: '', point: '', hasTrack: false };

/** A Placemark with tracks is a journey, a segment for each. One with a Point is a waypoint. */
export function createKmlParser(): FormatParser {
  const found: Iterable<Finding>[] = [];
  let fileTitle = '';
  let placemark = { ...BLANK_PLACEMARK };
  let track: KmlTrack | null = null;
  let field = '';

  function open(name: string, attributes: Attributes): void {
    if (name === 'placemark') placemark = { ...BLANK_PLACEMARK };
    else if (name === 'track') track = createKmlTrack();
    else if (name === 'simplearraydata') track?.startArray(attributes().name ?? '');
    else if (name === 'data') field = attributes().name ?? '';
    else if (name === 'linestring') found.push([{ is: 'untimed-route' }]);
  }

  function closeInTrack(openTrack: KmlTrack, name: string, text: string): void {
    if (name === 'when') openTrack.addTime(text);
    else if (name === 'coord') openTrack.addPosition(text);
    else if (name === 'value') openTrack.addValue(text);
    else if (name === 'track') {
      found.push(openTrack.points());
      placemark.hasTrack = true;
      track = null;
    }
  }

  function closePlacemark(): void {
    const { name, activity, firstTime, point, hasTrack } = placemark;
    if (hasTrack) {
      const label = {
        name: name || fileTitle || null,
        mode: modeOfActivity(activity),
        utcOffsetMin: utcOffsetMinOf(firstTime),
      };
      found.push([{ is: 'track-end', label }]);
    } else if (point) {
      const [lon, lat] = point.split(',', 2).map(numberOf);
      const waypoint = {
        t: timeOf(firstTime),
        lat: lat ?? NaN,
        lon: lon ?? NaN,
        name: name || null,
      };
      found.push([{ is: 'waypoint', waypoint }]);
    }
  }

  function close(name: string, text: string, parent: string | undefined): void {
    if (name === 'when') placemark.firstTime ||= text;
    if (track) closeInTrack(track, name, text);
    else if (name === 'placemark') closePlacemark();
    else if (name === 'coordinates' && parent === 'point') placemark.point = text;
    else if (name === 'value' && ACTIVITY_FIELD.test(field)) placemark.activity += ` ${text}`;
    else if (name === 'name' && parent === 'placemark') placemark.name = text.trim();
    else if (name === 'name' && parent === 'document') fileTitle = text.trim();
  }

  function* take(): Generator<Finding> {
    for (const findings of found.splice(0)) yield* findings;
  }

  return createXmlParser({ open, close, take });
}
