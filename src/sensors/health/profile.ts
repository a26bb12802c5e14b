import type { HealthKind } from '../../journey/reading';
import { hasBit, type Bytes } from '../bluetooth/bytes';
import type { Uuid } from '../bluetooth/radio';
import { fieldsOf, type Fields } from './gatt-fields';
import type { HealthValue } from './health-value';

/** A value that may have lain in the device's memory. */
export interface HealthRecord {
  value: HealthValue;
  /** By the device's clock, which has no time zone and can be years out. */
  deviceTime: number | null;
}

/** A measurement characteristic of one of Bluetooth's standard health profiles. */
export interface Profile {
  kind: HealthKind;
  service: Uuid;
  characteristic: Uuid;
  /** Reads what follows the flags. Null when the device says that it has no good value. */
  decode: (fields: Fields, flagged: (bit: number) => boolean) => HealthRecord | null;
}

/** Reserved flags and trailing bytes are no fault: real cuffs send both. */
export function decodePacket(profile: Profile, packet: Bytes): HealthRecord | null | 'malformed' {
  const fields = fieldsOf(packet);
  const flags = fields.uint(1);
  const record = profile.decode(fields, (bit) => hasBit(flags, bit));
  return fields.overran() ? 'malformed' : record;
}
