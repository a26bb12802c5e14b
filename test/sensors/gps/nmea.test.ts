import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nmea } from '../../../src/sensors/gps/nmea';
import { sentence, sentencesAt } from '../../stand-ins/bluetooth/nmea-text';
import { point, T0 } from '../../support/samples';
import { decodeStream, listenTo } from '../bluetooth/decoding';

const LINE = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47';
const gga = (time, quality = 1, start = 'GN') =>
  sentence(`${start}GGA,${time},4807.038,N,01131.000,E,${quality},08,0.9,545.4,M,46.9,M,,`);
const rmc = (time, status = 'A') =>
  sentence(`GNRMC,${time},${status},4807.038,N,01131.000,E,10.0,84.4,230394,,,A,V`);
const gst = (time) => sentence(`GNGST,${time},19,,,,3.0,4.0,2.1`);
const fixesIn = (...parts) => decodeStream(nmea, parts.join('')).fixes;

test.each([
  ['CR LF', `${LINE}\r\n`],
  ['LF', `${LINE}\n`],
  ['CR CR LF', `${LINE}\r\r\n`],
  ['no line end', LINE],
  ['binary before it', `\xb5\x62$\x01*\xff${LINE}\r\n`],
  ['a torn line before it', `$GPRMC,1235${LINE}\r\n`],
  ['a lower-case checksum', gga('123519', 1, 'GL').replace('*5B', '*5b')],
  ['over 82 characters', sentence(LINE.slice(1, -3).replace('.038', '.038'.padEnd(40, '0')))],
  ['a megabyte with no line end before it', `$GPGGA,${'1'.repeat(1e6)}${LINE}\r\n`],
])('a GGA line gives its fix with %s', (_, text) => {
  expect(fixesIn(text)).toEqual([
    {
      timeOfDayMs: Date.parse('1970-01-01T12:35:19Z'),
      lat: expect.closeTo(48.1173, 9),
      lon: expect.closeTo(11.516666667, 8),
      altM: 545.4,
      speedMs: null,
      headingDeg: null,
      accuracyM: 4.5,
      satellites: 8,
      fixQuality: 1,
    },
  ]);
});

test('sentences of one time are joined in any order', () => {
  const joined = [
    { speedMs: expect.closeTo(5.14444, 6), headingDeg: 84.4, altM: 545.4, accuracyM: 5 },
  ];
  expect(fixesIn(rmc('120000.00'), gga('120000'), gst('120000.0'))).toMatchObject(joined);
  expect(fixesIn(gst('120000'), gga('120000'), rmc('120000'))).toMatchObject(joined);
});

test('RMC alone leaves what only GGA knows unknown', () => {
  expect(fixesIn(rmc('120000'))).toMatchObject([{ altM: null, accuracyM: null, satellites: null }]);
});

test('either sentence can say that there is no fix', () => {
  expect(fixesIn(gga('120000'), rmc('120000', 'V'))).toEqual([null]);
  expect(fixesIn(rmc('120000'), gga('120000', 0))).toEqual([null]);
  expect(fixesIn('$GPRMC,,V,,,,,,,,,,N*53')).toEqual([null]);
});

test('midnight parts two instants', () => {
  const fixes = fixesIn(rmc('235959'), gga('000000'), rmc('000000'));
  expect(fixes.map((fix) => fix.timeOfDayMs)).toEqual([86_399_000, 0]);
});

test('a bad checksum or time is dropped and counted, and other sentences are passed over', () => {
  const text = LINE.replace('*47', '*48') + gga('256100') + sentence('PGRMC,A,1') + '$GPGSV,1*00';
  expect(decodeStream(nmea, text)).toMatchObject({ fixes: [], dropped: 2 });
});

test('a second GGA for one constellation does not replace the first', () => {
  expect(fixesIn(gga('120000'), gga('120000', 0, 'GL'))).toMatchObject([{ fixQuality: 1 }]);
});

test.each([[[rmc]], [[gga]], [[gga, rmc]], [[rmc, gga, gst]]])(
  'an instant is given out with its last sentence once the receiver’s habit is known (%#)',
  (habit) => {
    const { heard, push } = listenTo(nmea);
    const lines = ['120000', '120001', '120002'].flatMap((time) => habit.map((line) => line(time)));
    push(lines.slice(0, -1).join(''));
    expect(heard.fixes.length).toBeLessThan(3);
    push(lines.at(-1));
    expect(heard.fixes).toHaveLength(3);
  },
);

test('a position anywhere on Earth is read back', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(fixesIn(sentencesAt(T0, { ...point(), lat, lon }))).toMatchObject([
        { lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) },
      ]);
    }),
  );
});
