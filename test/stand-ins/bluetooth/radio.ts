import { standardUuid, type Advertisement, type Radio } from '../../../src/sensors/bluetooth/radio';
import { cancelAll, type Cancel } from '../../../src/time/feed';
import { createLive, type WritableLive } from '../../../src/time/live';
import type { WorldTime } from '../virtual-time';
import { onEveryBeat, type Peripheral } from './peripheral';

const ADVERTISING_PERIOD_MS = 250;
const CONNECT_TIMEOUT_MS = 8000;

const STRANGERS: Omit<Advertisement, 'id'>[] = [
  { name: null, services: [] },
  { name: null, services: [standardUuid('fe9f')] },
  { name: 'Earbuds', services: [] },
  { name: '[TV] The big one in the upstairs living room (55 inch)', services: [] },
];
const CROWD = Array.from({ length: 10 }, () => STRANGERS)
  .flat()
  .map((stranger, index) => ({ ...stranger, id: `simulated-stranger-${index}` }));

export interface SimulatedRadio extends Radio {
  power: WritableLive<boolean>;
  /** What the user answers when next asked. */
  permitted: WritableLive<boolean>;
  /** Android scans only while this is on. */
  location: WritableLive<boolean>;
  /** Adds other people's devices, which take no connection. */
  crowded: WritableLive<boolean>;
  timesAsked: () => number;
}

export function createSimulatedRadio(world: WorldTime, peripherals: Peripheral[]): SimulatedRadio {
  const power = createLive(true);
  const permitted = createLive(true);
  const location = createLive(true);
  const crowded = createLive(false);
  let timesAsked = 0;

  const onAdvertising = (hear: (free: Peripheral[]) => void): Cancel =>
    onEveryBeat(
      world,
      () => ADVERTISING_PERIOD_MS,
      () => {
        if (!power.get()) return;
        hear(peripherals.filter((other) => other.power.get() && !other.connected.get()));
      },
    );

  return {
    power,
    permitted,
    location,
    crowded,
    timesAsked: () => timesAsked,

    watch(onState) {
      timesAsked++;
      if (!permitted.get()) return world.after(0, () => onState('denied'));
      const tell = (): void => onState(power.get() ? 'on' : 'off');
      const cancel: Cancel = cancelAll([
        world.after(0, tell),
        power.subscribe(tell),
        permitted.subscribe(() => {
          cancel();
          onState('denied');
        }),
      ]);
      return cancel;
    },

    scan(onFound, onFailed) {
      if (!location.get()) return world.after(0, () => onFailed('location-off'));
      return onAdvertising((free) => {
        if (crowded.get()) CROWD.forEach((stranger) => onFound(stranger));
        free.forEach(({ id, name, advertised }) => onFound({ id, name, services: advertised }));
      });
    },

    connect(id, { onOpen, onLost }) {
      const cancels = [
        onAdvertising((free) => free.forEach(open)),
        world.after(CONNECT_TIMEOUT_MS, lose),
      ];
      const end = (): void => cancelAll(cancels.splice(0))();

      function lose(): void {
        if (cancels.length === 0) return;
        end();
        onLost();
      }

      function open(peripheral: Peripheral): void {
        if (peripheral.id !== id) return;
        end();
        const { characteristics, close } = peripheral.accept();
        cancels.push(close, peripheral.power.subscribe(lose), power.subscribe(lose));
        onOpen(characteristics);
      }

      return end;
    },
  };
}
