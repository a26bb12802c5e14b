import type { ReactNode } from 'react';
import type { SettingsPage } from '../../recording/handset';
import type { DeviceList } from '../../sensors/bluetooth/accessories';
import { Notice } from '../design/Notice';
import { useApp } from '../state/app-context';

type Props = Pick<DeviceList, 'radio' | 'scan'>;

interface Obstacle {
  title: string;
  detail: string;
  settingsPage?: SettingsPage;
}

const OBSTACLES: Partial<Record<Props[keyof Props], Obstacle>> = {
  off: {
    title: 'Bluetooth is off',
    detail: 'Switch it on, and your devices will join by themselves.',
    settingsPage: 'bluetooth',
  },
  denied: {
    title: 'Bluetooth is not allowed',
    detail: 'Allow this app to use Bluetooth, which Android calls Nearby devices.',
    settingsPage: 'app',
  },
  unsupported: {
    title: 'No Bluetooth LE',
    detail: 'This phone cannot connect to devices. It still records with its own GPS.',
  },
  'location-denied': {
    title: 'Location is not allowed',
    detail: 'Android finds devices only for an app that may use precise location.',
    settingsPage: 'app',
  },
  'location-off': {
    title: 'Location is off',
    detail: 'Android finds devices only while location is switched on.',
    settingsPage: 'location',
  },
  failed: { title: 'The scan failed', detail: 'Wait half a minute, then try again.' },
};

/** Says what keeps the phone from finding devices, if anything does. */
export function ScanNotice({ radio, scan }: Props): ReactNode {
  const { accessories, handset } = useApp();
  const obstacle = OBSTACLES[radio === 'on' ? scan : radio];
  if (!obstacle) return null;
  const { settingsPage, ...words } = obstacle;
  const actions =
    radio === 'unsupported' ? [] : [{ label: 'Try again', onPress: accessories.scan }];
  if (settingsPage) {
    actions.push({ label: 'Open settings', onPress: () => handset.openSettings(settingsPage) });
  }
  return <Notice {...words} actions={actions} />;
}
