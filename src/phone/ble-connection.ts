import type * as BlePlx from 'react-native-ble-plx';
import type { Bytes } from '../sensors/bluetooth/bytes';
import type { Characteristic, Radio } from '../sensors/bluetooth/radio';
import { createInOrder } from './in-order';
import type { PhoneOs } from './phone-os';

const CONNECT_TIMEOUT_MS = 8000;
/** The most that Android's side allows. Receivers cut off whatever does not fit a packet. */
const MTU = 515;

const ignore = (): void => undefined;

export function createConnector(
  manager: () => BlePlx.BleManager,
  fullUuid: typeof BlePlx.fullUUID,
  os: PhoneOs,
): Radio['connect'] {
  // Android tries one device at a time, yet starts every time-out at once. Left to that, an absent
  // device would use up the time of those behind it, again and again.
  const sharedTurns = createInOrder(ignore);

  return (id, { onOpen, onLost }) => {
    const inOrder = createInOrder(ignore);
    const inTurn = os === 'android' ? sharedTurns : createInOrder(ignore);
    const subscriptions: BlePlx.Subscription[] = [];
    let ended = false;

    const disconnect = (): Promise<unknown> => manager().cancelDeviceConnection(id);

    function end(): void {
      if (ended) return;
      ended = true;
      subscriptions.forEach((subscription) => subscription.remove());
      void inOrder(disconnect);
    }

    // The library reports our own disconnections and unsubscriptions just as it does a lost link.
    function lose(): void {
      if (ended) return;
      end();
      onLost();
    }

    function deliver(base64: string | null | undefined, onPacket: (packet: Bytes) => void): void {
      if (base64 && !ended) onPacket(atob(base64));
    }

    const adapt = (native: BlePlx.Characteristic): Characteristic => ({
      service: fullUuid(native.serviceUUID),
      uuid: fullUuid(native.uuid),
      notifies: native.isNotifiable || native.isIndicatable,
      subscribe(onPacket, onFailed) {
        const subscription = native.monitor((error, changed) => {
          if (!error) deliver(changed?.value, onPacket);
          else if (!ended) onFailed?.();
        });
        subscriptions.push(subscription);
      },
      read: (onPacket) => void native.read().then(({ value }) => deliver(value, onPacket), ignore),
      write(packet, onDone) {
        if (ended) return;
        void inOrder(() =>
          native.isWritableWithResponse
            ? native.writeWithResponse(btoa(packet))
            : native.writeWithoutResponse(btoa(packet)),
        ).then((written) => !ended && onDone(written));
      },
    });

    async function reach(): Promise<void> {
      if (ended) return;
      await manager().connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
      // On Android the attempt starts a moment after the call, and so can miss its cancellation.
      if (ended) await disconnect();
    }

    async function open(): Promise<void> {
      if (!(await inTurn(reach)) || ended) return lose();
      // Not sooner: Android also reports the end of the attempt before as a disconnection.
      subscriptions.push(manager().onDeviceDisconnected(id, lose));
      // As an option of connecting, a refusal would fail the connection. iOS picks its own.
      if (os === 'android') await manager().requestMTUForDevice(id, MTU).catch(ignore);
      const device = await manager().discoverAllServicesAndCharacteristicsForDevice(id);
      const services = await device.services();
      const offered = await Promise.all(services.map((service) => service.characteristics()));
      if (!ended) onOpen(offered.flat().map(adapt));
    }

    open().catch(lose);
    return end;
  };
}
