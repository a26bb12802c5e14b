import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readOptions } from '../../dev/replay/options';
import { gpx, trk, trkpt } from '../exchange/import/documents';
import { sentencesAt } from '../stand-ins/bluetooth/nmea-text';
import { playbackOf } from '../stand-ins/playback';
import { filesUnder, replay } from '../support/replay-command';
import { leg } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';

function folderOfInputs() {
  const folder = scratchFolder();
  const details =
    '<sat>9</sat><extensions><speed>5</speed><course>7</course><accuracy>4</accuracy><hr>130</hr></extensions>';
  const ride = leg({ seconds: 20, speedMs: 5 }).map((fix) => trkpt(fix, details));
  const log = [600, 90_000].flatMap((startS) => leg({ seconds: 9, speedMs: 5, startS }));
  writeFileSync(join(folder, 'ride.gpx'), gpx(trk('<trkseg>', ...ride, '</trkseg>')));
  writeFileSync(join(folder, 'log.nmea'), log.map((fix) => sentencesAt(fix.t, fix)).join(''));
  writeFileSync(join(folder, 'indoors.nmea'), log.map((fix) => sentencesAt(fix.t, null)).join(''));
  return folder;
}

test('it prints a line for each file, and lists and exports the same from its database', () => {
  const folder = folderOfInputs();
  const recorded = replay(
    folder,
    '--mode',
    'bicycle',
    '--name',
    'To work',
    '--db',
    'a.db',
    'ride.gpx',
    'log.nmea',
  );
  const place = expect.stringContaining('Germany');
  expect(recorded).toEqual({
    status: 0,
    stderr: '',
    journeys: [
      {
        id: expect.stringMatching(/^[\da-f-]{36}$/),
        name: 'To work',
        mode: 'bicycle',
        state: 'saved',
        startedAt: '2027-01-08T09:00:00.000Z',
        endedAt: '2027-01-08T09:00:20.000Z',
        distanceM: 100,
        maxSpeedMs: 5,
        avgSpeedMs: 5,
        elevGainM: 0,
        pointCount: 21,
        source: 'internal',
        startPlace: place,
        endPlace: place,
      },
      expect.objectContaining({
        source: 'external',
        pointCount: 20,
        endedAt: '2027-01-09T10:00:09.000Z',
      }),
    ],
  });

  expect(replay(folder, '--db', 'a.db', '--out', 'out')).toEqual(recorded);
  const files = filesUnder(join(folder, 'out'));
  const two = [expect.any(String), expect.any(String)];
  expect(files).toEqual({ gpx: two, kmz: two, csv: two, json: two });
  const rows = files.csv!.map((path) => readFileSync(path, 'utf8')).join('');
  expect(rows.match(/,5,7,4,9,130\r?\n/g)).toHaveLength(21);
  expect(rows).not.toContain('accel');
});

test('tracks that stand newest first lose no point, and one stale fix does not move the start', () => {
  const [older, newer] = [0, 600].map((startS) => leg({ seconds: 2, speedMs: 5, startS }));
  const play = (fixes) => playbackOf(fixes.map((fix) => ({ fix, hr: null })));
  expect(play([...newer, ...older]).points.map(({ fix }) => fix)).toEqual([...older, ...newer]);
  expect(play([...newer, older[0]]).startAt).toBe(newer[0].t);
});

test('it imports a file once', () => {
  expect(
    replay(folderOfInputs(), '--import', '--mode', 'boat', 'ride.gpx', 'ride.gpx'),
  ).toMatchObject({
    status: 0,
    stderr: '',
    journeys: [{ mode: 'boat', pointCount: 21, distanceM: 100 }],
  });
});

test('a file that fails gets one sentence and status 1, and a log with no fix is no failure', () => {
  expect(replay(folderOfInputs(), 'gone.gpx', 'indoors.nmea')).toMatchObject({
    status: 1,
    stderr: 'gone.gpx: There is no such file.\n',
    journeys: [{ mode: 'car', state: 'saved', pointCount: 0 }],
  });
});

test.each([
  [[], 'Usage:'],
  [['--import', '--db', 'a.db'], 'Usage:'],
  [['--mode', 'horse', 'ride.gpx'], 'The mode must be one of'],
  [['--fast', 'ride.gpx'], 'Usage:'],
  [['ride.gpx', '--out'], 'Usage:'],
])('the arguments %j are refused', (args, message) => {
  expect(() => readOptions(args)).toThrow(message);
});

test('a process in another locale and time zone exports the same bytes', () => {
  const folder = folderOfInputs();
  replay(folder, '--db', 'a.db', '--out', 'usual', 'ride.gpx');
  const exported = (out: string) => {
    const { gpx, csv, json } = filesUnder(join(folder, out));
    return [...gpx!, ...csv!, ...json!].map((path) => readFileSync(path, 'utf8'));
  };
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const [locale, zone] of [
    ['de_DE', 'Europe/Berlin'],
    ['fa_IR', 'Asia/Tehran'],
  ] as const) {
    vi.stubEnv('LC_ALL', `${locale}.UTF-8`).stubEnv('TZ', zone);
    replay(folder, '--db', 'a.db', '--out', locale);
    expect(exported(locale)).toEqual(exported('usual'));
  }
});

test('a track given as the database is refused, not set aside', () => {
  expect(() => readOptions(['--db', 'ride.gpx'])).toThrow('not of a track');
});
