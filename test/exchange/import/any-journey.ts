import fc from 'fast-check';
import { MODES } from '../../../src/journey/journey';
import { anyPage } from '../../support/arbitrary-samples';
import { at, T0 } from '../../support/samples';
import { retimed } from '../retimed';

const END = at(3600);
const t = fc.integer({ min: T0, max: END });
const text = fc.string({ unit: 'binary', maxLength: 12 });

const times = fc.array(t, { maxLength: 30 });
const anyMarks = fc.array(fc.record({ t, name: fc.option(text) }), { maxLength: 3 });

const anySamples = fc
  .tuple(anyPage, times, times, anyMarks)
  .map(([{ points, readings }, pointTimes, readingTimes, marks]) => ({
    points: retimed(points, pointTimes),
    readings: retimed(readings, readingTimes),
    markers: points
      .slice(0, marks.length)
      .map(({ lat, lon }, index) => ({ lat, lon, ...marks[index]! })),
  }));

const anyPauses = fc
  .uniqueArray(t, { maxLength: 6 })
  .map((times) =>
    times
      .sort((a, b) => a - b)
      .flatMap((to, index) => (index % 2 ? [{ from: times[index - 1]!, to }] : [])),
  );

const anyHeader = fc.record({
  givenName: fc.option(text),
  mode: fc.constantFrom(...MODES),
  state: fc.constantFrom('saved', 'interrupted'),
  startedAt: fc.constant(T0),
  endedAt: fc.constant(END),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  pauses: anyPauses,
  startPlace: fc.option(text),
});

/** What `addJourney` takes. */
export const anyJourney = fc
  .tuple(anyHeader, anySamples)
  .map(([header, samples]) => ({ ...header, ...samples }));
