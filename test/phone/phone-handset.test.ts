import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { phoneHandset } from '../../src/phone/phone-handset';

function phone(os = 'android', currentState = 'active') {
  const calls: string[] = [];
  const call = (name: string) => vi.fn(async (..._args: unknown[]) => void calls.push(name));
  const parts = {
    os,
    report: vi.fn(),
    AppState: { currentState, addEventListener: vi.fn() },
    Linking: { openSettings: call('app settings'), sendIntent: call('location settings') },
    Vibration: { vibrate: call('vibrate') },
    KeepAwake: { activateKeepAwakeAsync: call('hold'), deactivateKeepAwake: call('release') },
    Battery: { BatteryState: { CHARGING: 2, FULL: 3 }, getPowerStateAsync: vi.fn() },
    Notifications: {
      AndroidImportance: { DEFAULT: 5 },
      setNotificationChannelAsync: call('channel'),
      // Android calls the permission denied even before the first prompt.
      getPermissionsAsync: vi.fn().mockResolvedValue({ granted: false, canAskAgain: true }),
      requestPermissionsAsync: call('prompt'),
      scheduleNotificationAsync: call('show'),
      dismissNotificationAsync: call('dismiss'),
    },
  };
  const handset = phoneHandset(parts as never);
  const become = (state: string) => parts.AppState.addEventListener.mock.lastCall![1](state);
  return { ...parts, handset, calls, become };
}

test('a prompt on iOS is no move to the background', () => {
  const { handset, become } = phone('ios');
  const seen = ['inactive', 'background', 'inactive', 'active'].map((state) => {
    become(state);
    return handset.inFront.get();
  });
  expect(seen).toEqual([true, false, false, true]);
});

test('an app that the system started for a fix is not in front', () => {
  expect(phone('android', 'background').handset.inFront.get()).toBe(false);
});

test('the screen is held anew on each return to the front, until it is let go', async () => {
  const { handset, become, calls } = phone();
  handset.keepAwake(true);
  handset.keepAwake(true);
  become('active');
  handset.keepAwake(false);
  become('active');
  await settle();
  expect(calls).toEqual(['hold', 'release', 'hold', 'release']);
});

test('holding the screen while Android has no activity is made up for on return', async () => {
  const { handset, become, calls, KeepAwake, report } = phone();
  KeepAwake.activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
  handset.keepAwake(true);
  become('active');
  await settle();
  expect(calls).toEqual(['release', 'hold']);
  expect(report).toHaveBeenCalledOnce();
});

test.each([
  [0.1, 1, { level: 0.1, charging: false }],
  [0.1, 2, { level: 0.1, charging: true }],
  [1, 3, { level: 1, charging: true }],
  [-1, 0, null],
])('a battery at %d in state %d is %j', async (batteryLevel, batteryState, battery) => {
  const { handset, Battery } = phone();
  Battery.getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState });
  expect(await handset.battery()).toEqual(battery);
});

test('a battery that cannot be read is unknown', async () => {
  const { handset, Battery } = phone();
  Battery.getPowerStateAsync.mockRejectedValue(new Error('Unavailable'));
  expect(await handset.battery()).toBeNull();
});

test.each([
  ['android', ['channel', 'prompt'], { channelId: 'background-warning' }],
  ['ios', ['prompt'], null],
])('on %s the warning is prepared, shown at once and dismissed', async (os, prepared, trigger) => {
  const { handset, calls, Notifications } = phone(os);
  await handset.backgroundWarning.prepare();
  handset.backgroundWarning.show();
  handset.backgroundWarning.dismiss();
  await settle();
  expect(calls).toEqual([...prepared, 'show', 'dismiss']);
  const [identifier] = Notifications.dismissNotificationAsync.mock.lastCall!;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier, trigger, content: { title: 'Recording may pause' } },
  ]);
});

test.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: false },
])('there is no prompt once the answer is %j', async (answer) => {
  const { handset, calls, Notifications } = phone('ios');
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  await handset.backgroundWarning.prepare();
  expect(calls).toEqual([]);
});

test('notifications that fail do not keep a journey from starting', async () => {
  const { handset, Notifications } = phone();
  Notifications.requestPermissionsAsync.mockRejectedValue(new Error('No activity'));
  await expect(handset.backgroundWarning.prepare()).resolves.toBeUndefined();
});

test.each([
  ['android', 'location', 'location settings'],
  ['android', 'app', 'app settings'],
  ['ios', 'location', 'app settings'],
] as const)('on %s the %s page opens the %s', (os, page, opened) => {
  const { handset, calls } = phone(os);
  handset.openSettings(page);
  expect(calls).toEqual([opened]);
});
