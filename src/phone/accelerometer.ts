import type { Accelerometer as ExpoAccelerometer } from 'expo-sensors';
import type { PlatformOSType } from 'react-native';
import { SAMPLE_INTERVAL_MS, type Accelerometer } from '../sensors/motion/accelerometer';

type Sensor = Pick<
  typeof ExpoAccelerometer,
  'isAvailableAsync' | 'setUpdateInterval' | 'addListener'
>;

export function createPhoneAccelerometer(sensor: Sensor, os: PlatformOSType): Accelerometer {
  // Lying face up, an iPhone reports z = -1 and an Android phone z = +1.
  const sign = os === 'ios' ? -1 : 1;
  return {
    isAvailable: () => sensor.isAvailableAsync().catch(() => false),
    subscribe(listener) {
      // The library sets no interval of its own on iOS.
      sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = sensor.addListener(({ x, y, z }) =>
        listener([sign * x, sign * y, sign * z]),
      );
      return () => subscription.remove();
    },
  };
}
