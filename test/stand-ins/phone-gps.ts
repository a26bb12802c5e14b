import type { Mode } from '../../src/journey/journey';
import type { Fix } from '../../src/journey/point';
import type { LocationAccess, PhoneGps } from '../../src/sensors/gps/phone-gps';
import { createLive, type Live, type WritableLive } from '../../src/time/live';

const FIXES_HELD_BACK = 4;

export interface SimulatedGps extends PhoneGps {
  access: WritableLive<LocationAccess>;
  signal: WritableLive<boolean>;
  /** The mode that the app is watching for, if it is. */
  watching: Live<Mode | null>;
  /** In the background, fixes reach the app late, twice and out of order, as on Android. */
  send: (fix: Fix) => void;
  /** Hands the app just these, at once. */
  deliver: (fixes: Fix[]) => void;
}

export function createSimulatedGps(inFront: Live<boolean>): SimulatedGps {
  const access = createLive<LocationAccess>('granted');
  const signal = createLive(true);
  const watching = createLive<Mode | null>(null);
  let deliver: ((fixes: Fix[]) => void) | null = null;
  let held: Fix[] = [];
  let straggler: Fix[] = [];

  function deliverHeld(): void {
    const fixes = [...held, ...straggler];
    [held, straggler] = [[], []];
    if (fixes.length > 0) deliver?.(fixes);
  }

  function holdBack(fix: Fix): void {
    if (held.push(fix) < FIXES_HELD_BACK) return;
    const overtaken = held.splice(-2, 1);
    held = [fix, ...held.reverse()];
    deliverHeld();
    straggler = overtaken;
  }

  inFront.subscribe(deliverHeld);

  return {
    access,
    signal,
    watching,
    requestAccess: () => Promise.resolve(access.get()),
    watch(mode, onFixes) {
      deliver = onFixes;
      watching.set(mode);
      function stop(): Promise<void> {
        deliverHeld();
        deliver = null;
        watching.set(null);
        return Promise.resolve();
      }
      return Promise.resolve({ worksInBackground: true, stop });
    },
    deliver: (fixes) => deliver?.(fixes),
    send(fix) {
      if (!deliver || !signal.get()) return;
      if (inFront.get()) deliver([fix]);
      else holdBack(fix);
    },
  };
}
