import type { Live } from '../time/live';

export interface Battery {
  /** From 0 to 1. */
  level: number;
  charging: boolean;
}

/** The local notification that recording may pause. None of these fails or needs a permission. */
export interface BackgroundWarning {
  /** Asks for the permission, before Start: Android takes any prompt for a move to the background. */
  prepare: () => Promise<void>;
  show: () => void;
  dismiss: () => void;
}

export type SettingsPage = 'app' | 'location' | 'bluetooth';

/** The phone itself, apart from its sensors and its storage. None of these throws or rejects. */
export interface Handset {
  inFront: Live<boolean>;
  keepAwake: (awake: boolean) => void;
  /** Null when the system does not say. */
  battery: () => Promise<Battery | null>;
  backgroundWarning: BackgroundWarning;
  vibrate: () => void;
  /** Opens the system's settings: the app's own page, or another where the system allows that. */
  openSettings: (page: SettingsPage) => void;
}
