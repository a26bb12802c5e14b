import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { filesUnder, replay } from '../support/replay-command';
import { scratchFolder } from '../support/scratch-folder';
import { corpusPath, corpusTable } from './corpus';

const INVALID_POINTS = {
  // One repeats the time of the point before.
  'foot-iphone.gpx': 1,
  // Two do so, and the first is at exactly 0°, 0°.
  'foot-watch-climb.gpx': 3,
};

const baselines = corpusTable('tracks', 'baseline.csv');

/** The baseline is rounded, and worked out from points that are not. */
const within = (share: number, figure: string) =>
  expect.toSatisfy((value) => Math.abs(value - Number(figure)) <= share * Number(figure) + 0.01);

function validate(schema: string, path: string) {
  const args = ['--nonet', '--noout', '--schema', corpusPath('schemas', schema), path];
  execFileSync('xmllint', args, { stdio: 'pipe' });
}

function pointsForGpsbabel(format: string, path: string) {
  const args = ['-t', '-i', format, '-f', path, '-o', 'unicsv', '-F', '-'];
  const table = execFileSync('gpsbabel', args, { encoding: 'utf8', stdio: 'pipe' });
  const rows = Papa.parse(table, { header: true, skipEmptyLines: true }).data;
  return rows.map((row) => ({ lat: Number(row.Latitude), lon: Number(row.Longitude) }));
}

test.each(corpusTable('tracks', 'expected.csv'))(
  '$file replays to its figures, and other programs read its exports',
  (track) => {
    const folder = scratchFolder();
    const baseline = baselines.find(({ file }) => file === track.file)!;
    const pointCount = Number(track.points) - (INVALID_POINTS[track.file] ?? 0);
    const [mode] = track.file.split('-');
    expect(
      replay(folder, '--mode', mode, '--out', '.', corpusPath('tracks', track.file)),
    ).toMatchObject({
      status: 0,
      journeys: [
        {
          pointCount,
          startedAt: new Date(track.first_time).toISOString(),
          endedAt: new Date(track.last_time).toISOString(),
          distanceM: within(0.005, baseline.distance_m),
          avgSpeedMs: within(0.005, baseline.avg_speed_ms),
          maxSpeedMs: within(0.005, baseline.max_speed_ms),
          elevGainM: within(0.02, baseline.elev_gain_m),
        },
      ],
    });

    const {
      gpx: [gpx],
      kmz: [kmz],
      csv: [csv],
      json: [json],
    } = filesUnder(folder);
    const { journey, points } = JSON.parse(readFileSync(json, 'utf8'));
    if (track.device_distance_m) {
      expect(journey).toMatchObject({
        distanceM: within(0.05, track.device_distance_m),
        elevGainM: within(0.1, track.device_ascent_m),
      });
    }

    validate('gpx-all.xsd', gpx);
    const positions = points.map(({ lat, lon }) => ({
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    }));
    expect(positions).toHaveLength(pointCount);
    expect(pointsForGpsbabel('gpx', gpx)).toEqual(positions);
    expect(pointsForGpsbabel('unicsv', csv)).toEqual(positions);

    const kml = strFromU8(unzipSync(readFileSync(kmz))['doc.kml']!);
    const kmlPath = join(folder, 'doc.kml');
    writeFileSync(kmlPath, kml);
    validate('kml-all.xsd', kmlPath);
    // A segment of one point is a Point, which GPSBabel takes for a waypoint.
    const lonePoints = kml.split('<Point>').length - 1;
    expect(pointsForGpsbabel('kml', kmlPath)).toHaveLength(pointCount - lonePoints);
  },
);
