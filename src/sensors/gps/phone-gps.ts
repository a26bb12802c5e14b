import type { Mode } from '../../journey/journey';
import type { Fix } from '../../journey/point';

export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'services-off';

export interface GpsWatch {
  /** False when the system will give fixes only while the app is in front. */
  worksInBackground: boolean;
  stop: () => Promise<void>;
}

/** The phone's own GPS. */
export interface PhoneGps {
  /** Asks the user where need be. */
  requestAccess: () => Promise<LocationAccess>;
  /** Fixes bear the system's time stamps, and may come late, twice and out of order. */
  watch: (mode: Mode, onFixes: (fixes: Fix[]) => void) => Promise<GpsWatch>;
}
