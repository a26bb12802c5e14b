import * as v from 'valibot';
import { MODES } from '../journey/journey';
import { END_OF_TIME } from '../journey/span';

const between = (least: number, greatest: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(greatest));

const moment = v.pipe(between(0, 1e13), v.integer());
const span = v.object({ from: moment, to: moment });
/** One that a kill cut off has no end. */
const pause = v.object({ from: moment, to: v.union([moment, v.literal(END_OF_TIME)]) });
const text = v.nullish(v.string(), null);

/** A journey's header as a JSON file or a backup carries it. */
export const headerSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  givenName: text,
  mode: v.picklist(MODES),
  // The copy of a journey that is being recorded stops where it was made.
  state: v.pipe(
    v.picklist(['recording', 'saved', 'interrupted']),
    v.transform((state) => (state === 'recording' ? 'interrupted' : state)),
  ),
  startedAt: moment,
  endedAt: v.nullable(moment),
  utcOffsetMin: between(-24 * 60, 24 * 60),
  pauses: v.pipe(
    v.array(pause),
    v.everyItem(({ from, to }, index, all) => from <= to && from >= (all[index - 1]?.to ?? from)),
  ),
  untrimmed: v.nullable(span),
  startPlace: text,
  endPlace: text,
});

export const markerSchema = v.object({
  t: moment,
  lat: between(-90, 90),
  lon: between(-180, 180),
  name: text,
});
