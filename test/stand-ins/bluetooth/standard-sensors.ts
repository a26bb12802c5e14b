import { bytesOf, type Bytes } from '../../../src/sensors/bluetooth/bytes';
import { standardUuid } from '../../../src/sensors/bluetooth/radio';
import { cancelAll } from '../../../src/time/feed';
import { createLive, type WritableLive } from '../../../src/time/live';
import type { WorldTime } from '../virtual-time';
import { bodyAt } from './body';
import { createPeripheral, onEveryBeat, type Peripheral } from './peripheral';

export interface StandardSensor extends Peripheral {
  /** Whether it measures by itself. */
  automatic: WritableLive<boolean>;
  /** Packets that it sends, and forgets, on the next connection. */
  memory: Bytes[];
}

export interface SimulatedStrap extends StandardSensor {
  /** Sends this rate now, and from then on nothing by itself. */
  beat: (bpm: number) => void;
}

const MODELS = {
  hr: { name: 'Pulse Strap 41', label: 'Heart rate strap', uuids: ['180d', '2a37'], periodS: 1 },
  bp: { name: 'Home Cuff 7', label: 'Standard cuff', uuids: ['1810', '2a35'], periodS: 60 },
  temp: { name: 'Thermo Patch', label: 'Thermometer', uuids: ['1809', '2a1c'], periodS: 2 },
  spo2: { name: 'Oxi Clip', label: 'Standard oximeter', uuids: ['1822', '2a5f'], periodS: 1 },
} as const;

const BATTERY = {
  service: standardUuid('180f'),
  uuid: standardUuid('2a19'),
  notifies: false,
  value: bytesOf(82),
};

const uint16 = (value: number): number[] => [value & 0xff, (value >> 8) & 0xff];

function createSensor(
  world: WorldTime,
  kind: keyof typeof MODELS,
  measure: (body: ReturnType<typeof bodyAt>) => Bytes,
): StandardSensor {
  const { name, label, uuids, periodS } = MODELS[kind];
  const service = standardUuid(uuids[0]);
  const automatic = createLive(true);
  const memory: Bytes[] = [];
  const peripheral: Peripheral = createPeripheral(world, {
    id: `simulated-${kind}`,
    name,
    label,
    kinds: [kind],
    advertised: [service],
    channels: [{ service, uuid: standardUuid(uuids[1]), notifies: true }, BATTERY],
    run: () =>
      cancelAll([
        world.after(100, () => memory.splice(0).forEach((packet) => peripheral.send(packet))),
        onEveryBeat(
          world,
          () => periodS * 1000,
          () => automatic.get() && peripheral.send(measure(bodyAt(world.now()))),
        ),
      ]),
  });
  return { ...peripheral, automatic, memory };
}

function heartRatePacket(bpm: number): Bytes {
  return bpm > 255 ? bytesOf(0x07, ...uint16(bpm)) : bytesOf(0x06, bpm);
}

export function createSimulatedStrap(world: WorldTime): SimulatedStrap {
  const strap = createSensor(world, 'hr', ({ bpm }) => heartRatePacket(bpm));
  return {
    ...strap,
    beat(bpm) {
      strap.automatic.set(false);
      strap.send(heartRatePacket(Math.max(0, Math.round(bpm))));
    },
  };
}

/** With a time, it is what the cuff's clock showed, given as if that were UTC. */
export function pressurePacket(
  systolic: number,
  diastolic: number,
  pulse: number,
  t?: number,
): Bytes {
  const pressures = [systolic, diastolic, 0x07ff].flatMap(uint16);
  if (t === undefined) return bytesOf(0x04, ...pressures, ...uint16(pulse));
  const [year = 0, ...rest] = new Date(t).toISOString().split(/\D/, 6).map(Number);
  return bytesOf(0x06, ...pressures, ...uint16(year), ...rest, ...uint16(pulse));
}

/** Its wearer takes a measurement every minute. */
export const createSimulatedCuff = (world: WorldTime): StandardSensor =>
  createSensor(world, 'bp', (body) => pressurePacket(body.systolic, body.diastolic, body.bpm));

export const createSimulatedThermometer = (world: WorldTime): StandardSensor =>
  createSensor(world, 'temp', (body) => bytesOf(0, ...uint16(body.tenthsCelsius), 0, 0xff));

export const createSimulatedOximeter = (world: WorldTime): StandardSensor =>
  createSensor(world, 'spo2', (body) => bytesOf(0, ...uint16(body.spo2), ...uint16(body.bpm)));
