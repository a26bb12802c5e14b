import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bytesOf } from '../../../src/sensors/bluetooth/bytes';
import { PROFILES, SERIAL_PROTOCOLS } from '../../../src/sensors/bluetooth/catalogue';
import { decodePacket } from '../../../src/sensors/health/profile';
import { sentence, sentencesAt } from '../../stand-ins/bluetooth/nmea-text';
import { at, point } from '../../support/samples';
import { decodeStream, fromHex, listenTo } from './decoding';

const noise = fc.uint8Array({ maxLength: 30, size: 'max' }).map((bytes) => bytesOf(...bytes));
const field = fc.constantFrom('', 'A', 'N', 'E', '1', '-1', '4807.038', 'x', 'Infinity', '1e999');
const message = fc.oneof(
  fc.nat(5).map((second) => sentencesAt(at(second), point())),
  fc
    .tuple(fc.constantFrom('RMC,1,A,1,N,1,E', 'GGA,1,1,N,1,E', 'GGA', 'GST,1'), fc.array(field))
    .map(([start, fields]) => sentence(`GP${start},${fields.join()}`)),
  fc.integer({ min: 235, max: 260 }).map((length) => sentence(`GPGGA,${','.repeat(length)}`)),
  fc
    .constantFrom(
      '55aa0803044b000000a5',
      '55aa08030000785d50cf',
      '55aa06040062484b',
      'ffaa070862614849a7002d2c321027000055642e',
      '853107585f',
    )
    .map(fromHex),
);
const torn = fc.tuple(message, fc.nat(40)).map(([bytes, length]) => bytes.slice(0, length));
const stream = fc.array(fc.oneof(message, torn, noise)).map((parts) => parts.join(''));
const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
const isSound = (value) => typeof value !== 'number' || Number.isFinite(value);

function heapInUse() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

describe.each(SERIAL_PROTOCOLS)('serial protocol %#, for $kinds', (protocol) => {
  test('gives the same sound result however a stream is cut', () => {
    fc.assert(
      fc.property(stream, sizes, (bytes, packetSizes) => {
        const whole = decodeStream(protocol, bytes, [Infinity]);
        expect(decodeStream(protocol, bytes, packetSizes)).toEqual(whole);
        const numbers = [...whole.fixes, ...whole.values].flatMap((any) =>
          Object.values(any ?? {}),
        );
        expect(numbers.every(isSound)).toBe(true);
      }),
      { numRuns: 300 },
    );
  });

  test('does not take noise for its own', () => {
    fc.assert(fc.property(fc.array(noise), (parts) => !protocol.recognises(parts.join(''))));
  });

  test('does not grow on a message that never ends', () => {
    const before = heapInUse();
    const decoders = ['$GPGGA,', '$GPGSV,', '\x55\xaa\xff', '\xff\xaa'].map((start) => {
      const decoder = listenTo(protocol);
      decoder.push(start);
      for (let i = 0; i < 2000; i++) decoder.push(Buffer.alloc(500, '1').toString());
      return decoder;
    });
    expect(heapInUse() - before).toBeLessThan(500_000);
    expect(decoders.flatMap(({ heard }) => [...heard.fixes, ...heard.values])).toEqual([]);
  });
});

test.each(PROFILES)('no packet gives $characteristic a value that is no number', (profile) => {
  fc.assert(
    fc.property(noise, (packet) =>
      Object.values(decodePacket(profile, packet)?.value ?? {}).every(isSound),
    ),
    { numRuns: 500 },
  );
});
