/** What is wrong with the recording that is running. */
export interface Alerts {
  /** The last write failed. What it held is kept in memory and tried again. */
  cannotSave: boolean;
  /** The preferred receiver gives no fixes, so the phone's are stored. */
  fallback: boolean;
  /** The system gives fixes only while the app is in front. */
  frontOnly: boolean;
  /** How much of the last stay in the background went without a fix. */
  missingS: number;
}

export const NO_ALERTS: Alerts = {
  cannotSave: false,
  fallback: false,
  frontOnly: false,
  missingS: 0,
};
