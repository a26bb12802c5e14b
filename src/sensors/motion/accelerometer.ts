import type { Feed } from '../../time/feed';

/**
 * In g, along the phone's axes: x to its right, y to its top and z out of its screen.
 * At rest it points up, so a phone that lies face up reads [0, 0, 1].
 */
export type Force = [x: number, y: number, z: number];

export const GRAVITY_MS2 = 9.80665;
export const SAMPLE_INTERVAL_MS = 100;

/** Runs while it has a listener. Samples may come more slowly than asked for, or pause. */
export interface Accelerometer extends Feed<Force> {
  /** Never rejects. */
  isAvailable: () => Promise<boolean>;
}
