import type { Device } from '../../journey/device';
import { HEALTH_KINDS, type HealthKind } from '../../journey/reading';
import { NAMED_MODELS, PROFILES, SERIAL_PROTOCOLS, SERIAL_SERVICES } from './catalogue';
import type { LinkStatus } from './link';
import type { Identity } from './protocol';
import type { Uuid } from './radio';
import type { LatestReadings } from './readout';
import type { Sighting } from './scanner';

/**
 * `base-mode`: a SparkFun receiver is set up as a fixed station, and should be switched to Rover.
 * `may-erase-readings`: some standard cuffs erase their memory once they have sent it.
 * `connect-to-identify`: only listening to the device can tell its kind.
 */
type Hint = 'base-mode' | 'may-erase-readings' | 'connect-to-identify';

/** A device that is saved or nearby. It is of an unknown kind when `kinds` is empty. */
export interface Accessory extends Device, LinkStatus {
  /** Empty when the device gives none. */
  name: string;
  saved: boolean;
  hint: Hint | null;
  /** Those that it advertises, and those found on connecting. */
  services: Uuid[];
}

function guessIdentity(name: string, services: Uuid[]): Identity {
  const named = NAMED_MODELS.find((model) => model.name.test(name));
  if (named) return { kinds: named.kinds, model: name.replace(named.name, named.model) };
  const offered = PROFILES.filter(({ service }) => services.includes(service));
  return { kinds: [...new Set(offered.map(({ kind }) => kind))], model: null };
}

function hintFor({ name, kinds, model, services, link }: Omit<Accessory, 'hint'>): Hint | null {
  if (kinds.includes('gps')) return name.includes(' Base-') ? 'base-mode' : null;
  if (kinds.includes('bp')) {
    const isSerial = model !== null && SERIAL_PROTOCOLS.some((serial) => serial.model === model);
    return isSerial ? null : 'may-erase-readings';
  }
  if (kinds.length > 0 || link === 'unrecognised') return null;
  const mayTalk =
    model !== null || SERIAL_SERVICES.some(({ service }) => services.includes(service));
  return mayTalk ? 'connect-to-identify' : null;
}

/** Joins what the logbook, the scan and the link each know of a device. */
export function describeAccessory(
  id: string,
  saved: Device | undefined,
  sighting: Sighting | undefined,
  status: LinkStatus,
): Accessory {
  const name = sighting?.name ?? saved?.name ?? '';
  const services = [...new Set([...(sighting?.services ?? []), ...status.services])];
  const { kinds, model } = saved ?? guessIdentity(name, services);
  const facts = {
    ...status,
    id,
    name,
    kinds,
    model,
    services,
    saved: saved !== undefined,
    autoConnect: saved?.autoConnect ?? false,
    lastSeenAt: Math.max(saved?.lastSeenAt ?? 0, sighting?.seenAt ?? 0),
  };
  return { ...facts, hint: hintFor(facts) };
}

/** The health sensors taken together. */
export interface Health extends LatestReadings {
  /** The kinds that have a link up. Many cuffs have one only just after measuring. */
  connected: HealthKind[];
}

/** Keeps the list of kinds from `before` when it is the same, so that nobody is told of it. */
export function healthOf(accessories: Accessory[], before?: Health): Health {
  const linked = accessories.filter(({ link }) => link === 'up').flatMap(({ kinds }) => kinds);
  const connected = HEALTH_KINDS.filter((kind) => linked.includes(kind));
  const newest = (kind: HealthKind): LatestReadings[HealthKind] =>
    accessories.flatMap(({ latest }) => latest[kind] ?? []).sort((a, b) => b.t - a.t)[0] ?? null;
  return {
    connected: before?.connected.join() === connected.join() ? before.connected : connected,
    hr: newest('hr'),
    spo2: newest('spo2'),
    temp: newest('temp'),
    bp: newest('bp'),
  };
}
