import type { Fix } from '../../../src/journey/point';
import type { Cancel } from '../../../src/time/feed';
import { createLive, type WritableLive } from '../../../src/time/live';
import type { WorldTime } from '../virtual-time';
import type { NmeaLog } from './nmea-log';
import { sentencesAt } from './nmea-text';
import { createPeripheral, onEveryBeat, type Peripheral } from './peripheral';

const NORDIC_UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

export interface SimulatedReceiver extends Peripheral {
  /** From 1 to 25. The factory setting is 4. */
  rateHz: WritableLive<number>;
  /** Sends the log from now on, then nothing. Cancelling goes back to `fixNow`. */
  play: (log: NmeaLog) => Cancel;
}

/** A SparkFun RTK Facet. Without `fixNow` it is silent, except for the logs that it plays. */
export function createSimulatedReceiver(
  world: WorldTime,
  fixNow?: () => Fix | null,
  name = 'Facet Rover-3A7C',
): SimulatedReceiver {
  const rateHz = createLive(4);
  const periodMs = (): number => 1000 / rateHz.get();
  let playing: { cancel?: Cancel } | null = null;

  const peripheral = createPeripheral(world, {
    id: 'simulated-receiver',
    name,
    label: 'SparkFun receiver',
    kinds: ['gps'],
    advertised: [NORDIC_UART],
    channels: [
      { service: NORDIC_UART, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e', notifies: true },
      { service: NORDIC_UART, uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e', notifies: false },
    ],
    run: () => onEveryBeat(world, periodMs, sendFix),
  });

  function sendFix(): void {
    if (fixNow && !playing) peripheral.send(sentencesAt(world.now(), fixNow()));
  }

  function play({ bursts }: NmeaLog): Cancel {
    playing?.cancel?.();
    const own: NonNullable<typeof playing> = (playing = {});
    const startedAt = world.now();

    function awaitBurst(index: number): void {
      const burst = bursts[index];
      if (!burst) return;
      own.cancel = world.after(startedAt + burst.atMs - world.now(), () => {
        awaitBurst(index + 1);
        peripheral.send(burst.bytes);
      });
    }

    awaitBurst(0);
    return () => {
      own.cancel?.();
      if (playing === own) playing = null;
    };
  }

  return { ...peripheral, rateHz, play };
}
