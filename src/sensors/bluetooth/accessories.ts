import type { Measurement } from '../../journey/reading';
import { cancelAll, createFeed, type Cancel, type Feed } from '../../time/feed';
import { createLive, patchLive, type Live } from '../../time/live';
import type { Receiver, ReceiverFix, ReceiverLink } from '../gps/receiver';
import type { Cuff } from '../health/cuff';
import { healthOf, type Accessory, type Health } from './accessory';
import { createRoster, type Surroundings } from './roster';
import { createScanner, type ScannerState } from './scanner';
import { tickingRadio } from './ticking-radio';

export interface DeviceList extends Pick<ScannerState, 'radio' | 'scan'> {
  /** The saved ones, then the others in the order that they were found. */
  list: Accessory[];
  /** While no receiver is listed: a SparkFun cannot be seen until it is switched to BLE. */
  hint: 'sparkfun-ble' | null;
}

/** Everything that reaches the app by Bluetooth. */
export interface Accessories {
  receiver: Receiver;
  /** One a second at most, for each device and kind. */
  measurements: Feed<Measurement>;
  health: Live<Health>;
  devices: Live<DeviceList>;
  /** For the cuff loop alone, which keeps the limits. */
  cuff: Live<Cuff | null>;
  /** Scans for a minute once the radio is on. Asks for permission, so it is also the retry. */
  scan: () => void;
  stopScan: () => void;
  /** Saves the device, with auto-connect on, once it is recognised. */
  connect: (id: string) => void;
  /** These two take effect at once, and reject when the change could not be stored. */
  forget: (id: string) => Promise<void>;
  setAutoConnect: (id: string, autoConnect: boolean) => Promise<void>;
  close: () => void;
}

interface Options extends Surroundings {
  /** The setting of that name. */
  gpsSource: { get: () => string; subscribe: (onChanged: () => void) => Cancel };
}

export function createAccessories({ gpsSource, ...surroundings }: Options): Accessories {
  const { clock, saved, report } = surroundings;
  const radio = tickingRadio(surroundings.radio, clock, report);
  const scanner = createScanner(radio, clock);
  const fixes = createFeed<ReceiverFix>();
  const measurements = createFeed<Measurement>();
  const roster = createRoster({ ...surroundings, radio }, scanner, {
    onChanged: publish,
    onFix: (id, fix) => id === gpsSource.get() && fixes.emit(fix),
    onMeasurement: measurements.emit,
  });
  const devices = createLive<DeviceList>({ radio: 'unknown', scan: 'idle', list: [], hint: null });
  const health = createLive(healthOf([]));
  const receiverLink = createLive<ReceiverLink>('unwanted');
  const cuff = createLive<Cuff | null>(null);

  function publish(): void {
    // A second cuff never takes the place of one that may be in use.
    const cuffs = [...roster.links.values()].flatMap((link) => link.cuff.get() ?? []);
    cuff.set(cuffs.find((other) => other === cuff.get()) ?? cuffs[0] ?? null);

    const list = roster.list();
    const receivers = list.filter(({ kinds }) => kinds.includes('gps'));
    const hint = receivers.length === 0 ? 'sparkfun-ble' : null;
    patchLive(health, healthOf(list, health.get()));
    devices.set({ radio: scanner.get().radio, scan: scanner.get().scan, list, hint });
    publishReceiverLink();
  }

  function publishReceiverLink(): void {
    const id = gpsSource.get();
    if (!saved.get().some((device) => device.id === id)) receiverLink.set('unwanted');
    else receiverLink.set(roster.links.get(id)?.status.get().link === 'up' ? 'up' : 'down');
  }

  function reviewLinks(): void {
    const rejoining = saved.get().filter(({ autoConnect }) => autoConnect);
    if (rejoining.length > 0) scanner.wake();
    rejoining.forEach(({ id }) => roster.linkTo(id));
    roster.links.forEach((link) =>
      link.send(scanner.get().radio === 'on' ? 'review' : 'disconnect'),
    );
    publish();
  }

  const unsubscribe = cancelAll([
    saved.subscribe(reviewLinks),
    scanner.subscribe(reviewLinks),
    gpsSource.subscribe(publishReceiverLink),
  ]);
  reviewLinks();

  return {
    receiver: {
      link: receiverLink,
      fixes,
      flush: () => roster.links.get(gpsSource.get())?.flush(),
    },
    measurements,
    health,
    devices,
    cuff,
    scan: scanner.start,
    stopScan: scanner.stop,
    connect(id) {
      if (scanner.get().radio === 'on') roster.linkTo(id).send('connect');
    },
    forget: roster.forget,
    setAutoConnect: (id, autoConnect) => roster.amend(id, { autoConnect }),
    close() {
      unsubscribe();
      scanner.close();
      roster.links.forEach((link) => link.send('disconnect'));
    },
  };
}
