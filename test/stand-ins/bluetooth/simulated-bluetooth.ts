import type { Fix } from '../../../src/journey/point';
import { standardUuid } from '../../../src/sensors/bluetooth/radio';
import type { WorldTime } from '../virtual-time';
import { createBerryMonitor, type SimulatedMonitor } from './berry-monitor';
import { createBerryOximeter } from './berry-oximeter';
import { createPeripheral, onEveryBeat, type Peripheral } from './peripheral';
import { createSimulatedRadio, type SimulatedRadio } from './radio';
import { createSimulatedReceiver, type SimulatedReceiver } from './receiver';
import {
  createSimulatedCuff,
  createSimulatedOximeter,
  createSimulatedStrap,
  createSimulatedThermometer,
  type SimulatedStrap,
  type StandardSensor,
} from './standard-sensors';

export interface SimulatedBluetooth {
  radio: SimulatedRadio;
  peripherals: {
    receiver: SimulatedReceiver;
    strap: SimulatedStrap;
    cuff: StandardSensor;
    thermometer: StandardSensor;
    oximeter: StandardSensor;
    berryMonitor: SimulatedMonitor;
    berryBci: Peripheral;
    berryOximeter: Peripheral;
    gadget: Peripheral;
  };
}

/** Chatters on a serial service that receivers also use. */
function createGadget(world: WorldTime): Peripheral {
  const service = standardUuid('ffe0');
  const gadget: Peripheral = createPeripheral(world, {
    id: 'simulated-gadget',
    name: 'HMSoft',
    label: 'Unknown gadget',
    kinds: [],
    advertised: [service],
    channels: [{ service, uuid: standardUuid('ffe1'), notifies: true }],
    run: () =>
      onEveryBeat(
        world,
        () => 1000,
        () => gadget.send('$LAMP,brightness=40,colour=warm\r\n'),
      ),
  });
  return gadget;
}

/** A radio with one of every device in range, all switched on and none yet paired. */
export function createSimulatedBluetooth(
  world: WorldTime,
  fixNow?: () => Fix | null,
): SimulatedBluetooth {
  const peripherals = {
    receiver: createSimulatedReceiver(world, fixNow),
    strap: createSimulatedStrap(world),
    cuff: createSimulatedCuff(world),
    thermometer: createSimulatedThermometer(world),
    oximeter: createSimulatedOximeter(world),
    berryMonitor: createBerryMonitor(world),
    berryBci: createBerryOximeter(world, 'BCI'),
    berryOximeter: createBerryOximeter(world, '20-byte'),
    gadget: createGadget(world),
  };
  return { radio: createSimulatedRadio(world, Object.values(peripherals)), peripherals };
}
