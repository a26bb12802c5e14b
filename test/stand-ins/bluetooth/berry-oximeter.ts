import { byteSum, bytesOf, type Bytes } from '../../../src/sensors/bluetooth/bytes';
import type { WorldTime } from '../virtual-time';
import { bodyAt } from './body';
import { createPeripheral, onEveryBeat, type Peripheral } from './peripheral';

const SERVICE = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const BATTERY_PERCENT = 85;

/** From outside, all of Berry's devices look the same. */
export const BERRY_DESIGN = {
  name: 'BerryMed',
  advertised: [],
  channels: [
    { service: SERVICE, uuid: '49535343-1e4d-4bd9-ba61-23c647249616', notifies: true },
    { service: SERVICE, uuid: '49535343-8841-43f4-a8d4-ecbe34729bb3', notifies: false },
  ],
};

export function createBerryOximeter(world: WorldTime, format: 'BCI' | '20-byte'): Peripheral {
  let framesPerSecond = 100;
  // Frames go out in batches, which keeps simulated hours cheap.
  const framesPerBatch = (): number => Math.ceil(framesPerSecond / 5);

  function frame(): Bytes {
    const { spo2, bpm } = bodyAt(world.now());
    if (format === 'BCI') return bytesOf(0x85, 50, bpm > 127 ? 0x47 : 0x07, bpm & 0x7f, spo2);
    const values = bytesOf(0xff, 0xaa, 0, 0, spo2, spo2, bpm, bpm).padEnd(17, '\0');
    const body = values + bytesOf(BATTERY_PERCENT, framesPerSecond);
    return body + bytesOf(byteSum(body));
  }

  const peripheral: Peripheral = createPeripheral(world, {
    ...BERRY_DESIGN,
    id: `simulated-berry-${format}`,
    label: `Berry oximeter (${format})`,
    kinds: ['spo2'],
    run: () =>
      onEveryBeat(
        world,
        () => (1000 * framesPerBatch()) / framesPerSecond,
        () => peripheral.send(frame().repeat(framesPerBatch())),
      ),
    onWrite(packet) {
      if (format === '20-byte' && packet === bytesOf(0xf3)) framesPerSecond = 1;
    },
  });
  return peripheral;
}
