import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { extremesOf } from '../../journey/chart-buckets';
import { closeUp, type Area } from '../../journey/close-up';
import type { Vertex } from '../../journey/line';
import type { Trace } from '../../journey/trace';
import type { Cursor } from '../charts/cursor';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { CursorPin } from '../map/CursorPin';
import { Legend } from '../map/Legend';
import { MapButton } from '../map/MapButton';
import { plainStroke, shadedStroke } from '../map/shading';
import { TrackMap } from '../map/TrackMap';
import { EndPins, MarkerPins } from '../map/TrackPins';
import { useScreens } from '../navigation/routes';
import type { Colouring } from './ColourChoice';
import { NoTrack } from './NoTrack';
import { watched, type OpenedJourney } from './opened-journey';
import { useSlowQuery } from './use-slow-query';

/** The overview's line, until a closer one of the area has been read. */
function useLine(trace: Trace, area: Area | null): Vertex[] {
  const { value } = useSlowQuery(
    useCallback(
      async (progress) => area && { trace, line: await closeUp(watched(trace, progress), area) },
      [trace, area],
    ),
  );
  return value?.trace === trace ? value.line : trace.line;
}

interface Props extends OpenedJourney {
  cursor: Cursor;
  colouring: Colouring;
  full: boolean;
  onFull: (full: boolean) => void;
}

export function DetailMap({
  journey,
  trace,
  markers,
  cursor,
  colouring,
  full,
  onFull,
}: Props): ReactNode {
  const palette = usePalette();
  const screens = useScreens();
  const { top } = useSafeAreaInsets();
  const [area, setArea] = useState<Area | null>(null);
  const line = useLine(trace, area);
  const shading = useMemo(
    () =>
      colouring === 'plain' ? null : { series: colouring, ...extremesOf(trace.charts[colouring]!) },
    [trace, colouring],
  );
  const strokes = useMemo(
    () => [shading ? shadedStroke(line, palette, shading) : plainStroke(line, palette)],
    [line, palette, shading],
  );
  const hasTrack = line.length > 0;
  return (
    <>
      {hasTrack ? (
        <TrackMap
          line={trace.line}
          strokes={strokes}
          insetTop={top}
          zoomButtons={full}
          legend={shading && <Legend {...shading} />}
          onCloseUp={setArea}
        >
          <EndPins journey={journey} />
          <MarkerPins markers={markers} />
          <CursorPin cursor={cursor} />
        </TrackMap>
      ) : (
        <NoTrack journey={journey} />
      )}
      <View style={[styles.buttons, { top: top + SPACE.s }]}>
        <MapButton label="Back" icon="arrow-left" onPress={() => screens.goBack()} />
        {hasTrack && (
          <MapButton
            label={full ? 'Close the full-screen map' : 'Full-screen map'}
            icon={full ? 'arrow-collapse' : 'arrow-expand'}
            onPress={() => onFull(!full)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
