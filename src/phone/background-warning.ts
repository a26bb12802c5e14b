import type * as ExpoNotifications from 'expo-notifications';
import type { BackgroundWarning } from '../recording/handset';
import type { Report } from '../time/report';
import { createInOrder } from './in-order';
import type { PhoneOs } from './phone-os';

/** Names the Android channel and the notification, so a second warning replaces the first. */
const ID = 'background-warning';

export function backgroundWarning(
  Notifications: typeof ExpoNotifications,
  os: PhoneOs,
  report: Report,
): BackgroundWarning {
  const inOrder = createInOrder(report);

  async function prepare(): Promise<void> {
    if (os === 'android') {
      // Android 13 shows no prompt until the app has a channel.
      await Notifications.setNotificationChannelAsync(ID, {
        name: 'Recording warnings',
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true }, android: {} });
    }
  }

  function show(): Promise<string> {
    return Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: {
        title: 'Recording may pause',
        body: 'Your phone may stop the recording in the background. Keep the app in front to be sure.',
      },
      trigger: os === 'android' ? { channelId: ID } : null,
    });
  }

  return {
    prepare: async () => void (await inOrder(prepare)),
    show: () => void inOrder(show),
    dismiss: () => void inOrder(() => Notifications.dismissNotificationAsync(ID)),
  };
}
