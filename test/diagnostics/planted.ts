import { inspect } from 'node:util';

export const SECRETS = [
  '48.1173',
  '4807.038',
  '1173',
  'Portville',
  'Visit to the clinic',
  '187 bpm',
  'AA:BB:CC:DD:EE:FF',
];

export const secretsIn = (value: unknown) =>
  SECRETS.filter((secret) =>
    inspect(value, { depth: null, maxStringLength: null, maxArrayLength: null }).includes(secret),
  );

/** An error with every secret in every place, and one true frame. */
export function plantedError() {
  const all = SECRETS.join(' ');
  const message = `${all}\n    at Portville (main.jsbundle:48:1173)`;
  return Object.assign(new Error(message, { cause: new Error(all) }), {
    name: 'PortvilleError',
    code: all,
    fix: { lat: 48.1173 },
    stack: [
      `PortvilleError: ${message}`,
      `    at ${all} (address at /Portville/TripRecording.app/main.jsbundle:1:20345)`,
      '    at read (exports/Visit to the clinic.gpx:48:1173)',
    ].join('\n'),
  });
}
