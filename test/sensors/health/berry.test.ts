import { describe, expect, test } from 'vitest';
import { berryBci } from '../../../src/sensors/health/berry-bci';
import { berryMonitor, monitorFrame } from '../../../src/sensors/health/berry-monitor';
import { berryOximeter } from '../../../src/sensors/health/berry-oximeter';
import { decodeStream, fromHex } from '../bluetooth/decoding';

describe('a monitor', () => {
  const MEASURING = fromHex('55 AA 08 03 04 4B 00 00 00 A5');
  const FINISHED = fromHex('55 AA 08 03 00 00 78 5D 50 CF');
  const OXIMETRY = fromHex('55 AA 06 04 00 62 48 4B');
  const decode = (...frames) => decodeStream(berryMonitor, frames.join(''));

  test('gives one pressure for each run, with the oximeter’s pulse', () => {
    expect(decode(FINISHED, MEASURING, OXIMETRY, FINISHED, FINISHED).values).toEqual([
      ['spo2', 98, 72, null],
      ['bp', 120, 80, 72],
    ]);
  });

  test('does not use an old pulse', () => {
    const { values } = decode(OXIMETRY, MEASURING.repeat(20), FINISHED);
    expect(values.at(-1)).toEqual(['bp', 120, 80, null]);
  });

  test.each([
    ['disturbed', monitorFrame(3, 7 << 2, 0, 131, 99, 84)],
    ['without pressures', monitorFrame(3, 0, 0, 0, 0, 0)],
  ])('takes a run that ends %s as failed', (_, frame) => {
    expect(decode(MEASURING, frame)).toMatchObject({
      values: [],
      cuff: [{ phase: 'measuring', pressureMmHg: 150 }, { phase: 'failed' }],
    });
  });

  test('reads temperature, a 16-bit pulse and the battery, and skips probes that are off', () => {
    const off = monitorFrame(5, 1, 0, 0) + monitorFrame(4, 2, 0x7f, 0xff);
    const on = monitorFrame(5, 0x40, 37, 5) + monitorFrame(4, 0, 97, 44, 1) + monitorFrame(8, 60);
    expect(decode(off, on)).toMatchObject({
      values: [
        ['temp', 37.5, null, null],
        ['spo2', 97, null, null],
      ],
      battery: [60],
    });
  });

  test('counts a frame that is cut off or too short, and keeps the next', () => {
    const { values, dropped } = decode(FINISHED.slice(0, 5), OXIMETRY, monitorFrame(3, 0));
    expect([values.length, dropped]).toEqual([1, 2]);
  });
});

test.each([
  ['85 31 07 58 5F', [['spo2', 95, 88, null]], []],
  ['C5 40 49 0C 61', [['spo2', 97, 140, null]], []],
  ['8D 32 02 48 62 55 0F', [['spo2', 98, 72, null]], [85]],
  ['9F 00 50 7F 7F', [], []],
  ['85 31 27 58 5F', [], []],
])('an oximeter’s BCI frame %s is read', (hex, values, battery) => {
  expect(decodeStream(berryBci, fromHex(`58 5F ${hex} 80`))).toMatchObject({ values, battery });
});

test.each([
  ['ffaa070862614849a7002d2c321027000055642e', [['spo2', 98, 72, null]]],
  ['ffaa070262614849a7002d2c3210270000556428', []],
])('an oximeter’s 20-byte frame %s is read', (hex, values) => {
  expect(decodeStream(berryOximeter, fromHex(hex))).toMatchObject({ values, battery: [85] });
});
