import { describe, expect, test } from 'vitest';
import { createPhoneAccelerometer } from '../../src/phone/accelerometer';
import { averagesOf } from '../../src/sensors/motion/averages';
import { createClock } from '../../src/time/clock';
import { createVirtualTime } from '../stand-ins/virtual-time';

/** Android's hardware keeps its own pace, and events are dropped until the interval has passed. */
const discarding =
  (hardwareMs) =>
  (askedMs = 100) =>
    hardwareMs * (Math.floor(askedMs / hardwareMs) + 1);

describe.each([
  { phone: 'an iPhone', os: 'ios', up: -1, periodMs: (askedMs = 10) => askedMs, hertz: 10 },
  { phone: 'Android', os: 'android', up: 1, periodMs: discarding(5), hertz: 9.5 },
  { phone: 'Android at its slow rate', os: 'android', up: 1, periodMs: discarding(200), hertz: 5 },
])('on $phone', ({ os, up, periodMs, hertz }) => {
  function setUp() {
    const time = createVirtualTime(0);
    const clock = createClock(time.phone);
    const event = { x: 0.48 * up, y: 0.6 * up, z: 0.64 * up, timestamp: 1234.5 };
    const sensor = {
      isAvailableAsync: async () => true,
      setUpdateInterval(ms) {
        this.askedMs = ms;
      },
      addListener(listener) {
        return { remove: clock.every(periodMs(this.askedMs), () => listener(event)) };
      },
    };
    return { time, clock, accelerometer: createPhoneAccelerometer(sensor, os), heard: [] };
  }

  test('samples point up, come at up to 10 Hz and stop when cancelled', () => {
    const { time, accelerometer, heard } = setUp();
    const cancel = accelerometer.subscribe((force) => heard.push(force));
    time.advance(10_000);
    cancel();
    time.advance(10_000);
    expect(heard).toEqual(Array(10 * hertz).fill([0.48, 0.6, 0.64]));
  });

  test('there is one average a second', () => {
    const { time, clock, accelerometer, heard } = setUp();
    averagesOf(accelerometer, clock).subscribe(({ value3 }) => heard.push(value3));
    time.advance(60_000);
    expect(heard).toEqual(Array(60).fill(expect.closeTo(0.64)));
  });
});

test.each([
  ['has one', async () => true, true],
  ['has none', async () => false, false],
  ['cannot tell', () => Promise.reject(new Error('React context lost')), false],
])('answers whether there is a sensor when the phone %s', async (_, isAvailableAsync, answer) => {
  expect(await createPhoneAccelerometer({ isAvailableAsync }, 'android').isAvailable()).toBe(
    answer,
  );
});
