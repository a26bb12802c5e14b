import fc from 'fast-check';
import { MODES } from '../../../src/journey/journey';
import { toTrackPoint } from '../../../src/journey/point';
import { READING_KINDS, toReading } from '../../../src/journey/reading';
import { at, T0 } from '../../support/samples';

const END = at(3600);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const maybe = (min: number, max: number) => fc.option(between(min, max));
const t = fc.integer({ min: T0, max: END });
const text = fc.string({ unit: 'binary', maxLength: 12 });

const anyPoint = fc
  .record({
    t,
    lat: between(-90, 90),
    lon: between(-180, 180),
    altM: maybe(-400, 12_000),
    speedMs: maybe(0, 300),
    headingDeg: maybe(0, 360),
    accuracyM: maybe(0, 80),
    satellites: maybe(0, 40),
    fixQuality: maybe(0, 8),
    source: fc.constantFrom('internal', 'external'),
  })
  .map((fix) => toTrackPoint(fix, fix.source))
  .filter((point) => point !== null);

const anyReading = fc
  .record({
    t,
    kind: fc.constantFrom(...READING_KINDS),
    value1: between(1, 100),
    value2: maybe(-100, 100),
    value3: maybe(-100, 100),
    deviceId: text,
  })
  .map((measurement) => toReading(measurement, measurement.t)!);

const anyMarker = fc
  .tuple(anyPoint, fc.option(text))
  .map(([{ t, lat, lon }, name]) => ({ t, lat, lon, name }));

const anyPauses = fc
  .uniqueArray(t, { maxLength: 6 })
  .map((times) =>
    times
      .sort((a, b) => a - b)
      .flatMap((to, index) => (index % 2 ? [{ from: times[index - 1]!, to }] : [])),
  );

/** What `addJourney` takes. */
export const anyJourney = fc.record({
  givenName: fc.option(text),
  mode: fc.constantFrom(...MODES),
  state: fc.constantFrom('saved', 'interrupted'),
  startedAt: fc.constant(T0),
  endedAt: fc.constant(END),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  pauses: anyPauses,
  startPlace: fc.option(text),
  points: fc.array(anyPoint, { maxLength: 30 }),
  readings: fc.array(anyReading, { maxLength: 30 }),
  markers: fc.array(anyMarker, { maxLength: 3 }),
});
