import { describe, expect, test } from 'vitest';
import { SERIAL_SERVICES } from '../../../src/sensors/bluetooth/catalogue';
import { readNmeaLog } from '../../stand-ins/bluetooth/nmea-log';
import { sentencesAt } from '../../stand-ins/bluetooth/nmea-text';
import { createPeripheral } from '../../stand-ins/bluetooth/peripheral';
import { at, point, T0 } from '../../support/samples';
import { createRig } from '../bluetooth/rig';

test('every fix of a 25 Hz receiver arrives in its own instant, and nothing is written', () => {
  const { receiver, fixes, written, wait } = createRig({ paired: ['receiver'] });
  receiver.rateHz.set(25);
  wait(1);
  fixes.length = 0;
  wait(10);
  expect(fixes).toHaveLength(250);
  expect(fixes.at(-1)).toMatchObject({ timeOfDayMs: at(11) % 86_400_000, lat: 48, satellites: 12 });
  expect(written).toEqual([]);
});

test('only the preferred receiver is heard', () => {
  const { accessories, receiver, gpsSource, fixes, wait } = createRig({ paired: ['receiver'] });
  const links = [accessories.receiver.link.get()];
  accessories.receiver.link.subscribe((link) => links.push(link));
  gpsSource.set('internal');
  wait(5);
  expect(fixes).toEqual([]);
  gpsSource.set(receiver.id);
  receiver.power.set(false);
  void accessories.forget(receiver.id);
  expect(links).toEqual(['down', 'unwanted', 'up', 'down', 'unwanted']);
});

test('a receiver shows whether it has a fix', () => {
  const { receiver, sky, rowOf, wait } = createRig({ paired: ['receiver'] });
  wait(2);
  const accuracyM = expect.closeTo(2, 2);
  expect(rowOf(receiver).reception).toEqual({ hasFix: true, satellites: 12, accuracyM });
  sky.set(null);
  wait(2);
  expect(rowOf(receiver).reception.hasFix).toBe(false);
});

test.each(
  SERIAL_SERVICES.flatMap(({ service, streams }) => streams.map((uuid) => [uuid, service])),
)(
  'a receiver of any make on %s is known by its first sentence, which is not lost',
  (uuid, service) => {
    const channels = [{ service, uuid, notifies: true }];
    const design = { id: 'other', name: 'Vario', advertised: [], channels };
    const { receiver, pair, rowOf, fixes } = createRig({
      extra: (world) => ({ receiver: createPeripheral(world, design) }),
    });
    pair(receiver);
    receiver.send(sentencesAt(T0, point({ headingDeg: 45 })));
    expect(rowOf(receiver)).toMatchObject({ link: 'up', kinds: ['gps'], saved: true });
    expect(fixes).toMatchObject([{ headingDeg: 45, satellites: 12 }]);
  },
);

describe('a log', () => {
  const logOf = (...parts) => readNmeaLog(Buffer.from(parts.join(''), 'latin1'));
  const fixAt = (second) => sentencesAt(at(second), point());
  const ggaAt = (second) => fixAt(second).split('\n')[1];

  test('is paced by its own times, through gaps and steps back', () => {
    const parts = ['\xb5\x62', sentencesAt(0, null), ...[0, 0.5, 600, -3600, -3599].map(fixAt)];
    const log = logOf(...parts);
    expect(log.bursts.map(({ atMs }) => atMs / 1000)).toEqual([0, 1, 1.5, 601, 602, 603]);
    expect(log).toMatchObject({ startAt: at(-1), durationMs: 603_000 });
    expect(log.bursts.map(({ bytes }) => bytes).join('')).toBe(parts.join(''));
  });

  test('needs neither a date nor a time', () => {
    expect(logOf(ggaAt(0), ggaAt(2))).toMatchObject({
      startAt: Date.UTC(2020, 0, 1, 9),
      durationMs: 2000,
    });
    expect(logOf('nothing').bursts).toEqual([{ atMs: 0, bytes: 'nothing' }]);
  });

  test.each([
    ['a flush', ({ accessories }) => accessories.receiver.flush()],
    ['a lost link', ({ receiver }) => receiver.power.set(false)],
    ['two seconds of silence', ({ wait }) => wait(2)],
  ])('gives its unfinished last instant on %s', (_, act) => {
    const rig = createRig({ paired: ['receiver'] });
    rig.sky.set(null);
    rig.wait(1);
    rig.receiver.play(logOf(ggaAt(50)));
    rig.wait(0);
    expect(rig.fixes).toEqual([]);
    act(rig);
    expect(rig.fixes).toHaveLength(1);
  });
});
