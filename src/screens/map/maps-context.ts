import { createContext, use } from 'react';
import type { Maps } from './map-view';

export const MapsContext = createContext<Maps | null>(null);

export function useMaps(): Maps {
  return use(MapsContext)!;
}
