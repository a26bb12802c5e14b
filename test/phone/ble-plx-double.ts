import { createFeed } from '../../src/time/feed';
import { createLive } from '../../src/time/live';

const failure = (errorCode) => Object.assign(new Error('Device AA:BB:CC failed'), { errorCode });
const [CANCELLED, TIMED_OUT, MTU_REFUSED, NOT_CONNECTED] = [2, 3, 206, 205];

/** react-native-ble-plx and PermissionsAndroid, with the habits of their native code. */
export function createBleDouble(os) {
  const android = os === 'android';
  const disconnections = createFeed();
  const attempts = new Map();
  const phone = {
    calls: [],
    refused: [],
    state: createLive(android ? 'PoweredOn' : 'Unknown'),
    present: new Set(['strap']),
    connected: new Set(),
    monitors: new Set(),
    scanListeners: [],
    refusesMtu: false,
    writesWithResponse: true,
    /** The native time-outs, which all began when their attempts were asked for. */
    timeOut: () => [...attempts.keys()].forEach((id) => endAttempt(id, TIMED_OUT)),
    drop(id) {
      phone.connected.delete(id);
      disconnections.emit(id);
    },
  };

  function endAttempt(id, errorCode) {
    attempts.get(id)(failure(errorCode));
    attempts.delete(id);
    if (android) disconnections.emit(id);
  }

  const writer = (id, how) => async (base64) => {
    await new Promise(setImmediate);
    if (!phone.connected.has(id)) throw failure(NOT_CONNECTED);
    phone.calls.push(`${how} ${base64}`);
  };

  const characteristicOf = (id) => ({
    serviceUUID: '180D',
    uuid: '2A37',
    isNotifiable: false,
    isIndicatable: true,
    isWritableWithResponse: phone.writesWithResponse,
    read: async () => ({ value: 'Ug==' }),
    writeWithResponse: writer(id, 'request'),
    writeWithoutResponse: writer(id, 'command'),
    monitor(listener) {
      phone.monitors.add(listener);
      return {
        remove: () => phone.monitors.delete(listener) && listener(failure(CANCELLED), null),
      };
    },
  });

  const manager = {
    onStateChange(listener, emitCurrent) {
      if (emitCurrent) queueMicrotask(() => listener(phone.state.get()));
      return { remove: phone.state.subscribe(listener) };
    },
    async startDeviceScan(filter, options, listener) {
      phone.calls.push(`scan ${filter} ${options.scanMode}`);
      phone.scanListeners.push(listener);
    },
    // It lets go of the latest listener only.
    stopDeviceScan: async () => void phone.scanListeners.pop(),
    async connectToDevice(id) {
      if (android) await new Promise(setImmediate);
      const isQueued = android && attempts.size > 0;
      if (isQueued || !phone.present.has(id))
        await new Promise((_, fail) => attempts.set(id, fail));
      phone.connected.add(id);
    },
    async cancelDeviceConnection(id) {
      if (phone.connected.has(id)) return phone.drop(id);
      if (!attempts.has(id)) throw failure(android ? NOT_CONNECTED : CANCELLED);
      endAttempt(id, CANCELLED);
      if (!android) throw failure(CANCELLED);
    },
    onDeviceDisconnected: (id, listener) => ({
      remove: disconnections.subscribe((lost) => lost === id && listener(null, { id })),
    }),
    async requestMTUForDevice(_, mtu) {
      phone.calls.push(`mtu ${mtu}`);
      if (phone.refusesMtu) throw failure(MTU_REFUSED);
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      if (!phone.connected.has(id)) throw failure(NOT_CONNECTED);
      return { services: async () => [{ characteristics: async () => [characteristicOf(id)] }] };
    },
  };

  const ble = {
    BleManager: function BleManager() {
      phone.calls.push('manager');
      return manager;
    },
    BleErrorCode: { LocationServicesDisabled: 601 },
    ScanMode: { LowLatency: 2 },
    fullUUID: (uuid) => `0000${uuid.toLowerCase()}-0000-1000-8000-00805f9b34fb`,
  };

  const permissions = {
    async requestMultiple(wanted) {
      const short = (permission) => permission.replace('android.permission.', '');
      phone.calls.push(wanted.map(short).join());
      const answer = (permission) =>
        phone.refused.includes(short(permission)) ? 'denied' : 'granted';
      return Object.fromEntries(wanted.map((permission) => [permission, answer(permission)]));
    },
  };

  return { phone, ble, permissions };
}
