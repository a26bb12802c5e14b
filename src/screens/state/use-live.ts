import { useSyncExternalStore } from 'react';
import type { Live } from '../../time/live';

/**
 * Renders again only when what `select` gives has changed.
 * It must give a primitive or a part of the value, never a new object.
 */
export function useLive<T>(live: Live<T>): T;
export function useLive<T, Part>(live: Live<T>, select: (value: T) => Part): Part;
export function useLive<T>(live: Live<T>, select = (value: T): unknown => value): unknown {
  return useSyncExternalStore(live.subscribe, () => select(live.get()));
}
