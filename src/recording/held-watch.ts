import type { Mode } from '../journey/journey';
import type { Fix } from '../journey/point';
import type { GpsWatch, PhoneGps } from '../sensors/gps/phone-gps';

/** The GPS starts before the journey exists, so that its failure leaves none. Fixes wait meanwhile. */
export interface HeldWatch extends GpsWatch {
  release: (onFixes: (fixes: Fix[]) => void) => void;
}

export async function holdWatch(gps: PhoneGps, mode: Mode): Promise<HeldWatch> {
  const held: Fix[] = [];
  let deliver = (fixes: Fix[]): void => void held.push(...fixes);
  const watch = await gps.watch(mode, (fixes) => deliver(fixes));
  return {
    ...watch,
    release(onFixes) {
      deliver = onFixes;
      onFixes(held.splice(0));
    },
  };
}
