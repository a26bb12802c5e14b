import { expect, test } from 'vitest';
import { fromHex } from './decoding';
import { createRig } from './rig';

function withQuiet(name) {
  const rig = createRig({ paired: [name] });
  rig[name].automatic.set(false);
  rig.wait(1);
  return rig;
}

test('a heart rate of zero is no reading, and silence becomes a dash after 5 s', () => {
  const { accessories, strap, measurements, wait } = withQuiet('strap');
  for (const bpm of [140, 0, 0, 142]) {
    wait(1);
    strap.beat(bpm);
  }
  wait(4.9);
  expect(accessories.health.get().hr.value1).toBe(142);
  wait(0.1);
  expect(accessories.health.get()).toMatchObject({ connected: ['hr'], hr: null });
  expect(measurements).toMatchObject([{ value1: 140, deviceId: strap.id }, { value1: 142 }]);
});

test('a temperature keeps its time, also after the thermometer has gone', () => {
  const { accessories, thermometer, clock, wait } = withQuiet('thermometer');
  thermometer.send(fromHex('01 DA 03 00 FF'));
  thermometer.power.set(false);
  wait(90);
  const { connected, temp } = accessories.health.get();
  expect([connected, temp.value1, clock.steadyNow() - temp.t]).toEqual([[], 37, 90_000]);
});

test('a hundred frames a second give one measurement a second', () => {
  const { measurements, wait } = createRig({ paired: ['berryBci'] });
  wait(70);
  expect(measurements.filter(({ second }) => second > 10)).toHaveLength(60);
});

test('no packet of a strap is lost to delays of up to a second', () => {
  const { strap, measurements, time, wait } = withQuiet('strap');
  const rates = Array.from({ length: 150 }, (_, i) => 60 + i);
  rates.forEach((bpm, i) =>
    time.world.after(i * 1000 + ((i * i * 379) % 1000), () => strap.beat(bpm)),
  );
  wait(160);
  expect(measurements.map(({ value1 }) => value1)).toEqual(rates);
});

test('the last of a quick run of values is never the one left out', () => {
  const { strap, measurements, wait } = withQuiet('strap');
  [70, 71, 72, 73].forEach(strap.beat);
  wait(1);
  expect(measurements.map(({ value1 }) => value1)).toEqual([70, 73]);
});

test('malformed packets are counted, and the next good one is read', () => {
  const { strap, rowOf, wait } = withQuiet('strap');
  ['01 48', '00', '00 48'].forEach((hex) => strap.send(fromHex(hex)));
  wait(1);
  expect(rowOf(strap)).toMatchObject({ droppedPackets: 2, latest: { hr: { value1: 72 } } });
});

test('a listener that throws is reported and costs no later packet', () => {
  const { accessories, strap, errors, measurements, wait } = withQuiet('strap');
  const unsubscribe = accessories.measurements.subscribe(() => {
    unsubscribe();
    throw new Error('Broken');
  });
  strap.beat(70);
  wait(1);
  strap.beat(71);
  expect([errors.splice(0).length, measurements.length]).toEqual([1, 2]);
});

test('one device’s readings leave the other rows as they are', () => {
  const { strap, cuff, rowOf, wait } = createRig({ paired: ['strap', 'cuff'] });
  wait(2);
  const before = [rowOf(strap), rowOf(cuff)];
  wait(2);
  expect(rowOf(strap)).not.toBe(before[0]);
  expect(rowOf(cuff)).toBe(before[1]);
});

test('a 25 Hz receiver wakes the device list once a second and health figures never', () => {
  const { accessories, receiver, wait } = createRig({ paired: ['receiver'] });
  receiver.rateHz.set(25);
  wait(5);
  const changes = { devices: 0, health: 0 };
  accessories.devices.subscribe(() => changes.devices++);
  accessories.health.subscribe(() => changes.health++);
  wait(20);
  expect(changes).toEqual({ devices: 20, health: 0 });
});
