import { bareFix, type Fix } from '../../journey/point';
import { type Finding, type FormatParser } from './finding';
import { modeOfActivity } from './tracks/mode';
import { numberOf, timeOf, utcOffsetMinOf } from './text/values';
import { createXmlParser, type Attributes } from './text/xml';

/** GPX 1.0 and 1.1. A point's details count wherever in it they stand, and in any order. */
export function createGpxParser(): FormatParser {
  const found: Finding[] = [];
  let fileTitle = '';
  let track = { name: '', activity: '', firstTime: '' };
  let fix: Fix | null = null;
  let hr: number | null = null;
  let pointName = '';
  let gapFollows = false;

  function open(name: string, attributes: Attributes): void {
    if (name === 'trkpt' || name === 'wpt') {
      const { lat, lon } = attributes();
      fix = bareFix(NaN, numberOf(lat), numberOf(lon));
      hr = null;
      pointName = '';
    } else if (name === 'trk') {
      track = { name: '', activity: '', firstTime: '' };
    }
  }

  function closeInPoint(point: Fix, name: string, text: string): void {
    switch (name) {
      case 'trkpt':
        found.push({ is: 'point', fix: point, hr });
        fix = null;
        break;
      case 'time':
        point.t ||= timeOf(text);
        track.firstTime ||= text;
        break;
      case 'ele':
        point.altM = numberOf(text);
        break;
      case 'speed':
        point.speedMs = numberOf(text);
        break;
      case 'hr':
      case 'heartrate':
        hr = numberOf(text);
        break;
      case 'course':
      case 'bearing':
        point.headingDeg = numberOf(text);
        break;
      case 'accuracy':
      case 'accuracy_horizontal':
      case 'hacc':
        point.accuracyM = numberOf(text);
        break;
      case 'sat':
        point.satellites = numberOf(text);
        break;
      case 'name':
        pointName ||= text.trim();
        break;
      case 'wpt': {
        const { t, lat, lon } = point;
        found.push({ is: 'waypoint', waypoint: { t, lat, lon, name: pointName || null } });
        fix = null;
      }
    }
  }

  /** Our own files say where only the signal was lost. That is no pause, so the segment goes on. */
  function closeSegment(): void {
    if (!gapFollows) found.push({ is: 'segment-end' });
    gapFollows = false;
  }

  function closeTrack(): void {
    const label = {
      name: track.name || fileTitle || null,
      mode: modeOfActivity(track.activity),
      utcOffsetMin: utcOffsetMinOf(track.firstTime),
    };
    found.push({ is: 'track-end', label });
  }

  function close(name: string, text: string, parent: string | undefined): void {
    if (fix) closeInPoint(fix, name, text);
    else if (name === 'gapfollows') gapFollows = true;
    else if (name === 'trkseg') closeSegment();
    else if (name === 'trk') closeTrack();
    else if (name === 'rte') found.push({ is: 'untimed-route' });
    else if (name === 'type' && parent === 'trk') track.activity = text;
    else if (name === 'name' && parent === 'trk') track.name = text.trim();
    else if (name === 'name' && (parent === 'metadata' || parent === 'gpx'))
      fileTitle = text.trim();
  }

  return createXmlParser({ open, close, take: () => found.splice(0) });
}
