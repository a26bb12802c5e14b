import type { Device, DeviceKind } from '../../../src/journey/device';
import type { Bytes } from '../../../src/sensors/bluetooth/bytes';
import type { Characteristic, Uuid } from '../../../src/sensors/bluetooth/radio';
import { createFeed, type Cancel, type Feed } from '../../../src/time/feed';
import { createLive, type Live, type WritableLive } from '../../../src/time/live';
import type { WorldTime } from '../virtual-time';

/** What fits a notification at Bluetooth's smallest MTU. */
const PACKET_BYTES = 20;

interface Channel {
  service: Uuid;
  uuid: Uuid;
  notifies: boolean;
  /** What a read gives. */
  value?: Bytes;
}

interface Design {
  id: string;
  name: string;
  /** For a person choosing among simulated devices. */
  label: string;
  kinds: DeviceKind[];
  advertised: Uuid[];
  channels: Channel[];
  /** What it does for as long as it is connected. */
  run?: () => Cancel;
  onWrite?: (packet: Bytes) => void;
}

export interface Peripheral extends Pick<Design, 'id' | 'name' | 'label' | 'advertised'> {
  power: WritableLive<boolean>;
  connected: Live<boolean>;
  /** What the phone writes to it. */
  writes: Feed<Bytes>;
  /** The next so many writes are lost. */
  failWrites: (count: number) => void;
  /** Sends in small packets, on the first channel unless told otherwise. */
  send: (bytes: Bytes, uuid?: Uuid) => void;
  /** As if the user had connected it earlier. */
  asSaved: () => Device;
  /** For the simulated radio. */
  accept: () => { characteristics: Characteristic[]; close: Cancel };
}

/** Runs at every whole multiple of the period, which may change as it goes. */
export function onEveryBeat(world: WorldTime, periodMs: () => number, run: () => void): Cancel {
  let cancel: Cancel;
  let beatAt = 0;
  function awaitBeat(): void {
    // A browser's timer can fire a little early.
    beatAt = (Math.floor(Math.max(beatAt + 1, world.now()) / periodMs()) + 1) * periodMs();
    cancel = world.after(beatAt - world.now(), () => {
      awaitBeat();
      run();
    });
  }
  awaitBeat();
  return () => cancel();
}

export function createPeripheral(world: WorldTime, design: Design): Peripheral {
  const { id, name, label, kinds, advertised, channels } = design;
  const connected = createLive(false);
  const writes = createFeed<Bytes>();
  let subscribers: Map<Uuid, (packet: Bytes) => void> | null = null;
  let writesToFail = 0;

  function receive(packet: Bytes): boolean {
    if (writesToFail-- > 0) return false;
    design.onWrite?.(packet);
    writes.emit(packet);
    return true;
  }

  function accept(): ReturnType<Peripheral['accept']> {
    const own = (subscribers = new Map());
    const soon = (answer: () => void): Cancel =>
      world.after(0, () => subscribers === own && answer());
    const characteristics = channels.map(({ value, ...channel }): Characteristic => ({
      ...channel,
      subscribe: (onPacket) => own.set(channel.uuid, onPacket),
      read: (onPacket) => value && soon(() => onPacket(value)),
      write(packet, onDone) {
        const received = subscribers === own && receive(packet);
        soon(() => onDone(received));
      },
    }));
    const halt = design.run?.();
    connected.set(true);
    return {
      characteristics,
      close() {
        subscribers = null;
        halt?.();
        connected.set(false);
      },
    };
  }

  return {
    id,
    name,
    label,
    advertised,
    power: createLive(true),
    connected,
    writes,
    accept,
    failWrites: (count) => void (writesToFail = count),
    asSaved: () => ({ id, name, kinds, model: null, autoConnect: true, lastSeenAt: world.now() }),
    send(bytes, uuid = channels[0]!.uuid) {
      for (let at = 0; at < bytes.length; at += PACKET_BYTES) {
        subscribers?.get(uuid)?.(bytes.slice(at, at + PACKET_BYTES));
      }
    },
  };
}
