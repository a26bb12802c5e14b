import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';
import type { Position } from '../../journey/geodesy';

/** North is always up, and the view is from straight above. */
export interface Camera extends Position {
  zoom: number;
}

export const ZOOM_LIMITS = { minZoom: 0, maxZoom: 20 };

export interface Drawing {
  id: string;
  data: FeatureCollection;
  layers: (LineLayerSpecification | CircleLayerSpecification)[];
}

export interface MapViewProps {
  /** An address or a whole style. It does not change while the view is mounted. */
  mapStyle: string | StyleSpecification;
  /** The view jumps there whenever this is a new object. */
  goal: Camera;
  /** Over the style, from the bottom up. Only their data change. */
  drawings: Drawing[];
  onMove: (camera: Camera) => void;
  onRest: (camera: Camera) => void;
  /** The first view is complete, tiles included. */
  onDrawn: () => void;
  /** The style or a tile could not be had. */
  onFailure: () => void;
}

/** What an entry point hands in to draw maps with. */
export interface Maps {
  MapView: ComponentType<MapViewProps>;
  /** Null when no map service is set up. */
  styleUrls: { day: string; night: string } | null;
}
