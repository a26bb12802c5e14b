import type { PbfReader, PbfWriter } from 'pbf';
import { POINT_STEPS, type Source, type TrackPoint } from '../../journey/point';
import { deltaWriter, secondOrderWriter } from './deltas';

// Each point starts with a mask of the fields that follow its time and position.
const HAS_ALTITUDE = 1;
const HAS_SPEED = 2;
const HAS_HEADING = 4;
const HAS_ACCURACY = 8;
/** Satellites, fix quality and source rarely change, and are written only when one does. */
const HAS_STATUS = 16;

const { degree, altM: altSteps, speedMs: speedSteps } = POINT_STEPS;
const { headingDeg: headingSteps, accuracyM: accuracySteps } = POINT_STEPS;

/** Gives a function that appends points, which must come in time order. */
export function createPointEncoder(writer: PbfWriter): (point: TrackPoint) => void {
  const writeTime = secondOrderWriter(writer);
  const writeLat = secondOrderWriter(writer);
  const writeLon = secondOrderWriter(writer);
  const writeAltitude = deltaWriter(writer, altSteps);
  const writeSpeed = deltaWriter(writer, speedSteps);
  const writeHeading = deltaWriter(writer, headingSteps);
  const writeAccuracy = deltaWriter(writer, accuracySteps);
  let previous: TrackPoint | null = null;

  return (point) => {
    const { altM, speedMs, headingDeg, accuracyM, satellites, fixQuality, source } = point;
    const sameStatus =
      previous?.source === source &&
      previous.satellites === satellites &&
      previous.fixQuality === fixQuality;
    previous = point;
    writer.writeVarint(
      (altM === null ? 0 : HAS_ALTITUDE) |
        (speedMs === null ? 0 : HAS_SPEED) |
        (headingDeg === null ? 0 : HAS_HEADING) |
        (accuracyM === null ? 0 : HAS_ACCURACY) |
        (sameStatus ? 0 : HAS_STATUS),
    );
    writeTime(point.t);
    writeLat(Math.round(point.lat * degree));
    writeLon(Math.round(point.lon * degree));
    writeAltitude(altM);
    writeSpeed(speedMs);
    writeHeading(headingDeg);
    writeAccuracy(accuracyM);
    if (sameStatus) return;
    writer.writeSVarint(satellites ?? -1);
    writer.writeSVarint(fixQuality ?? -1);
    writer.writeBoolean(source === 'external');
  };
}

/** Every read of a journey runs through this loop, so its running sums are plain variables. */
export function decodePoints(reader: PbfReader): TrackPoint[] {
  const points: TrackPoint[] = [];
  let [t, lat, lon, tStep, latStep, lonStep] = [0, 0, 0, 0, 0, 0];
  let [altitude, speed, heading, accuracy] = [0, 0, 0, 0];
  let satellites = -1;
  let fixQuality = -1;
  let source: Source = 'internal';

  while (reader.pos < reader.length) {
    const mask = reader.readVarint();
    t += tStep += reader.readSVarint();
    lat += latStep += reader.readSVarint();
    lon += lonStep += reader.readSVarint();
    const altM = mask & HAS_ALTITUDE ? (altitude += reader.readSVarint()) / altSteps : null;
    const speedMs = mask & HAS_SPEED ? (speed += reader.readSVarint()) / speedSteps : null;
    const headingDeg = mask & HAS_HEADING ? (heading += reader.readSVarint()) / headingSteps : null;
    const accuracyM =
      mask & HAS_ACCURACY ? (accuracy += reader.readSVarint()) / accuracySteps : null;
    if (mask & HAS_STATUS) {
      satellites = reader.readSVarint();
      fixQuality = reader.readSVarint();
      source = reader.readBoolean() ? 'external' : 'internal';
    }
    points.push({
      t,
      lat: lat / degree,
      lon: lon / degree,
      altM,
      speedMs,
      headingDeg,
      accuracyM,
      satellites: satellites < 0 ? null : satellites,
      fixQuality: fixQuality < 0 ? null : fixQuality,
      source,
    });
  }
  return points;
}
