import fc from 'fast-check';
import { MODES } from '../../../src/journey/journey';
import { anyPage } from '../../support/arbitrary-samples';
import { at, T0 } from '../../support/samples';
import { retimed } from '../retimed';

const END = at(3600);
const t = fc.integer({ min: T0, max: END });
const text = fc.string({ unit: 'binary', maxLength: 12 });

/** Up to `most` of the samples, moved to times inside the journey. */
const during = <Sample>(samples: fc.Arbitrary<Sample[]>, most: number) =>
  fc.tuple(samples, fc.array(t, { maxLength: most })).map((pair) => retimed(...pair));

const anyPoints = anyPage.map(({ points }) => points);
const anyReadings = anyPage.map(({ readings }) => readings);
const anyMarkers = fc
  .tuple(during(anyPoints, 3), fc.array(text, { maxLength: 3 }))
  .map(([points, names]) =>
    points.map(({ t, lat, lon }, index) => ({ t, lat, lon, name: names[index] ?? null })),
  );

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
  points: during(anyPoints, 30),
  readings: during(anyReadings, 30),
  markers: anyMarkers,
});
