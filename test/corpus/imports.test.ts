import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createGpxParser } from '../../src/exchange/import/gpx';
import { createKmlParser } from '../../src/exchange/import/kml';
import { haversineM } from '../../src/journey/geodesy';
import type { Fix } from '../../src/journey/point';
import { newPhone } from '../exchange/import/phone';
import { corpusPath, corpusTable } from './corpus';

const REFUSED: Record<string, string> = {
  // Its line has a time span, from which GPSBabel makes up a time for each point.
  'skydrop-linestring.kml': 'no-times',
  'gpxeditor.kmz': 'no-times',
  'garmin-fr405.tcx': 'tcx',
  'garmin-edge800.fit': 'fit',
  'wahoo-bolt.fit': 'fit',
  'columbus.csv': 'foreign-csv',
  'iblue747.csv': 'foreign-csv',
  'lxnav.igc': 'igc',
  '../nmea/ublox-8.nmea': 'nmea',
};

const read = (file: string) => readFileSync(corpusPath('imports', file));
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const lengthM = (fixes: Fix[]) =>
  sum(fixes.slice(1).map((fix, index) => haversineM(fixes[index]!, fix)));

function rawSegments(file: string) {
  const parser = file.endsWith('.gpx') ? createGpxParser() : createKmlParser();
  const segments: Fix[][] = [[]];
  for (const finding of [...parser.write(read(file).toString()), ...parser.end()]) {
    if (finding.is === 'point') segments.at(-1)!.push(finding.fix);
    if (finding.is === 'segment-end') segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

const readable = corpusTable('imports', 'expected.csv').filter(({ file }) => !REFUSED[file!]);

describe.each(readable)('$file', (expected) => {
  const file = expected.file!;

  test('has the points that GPSBabel reads', () => {
    const segments = rawSegments(file);
    const fixes = segments.flat();
    expect(segments).toHaveLength(Number(expected.segments));
    expect(fixes).toHaveLength(Number(expected.track_points));
    expect(fixes[0]!.t).toBe(Date.parse(expected.first_time!));
    expect(fixes.at(-1)!.t).toBe(Date.parse(expected.last_time!));
    expect(sum(segments.map(lengthM))).toBeCloseTo(Number(expected.length_within_segments_m), 0);
    expect(lengthM(fixes)).toBeCloseTo(Number(expected.length_joined_m), 0);
  });

  test('imports once, with every point stored or counted and every waypoint a marker', async () => {
    const phone = await newPhone();
    const { added, skippedPoints, problem } = await phone.take(read(file));
    const markers = (await phone.stored()).flatMap((stored) => stored.markers);
    expect(problem).toBeNull();
    expect(sum(added.map(({ pointCount }) => pointCount)) + skippedPoints).toBe(
      Number(expected.track_points),
    );
    expect(markers).toHaveLength(read(file).toString().split('<wpt').length - 1);
    expect(await phone.take(read(file))).toMatchObject({ added: [], alreadyThere: added.length });
  });
});

test.each(Object.entries(REFUSED))('%s is refused as %s', async (file, problem) => {
  expect(await (await newPhone()).take(read(file))).toMatchObject({ problem, added: [] });
});

test.each([
  'car-iphone',
  'car-mountain-parked-gaps',
  'plane-foreflight',
  'foot-iphone',
  'foot-android-flat',
  'foot-watch-climb',
  'bicycle-edge-hr',
  'bicycle-android',
])('the mode of %s is told from its speeds', async (track) => {
  const { added } = await (await newPhone()).take(read(`../tracks/${track}.gpx`));
  expect(added).toMatchObject([{ mode: track.split('-')[0] }]);
});
