import { bareFix } from '../../journey/point';
import { DISTANCE_UNIT_M } from '../../journey/units';
import { type Finding } from './finding';
import { LIMITS } from './limits';
import { FileProblem } from './problem';
import { numberOf, timeOf } from './text/values';

/** A gx:Track lists its times, then its positions, then each other value, so it is held whole. */
export interface KmlTrack {
  addTime: (text: string) => void;
  addPosition: (text: string) => void;
  startArray: (name: string) => void;
  addValue: (text: string) => void;
  points: () => Iterable<Finding>;
}

interface Column {
  add: (value: number | null) => void;
  at: (index: number) => number | null;
  count: () => number;
}

const VALUES_PER_BLOCK = 1024;

/** It grows a block at a time, so it is never copied and has no room to spare. */
function createColumn(): Column {
  const blocks: Float64Array[] = [];
  let count = 0;
  const blockOf = (index: number): Float64Array =>
    (blocks[Math.floor(index / VALUES_PER_BLOCK)] ??= new Float64Array(VALUES_PER_BLOCK));
  return {
    add(value) {
      if (count === LIMITS.kmlTrackPoints) throw new FileProblem('too-many-points');
      blockOf(count)[count % VALUES_PER_BLOCK] = value ?? NaN;
      count++;
    },
    at(index) {
      const value = blockOf(index)[index % VALUES_PER_BLOCK]!;
      return Number.isNaN(value) ? null : value;
    },
    count: () => count,
  };
}

const ARRAY_NAMES = {
  hr: /^(heart_?rate|hr)$/i,
  speedMs: /^speed$/i,
  speedKn: /^speed_kts$/i,
  headingDeg: /^(bearing|course)$/i,
  accuracyM: /^(accuracy(_horizontal)?|acc_horiz)$/i,
};

export function createKmlTrack(): KmlTrack {
  const [times, lats, lons, altitudes] = [
    createColumn(),
    createColumn(),
    createColumn(),
    createColumn(),
  ];
  const arrays = new Map<RegExp, Column>();
  let openArray: Column | null = null;

  /** One of another length cannot be matched to the points. */
  function arrayNamed(name: RegExp): Column | undefined {
    const array = arrays.get(name);
    return array?.count() === times.count() ? array : undefined;
  }

  function* points(): Generator<Finding> {
    if (times.count() === 0) {
      if (lats.count() > 0) yield { is: 'untimed-route' };
      return;
    }
    if (times.count() !== lats.count()) throw new FileProblem('malformed');
    const [hr, speedMs, speedKn, headingDeg, accuracyM] =
      Object.values(ARRAY_NAMES).map(arrayNamed);
    for (let index = 0; index < times.count(); index++) {
      const fix = bareFix(times.at(index) ?? NaN, lats.at(index), lons.at(index));
      const knots = speedKn?.at(index) ?? null;
      // KML has no way to say that an altitude is unknown, so writers put 0.
      fix.altM = altitudes.at(index) || null;
      fix.speedMs = speedMs?.at(index) ?? (knots && (knots * DISTANCE_UNIT_M.nautical) / 3600);
      fix.headingDeg = headingDeg?.at(index) ?? null;
      fix.accuracyM = accuracyM?.at(index) ?? null;
      yield { is: 'point', fix, hr: hr?.at(index) ?? null };
    }
    yield { is: 'segment-end' };
  }

  return {
    addTime: (text) => times.add(timeOf(text)),
    addPosition(text) {
      const values = text.trim();
      const [lon, lat, altM] = values.split(values.includes(' ') ? /,?\s+/ : /[,\s]+/);
      lons.add(numberOf(lon));
      lats.add(numberOf(lat));
      altitudes.add(numberOf(altM));
    },
    startArray(name) {
      const known = Object.values(ARRAY_NAMES).find((pattern) => pattern.test(name));
      openArray = null;
      if (known) arrays.set(known, (openArray = createColumn()));
    },
    addValue: (text) => openArray?.add(numberOf(text)),
    points,
  };
}
