import { v4 as newId } from 'uuid';
import manifest from '../../package.json';
import type { Platform } from '../../src/app';
import { createDiagnostics } from '../../src/diagnostics/diagnostics';
import { createFeedback } from '../../src/diagnostics/feedback';
import { patchLive } from '../../src/time/live';
import { createSimulatedAccelerometer, type SimulatedAccelerometer } from './accelerometer';
import { createSimulatedBluetooth, type SimulatedBluetooth } from './bluetooth/simulated-bluetooth';
import { createSimulatedDisk, type SimulatedDisk, type Storage } from './disk';
import { createSimulatedHandset, type SimulatedHandset } from './handset';
import { memoryMailer } from './mailer';
import { memoryMonitor } from './monitor';
import { createSimulatedGps, type SimulatedGps } from './phone-gps';
import { createTraveller, type Traveller } from './traveller';
import { createVirtualTime, type VirtualTime } from './virtual-time';

const LEANING_MODES = ['plane', 'motorbike', 'bicycle'];

/** What differs between Node and a browser. */
export interface Host extends Storage, Pick<Platform, 'places' | 'locale'> {
  startAt: number;
  /** Resolves once the promises that are ready have run. */
  settle: () => Promise<void>;
}

/** A phone, its accessories and the world around them, for the browser, replay and tests. */
export interface Simulation {
  platform: Platform;
  time: VirtualTime;
  handset: SimulatedHandset;
  disk: SimulatedDisk;
  gps: SimulatedGps;
  traveller: Traveller;
  bluetooth: SimulatedBluetooth;
  accelerometer: SimulatedAccelerometer;
  monitor: ReturnType<typeof memoryMonitor>;
  mailer: ReturnType<typeof memoryMailer>;
  /** Moves time on a second at a time, letting the app's promises keep up. */
  pass: (ms: number) => Promise<void>;
}

export function createSimulation(host: Host): Simulation {
  const { version } = manifest;
  const time = createVirtualTime(host.startAt);
  const handset = createSimulatedHandset();
  const disk = createSimulatedDisk(host);
  const gps = createSimulatedGps(handset.inFront);
  const traveller: Traveller = createTraveller(time.world, gps, () => bluetooth.peripherals);
  const bluetooth = createSimulatedBluetooth(time.world, () =>
    gps.signal.get() ? traveller.fixNow() : null,
  );
  const accelerometer = createSimulatedAccelerometer(time.world, traveller.fixNow);
  const monitor = memoryMonitor();
  const mailer = memoryMailer();

  handset.inFront.subscribe((inFront) => time.freezeTimers(!inFront));
  gps.watching.subscribe((mode) => {
    if (mode) patchLive(accelerometer.controls, { vehicleLeans: LEANING_MODES.includes(mode) });
  });

  async function pass(ms: number): Promise<void> {
    for (let leftMs = ms; leftMs >= 0; leftMs -= 1000) {
      time.advance(Math.min(leftMs, 1000));
      await host.settle();
    }
  }

  const platform: Platform = {
    time: time.phone,
    newId,
    database: disk.database,
    files: disk.files,
    gps,
    radio: bluetooth.radio,
    accelerometer,
    handset,
    places: host.places,
    diagnostics: createDiagnostics({ monitor, clock: time.phone }),
    feedback: createFeedback({
      mailer,
      address: 'feedback@example.com',
      build: `${version}, simulator`,
    }),
    locale: host.locale,
    version,
  };
  return {
    platform,
    time,
    handset,
    disk,
    gps,
    traveller,
    bluetooth,
    accelerometer,
    monitor,
    mailer,
    pass,
  };
}
