import { describe, expect, test } from 'vitest';
import { createBleRadio } from '../../src/phone/ble-radio';
import { standardUuid } from '../../src/sensors/bluetooth/radio';
import { createBleDouble } from './ble-plx-double';

async function settle() {
  for (let turn = 0; turn < 5; turn++) await new Promise(setImmediate);
}

function onPhone(os, osVersion = os === 'android' ? 34 : '18.1') {
  const { phone, ...libraries } = createBleDouble(os);
  const radio = createBleRadio({ ...libraries, os, osVersion });
  const heard = [];
  const hear = (event) => heard.push(event);
  function connect(id = 'strap') {
    const link = { offered: null, losses: 0 };
    link.cancel = radio.connect(id, {
      onOpen: ([first]) => (link.offered = first),
      onLost: () => link.losses++,
    });
    return link;
  }
  return { phone, radio, heard, hear, connect };
}

describe('permission', () => {
  test.each([
    ['ios', '18.1', ['manager']],
    ['android', 30, ['manager']],
    ['android', 31, ['BLUETOOTH_SCAN,BLUETOOTH_CONNECT', 'manager']],
  ])('on %s %s is asked for only once the radio is watched', async (os, version, calls) => {
    const { phone, radio, hear } = onPhone(os, version);
    await settle();
    expect(phone.calls).toEqual([]);
    radio.watch(hear);
    await settle();
    expect(phone.calls).toEqual(calls);
  });

  test('on Android can be refused and then given', async () => {
    const { phone, radio, heard, hear } = onPhone('android');
    for (const refused of [['BLUETOOTH_CONNECT'], []]) {
      phone.refused = refused;
      radio.watch(hear);
      await settle();
    }
    expect(heard).toEqual(['denied', 'on']);
  });

  test('on iOS comes as a state, after the prompt', async () => {
    const { phone, radio, heard, hear } = onPhone('ios');
    const cancel = radio.watch(hear);
    await settle();
    ['Unauthorized', 'PoweredOff', 'PoweredOn'].forEach(phone.state.set);
    cancel();
    phone.state.set('PoweredOff');
    expect(heard).toEqual(['denied', 'off', 'on']);
  });
});

test('Android says why it cannot scan', async () => {
  const { phone, radio, heard, hear } = onPhone('android');
  for (const refused of [['ACCESS_FINE_LOCATION'], []]) {
    phone.refused = refused;
    radio.scan(hear, hear);
    await settle();
  }
  [601, 600].forEach((errorCode) => phone.scanListeners[0]({ errorCode }, null));
  expect(heard).toEqual(['location-denied', 'location-off', 'failed']);
});

test('Android asks for large packets, and connects even if they are refused', async () => {
  const { phone, connect } = onPhone('android');
  phone.refusesMtu = true;
  const link = connect();
  await settle();
  expect(phone.calls).toContain('mtu 515');
  expect(link).toMatchObject({ offered: { notifies: true }, losses: 0 });
});

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a scan is unfiltered, prefers the advertised name and leaves no listener', async () => {
    const { phone, radio, heard, hear } = onPhone(os);
    radio.scan(hear, hear)();
    const cancel = radio.scan(hear, hear);
    await settle();
    phone.scanListeners[0](null, { id: 'a', name: 'Old', localName: 'New', serviceUUIDs: null });
    phone.scanListeners[0](null, { id: 'b', name: 'B', localName: null, serviceUUIDs: ['180D'] });
    cancel();
    expect(heard).toEqual([
      { id: 'a', name: 'New', services: [] },
      { id: 'b', name: 'B', services: [standardUuid('180d')] },
    ]);
    expect([phone.calls.at(-1), phone.scanListeners]).toEqual(['scan null 2', []]);
  });

  test('packets arrive as bytes, and a failed subscription is told', async () => {
    const { phone, connect, heard, hear } = onPhone(os);
    const link = connect();
    await settle();
    expect(link.offered).toMatchObject({
      service: standardUuid('180d'),
      uuid: standardUuid('2a37'),
    });
    link.offered.subscribe(hear, () => hear('failed'));
    link.offered.read(hear);
    const [monitor] = phone.monitors;
    monitor(null, { value: 'AP+A' });
    monitor({ errorCode: 403 }, null);
    await settle();
    expect(heard).toEqual(['\x00\xff\x80', 'failed', '\x52']);
  });

  test.each([
    [true, 'request'],
    [false, 'command'],
  ])('writes go out before a disconnection, which is no loss (%s)', async (withResponse, how) => {
    const { phone, connect, heard, hear } = onPhone(os);
    phone.writesWithResponse = withResponse;
    const link = connect();
    await settle();
    link.offered.subscribe(hear, hear);
    ['\x55\xaa', '\xf3'].forEach((packet) => link.offered.write(packet, hear));
    link.cancel();
    await settle();
    expect(phone.calls.slice(-2)).toEqual([`${how} Vao=`, `${how} 8w==`]);
    expect([phone.connected.size, phone.monitors.size, link.losses, heard]).toEqual([0, 0, 0, []]);
  });

  test('a write tells whether it went out', async () => {
    const { phone, connect, heard, hear } = onPhone(os);
    const link = connect();
    await settle();
    for (let i = 0; i < 2; i++) {
      link.offered.write('\xf3', hear);
      await settle();
      phone.connected.clear();
    }
    expect(heard).toEqual([true, false]);
  });

  test('a lost link is told once, though it comes with no error', async () => {
    const { phone, connect } = onPhone(os);
    const link = connect();
    await settle();
    ['other', 'strap', 'strap'].forEach(phone.drop);
    expect(link.losses).toBe(1);
  });

  test('an absent device does not use up the time of one that is there', async () => {
    const { phone, connect } = onPhone(os);
    const links = [connect('absent'), connect()];
    await settle();
    phone.timeOut();
    await settle();
    expect(links).toMatchObject([{ losses: 1 }, { offered: { notifies: true }, losses: 0 }]);
  });

  test.each(['absent', 'strap'])(
    'an attempt on %s that is called off leaves no link',
    async (id) => {
      const { phone, connect } = onPhone(os);
      const link = connect(id);
      await Promise.resolve();
      link.cancel();
      await settle();
      expect([phone.connected.size, link.offered, link.losses]).toEqual([0, null, 0]);
    },
  );
});
