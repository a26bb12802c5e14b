import { use, useEffect, type ReactNode } from 'react';
import type { Cursor } from '../charts/cursor';
import { usePalette } from '../design/theme';
import { useLive } from '../state/use-live';
import { Pin, PinBoard } from './Pin';
import { isInside, pointOf } from './viewport';

/** The map goes after it when the cursor takes it out of view. */
export function CursorPin({ cursor }: { cursor: Cursor }): ReactNode {
  const { accent, ground, ink } = usePalette();
  const { steering, pane } = use(PinBoard)!;
  const vertex = useLive(cursor.moment, (moment) => moment?.vertex);

  useEffect(() => {
    const camera = steering.current.get();
    if (!vertex || isInside(pointOf(vertex, camera, pane), pane)) return;
    steering.goTo({ lat: vertex.lat, lon: vertex.lon, zoom: camera.zoom });
  }, [vertex, steering, pane]);

  const shape = {
    borderWidth: 3,
    borderColor: ground,
    backgroundColor: accent,
    boxShadow: `0 0 0 2px ${ink}`,
  };
  return vertex && <Pin at={vertex} label="Position at the cursor" size={18} shape={shape} />;
}
