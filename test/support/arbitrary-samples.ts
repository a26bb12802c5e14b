import fc from 'fast-check';
import { toTrackPoint } from '../../src/journey/point';
import { READING_KINDS, toReading } from '../../src/journey/reading';
import { T0 } from './samples';

const between = (min: number, max: number) =>
  fc.oneof(
    fc.double({ min, max, noNaN: true }),
    fc.integer({ min: min * 1e7, max: max * 1e7 }).map((n) => n / 1e7),
  );
const time = fc.oneof(fc.nat(50), fc.nat(1e9)).map((ms) => T0 + ms);

const fix = fc.record({
  t: time,
  lat: between(-90, 90),
  lon: between(-180, 180),
  altM: fc.option(between(-400, 20_000)),
  speedMs: fc.option(between(0, 400)),
  headingDeg: fc.option(between(0, 360)),
  accuracyM: fc.option(between(0, 5000)),
  satellites: fc.option(fc.nat(40)),
  fixQuality: fc.option(fc.nat(8)),
});

const measurement = fc.record({
  kind: fc.constantFrom(...READING_KINDS),
  value1: between(-5, 120),
  value2: fc.option(between(-5, 120)),
  value3: fc.option(between(-5, 120)),
  deviceId: fc.oneof(fc.constant('strap'), fc.string({ unit: 'grapheme' })),
});

const many = <T>(sample: fc.Arbitrary<T | null>) =>
  fc
    .array(sample, { maxLength: 400, size: 'max' })
    .map((samples) => samples.filter((one) => one !== null));

/** Valid samples in no order, with repeated times, and enough of them to fill several chunks. */
export const anyPage = fc.record({
  points: many(
    fc.tuple(fix, fc.constantFrom('internal', 'external')).map((pair) => toTrackPoint(...pair)),
  ),
  readings: many(fc.tuple(measurement, time).map((pair) => toReading(...pair))),
});
