import type * as ExpoBattery from 'expo-battery';
import type * as ExpoKeepAwake from 'expo-keep-awake';
import type * as ExpoNotifications from 'expo-notifications';
import type * as ReactNative from 'react-native';
import type { Battery as BatteryCharge, Handset, SettingsPage } from '../recording/handset';
import { createLive } from '../time/live';
import type { Report } from '../time/report';
import { backgroundWarning } from './background-warning';
import { createInOrder } from './in-order';
import type { PhoneOs } from './phone-os';

interface Parts extends Pick<typeof ReactNative, 'AppState' | 'Linking' | 'Vibration'> {
  Battery: Pick<typeof ExpoBattery, 'BatteryState' | 'getPowerStateAsync'>;
  KeepAwake: Pick<typeof ExpoKeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  Notifications: typeof ExpoNotifications;
  os: PhoneOs;
  report: Report;
}

const AWAKE_TAG = 'trip-recording';

const ANDROID_PAGES = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
};

export function phoneHandset(parts: Parts): Handset {
  const { AppState, Battery, KeepAwake, Linking, Notifications, Vibration, os, report } = parts;
  const inOrder = createInOrder(report);
  const inFront = createLive(AppState.currentState !== 'background');
  let awake = false;

  const holdScreen = (): void => void inOrder(() => KeepAwake.activateKeepAwakeAsync(AWAKE_TAG));
  const releaseScreen = (): void => void inOrder(() => KeepAwake.deactivateKeepAwake(AWAKE_TAG));

  AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a prompt or the control centre, and still gives fixes then.
    if (state === 'active' || state === 'background') inFront.set(state === 'active');
    // A new Android activity has lost the flag, and the library sets it only for a new tag.
    if (state === 'active' && awake) {
      releaseScreen();
      holdScreen();
    }
  });

  function keepAwake(wanted: boolean): void {
    if (wanted === awake) return;
    awake = wanted;
    if (awake) holdScreen();
    else releaseScreen();
  }

  async function battery(): Promise<BatteryCharge | null> {
    const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
    const { CHARGING, FULL } = Battery.BatteryState;
    if (batteryLevel < 0) return null;
    return { level: batteryLevel, charging: batteryState === CHARGING || batteryState === FULL };
  }

  function openSettings(page: SettingsPage): Promise<void> {
    // iOS lets an app open no page but its own.
    if (page === 'app' || os !== 'android') return Linking.openSettings();
    return Linking.sendIntent(ANDROID_PAGES[page]).catch(() => Linking.openSettings());
  }

  return {
    inFront,
    keepAwake,
    battery: () => battery().catch(() => null),
    backgroundWarning: backgroundWarning(Notifications, os, report),
    vibrate: () => Vibration.vibrate(),
    openSettings: (page) => void openSettings(page).catch(report),
  };
}
