import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { DeviceList } from '../../sensors/bluetooth/accessories';
import { cancelAll } from '../../time/feed';
import { useApp } from '../state/app-context';
import { arrange, type Place } from './arrangement';

interface Scan extends DeviceList {
  places: Place[];
}

/** Rows keep their places until the radio changes, or a scan begins or fails. */
function scanOf(devices: DeviceList, before?: Scan): Scan {
  const { radio, scan, list } = devices;
  const goesOn = radio === before?.radio && (scan === before.scan || scan === 'idle');
  return { ...devices, places: arrange(list, goesOn ? before.places : []) };
}

/** Scans and follows the devices while the screen has the focus, and does nothing otherwise. */
export function useScan(): Scan {
  const { devices, scan, stopScan } = useApp().accessories;
  const [shown, setShown] = useState(() => scanOf(devices.get()));
  useFocusEffect(
    useCallback(() => {
      scan();
      setShown(scanOf(devices.get()));
      const unsubscribe = devices.subscribe((now) => setShown((before) => scanOf(now, before)));
      return cancelAll([unsubscribe, stopScan]);
    }, [devices, scan, stopScan]),
  );
  return shown;
}
