import { standardUuid } from '../bluetooth/radio';
import { believablePulse, healthValue } from './health-value';
import type { Profile } from './profile';

const FLAG = { kilopascals: 0, time: 1, pulse: 2, user: 3, status: 4 };
const MMHG_PER_KPA = 7.50062;

export const bloodPressure: Profile = {
  kind: 'bp',
  service: standardUuid('1810'),
  characteristic: standardUuid('2a35'),
  decode(fields, flagged) {
    const systolic = fields.sfloat();
    const diastolic = fields.sfloat();
    fields.skip(2); // The mean pressure.
    const deviceTime = flagged(FLAG.time) ? fields.dateTime() : null;
    const pulse = flagged(FLAG.pulse) ? believablePulse(fields.sfloat()) : null;
    if (flagged(FLAG.user)) fields.skip(1);
    if (flagged(FLAG.status)) fields.skip(2);
    if (!systolic || !diastolic) return null;

    const inMmHg = (pressure: number): number =>
      flagged(FLAG.kilopascals) ? Math.round(pressure * MMHG_PER_KPA) : pressure;
    return { value: healthValue('bp', inMmHg(systolic), inMmHg(diastolic), pulse), deviceTime };
  },
};
