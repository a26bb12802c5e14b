import type { Feature, Geometry } from 'geojson';
import type { Vertex } from '../../journey/line';
import type { Drawing, MapViewProps } from './map-view';
import { unbrokenLons } from './viewport';

export interface Stroke {
  line: Vertex[];
  casing: string;
  colourBetween: (from: Vertex, to: Vertex) => string;
}

export const TRACK_DP = 4;
const CASING_DP = 8;

/** It needs no network. MapLibre draws nothing at all, not even the track, without a style. */
export function bareStyle(colour: string): MapViewProps['mapStyle'] {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colour } }],
  };
}

function feature(layer: string, colour: string, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { layer, colour }, geometry };
}

function lineLayer(source: string, id: string, widthDp: number): Drawing['layers'][number] {
  return {
    id,
    source,
    type: 'line',
    filter: ['==', ['get', 'layer'], id],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'colour'], 'line-width': widthDp },
  };
}

function dotLayer(source: string, id: string, radiusDp: number): Drawing['layers'][number] {
  return {
    id,
    source,
    type: 'circle',
    filter: ['==', ['get', 'layer'], id],
    paint: { 'circle-color': ['get', 'colour'], 'circle-radius': radiusDp },
  };
}

// The names have a prefix so that they cannot clash with those in a hosted style.
const GRID_LAYERS = [lineLayer('trip-grid', 'trip-grid', 1)];
const TRACK_LAYERS = [
  lineLayer('trip-track', 'trip-casing', CASING_DP),
  dotLayer('trip-track', 'trip-joint', TRACK_DP / 2),
  lineLayer('trip-track', 'trip-line', TRACK_DP),
  dotLayer('trip-track', 'trip-dot', CASING_DP / 2),
];

export function gridDrawing(coordinates: number[][][], colour: string): Drawing {
  const features = coordinates.map((line) =>
    feature('trip-grid', colour, { type: 'LineString', coordinates: line }),
  );
  return { id: 'trip-grid', layers: GRID_LAYERS, data: { type: 'FeatureCollection', features } };
}

function featuresOf({ line, casing, colourBetween }: Stroke): Feature[] {
  const places = unbrokenLons(line).map((lon, index) => [lon, line[index]!.lat]);
  const features: Feature[] = [];
  const open: Record<string, { colour: string; coordinates: number[][] }> = {};

  function addDot(layer: string, colour: string, coordinates: number[]): void {
    features.push(feature(layer, colour, { type: 'Point', coordinates }));
  }

  /** Lengthens a layer's last line where it can. Returns whether it began a new one. */
  function addEdge(layer: string, colour: string, from: number[], to: number[]): boolean {
    const last = open[layer];
    if (last?.colour === colour && last.coordinates.at(-1) === from) {
      last.coordinates.push(to);
      return false;
    }
    const { coordinates } = (open[layer] = { colour, coordinates: [from, to] });
    features.push(feature(layer, colour, { type: 'LineString', coordinates }));
    return true;
  }

  line.forEach((vertex, index) => {
    const [next, here, there] = [line[index + 1], places[index]!, places[index + 1]!];
    if (next?.segment === vertex.segment) {
      const colour = colourBetween(vertex, next);
      addEdge('trip-casing', casing, here, there);
      // MapLibre leaves out lines shorter than a pixel, but never a point.
      if (addEdge('trip-line', colour, here, there)) addDot('trip-joint', colour, here);
    } else if (line[index - 1]?.segment !== vertex.segment) {
      addDot('trip-dot', colourBetween(vertex, vertex), here);
    }
  });
  return features;
}

export function trackDrawing(strokes: Stroke[]): Drawing {
  const features = strokes.flatMap(featuresOf);
  return { id: 'trip-track', layers: TRACK_LAYERS, data: { type: 'FeatureCollection', features } };
}
