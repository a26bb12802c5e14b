import { expect, test } from 'vitest';
import { bloodPressure } from '../../../src/sensors/health/blood-pressure';
import { fieldsOf } from '../../../src/sensors/health/gatt-fields';
import { heartRate } from '../../../src/sensors/health/heart-rate';
import { continuousOximetry, spotOximetry } from '../../../src/sensors/health/pulse-oximeter';
import { finalTemperature } from '../../../src/sensors/health/thermometer';
import { fromHex, valuesIn } from '../bluetooth/decoding';

const TIME = 'EB 07 01 08 09 00 00';

test.each([
  ['an 8-bit rate', heartRate, '00 C8', [200, null, null]],
  ['a 16-bit rate with energy and intervals', heartRate, '1F 48 00 10 00 00 03', [72, null, null]],
  ['a strap off the skin', heartRate, '04 48', null],
  ['a rate whose energy is missing', heartRate, '08 48 10', 'malformed'],
  ['pressure with a pulse', bloodPressure, '04 78 00 50 00 5D 00 48 00', [120, 80, 72]],
  ['pressure in kPa', bloodPressure, '01 A0 F0 6B F0 7C F0', [120, 80, null]],
  [
    'every pressure field',
    bloodPressure,
    `FE 7800 5000 FF07 ${TIME} 4800 01 0000 99`,
    [120, 80, 72],
  ],
  ['a pulse with swapped bytes', bloodPressure, '04 7800 5000 5D00 0048', [120, 80, null]],
  ['a failed pressure', bloodPressure, '00 FF07 FF07 FF07', null],
  ['a pressure whose status is missing', bloodPressure, '10 7800 5000 5D00', 'malformed'],
  ['Fahrenheit', finalTemperature, '01 DA 03 00 FF', [expect.closeTo(37, 9), null, null]],
  ['Celsius with time and site', finalTemperature, `06 6C0100FF ${TIME} 02`, [36.4, null, null]],
  ['no temperature', finalTemperature, '00 FFFF7F00', null],
  [
    'every oximetry field',
    continuousOximetry,
    '1F 6100 4800 6200 4900 6000 4700 2001 200000 2DF0',
    [97, 72, null],
  ],
  ['saturation without a pulse', continuousOximetry, '00 6100 FF07', [97, null, null]],
  ['a demonstration', continuousOximetry, '04 6100 4800 0004', null],
  ['a sensor off the finger', continuousOximetry, '08 6100 4800 000800', null],
  ['a spot check', spotOximetry, `0F 6100 4800 ${TIME} 0000 000000 2DF0`, [97, 72, null]],
  ['a stored spot check', spotOximetry, '02 6100 4800 0002', null],
])('reads %s', (_, profile, hex, expected) => {
  expect(valuesIn(profile, hex)).toEqual(expected);
});

test.each([
  ['sfloat', ['FF07', '0008', 'FE07', '0208', '0108'], { FD07: 2045, FFF7: 204.7, FBFF: -0.5 }],
  ['float', ['FFFF7F00', '00008000', 'FEFF7F00', '02008000', '01008000'], { C9FFFF01: -550 }],
])('a %s is a number unless it is one of five marks', (type, marks, numbers) => {
  const read = (hex) => fieldsOf(fromHex(hex))[type]();
  expect(marks.map(read)).toEqual(Array(5).fill(null));
  expect(Object.keys(numbers).map(read)).toEqual(Object.values(numbers));
});
