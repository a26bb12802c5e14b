import type { Battery, Handset } from '../../src/recording/handset';
import { createLive, patchLive, type Live, type WritableLive } from '../../src/time/live';

/** What a person holding the phone would notice. */
interface Signs {
  awake: boolean;
  warningShown: boolean;
  vibrations: number;
  settingsPage: string | null;
}

export interface SimulatedHandset extends Handset {
  inFront: WritableLive<boolean>;
  charge: WritableLive<Battery>;
  signs: Live<Signs>;
}

export function createSimulatedHandset(): SimulatedHandset {
  const charge = createLive<Battery>({ level: 0.8, charging: false });
  const signs = createLive<Signs>({
    awake: false,
    warningShown: false,
    vibrations: 0,
    settingsPage: null,
  });
  return {
    inFront: createLive(true),
    charge,
    signs,
    keepAwake: (awake) => patchLive(signs, { awake }),
    battery: () => Promise.resolve(charge.get()),
    backgroundWarning: {
      prepare: () => Promise.resolve(),
      show: () => patchLive(signs, { warningShown: true }),
      dismiss: () => patchLive(signs, { warningShown: false }),
    },
    vibrate: () => patchLive(signs, { vibrations: signs.get().vibrations + 1 }),
    openSettings: (settingsPage) => patchLive(signs, { settingsPage }),
  };
}
