import { standardUuid } from '../bluetooth/radio';
import type { Fields } from './gatt-fields';
import { oximetry } from './health-value';
import type { Profile } from './profile';

const CONTINUOUS_FLAG = { fast: 0, slow: 1, status: 2, sensor: 3, amplitude: 4 };
const SPOT_FLAG = { time: 0, status: 1, sensor: 2, amplitude: 3, clockUnset: 4 };

/** Stored, a demonstration, a test, calibrating, unavailable, questionable or invalid. */
const BAD_STATUS = 0b1111_1110_0000_0000;
/** An equipment fault, not on the user, displaced, a sensor fault or disconnected. */
const BAD_SENSOR = 0b1110_1000_0000_0010;

/** Reads the three fields with which both kinds of packet end. */
function isSound(
  fields: Fields,
  flagged: (bit: number) => boolean,
  flag: Record<'status' | 'sensor' | 'amplitude', number>,
): boolean {
  const status = flagged(flag.status) ? fields.uint(2) : 0;
  const sensor = flagged(flag.sensor) ? fields.uint(3) : 0;
  if (flagged(flag.amplitude)) fields.skip(2);
  return (status & BAD_STATUS) === 0 && (sensor & BAD_SENSOR) === 0;
}

export const continuousOximetry: Profile = {
  kind: 'spo2',
  service: standardUuid('1822'),
  characteristic: standardUuid('2a5f'),
  decode(fields, flagged) {
    const value = oximetry(fields.sfloat(), fields.sfloat());
    if (flagged(CONTINUOUS_FLAG.fast)) fields.skip(4);
    if (flagged(CONTINUOUS_FLAG.slow)) fields.skip(4);
    return isSound(fields, flagged, CONTINUOUS_FLAG) && value ? { value, deviceTime: null } : null;
  },
};

export const spotOximetry: Profile = {
  ...continuousOximetry,
  characteristic: standardUuid('2a5e'),
  decode(fields, flagged) {
    const value = oximetry(fields.sfloat(), fields.sfloat());
    const time = flagged(SPOT_FLAG.time) ? fields.dateTime() : null;
    const deviceTime = flagged(SPOT_FLAG.clockUnset) ? null : time;
    return isSound(fields, flagged, SPOT_FLAG) && value ? { value, deviceTime } : null;
  },
};
