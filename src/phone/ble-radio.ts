import type { Permission, PermissionsAndroid, Platform } from 'react-native';
import type * as BlePlx from 'react-native-ble-plx';
import type { Radio, RadioState } from '../sensors/bluetooth/radio';
import { createConnector } from './ble-connection';
import type { PhoneOs } from './phone-os';

interface Libraries {
  ble: Pick<typeof BlePlx, 'BleManager' | 'BleErrorCode' | 'ScanMode' | 'fullUUID'>;
  permissions: Pick<PermissionsAndroid, 'requestMultiple'>;
  os: PhoneOs;
  /** On Android, the API level. */
  osVersion: typeof Platform.Version;
}

const ANDROID_12 = 31;
const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
/** Scanning needs the fine one, which Android 12 grants only when asked for both. */
const LOCATION: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

const RADIO_STATES: Record<BlePlx.State, RadioState | null> = {
  // iOS says this until the user has answered its prompt.
  Unknown: null,
  PoweredOn: 'on',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

/** The library's errors name devices by their address, so none of them is passed on. */
export function createBleRadio({ ble, permissions, os, osVersion }: Libraries): Radio {
  let made: BlePlx.BleManager | undefined;
  // Making it is what raises the permission prompt on iOS.
  const manager = (): BlePlx.BleManager => (made ??= new ble.BleManager());

  async function isGranted(wanted: Permission[], sinceApiLevel = 0): Promise<boolean> {
    if (os !== 'android' || Number(osVersion) < sinceApiLevel) return true;
    const answers = await permissions.requestMultiple(wanted);
    return wanted.every((permission) => answers[permission] === 'granted');
  }

  return {
    connect: createConnector(manager, ble.fullUUID, os),

    watch(onState) {
      let cancelled = false;
      let subscription: BlePlx.Subscription | undefined;

      function tell(state: RadioState | null): void {
        if (state && !cancelled) onState(state);
      }

      async function begin(): Promise<void> {
        if (!(await isGranted(NEARBY_DEVICES, ANDROID_12))) return tell('denied');
        if (cancelled) return;
        subscription = manager().onStateChange((state) => tell(RADIO_STATES[state]), true);
      }

      // Android refuses to ask while the app has no screen.
      begin().catch(() => tell('denied'));
      return () => {
        cancelled = true;
        subscription?.remove();
      };
    },

    scan(onFound, onFailed) {
      let cancelled = false;

      const fail: typeof onFailed = (why) => {
        if (!cancelled) onFailed(why);
      };

      function hear(error: BlePlx.BleError | null, device: BlePlx.Device | null): void {
        if (device) {
          // iOS caches `name`, so the advertised one is truer.
          const name = device.localName ?? device.name;
          onFound({ id: device.id, name, services: (device.serviceUUIDs ?? []).map(ble.fullUUID) });
        } else if (error?.errorCode === ble.BleErrorCode.LocationServicesDisabled) {
          fail('location-off');
        } else fail('failed');
      }

      async function begin(): Promise<void> {
        if (!(await isGranted(LOCATION))) return fail('location-denied');
        if (cancelled) return;
        // With no filter, since Berry's oximeters advertise no service.
        await manager().startDeviceScan(null, { scanMode: ble.ScanMode.LowLatency }, hear);
      }

      begin().catch(() => fail('failed'));
      return () => {
        cancelled = true;
        made?.stopDeviceScan().catch(() => undefined);
      };
    },
  };
}
