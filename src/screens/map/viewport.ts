import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Position,
} from '../../journey/geodesy';
import type { Bounds } from '../../places/landmarks';
import type { Size } from '../design/use-size';
import { ZOOM_LIMITS, type Camera } from './map-view';

export interface Point {
  x: number;
  y: number;
}

/** A map's size, and the strips along its edges that buttons and captions take, in dp. */
export interface Pane extends Size {
  top: number;
  bottom: number;
  side: number;
}

/** MapLibre draws the whole world this wide at zoom 0. */
const WORLD_DP = 512;
const FURTHEST_LAT = 85.051;
const CLOSEST_FRAME_ZOOM = 17;

/** Web Mercator's distance from the equator, in degrees of longitude. */
export function northingOf(lat: number): number {
  const drawnLat = Math.max(-FURTHEST_LAT, Math.min(FURTHEST_LAT, lat));
  return Math.asinh(Math.tan(drawnLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function latOf(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export const dpPerDegree = (zoom: number): number => (WORLD_DP * 2 ** zoom) / 360;

export function metresPerDp({ lat, zoom }: Camera): number {
  return (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / dpPerDegree(zoom);
}

/** Longitudes that run on past ±180°, so that a line does not go the long way round. */
export function unbrokenLons(line: Position[]): number[] {
  let lon = line[0]?.lon ?? 0;
  return line.map((position) => (lon += wrapDegrees(position.lon - lon)));
}

export function pointOf({ lat, lon }: Position, camera: Camera, size: Size): Point {
  const scale = dpPerDegree(camera.zoom);
  return {
    x: size.width / 2 + wrapDegrees(lon - camera.lon) * scale,
    y: size.height / 2 - (northingOf(lat) - northingOf(camera.lat)) * scale,
  };
}

export function isInside({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** What is in view, clear of the pane's edges. */
export function clearBounds(camera: Camera, { width, height, top, bottom, side }: Pane): Bounds {
  const scale = dpPerDegree(camera.zoom);
  const northing = northingOf(camera.lat);
  return {
    west: camera.lon - (width / 2 - side) / scale,
    east: camera.lon + (width / 2 - side) / scale,
    south: latOf(northing - (height / 2 - bottom) / scale),
    north: latOf(northing + (height / 2 - top) / scale),
  };
}

export function zoomedBy(levels: number, camera: Camera): Camera {
  const { minZoom, maxZoom } = ZOOM_LIMITS;
  return { ...camera, zoom: Math.max(minZoom, Math.min(maxZoom, camera.zoom + levels)) };
}

function extentOf(values: number[]): { middle: number; length: number } {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + greatest) / 2, length: greatest - least };
}

/** The camera that shows a line of at least one point whole, clear of the pane's edges. */
export function frameOf(line: Position[], { width, height, top, bottom, side }: Pane): Camera {
  const across = extentOf(unbrokenLons(line));
  const up = extentOf(line.map(({ lat }) => northingOf(lat)));
  const scale = Math.min(
    Math.max(1, width - 2 * side) / across.length,
    Math.max(1, height - top - bottom) / up.length,
    dpPerDegree(CLOSEST_FRAME_ZOOM),
  );
  const zoom = Math.max(ZOOM_LIMITS.minZoom, Math.log2(scale / dpPerDegree(0)));
  const lat = latOf(up.middle + (top - bottom) / 2 / dpPerDegree(zoom));
  return { lat, lon: wrapDegrees(across.middle), zoom };
}
