import type { Clock } from '../../time/clock';
import { cancelAll, type Cancel } from '../../time/feed';
import { createLive, patchLive, type Live } from '../../time/live';
import type { Advertisement, Radio, RadioState, ScanFailure } from './radio';

/** Scanning drains the battery, and in a crowd its list would never stop growing. */
const SCAN_MS = 60_000;
/** Devices advertise many times a second; a sighting with nothing new is noted this often. */
const SIGHTING_PERIOD_MS = 20_000;

export interface Sighting extends Advertisement {
  seenAt: number;
}

export interface ScannerState {
  /** `unknown` until the radio has been needed and has answered. */
  radio: RadioState | 'unknown';
  scan: 'idle' | 'scanning' | ScanFailure;
  /** What the latest scan has found, in that order. */
  sightings: ReadonlyMap<string, Sighting>;
}

interface Scanner extends Live<ScannerState> {
  /** Begins to watch the radio, which may ask for permission, unless that has been done. */
  wake: () => void;
  start: () => void;
  stop: () => void;
  close: () => void;
}

export function createScanner(radio: Radio, clock: Clock): Scanner {
  const state = createLive<ScannerState>({ radio: 'unknown', scan: 'idle', sightings: new Map() });
  let wanted = false;
  let cancelWatch: Cancel | undefined;
  let cancelScan: Cancel | undefined;

  function note({ id, ...found }: Advertisement): void {
    const { sightings } = state.get();
    const known = sightings.get(id);
    // The name and the services may come in different packets, and Berry pads its name.
    const name = found.name?.split('\0')[0]?.trim() || (known?.name ?? null);
    const services = [...new Set([...(known?.services ?? []), ...found.services])];
    const seenAt = clock.now();
    const isAnonymous = name === null && services.length === 0;
    const isSame = known?.name === name && known.services.length === services.length;
    if (isAnonymous || (isSame && seenAt - known.seenAt < SIGHTING_PERIOD_MS)) return;
    patchLive(state, { sightings: new Map(sightings).set(id, { id, name, services, seenAt }) });
  }

  function halt(scan: ScannerState['scan']): void {
    cancelScan?.();
    cancelScan = undefined;
    patchLive(state, { scan });
  }

  function stop(): void {
    wanted = false;
    halt('idle');
  }

  function scanIfWanted(): void {
    if (!wanted || cancelScan) return;
    cancelScan = cancelAll([radio.scan(note, halt), clock.after(SCAN_MS, stop)]);
    patchLive(state, { scan: 'scanning', sightings: new Map() });
  }

  function watch(): void {
    cancelWatch?.();
    cancelWatch = radio.watch((now) => {
      patchLive(state, { radio: now });
      if (now === 'on') scanIfWanted();
      else halt('idle');
    });
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    stop,
    wake() {
      if (!cancelWatch) watch();
    },
    start() {
      wanted = true;
      if (state.get().radio === 'on') scanIfWanted();
      else watch();
    },
    close() {
      stop();
      cancelWatch?.();
    },
  };
}
