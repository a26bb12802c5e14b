import { roundStepsAround } from '../../journey/round-steps';
import type { UnitSystem } from '../../journey/settings';
import { UNITS, type Unit } from '../../journey/units';
import type { Size } from '../design/use-size';
import type { Camera } from './map-view';
import { dpPerDegree, latOf, metresPerDp, northingOf } from './viewport';

const LONGEST_SCALE_DP = 96;
/** The grid is laid anew when the map rests, so it reaches this many views beyond the middle. */
const REACH_VIEWS = 3;

/** A round length on the ground, for the scale bar and the side of the grid's squares. */
interface Scale {
  count: number;
  unit: Unit;
  lengthDp: number;
}

export function scaleAt(camera: Camera, system: UnitSystem): Scale {
  const { distance, height } = UNITS[system];
  const longestM = LONGEST_SCALE_DP * metresPerDp(camera);
  const unit = distance.convert(longestM) >= 1 ? distance : height;
  const count = roundStepsAround(unit.convert(longestM)).below;
  return { count, unit, lengthDp: (LONGEST_SCALE_DP * count) / unit.convert(longestM) };
}

function multiplesBetween(from: number, to: number, step: number): number[] {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

/** The lines of a grid of squares around a view, as GeoJSON coordinates. */
export function gridLines(camera: Camera, size: Size, sideDp: number): number[][][] {
  const scale = dpPerDegree(camera.zoom);
  const reach = (REACH_VIEWS * Math.max(size.width, size.height)) / scale;
  const [west, east] = [camera.lon - Math.min(180, reach), camera.lon + Math.min(180, reach)];
  const south = Math.max(-180, northingOf(camera.lat) - reach);
  const north = Math.min(180, northingOf(camera.lat) + reach);
  const at = (lon: number, northing: number): number[] => [lon, latOf(northing)];
  return [
    ...multiplesBetween(west, east, sideDp / scale).map((x) => [at(x, south), at(x, north)]),
    ...multiplesBetween(south, north, sideDp / scale).map((y) => [at(west, y), at(east, y)]),
  ];
}
