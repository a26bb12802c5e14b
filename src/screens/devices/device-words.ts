import { HEALTH_KINDS } from '../../journey/reading';
import type { Accessory } from '../../sensors/bluetooth/accessory';
import type { Format } from '../wording/format';
import { HEALTH_LABELS, healthQuantity, KIND_LABELS } from '../wording/sensors';

const joined = (parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

export const titleOf = ({ name, model }: Accessory): string => name || (model ?? 'Unnamed device');

export function identityOf({ kinds, model }: Accessory): string {
  return joined([kinds.map((kind) => KIND_LABELS[kind]).join(', '), model]) || 'Unknown';
}

function receptionOf({ reception }: Accessory, format: Format): string {
  if (!reception) return '';
  const { hasFix, satellites, accuracyM } = reception;
  return joined([
    hasFix ? 'Fix' : 'No fix',
    satellites !== null && `${format.number(satellites)} sats`,
    accuracyM !== null && `±${format.accuracy(accuracyM).text}`,
  ]);
}

/** What the device measures at present, or nothing. */
export function valueOf(device: Accessory, format: Format): string {
  const isUp = device.link === 'up';
  const readings = HEALTH_KINDS.map((kind) => {
    const reading = device.latest[kind];
    if (!reading) return null;
    const { text } = healthQuantity(format, kind, reading);
    // Many cuffs drop the link as soon as they have sent their reading.
    if (kind === 'bp') return `${text} at ${format.time(reading.t)}`;
    return isUp && (kind === 'spo2' ? `${HEALTH_LABELS.spo2} ${text}` : text);
  });
  return joined([isUp && receptionOf(device, format), ...readings]);
}

export function statusOf(device: Accessory, format: Format): string {
  const { link, saved, hint, lastSeenAt } = device;
  const lastSeen = `Last seen ${format.shortDay(lastSeenAt)}, ${format.time(lastSeenAt)}`;
  const found =
    hint === 'connect-to-identify' ? 'Connect to identify' : `Seen at ${format.time(lastSeenAt)}`;
  return {
    idle: saved ? lastSeen : found,
    waiting: lastSeen,
    connecting: 'Connecting…',
    listening: 'Listening to it…',
    up: 'Connected',
    failed: 'Could not connect',
    unrecognised: 'Not recognised',
  }[link];
}
