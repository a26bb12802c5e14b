import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../journey/close-up';
import type { Vertex } from '../../journey/line';
import { usePalette } from '../design/theme';
import { SPACE, TARGET } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useLive } from '../state/use-live';
import { useSetting } from '../state/use-setting';
import { Bearings } from './Bearings';
import { Credit } from './Credit';
import { gridDrawing, trackDrawing, type Stroke } from './drawings';
import { gridLines, scaleAt } from './grid';
import { useMaps } from './maps-context';
import { PinBoard } from './Pin';
import { ScaleBar } from './ScaleBar';
import { Sketch } from './Sketch';
import { createSteering } from './steering';
import { useBaseMap } from './use-base-map';
import { frameOf, metresPerDp, type Pane } from './viewport';
import { ZoomButtons } from './ZoomButtons';

interface Props {
  /** What the map first shows whole. It has at least one vertex. */
  line: Vertex[];
  strokes: Stroke[];
  /** How much of its top lies under the status bar. */
  insetTop?: number;
  zoomButtons?: boolean;
  legend?: ReactNode;
  /** Hears what is in view while the map is zoomed in, and null while it is not. */
  onCloseUp?: (area: Area | null) => void;
  /** Pins. */
  children: ReactNode;
}

/** Levels of zoom, beyond the whole track's, from which the overview's corners would show. */
const CLOSE_UP_LEVELS = 0.5;

/** Until its style has loaded, Android's map looks at 0°, 0°. */
const ignore = (): void => undefined;

function FramedMap({
  pane,
  line,
  strokes,
  zoomButtons,
  legend,
  onCloseUp,
  children,
}: Props & { pane: Pane }): ReactNode {
  const { MapView } = useMaps();
  const { rule } = usePalette();
  const [units] = useSetting('units');
  const { key, hosted, drawn, mapStyle, onDrawn, onFailure } = useBaseMap();
  const frame = useMemo(() => frameOf(line, pane), [line, pane]);
  const steering = useMemo(() => createSteering(frame), [frame]);
  const [goal, resting] = [useLive(steering.goal), useLive(steering.resting)];

  const track = useMemo(() => trackDrawing(strokes), [strokes]);
  const grid = useMemo(() => {
    // Sized at the track's latitude, or the lines would shift with every pan.
    const { lengthDp } = scaleAt({ ...resting, lat: frame.lat }, units);
    return gridDrawing(hosted ? [] : gridLines(resting, pane, lengthDp), rule);
  }, [hosted, resting, frame, pane, units, rule]);

  // A new style's view carries on from where the last one stood.
  useEffect(() => steering.goTo(steering.current.get()), [steering, key]);
  useEffect(() => {
    const radiusM = (Math.hypot(pane.width, pane.height) / 2) * metresPerDp(resting);
    onCloseUp?.(resting.zoom > frame.zoom + CLOSE_UP_LEVELS ? { centre: resting, radiusM } : null);
  }, [onCloseUp, resting, frame, pane]);

  return (
    <PinBoard value={{ steering, pane }}>
      <View
        accessible
        role="img"
        aria-label="Map of the track"
        aria-busy={!drawn}
        style={StyleSheet.absoluteFill}
      >
        <MapView
          key={key}
          mapStyle={mapStyle}
          goal={goal}
          drawings={[grid, track]}
          onMove={drawn ? steering.onMove : ignore}
          onRest={drawn ? steering.onRest : ignore}
          onDrawn={onDrawn}
          onFailure={onFailure}
        />
        {!drawn && <Sketch line={line} camera={resting} size={pane} />}
      </View>
      {hosted ? (
        <View style={styles.note}>
          <Credit />
        </View>
      ) : (
        <Bearings line={line} camera={resting} pane={pane} noteStyle={styles.note} />
      )}
      {children}
      <View style={styles.keys}>
        <ScaleBar camera={steering.current} />
        {legend}
      </View>
      {zoomButtons && <ZoomButtons steering={steering} frame={frame} />}
    </PinBoard>
  );
}

/** Fills its parent with a track, on the service's map or else on a grid. */
export function TrackMap({ insetTop = 0, ...props }: Props): ReactNode {
  const [size, onLayout] = useSize();
  const pane = useMemo(
    () =>
      size && {
        ...size,
        top: insetTop + SPACE.xl,
        bottom: TARGET + SPACE.s,
        side: TARGET + SPACE.m,
      },
    [size, insetTop],
  );
  return (
    <View onLayout={onLayout} style={styles.map}>
      {pane && <FramedMap {...props} pane={pane} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  note: { position: 'absolute', left: SPACE.m, bottom: SPACE.xs, maxWidth: '92%' },
  keys: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    bottom: SPACE.l,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
