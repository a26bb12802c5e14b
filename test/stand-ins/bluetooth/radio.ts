import type { Radio } from '../../../src/sensors/bluetooth/radio';
import { cancelAll, type Cancel } from '../../../src/time/feed';
import { createLive, type WritableLive } from '../../../src/time/live';
import type { WorldTime } from '../virtual-time';
import { onEveryBeat, type Peripheral } from './peripheral';

const ADVERTISING_PERIOD_MS = 250;
const CONNECT_TIMEOUT_MS = 8000;

export interface SimulatedRadio extends Radio {
  power: WritableLive<boolean>;
  /** What the user answers when next asked. */
  permitted: WritableLive<boolean>;
  timesAsked: () => number;
}

export function createSimulatedRadio(world: WorldTime, peripherals: Peripheral[]): SimulatedRadio {
  const power = createLive(true);
  const permitted = createLive(true);
  let timesAsked = 0;

  const onAdvertisement = (hear: (peripheral: Peripheral) => void): Cancel =>
    onEveryBeat(
      world,
      () => ADVERTISING_PERIOD_MS,
      () => {
        if (!power.get()) return;
        peripherals.filter((other) => other.power.get() && !other.connected.get()).forEach(hear);
      },
    );

  return {
    power,
    permitted,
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

    scan: (onFound) =>
      onAdvertisement(({ id, name, advertised }) => onFound({ id, name, services: advertised })),

    connect(id, { onOpen, onLost }) {
      const cancels = [onAdvertisement(open), world.after(CONNECT_TIMEOUT_MS, lose)];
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
