import { Map as GlMap, setWorkerUrl, type GeoJSONSource, type MapOptions } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  ZOOM_LIMITS,
  type Camera,
  type Drawing,
  type MapViewProps,
} from '../src/screens/map/map-view';

setWorkerUrl('/maplibre-gl-worker.mjs');

const EVENTS = { move: 'onMove', moveend: 'onRest', load: 'onDrawn', error: 'onFailure' } as const;

function cameraOf(map: GlMap): Camera {
  const { lat, lng } = map.getCenter();
  return { lat, lon: lng, zoom: map.getZoom() };
}

function SourceData({ map, id, data }: Drawing & { map: GlMap }): ReactNode {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(data), [map, id, data]);
  return null;
}

/** The phone's map in a browser: the same styles and layers, drawn by MapLibre GL JS. */
export function WebMap(props: MapViewProps): ReactNode {
  const { goal, drawings } = props;
  const container = useRef<HTMLDivElement>(null);
  const [styled, setStyled] = useState<GlMap>();

  const tell = useEffectEvent((event: keyof typeof EVENTS, map: GlMap) =>
    props[EVENTS[event]](cameraOf(map)),
  );
  const addDrawings = useEffectEvent((map: GlMap) => {
    for (const { id, data, layers } of drawings) {
      map.addSource(id, { type: 'geojson', data });
      layers.forEach((layer) => map.addLayer(layer));
    }
    setStyled(map);
  });
  const firstOptions = useEffectEvent((): MapOptions => ({
    ...ZOOM_LIMITS,
    container: container.current!,
    style: props.mapStyle,
    center: goal,
    zoom: goal.zoom,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
  }));

  useEffect(() => {
    const map = new GlMap(firstOptions());
    map.touchZoomRotate.disableRotation();
    map.keyboard.disable();
    // As on the phone, the picture is labelled from outside and zoomed by buttons.
    map.getCanvas().removeAttribute('tabindex');
    map.on('style.load', () => addDrawings(map));
    for (const event of Object.keys(EVENTS) as (keyof typeof EVENTS)[])
      map.on(event, () => tell(event, map));
    return () => map.remove();
  }, []);
  useEffect(() => void styled?.jumpTo({ center: goal, zoom: goal.zoom }), [styled, goal]);

  return (
    <>
      <div
        ref={container}
        aria-hidden
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          touchAction: 'none',
          cursor: 'grab',
        }}
      />
      {styled &&
        drawings.map((drawing) => <SourceData key={drawing.id} map={styled} {...drawing} />)}
    </>
  );
}
