import { Asset } from 'expo-asset';
import gazetteerAsset from '../assets/gazetteer.bin';
import { createGazetteer } from '../src/places/gazetteer';
import { createLive, type WritableLive } from '../src/time/live';
import { browserDatabase } from '../test/stand-ins/browser-database';
import { browserFiles } from '../test/stand-ins/browser-files';
import { createSimulation, type Simulation } from '../test/stand-ins/simulation';
import type { Traveller } from '../test/stand-ins/traveller';

const TICK_MS = 40;
const MEMORY_KEY = 'simulated-world';

export interface BrowserSimulation extends Simulation {
  /** How many times faster than life the world runs while the traveller moves. */
  speed: WritableLive<number>;
}

/** What outlasts a reload, which is a kill of the app and not of the world around it. */
interface Memory extends Pick<Traveller, 'travelledMs'> {
  aheadMs: number;
}

async function fetchGazetteer(): Promise<Uint8Array> {
  return (await fetch(Asset.fromModule(gazetteerAsset).uri)).bytes();
}

/** A turn of the event loop, without the 4 ms that nested timers wait. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export function startBrowserSimulation(): BrowserSimulation {
  const remembered = JSON.parse(localStorage.getItem(MEMORY_KEY) ?? '{}') as Partial<Memory>;
  const simulation = createSimulation({
    startAt: Date.now() + (remembered.aheadMs ?? 0),
    settle: nextTask,
    database: browserDatabase,
    files: browserFiles,
    places: createGazetteer(fetchGazetteer, console.error),
    locale: new Intl.NumberFormat().resolvedOptions().locale,
  });
  const { time, traveller } = simulation;
  const speed = createLive(1);
  Object.assign(traveller.travelledMs, remembered.travelledMs);

  let tickedAt = Date.now();
  setInterval(() => {
    const realMs = Date.now() - tickedAt;
    tickedAt += realMs;
    time.advance(Math.max(0, realMs) * (traveller.moving.get() ? speed.get() : 1));
  }, TICK_MS);

  addEventListener('pagehide', () => {
    const memory: Memory = {
      aheadMs: time.world.now() - tickedAt,
      travelledMs: traveller.travelledMs,
    };
    localStorage.setItem(MEMORY_KEY, JSON.stringify(memory));
  });

  return { ...simulation, speed };
}
