import type { Cancel } from '../../time/feed';
import type { Bytes } from './bytes';

export type RadioState = 'on' | 'off' | 'denied' | 'unsupported';

/** Android scans only with precise location allowed and on, and at most five times in 30 s. */
export type ScanFailure = 'location-denied' | 'location-off' | 'failed';

/** In its lower-case 128-bit form. */
export type Uuid = string;

export const standardUuid = (short: string): Uuid => `0000${short}-0000-1000-8000-00805f9b34fb`;

export interface Advertisement {
  id: string;
  name: string | null;
  services: Uuid[];
}

/** Good until its connection ends, and silent from then on. */
export interface Characteristic {
  service: Uuid;
  uuid: Uuid;
  /** By notification or by indication. */
  notifies: boolean;
  subscribe: (onPacket: (packet: Bytes) => void, onFailed?: () => void) => void;
  /** A read that fails gives nothing. */
  read: (onPacket: (packet: Bytes) => void) => void;
  /** Writes go out in order, and ahead of a disconnection that is asked for after them. */
  write: (packet: Bytes, onDone: (written: boolean) => void) => void;
}

interface ConnectionListener {
  onOpen: (characteristics: Characteristic[]) => void;
  /** The attempt failed or the link was lost. */
  onLost: () => void;
}

/** The phone's Bluetooth LE radio. No listener is called at once, or after its Cancel. */
export interface Radio {
  /** Asks for permission where need be, then tells the state and every change of it. */
  watch: (onState: (state: RadioState) => void) => Cancel;
  scan: (onFound: (found: Advertisement) => void, onFailed: (why: ScanFailure) => void) => Cancel;
  /** Gives up by itself on a device that does not answer. */
  connect: (id: string, listener: ConnectionListener) => Cancel;
}
