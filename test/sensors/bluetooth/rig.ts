import { expect, onTestFinished } from 'vitest';
import { createAccessories } from '../../../src/sensors/bluetooth/accessories';
import { createClock } from '../../../src/time/clock';
import { createLive } from '../../../src/time/live';
import { createSimulatedRadio } from '../../stand-ins/bluetooth/radio';
import { createSimulatedBluetooth } from '../../stand-ins/bluetooth/simulated-bluetooth';
import { createVirtualTime } from '../../stand-ins/virtual-time';
import { point, T0 } from '../../support/samples';
import { toHex } from './decoding';

function deviceStore(initial) {
  const devices = createLive(initial);
  const others = (id) => devices.get().filter((device) => device.id !== id);
  return {
    ...devices,
    save: async (device) => devices.set([...others(device.id), device]),
    forget: async (id) => devices.set(others(id)),
  };
}

/** The accessories among every simulated device. `paired` names those that were saved earlier. */
export function createRig({ paired = [], extra = (_world) => ({}), utcOffsetMin = 0 } = {}) {
  const time = createVirtualTime(T0, () => utcOffsetMin);
  const clock = createClock(time.phone);
  const sky = createLive(point({ speedMs: 10, headingDeg: 90, altM: 500, accuracyM: 2 }));
  const usual = createSimulatedBluetooth(time.world, sky.get).peripherals;
  const peripherals = { ...usual, ...extra(time.world) };
  const radio = createSimulatedRadio(time.world, Object.values(peripherals));
  const saved = deviceStore(paired.map((name) => peripherals[name].asSaved()));
  const gpsSource = createLive(peripherals.receiver.id);
  const heard = { fixes: [], measurements: [], failures: [], errors: [], written: [] };
  const accessories = createAccessories({
    radio,
    clock,
    saved,
    gpsSource,
    onConnectFailed: (kind) => heard.failures.push(kind),
    report: (error) => heard.errors.push(error),
  });
  const seconds = () => (time.world.now() - T0) / 1000;
  const wait = (duration) => time.advance(duration * 1000);
  accessories.receiver.fixes.subscribe((fix) => heard.fixes.push(fix));
  accessories.measurements.subscribe((measurement) =>
    heard.measurements.push({ ...measurement, second: seconds() }),
  );
  for (const { writes } of Object.values(peripherals)) {
    writes.subscribe((packet) => heard.written.push(toHex(packet)));
  }
  onTestFinished(() => expect(heard.errors).toEqual([]));

  return {
    ...peripherals,
    ...heard,
    ...{ time, clock, sky, radio, saved, gpsSource, accessories, seconds, wait },
    rowOf: ({ id }) => accessories.devices.get().list.find((row) => row.id === id),
    pair({ id }) {
      accessories.scan();
      wait(1);
      accessories.connect(id);
      wait(3);
    },
  };
}
