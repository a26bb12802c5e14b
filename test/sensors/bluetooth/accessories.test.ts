import { describe, expect, test } from 'vitest';
import { standardUuid } from '../../../src/sensors/bluetooth/radio';
import { BERRY_DESIGN } from '../../stand-ins/bluetooth/berry-oximeter';
import { createPeripheral } from '../../stand-ins/bluetooth/peripheral';
import { createSimulatedReceiver } from '../../stand-ins/bluetooth/receiver';
import { at } from '../../support/samples';
import { createRig } from './rig';

const withOddDevice = (design) =>
  createRig({
    extra: (world) => ({ odd: createPeripheral(world, { ...BERRY_DESIGN, id: 'odd', ...design }) }),
  });

describe('the radio', () => {
  test('is left alone until the user looks for devices', () => {
    const { accessories, radio, wait } = createRig();
    wait(600);
    expect(radio.timesAsked()).toBe(0);
    accessories.scan();
    wait(1);
    expect(accessories.devices.get()).toMatchObject({ radio: 'on', scan: 'scanning' });
    wait(60);
    expect(accessories.devices.get().scan).toBe('idle');
  });

  test('is asked for again on a retry, and scans as soon as it is switched on', () => {
    const { accessories, radio, wait } = createRig();
    radio.permitted.set(false);
    radio.power.set(false);
    accessories.scan();
    wait(1);
    expect(accessories.devices.get()).toMatchObject({ radio: 'denied', hint: 'sparkfun-ble' });
    radio.permitted.set(true);
    accessories.scan();
    wait(1);
    expect(accessories.devices.get()).toMatchObject({ radio: 'off', scan: 'idle', list: [] });
    radio.power.set(true);
    wait(1);
    expect(accessories.devices.get()).toMatchObject({ scan: 'scanning', hint: null });
  });
});

describe('a scan', () => {
  test('lists what each device seems to be, and connects to none', () => {
    const { accessories, strap, measurements, wait } = createRig();
    accessories.scan();
    wait(600);
    const rows = accessories.devices.get().list;
    expect(rows.map(({ kinds, model, hint }) => [kinds.join(), model, hint])).toEqual([
      ['gps', 'SparkFun RTK Facet', null],
      ['hr', null, null],
      ['bp', null, 'may-erase-readings'],
      ['temp', null, null],
      ['spo2', null, null],
      ...Array(3).fill(['', 'Berry health sensor', 'connect-to-identify']),
      ['', null, 'connect-to-identify'],
    ]);
    expect([strap.connected.get(), measurements]).toEqual([false, []]);
  });

  test.each([
    ['Surveyor Rover-00FF', 'SparkFun RTK Surveyor', null],
    ['Express Rover-1A2B', 'SparkFun RTK Express', null],
    ['Express Plus Rover-1A2B', 'SparkFun RTK Express Plus', null],
    ['Facet L-Band Rover-1A2B', 'SparkFun RTK Facet L-Band', null],
    ['Facet Base-1A2B', 'SparkFun RTK Facet', 'base-mode'],
    ['RaceBox Mini S 1234567890\0\0', 'RaceBox Mini S', null],
  ])('knows %j by name', (name, model, hint) => {
    const { accessories, receiver, rowOf, wait } = createRig({
      extra: (world) => ({ receiver: createSimulatedReceiver(world, undefined, name) }),
    });
    accessories.scan();
    wait(1);
    expect(rowOf(receiver)).toMatchObject({ kinds: ['gps'], model, hint });
  });
});

describe('connecting', () => {
  const monitorSetUp = '55aa04fb0000 55aa04fe00fd 55aa04ff00fc 55aa040401f6 55aa040301f7';

  test.each([
    ['strap', ['hr'], 82, ''],
    ['thermometer', ['temp'], 82, ''],
    ['oximeter', ['spo2'], 82, ''],
    ['berryBci', ['spo2'], null, ''],
    ['berryOximeter', ['spo2'], 85, 'f3'],
    ['berryMonitor', ['bp', 'temp', 'spo2'], null, monitorSetUp],
  ])('recognises, saves and reads the %s', (name, kinds, batteryPercent, written) => {
    const rig = createRig();
    rig.pair(rig[name]);
    const row = rig.rowOf(rig[name]);
    expect(row).toMatchObject({ link: 'up', kinds, batteryPercent, droppedPackets: 0, hint: null });
    expect(row.latest[kinds.at(-1)].value1).toBeGreaterThan(35);
    expect(rig.saved.get()).toMatchObject([{ id: row.id, kinds, autoConnect: true }]);
    expect(rig.written.join(' ')).toBe(written);
  });

  test('lets go of a serial device that it cannot understand, having written nothing', () => {
    const { odd, gadget, pair, rowOf, saved, failures, written, wait } = withOddDevice({});
    for (const device of [odd, gadget]) {
      pair(device);
      device.send('\x55\xaa\x04\x01\x7b\x7f and then something else');
      expect(rowOf(device).link).toBe('listening');
      wait(60);
      expect(rowOf(device)).toMatchObject({ link: 'unrecognised', kinds: [], hint: null });
      expect([device.connected.get(), written]).toEqual([false, []]);
    }
    expect(rowOf(odd).services).toEqual([BERRY_DESIGN.channels[0].service]);
    expect([saved.get(), failures]).toEqual([[], ['unknown', 'unknown']]);
  });

  test('gives up at once on a device with no service that it knows', () => {
    const channel = { service: standardUuid('1812'), uuid: standardUuid('2a4d'), notifies: true };
    const { odd, pair, rowOf } = withOddDevice({ channels: [channel] });
    pair(odd);
    expect(rowOf(odd)).toMatchObject({ link: 'unrecognised', services: [channel.service] });
  });

  test('fails once, without retrying, when an unsaved device has gone', () => {
    const { accessories, strap, rowOf, failures, wait } = createRig();
    accessories.scan();
    wait(1);
    strap.power.set(false);
    accessories.connect(strap.id);
    expect(rowOf(strap).link).toBe('connecting');
    wait(10);
    strap.power.set(true);
    wait(600);
    expect([rowOf(strap).link, failures]).toEqual(['failed', ['hr']]);
  });
});

describe('saved devices', () => {
  test('join together at launch, while a stranger’s strap is never connected', () => {
    const { accessories, strap, wait } = createRig({ paired: ['receiver', 'berryMonitor'] });
    accessories.scan();
    wait(1);
    expect(accessories.receiver.link.get()).toBe('up');
    expect(accessories.health.get().connected).toEqual(['spo2', 'temp', 'bp']);
    wait(120);
    expect(strap.connected.get()).toBe(false);
  });

  test('rejoin whenever they return, and each absence is one failure', () => {
    const { strap, rowOf, failures, wait } = createRig({ paired: ['strap'] });
    strap.power.set(false);
    wait(60);
    strap.power.set(true);
    wait(60);
    expect(rowOf(strap).link).toBe('up');
    strap.power.set(false);
    wait(180);
    expect(rowOf(strap)).toMatchObject({ link: 'waiting', lastSeenAt: at(120) });
    strap.power.set(true);
    wait(11);
    expect([rowOf(strap).link, failures]).toEqual(['up', ['hr', 'hr']]);
  });

  test('are tried at growing intervals, but at least every 20 s', () => {
    const { strap, radio, seconds, wait } = createRig({ paired: ['strap'] });
    const attempts = [];
    const { connect } = radio;
    radio.connect = (...args) => attempts.push(seconds()) && connect(...args);
    strap.power.set(false);
    wait(80);
    expect(attempts).toEqual([0, 10, 22, 38, 56, 74]);
  });

  test('rejoin after Bluetooth has been off', () => {
    const { strap, radio, rowOf, wait } = createRig({ paired: ['strap'] });
    wait(1);
    radio.power.set(false);
    wait(60);
    expect(rowOf(strap).link).toBe('idle');
    radio.power.set(true);
    wait(1);
    expect(rowOf(strap).link).toBe('up');
  });

  test('rejoin with timers frozen, on the packets of another device', () => {
    const { strap, time, rowOf, wait } = createRig({ paired: ['strap', 'thermometer'] });
    wait(1);
    time.freezeTimers(true);
    strap.power.set(false);
    wait(60);
    strap.power.set(true);
    wait(15);
    expect(rowOf(strap).link).toBe('up');
  });

  test('wait for Connect when auto-connect is off', () => {
    const { accessories, strap, rowOf, wait } = createRig({ paired: ['strap'] });
    strap.power.set(false);
    wait(3);
    void accessories.setAutoConnect(strap.id, false);
    strap.power.set(true);
    wait(60);
    expect(rowOf(strap).link).toBe('idle');
    accessories.connect(strap.id);
    wait(1);
    expect(rowOf(strap)).toMatchObject({ link: 'up', autoConnect: false });
  });

  test('stay away once forgotten', async () => {
    const { accessories, strap, saved, rowOf, wait } = createRig({ paired: ['strap'] });
    wait(3);
    await accessories.forget(strap.id);
    expect(accessories.health.get()).toMatchObject({ connected: [], hr: null });
    wait(60);
    expect([strap.connected.get(), saved.get(), rowOf(strap)]).toEqual([false, [], undefined]);
  });

  test('are let go on closing', () => {
    const { accessories, strap, receiver, wait } = createRig({ paired: ['strap', 'receiver'] });
    wait(3);
    accessories.close();
    wait(60);
    expect([strap.connected.get(), receiver.connected.get()]).toEqual([false, false]);
  });

  test('work even when they cannot be stored', async () => {
    const { strap, saved, pair, errors, rowOf } = createRig();
    const { save } = saved;
    saved.save = (device) => save(device).then(() => Promise.reject(new Error('Disk full')));
    pair(strap);
    await expect.poll(() => errors.splice(0)).toEqual([new Error('Disk full')]);
    expect(rowOf(strap).link).toBe('up');
  });
});
