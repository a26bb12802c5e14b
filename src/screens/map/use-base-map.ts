import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { usePalette } from '../design/theme';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { bareStyle } from './drawings';
import type { MapViewProps } from './map-view';
import { useMaps } from './maps-context';

const PATIENCE_MS = 8000;

interface BaseMap extends Pick<MapViewProps, 'mapStyle' | 'onDrawn' | 'onFailure'> {
  /** Changes with the style, which takes a new view. */
  key: string;
  hosted: boolean;
  drawn: boolean;
}

/** The service's map for the theme, or the bare one once that has failed or taken too long. */
export function useBaseMap(): BaseMap {
  const { clock, handset } = useApp();
  const { night, raised } = usePalette();
  const { styleUrls } = useMaps();
  const [failed, setFailed] = useState(false);
  const [drawnKey, setDrawnKey] = useState<string>();
  const url = failed ? undefined : styleUrls?.[night ? 'night' : 'day'];
  const key = url ?? raised;
  const [hosted, drawn] = [url !== undefined, drawnKey === key];
  // A map that is out of sight is not drawn, however quick the service.
  const [inFront, focused] = [useLive(handset.inFront), useIsFocused()];
  const waiting = hosted && !drawn && inFront && focused;

  useEffect(
    () => (waiting ? clock.after(PATIENCE_MS, () => setFailed(true)) : undefined),
    [waiting, clock],
  );

  return {
    key,
    hosted,
    drawn,
    mapStyle: useMemo(() => url ?? bareStyle(raised), [url, raised]),
    onDrawn: () => setDrawnKey(key),
    onFailure: () => setFailed(true),
  };
}
