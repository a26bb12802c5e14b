import type { DeviceKind } from '../journey/device';
import type { ExportFormat } from '../journey/export-file';
import type { ScrubbedError } from './scrub';

/** All that is ever told of the app's use. No field can hold free text. */
export type AppEvent =
  | { name: 'recording_started' }
  | { name: 'recording_stopped'; durationS: number; points: number }
  | { name: 'export_done'; format: ExportFormat }
  | { name: 'ble_connect_failed'; type: DeviceKind | 'unknown' };

/** The monitoring service. Any call may fail, or never end. */
export interface Monitor {
  /** Also after a `stop`. From then on it reports crashes by itself. */
  start: () => Promise<void>;
  /** Collects no more, and deletes what has not been sent yet. */
  stop: () => Promise<void>;
  event: (event: AppEvent) => Promise<void>;
  error: (error: ScrubbedError) => Promise<void>;
}
