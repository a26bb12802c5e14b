import { expect, test } from 'vitest';
import { pressurePacket } from '../../stand-ins/bluetooth/standard-sensors';
import { fromHex } from '../bluetooth/decoding';
import { createRig } from '../bluetooth/rig';

const HOUR_S = 3600;
const WEEK_S = 7 * 24 * HOUR_S;

/** A standard cuff, an hour east of Greenwich, that can be reached only when it has records. */
function withCuff(clockErrorS = 0) {
  const rig = createRig({ paired: ['cuff'], utcOffsetMin: 60 });
  rig.cuff.automatic.set(false);
  rig.cuff.power.set(false);
  return {
    ...rig,
    record: (systolic, ageS = 0) =>
      pressurePacket(systolic, 80, 72, rig.clock.now() + (HOUR_S + clockErrorS - ageS) * 1000),
    systolics: () => rig.measurements.map(({ value1 }) => value1),
    visit(...packets) {
      rig.cuff.memory.push(...packets);
      rig.cuff.power.set(true);
      while (rig.cuff.memory.length > 0) rig.wait(0.1);
      rig.cuff.power.set(false);
      rig.wait(10);
    },
  };
}

test('last week’s readings are not taken', () => {
  const { visit, record, systolics } = withCuff();
  visit(record(131, WEEK_S + 60), record(132, WEEK_S));
  expect(systolics()).toEqual([]);
});

test('only the newest of a burst is taken, wherever it comes, and only once', () => {
  const { visit, record, systolics } = withCuff();
  const burst = [record(131, 60), record(133), record(132, 30)];
  visit(...burst);
  visit(...burst);
  expect(systolics()).toEqual([133]);
});

test('with a clock that is years out, the first burst is history and later records count', () => {
  const { visit, record, systolics } = withCuff(-200 * WEEK_S);
  const first = record(131);
  visit(first);
  visit(first, record(132));
  expect(systolics()).toEqual([132]);
});

test.each([0, -200 * WEEK_S])('an unseen record from an hour ago is not taken (%i s)', (errorS) => {
  const { visit, record, systolics, wait } = withCuff(errorS);
  visit(record(130, WEEK_S));
  visit(record(131));
  wait(2 * HOUR_S);
  visit(record(132, HOUR_S));
  expect(systolics()).toEqual([131]);
});

test('a cuff without a clock that repeats its last record on connecting is not believed', () => {
  const { visit, systolics } = withCuff();
  [131, 132, 132].forEach((systolic) => visit(pressurePacket(systolic, 80, 72)));
  expect(systolics()).toEqual([132]);
});

test('what a connected cuff measures is taken, even the same figures twice', () => {
  const { cuff, systolics, written, wait } = withCuff();
  cuff.power.set(true);
  for (const systolic of [131, 131]) {
    wait(60);
    cuff.send(pressurePacket(systolic, 80, 72));
  }
  wait(600);
  expect([systolics(), written]).toEqual([[131, 131], []]);
});

test('a thermometer’s memory is left out too', () => {
  const { thermometer, measurements, wait } = createRig({ paired: ['thermometer'] });
  thermometer.automatic.set(false);
  thermometer.memory.push(fromHex('02 900100FF EB07 01 01 09 00 00'));
  thermometer.memory.push(fromHex('02 720100FF EB07 01 08 09 00 00'));
  wait(5);
  expect(measurements).toMatchObject([{ value1: 37 }]);
});
