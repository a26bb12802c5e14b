import type { Device } from '../journey/device';
import { INTERNAL_GPS } from '../journey/settings';
import type { Logbook } from '../logbook/logbook';
import type { Cancel } from '../time/feed';
import type { Report } from '../time/report';

const receiverIds = (devices: Device[]): string[] =>
  devices.filter(({ kinds }) => kinds.includes('gps')).map(({ id }) => id);

/** Whoever connects a new receiver means to use it, and a forgotten one cannot stay preferred. */
export function followReceivers({ devices, settings }: Logbook, report: Report): Cancel {
  let known = receiverIds(devices.get());
  return devices.subscribe((saved) => {
    const ids = receiverIds(saved);
    const preferred = settings.get().gpsSource;
    const gpsSource =
      ids.find((id) => !known.includes(id)) ?? (ids.includes(preferred) ? preferred : INTERNAL_GPS);
    known = ids;
    if (gpsSource !== preferred) settings.update({ gpsSource }).catch(report);
  });
}
