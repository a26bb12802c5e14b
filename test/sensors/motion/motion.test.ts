import { describe, expect, test, vi } from 'vitest';
import { averagesOf } from '../../../src/sensors/motion/averages';
import { createFeed } from '../../../src/time/feed';
import { createCockpit, listenTo } from './cockpit';

test('the sensor runs only while something listens', async () => {
  const { motion, accelerometer, calibrate } = createCockpit();
  const attitude = motion.attitude();
  expect(accelerometer.isRunning()).toBe(false);
  const stopAverages = motion.averages.subscribe(vi.fn());
  const stopAttitude = attitude.subscribe(vi.fn());
  await calibrate();
  stopAverages();
  expect(accelerometer.isRunning()).toBe(true);
  stopAttitude();
  expect(accelerometer.isRunning()).toBe(false);
});

test('a phone without an accelerometer says so and gives no averages', async () => {
  const { motion, set, calibrate } = createCockpit();
  set({ available: false });
  const attitudes = listenTo(motion.attitude());
  const averages = listenTo(motion.averages);
  expect(await calibrate()).toBe('noAccelerometer');
  expect(attitudes).toEqual([null]);
  expect(averages).toEqual([]);
});

describe('averages', () => {
  test('are the mean of each second, and a silent second has none', () => {
    const { time, clock } = createCockpit();
    const forces = createFeed();
    const averages = listenTo(averagesOf(forces, clock));
    forces.emit([1, 0, 1]);
    forces.emit([0, -1, 2]);
    time.advance(3000);
    forces.emit([0, 0, 1]);
    time.advance(1000);
    expect(averages).toEqual([
      { kind: 'accel', value1: 0.5, value2: -0.5, value3: 1.5, deviceId: 'internal' },
      { kind: 'accel', value1: 0, value2: 0, value3: 1, deviceId: 'internal' },
    ]);
  });

  test('leave out what was felt before the app was suspended', () => {
    const { time, motion, set } = createCockpit();
    const averages = listenTo(motion.averages);
    time.freezeTimers(true);
    time.advance(60_000);
    set({ pitchDeg: 90 });
    time.freezeTimers(false);
    time.advance(1000);
    expect(averages).toMatchObject([{ value2: expect.closeTo(1), value3: expect.closeTo(0) }]);
  });

  test('show the sideways push in a car that turns right', () => {
    const { time, motion, set } = createCockpit((s) => ({ speedMs: 20, headingDeg: 9 * s }));
    set({ vehicleLeans: false });
    const averages = listenTo(motion.averages);
    time.advance(1000);
    expect(averages).toMatchObject([{ value1: expect.closeTo(0.32), value3: expect.closeTo(1) }]);
  });
});

describe('calibration', () => {
  test('stores pitch and roll, and nothing of the heading', async () => {
    const { set, calibrate, settings } = createCockpit();
    set({ pitchDeg: 12, rollDeg: -7, headingDeg: 130 });
    expect(await calibrate()).toBe('calibrated');
    expect(settings.get()).toEqual({
      calibPitch: expect.closeTo(12, 0),
      calibRoll: expect.closeTo(-7, 0),
    });
  });

  test.each([
    ['is shaken', () => ({ shaking: true }), undefined],
    ['is slowly tilted', (s) => ({ pitchDeg: 5 * s }), undefined],
    ['is in a steep turn', () => ({}), (s) => ({ speedMs: 50, headingDeg: 10 * s })],
  ])('refuses a phone that %s', async (_, controlsAt, velocityAt) => {
    const { clock, set, calibrate, settings } = createCockpit(velocityAt);
    clock.every(100, () => set(controlsAt(clock.now() / 1000)));
    expect(await calibrate()).toBe('notStill');
    expect(settings.get()).toEqual({ calibPitch: 0, calibRoll: 0 });
  });

  test('rejects when it cannot be stored', async () => {
    const { calibrate, settings } = createCockpit();
    settings.update = () => Promise.reject(new Error('Disk full'));
    await expect(calibrate()).rejects.toThrow('Disk full');
  });
});
