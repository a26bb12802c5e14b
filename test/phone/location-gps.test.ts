import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { toTrackPoint, type Fix } from '../../src/journey/point';
import { createStatistics } from '../../src/journey/statistics';
import { createEchoFilter } from '../../src/phone/location-echoes';
import { locationGps } from '../../src/phone/location-gps';
import { at, point, T0 } from '../support/samples';
import { expoLocation, location } from './doubles/expo-location';

function phone(os: string, state = {}) {
  const { system, libraries } = expoLocation();
  Object.assign(system, state);
  const report = vi.fn();
  const now = vi.fn(() => T0);
  return { system, report, now, gps: locationGps({ ...libraries, os, now, report } as never) };
}

async function recording(os: string, state = {}) {
  const parts = phone(os, state);
  const fixes: Fix[] = [];
  const watch = await parts.gps.watch('boat', (some) => fixes.push(...some));
  return { ...parts, watch, fixes };
}

function gainOf(fixes: Fix[]) {
  const statistics = createStatistics([]);
  for (const fix of fixes) statistics.addPoint(toTrackPoint(fix, 'internal')!);
  return statistics.finish().elevGainM;
}

const seconds = (from: number, to: number) => Array.from({ length: to - from }, (_, i) => from + i);
const walkedLat = (second: number) => 48.1173 + second * 0.0000126;

describe('access', () => {
  test.each([
    ['android', { permission: { granted: true, android: { accuracy: 'fine' } } }, 'granted'],
    ['android', { permission: { granted: true, android: { accuracy: 'coarse' } } }, 'approximate'],
    ['android', { permission: { granted: false, android: { accuracy: 'none' } } }, 'denied'],
    ['android', { servicesOn: false }, 'services-off'],
    ['ios', { permission: { granted: true, ios: { accuracy: 'full' } } }, 'granted'],
    ['ios', { permission: { granted: true, ios: { accuracy: 'reduced' } } }, 'approximate'],
    ['ios', { servicesOn: false, permission: { granted: false } }, 'services-off'],
  ])('on %s, %j is %s', async (os, state, access) => {
    expect(await phone(os, state).gps.requestAccess()).toBe(access);
  });
});

describe.each(['android', 'ios'])('on %s', (os) => {
  test('asks for a fix every second at navigation accuracy, with no pausing', async () => {
    const { system, watch } = await recording(os);
    expect(watch.worksInBackground).toBe(true);
    expect(system.taskOptions).toMatchObject({
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: 4,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording your journey' },
    });
  });

  test('a change from a receiver to the phone at the same height is no climb', async () => {
    const { system, fixes } = await recording(os);
    const received = seconds(0, 120).map((s) =>
      point({ t: at(s), lat: walkedLat(s), lon: 11.51667, altM: 545.4, speedMs: 1.4 }),
    );
    await system.toTask(...seconds(120, 240).map((s) => location(s, { latitude: walkedLat(s) })));
    expect(fixes[0]!.altM).toBeCloseTo(546.7, 1);
    expect(gainOf([...received, ...fixes])).toBe(0);
  });

  test('a height of exactly 0 between two of 800 m is unknown, and no climb', async () => {
    const { system, fixes } = await recording(os);
    const coords = (s: number) => ({
      latitude: walkedLat(s),
      altitude: s < 60 || s > 120 ? 800 : 0,
    });
    await system.toTask(...seconds(0, 240).map((s) => location(s, coords(s))));
    expect(fixes[90]!.altM).toBeNull();
    expect(gainOf(fixes)).toBe(0);
  });

  test('an error event or an impossible latitude costs no other fix', async () => {
    const { system, fixes } = await recording(os);
    await system.errorToTask();
    await system.toTask(location(0, { latitude: 91 }), location(1));
    expect(fixes.map(({ t }) => t)).toEqual([at(1)]);
  });

  test('Stop leaves nothing running, also twice, and later fixes are ignored', async () => {
    const { system, watch, fixes, report } = await recording(os);
    await Promise.all([watch.stop(), watch.stop()]);
    await system.toTask(location(0));
    expect([system.taskOptions, system.watchers.size, fixes]).toEqual([null, 0, []]);
    expect(report).not.toHaveBeenCalled();
  });

  test('a Start right after Stop is not undone by it', async () => {
    const { system, gps, watch } = await recording(os);
    await Promise.all([watch.stop(), gps.watch('plane', vi.fn())]);
    expect(system.taskOptions).toMatchObject({ activityType: 5 });
  });

  test('a task left by a killed app is stopped at launch, and when it delivers', async () => {
    const { system } = phone(os, { taskOptions: {} });
    await vi.waitUntil(() => system.taskOptions === null);
    system.taskOptions = {};
    await system.toTask(location(0));
    expect(system.taskOptions).toBeNull();
  });

  test('records in front only, and says so, when the task is refused', async () => {
    const { system, watch, fixes, report } = await recording(os, { refusesTask: true });
    system.toWatch(location(0));
    expect(watch.worksInBackground).toBe(false);
    // The iOS watch alone gives heights above sea level.
    expect(fixes[0]!.altM).toBeCloseTo(os === 'ios' ? 592.3 : 546.7, 1);
    expect(report).toHaveBeenCalledOnce();
  });

  test('fails when the task and the watch are both refused', async () => {
    await expect(recording(os, { refusesTask: true, refusesWatch: true })).rejects.toThrow();
  });
});

describe('iOS', () => {
  test('uses the task alone', async () => {
    expect((await recording('ios')).system.watchers.size).toBe(0);
  });

  test('negative details are unknown, zeros are real, and a negative accuracy is no fix', async () => {
    const { system, fixes } = await recording('ios');
    await system.toTask(
      location(0, { speed: -1, heading: -1, altitudeAccuracy: -1 }),
      location(1, { speed: 0, heading: 0 }),
      location(2, { accuracy: -1 }),
    );
    expect(fixes).toMatchObject([
      { speedMs: null, headingDeg: null, altM: null, accuracyM: 5 },
      { speedMs: 0, headingDeg: 0 },
    ]);
  });
});

describe('Android', () => {
  test('zeros are unknown, but a phone with a full fix can stand still', async () => {
    const { system, fixes } = await recording('android');
    system.toWatch(location(0, { altitude: 0, speed: 0, heading: 0, accuracy: 0 }));
    system.toWatch(location(1, { speed: 0, heading: 0, altitudeAccuracy: null }));
    expect(fixes).toMatchObject([
      { altM: null, speedMs: null, headingDeg: null, accuracyM: null },
      { altM: expect.closeTo(546.7, 1), speedMs: 0, headingDeg: null },
    ]);
    expect(system.watchOptions).toMatchObject({ mayShowUserSettingsDialog: false });
  });

  test('a late batch fills in what the watch missed, and repeats nothing', async () => {
    const { system, fixes } = await recording('android');
    for (const second of [0, 1, 4]) system.toWatch(location(second));
    await system.toTask(...[0, 1.3, 2, 3, 3.6].map((second) => location(second)));
    expect(fixes.map(({ t }) => t)).toEqual([0, 1, 4, 2, 3].map(at));
  });

  test('fixes go on after the clock is set back', async () => {
    const { system, fixes, now } = await recording('android');
    for (const second of [...seconds(0, 30), ...seconds(10, 40)]) {
      now.mockReturnValue(at(second));
      system.toWatch(location(second));
    }
    expect(fixes).toHaveLength(60);
  });

  test('goes on with the task when the watch is refused', async () => {
    const { system, fixes } = await recording('android', { refusesWatch: true });
    await system.toTask(location(0));
    expect(fixes).toHaveLength(1);
  });

  test('in any order, a stamp passes just when none that passed is within half a second', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20_000), { size: 'medium' }), (stamps) => {
        const isNew = createEchoFilter(() => T0);
        const kept: number[] = [];
        for (const t of stamps) {
          const isApart = kept.every((other) => Math.abs(t - other) >= 500);
          expect(isNew(T0 + t)).toBe(isApart);
          if (isApart) kept.push(t);
        }
      }),
    );
  });

  test('remembers the last two hours of a long journey, but not all of it', () => {
    const isNew = createEchoFilter(() => T0);
    for (const second of seconds(0, 20_000)) isNew(at(second));
    expect([isNew(at(20_000 - 7200)), isNew(at(0))]).toEqual([false, true]);
  });
});
