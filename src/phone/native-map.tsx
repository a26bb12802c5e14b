import type * as MapLibre from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ZOOM_LIMITS, type Camera, type Drawing, type Maps } from '../screens/map/map-view';
import { createFeed } from '../time/feed';

type Library = Pick<typeof MapLibre, 'Map' | 'Camera' | 'GeoJSONSource' | 'Layer' | 'LogManager'>;

const cameraOf = ({ center: [lon, lat], zoom }: MapLibre.ViewState): Camera => ({ lat, lon, zoom });

export function nativeMap(Native: Library): Maps['MapView'] {
  // Under a style that has loaded, a failure shows only in the log.
  const tileFailures = createFeed();
  Native.LogManager.onLog(({ level, message }) => {
    if (level === 'error' && /Failed to load (tile|source)/.test(message)) tileFailures.emit();
    // A tile's name is a position, so no line goes on to the console.
    return true;
  });

  // A source serialises its data each time that it renders.
  const Source = memo(function Source({ id, data, layers }: Drawing): ReactNode {
    return (
      <Native.GeoJSONSource id={id} data={data}>
        {layers.map((layer) => (
          <Native.Layer key={layer.id} {...layer} />
        ))}
      </Native.GeoJSONSource>
    );
  });

  return function NativeMap({ mapStyle, goal, drawings, onMove, onRest, onDrawn, onFailure }) {
    const camera = useRef<MapLibre.CameraRef>(null);
    const [loaded, setLoaded] = useState(false);
    useEffect(() => tileFailures.subscribe(onFailure), [onFailure]);
    useEffect(() => {
      // Until its map has loaded, a camera refuses or ignores this, so it is told again then.
      camera.current
        ?.setStop({ center: [goal.lon, goal.lat], zoom: goal.zoom, duration: 0 })
        .catch(() => undefined);
    }, [goal, loaded]);

    return (
      <Native.Map
        mapStyle={mapStyle}
        // Android's default surface neither slides with its screen nor resizes without a flash.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        compass={false}
        logo={false}
        attribution={false}
        onRegionIsChanging={({ nativeEvent }) => onMove(cameraOf(nativeEvent))}
        onRegionDidChange={({ nativeEvent }) => onRest(cameraOf(nativeEvent))}
        onDidFinishLoadingMap={() => {
          setLoaded(true);
          onDrawn();
        }}
        onDidFailLoadingMap={() => onFailure()}
      >
        <Native.Camera
          ref={camera}
          initialViewState={{ center: [goal.lon, goal.lat], zoom: goal.zoom }}
          {...ZOOM_LIMITS}
        />
        {drawings.map((drawing) => (
          <Source key={drawing.id} {...drawing} />
        ))}
      </Native.Map>
    );
  };
}
