import { useCallback, type ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { haversineM, RADIANS_PER_DEGREE, type Position } from '../../journey/geodesy';
import type { Place } from '../../places/gazetteer';
import { usePalette } from '../design/theme';
import { useApp } from '../state/app-context';
import { useQuery } from '../state/use-query';
import { useFormat, type Format } from '../wording/format';
import { labelsFor } from './labels';
import type { Camera } from './map-view';
import { MapText } from './MapText';
import { Pin } from './Pin';
import { clearBounds, isInside, pointOf, type Pane } from './viewport';

/** Such as "4.20 km NE of Portville". Null for a place that is in view. */
function wayFrom(place: Place, camera: Camera, pane: Pane, format: Format): string | null {
  const point = pointOf(place, camera, pane);
  if (isInside(point, pane)) return null;
  const turn = Math.atan2(pane.width / 2 - point.x, point.y - pane.height / 2);
  const direction = format.compassPoint(turn / RADIANS_PER_DEGREE + 360);
  return `${format.distance(haversineM(place, camera)).text} ${direction.text} of ${place.name}`;
}

interface Props {
  line: Position[];
  camera: Camera;
  pane: Pane;
  noteStyle: StyleProp<TextStyle>;
}

/** Says where on the bare grid one is: by the places in view, or else by the nearest one. */
export function Bearings({ line, camera, pane, noteStyle }: Props): ReactNode {
  const { places } = useApp();
  const { muted } = usePalette();
  const format = useFormat();
  const { value: found } = useQuery(
    useCallback(async () => {
      const nearby = await places.placesIn(clearBounds(camera, pane));
      const way = nearby[0] && wayFrom(nearby[0], camera, pane, format);
      return { way, labels: labelsFor(nearby, line, camera, pane) };
    }, [places, line, camera, pane, format]),
  );
  return (
    <>
      {found?.labels.map(({ place, above }) => (
        <Pin
          key={`${place.lat},${place.lon}`}
          at={place}
          label={place.name}
          caption={{ text: place.name, tone: 'muted', above }}
          size={5}
          shape={{ backgroundColor: muted }}
        />
      ))}
      <MapText tone="muted" style={noteStyle}>
        Map unavailable{found?.way && ` · ${found.way}`}
      </MapText>
    </>
  );
}
