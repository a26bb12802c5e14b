import type { DeviceKind } from '../../journey/device';
import type { ReceiverFix } from '../gps/receiver';
import type { CuffStatus } from '../health/cuff';
import type { HealthValue } from '../health/health-value';
import type { Bytes } from './bytes';

/** Takes whatever a device has to say. */
export interface Sink {
  /** Null for an instant at which the receiver has no fix. */
  fix: (fix: ReceiverFix | null) => void;
  value: (value: HealthValue) => void;
  cuff: (status: CuffStatus) => void;
  battery: (percent: number) => void;
  /** Something malformed was thrown away. */
  dropped: () => void;
}

/** Reads a byte stream, however it is cut into packets. */
export interface Decoder {
  push: (packet: Bytes) => void;
  /** Gives out what was held back in case more of it came. */
  flush?: () => void;
}

export interface Identity {
  kinds: DeviceKind[];
  model: string | null;
}

/** One of the languages that devices speak over a serial service. */
export interface SerialProtocol extends Identity {
  /** Whether a stretch of the stream, begun anywhere, is surely in this protocol. */
  recognises: (heard: Bytes) => boolean;
  createDecoder: (sink: Sink) => Decoder;
  /** Commands to send once the device is recognised. */
  setUp?: Bytes[];
  /** For a cuff that the phone can inflate. */
  cuffCommands?: { start: Bytes[]; stop: Bytes };
}
