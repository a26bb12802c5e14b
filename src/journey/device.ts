import type { HealthKind } from './reading';

export type DeviceKind = 'gps' | HealthKind;

/** An accessory that the user has connected. One unit can be several kinds at once. */
export interface Device {
  id: string;
  name: string;
  /** The make and model, where the app recognised them. */
  model: string | null;
  kinds: DeviceKind[];
  autoConnect: boolean;
  lastSeenAt: number;
}
