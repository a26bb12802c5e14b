import { standardUuid } from '../bluetooth/radio';
import { healthValue } from './health-value';
import type { Profile } from './profile';

const FLAG = { fahrenheit: 0, time: 1, site: 2 };

export const finalTemperature: Profile = {
  kind: 'temp',
  service: standardUuid('1809'),
  characteristic: standardUuid('2a1c'),
  decode(fields, flagged) {
    const degrees = fields.float();
    const deviceTime = flagged(FLAG.time) ? fields.dateTime() : null;
    if (flagged(FLAG.site)) fields.skip(1);
    if (degrees === null) return null;
    const celsius = flagged(FLAG.fahrenheit) ? ((degrees - 32) * 5) / 9 : degrees;
    return { value: healthValue('temp', celsius), deviceTime };
  },
};

export const intermediateTemperature: Profile = {
  ...finalTemperature,
  characteristic: standardUuid('2a1e'),
};
