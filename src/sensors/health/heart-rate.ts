import { standardUuid } from '../bluetooth/radio';
import { healthValue } from './health-value';
import type { Profile } from './profile';

const FLAG = { wideRate: 0, contact: 1, reportsContact: 2, energy: 3 };

export const heartRate: Profile = {
  kind: 'hr',
  service: standardUuid('180d'),
  characteristic: standardUuid('2a37'),
  decode(fields, flagged) {
    const bpm = fields.uint(flagged(FLAG.wideRate) ? 2 : 1);
    // Any number of beat intervals may follow the energy.
    if (flagged(FLAG.energy)) fields.skip(2);
    if (bpm === 0 || (flagged(FLAG.reportsContact) && !flagged(FLAG.contact))) return null;
    return { value: healthValue('hr', bpm), deviceTime: null };
  },
};
