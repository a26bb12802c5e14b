import type { Fix } from '../../../src/journey/point';

/** Where a simulated traveller is at each moment after setting off. */
export interface Route {
  fixAt: (elapsedMs: number) => Omit<Fix, 't'>;
}
