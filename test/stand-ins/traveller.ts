import type { Mode } from '../../src/journey/journey';
import type { Fix } from '../../src/journey/point';
import { cancelAll, type Cancel } from '../../src/time/feed';
import { createLive, type Live, type WritableLive } from '../../src/time/live';
import type { SimulatedBluetooth } from './bluetooth/simulated-bluetooth';
import type { SimulatedGps } from './phone-gps';
import type { Playback } from './playback';
import { madeUpRoute } from './routes/made-up-routes';
import type { WorldTime } from './virtual-time';

/** Carries the phone and its accessories. It sets off when the app starts watching the GPS. */
export interface Traveller {
  /** What the next journey follows. Null is the made-up route of its mode. */
  playback: WritableLive<Playback | null>;
  /** How far along each made-up route it is, so that a journey begins where the last one ended. */
  travelledMs: Partial<Record<Mode, number>>;
  moving: Live<boolean>;
  fixNow: () => Fix | null;
}

export function createTraveller(
  world: WorldTime,
  gps: SimulatedGps,
  carried: () => SimulatedBluetooth['peripherals'],
): Traveller {
  const playback = createLive<Playback | null>(null);
  const moving = createLive(false);
  const travelledMs: Traveller['travelledMs'] = {};
  let whereabouts: () => Omit<Fix, 't'> | null;
  let halt: Cancel | undefined;

  function standAt(place: Omit<Fix, 't'> | null): void {
    whereabouts = () => place && { ...place, speedMs: 0 };
  }

  function fixNow(): Fix | null {
    const place = whereabouts();
    return place && { ...place, t: world.now() };
  }

  function followRoute(mode: Mode): Cancel {
    const route = madeUpRoute(mode);
    const setOffAt = world.now() - (travelledMs[mode] ?? 0);
    whereabouts = () => route.fixAt(world.now() - setOffAt);
    let cancel = world.after(0, function sendFix() {
      cancel = world.after(1000, sendFix);
      travelledMs[mode] = world.now() - setOffAt;
      // Only a receiver tells of its satellites.
      gps.send({ ...fixNow()!, satellites: null, fixQuality: null });
    });
    return () => cancel();
  }

  function play({ startAt, momentsMs, points, log }: Playback): Cancel {
    const setOffAt = world.now();
    let cancel: Cancel | undefined;

    function awaitMoment(index: number): void {
      const momentMs = momentsMs[index];
      if (momentMs === undefined) return moving.set(false);
      cancel = world.after(setOffAt + momentMs - world.now(), () => {
        const point = points[index];
        if (point) {
          whereabouts = () => point.fix;
          if (point.hr !== null) carried().strap.beat(point.hr);
          gps.send({ ...point.fix, t: point.fix.t + (setOffAt - startAt) });
        }
        awaitMoment(index + 1);
      });
    }

    standAt(null);
    const stopLog = log ? [carried().receiver.play(log)] : [];
    awaitMoment(0);
    return cancelAll([() => cancel?.(), ...stopLog]);
  }

  standAt(madeUpRoute('car').fixAt(0));
  gps.watching.subscribe((mode) => {
    halt?.();
    standAt(whereabouts());
    moving.set(mode !== null);
    const chosen = playback.get();
    if (mode) halt = chosen ? play(chosen) : followRoute(mode);
  });

  return { playback, travelledMs, moving, fixNow };
}
