import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { toReading } from '../../src/journey/reading';
import { PROFILES, SERIAL_PROTOCOLS } from '../../src/sensors/bluetooth/catalogue';
import { standardUuid } from '../../src/sensors/bluetooth/radio';
import { nmea } from '../../src/sensors/gps/nmea';
import { berryBci } from '../../src/sensors/health/berry-bci';
import { berryMonitor, monitorFrame } from '../../src/sensors/health/berry-monitor';
import { berryOximeter } from '../../src/sensors/health/berry-oximeter';
import { fieldsOf } from '../../src/sensors/health/gatt-fields';
import { decodePacket } from '../../src/sensors/health/profile';
import { decodeStream, fromHex, valuesIn } from '../sensors/bluetooth/decoding';
import { createRig } from '../sensors/bluetooth/rig';
import { BERRY_DESIGN } from '../stand-ins/bluetooth/berry-oximeter';
import { createPeripheral } from '../stand-ins/bluetooth/peripheral';
import { corpusPath } from './corpus';

const ALL = ['gatt', 'vendor'].flatMap((name) =>
  JSON.parse(readFileSync(corpusPath('bluetooth', `${name}-vectors.json`), 'utf8')),
);
const vectors = (...names) => ALL.filter(({ characteristic }) => names.includes(characteristic));

const oximetry = ({ spo2, pulse }) => (spo2 ? [spo2, pulse, null] : null);
const temperature = ({ unit, value }) =>
  value && [expect.closeTo(unit === 'F' ? (value - 32) / 1.8 : value, 6), null, null];
const VALUES_BY_CHARACTERISTIC = {
  '2A37': ({ bpm, contact }) => (contact === false ? null : [bpm, null, null]),
  '2A35'({ unit, systolic, diastolic, pulse }) {
    const mmHg = (value) => (unit === 'kPa' ? Math.round(value / 0.133322) : value);
    return systolic && [mmHg(systolic), mmHg(diastolic), pulse > 0 ? pulse : null];
  },
  '2A1C': temperature,
  '2A1E': temperature,
  '2A5F': oximetry,
  '2A5E': oximetry,
};

test.each(vectors(...Object.keys(VALUES_BY_CHARACTERISTIC)))(
  '$characteristic $hex',
  ({ characteristic, hex, expected }) => {
    const uuid = standardUuid(characteristic.toLowerCase());
    const profile = PROFILES.find((other) => other.characteristic === uuid);
    const record = decodePacket(profile, fromHex(hex));
    if (expected.error) {
      expect(record === 'malformed' || toReading(record.value, 0) === null).toBe(true);
      return;
    }
    expect(valuesIn(profile, hex)).toEqual(VALUES_BY_CHARACTERISTIC[characteristic](expected));
    const isDated = expected.time && !expected.time.startsWith('0000') && !expected.clockNotSet;
    expect(record?.deviceTime ?? null).toBe(isDated ? Date.parse(`${expected.time}Z`) : null);
  },
);

test.each(vectors('SFLOAT', 'FLOAT'))('$characteristic $hex', (vector) => {
  const read = fieldsOf(fromHex(vector.hex))[vector.characteristic.toLowerCase()];
  expect(read()).toBe(vector.expected.value);
});

function rowAfterConnecting(design) {
  const { device, pair, rowOf } = createRig({
    extra: (world) => ({
      device: createPeripheral(world, { ...BERRY_DESIGN, id: 'x', ...design }),
    }),
  });
  pair(device);
  return rowOf(device);
}

test.each(vectors('2A19'))('battery level $hex', ({ hex, expected }) => {
  const battery = {
    service: standardUuid('180f'),
    uuid: standardUuid('2a19'),
    value: fromHex(hex),
  };
  const row = rowAfterConnecting({ channels: [...BERRY_DESIGN.channels, battery] });
  expect(row.batteryPercent).toBe(expected.percent ?? null);
});

test.each(vectors('advertisement'))('advertised name $expected.name', ({ hex, expected }) => {
  const afterFlagsAndHeader = fromHex(hex).slice(5);
  expect(rowAfterConnecting({ name: afterFlagsAndHeader }).name).toBe(expected.name);
});

test.each(vectors('berry-monitor-command'))('monitor command: $note', ({ hex, expected }) => {
  expect(monitorFrame(expected.command, expected.parameter)).toBe(fromHex(hex));
});

test('a monitor is sent only commands that its maker prints', () => {
  const { setUp, cuffCommands } = berryMonitor;
  expect(vectors('berry-monitor-command').map(({ hex }) => fromHex(hex))).toEqual(
    expect.arrayContaining([...setUp, ...cuffCommands.start, cuffCommands.stop]),
  );
});

test.each(vectors('berry-monitor'))('monitor frames $hex', ({ hex, expected }) => {
  const phases = {
    ...['finished', 'measuring', 'stopped', 'over-pressure'],
    9: 'initialising',
    10: 'ready',
  };
  const measuring = '55aa0803044b000000a5';
  const { values, cuff } = decodeStream(berryMonitor, fromHex(measuring + hex));
  expect(values).toEqual(
    expected
      .map(({ type, systolic, diastolic, celsius, spo2, pulse }) => [
        type,
        systolic ?? celsius ?? spo2,
        diastolic ?? pulse ?? null,
        null,
      ])
      .filter(([, value]) => value),
  );
  expect(cuff.slice(1)).toEqual(
    expected
      .filter(({ type }) => type === 'bp')
      .map((frame) => ({ phase: phases[frame.result] ?? 'failed', pressureMmHg: frame.cuff })),
  );
});

const PROTOCOLS = {
  nmea,
  'berry-monitor': berryMonitor,
  'berry-20': berryOximeter,
  'berry-bci': berryBci,
};

test.each(vectors('berry-bci', 'berry-20'))('$characteristic $hex', (vector) => {
  const startOfNextFrame = '80';
  const { spo2, pulse, battery } = vector.expected;
  const heard = decodeStream(
    PROTOCOLS[vector.characteristic],
    fromHex(vector.hex + startOfNextFrame),
  );
  expect(heard.values).toEqual(spo2 ? [['spo2', spo2, pulse, null]] : []);
  if (battery) expect(heard.battery).toEqual([battery]);
});

test.each(vectors('berry-detect'))('a stream is recognised as $expected', ({ hex, expected }) => {
  const found = SERIAL_PROTOCOLS.find(({ recognises }) => recognises(fromHex(hex)));
  expect(found).toBe(PROTOCOLS[expected]);
});

test('captured GGA, RMC and GST sentences make one fix', () => {
  const sentences = vectors('nmea');
  const expected = Object.assign({}, ...sentences.map((vector) => vector.expected));
  const { fixes } = decodeStream(nmea, fromHex(sentences.map(({ hex }) => hex).join('')));
  expect(fixes).toMatchObject([
    {
      lat: expect.closeTo(expected.lat, 8),
      lon: expect.closeTo(expected.lon, 8),
      altM: expected.altM,
      speedMs: expect.closeTo((expected.knots * 1852) / 3600, 6),
      headingDeg: expected.course,
      accuracyM: expect.closeTo(expected.accuracyM, 8),
      satellites: expected.satellites,
      fixQuality: expected.quality,
    },
  ]);
});
