import type { Device, DeviceKind } from '../../journey/device';
import type { Measurement } from '../../journey/reading';
import type { Clock } from '../../time/clock';
import type { Live } from '../../time/live';
import type { Report } from '../../time/report';
import type { ReceiverFix } from '../gps/receiver';
import { describeAccessory, type Accessory } from './accessory';
import { createLink, UNLINKED, type Link } from './link';
import type { Identity } from './protocol';
import type { Radio } from './radio';
import type { ScannerState, Sighting } from './scanner';

/** A change takes effect at once, and rejects when it could not be kept for the next launch. */
interface DeviceStore extends Live<Device[]> {
  save: (device: Device) => Promise<void>;
  forget: (id: string) => Promise<void>;
}

export interface Surroundings {
  radio: Radio;
  clock: Clock;
  saved: DeviceStore;
  /** Once for each Connect that fails, and once for each spell that a saved device is away. */
  onConnectFailed: (kind: DeviceKind | 'unknown') => void;
  report: Report;
}

interface RosterListener {
  onChanged: () => void;
  onFix: (id: string, fix: ReceiverFix) => void;
  onMeasurement: (measurement: Measurement) => void;
}

interface Roster {
  /** Saved devices first. One that has not changed stays the same object. */
  list: () => Accessory[];
  links: ReadonlyMap<string, Link>;
  linkTo: (id: string) => Link;
  amend: (id: string, changes: Partial<Device>) => Promise<void>;
  forget: (id: string) => Promise<void>;
}

/** Every device that we know of, and the links to them. A device is saved once it is recognised. */
export function createRoster(
  { radio, clock, saved, onConnectFailed, report }: Surroundings,
  scanner: Live<ScannerState>,
  { onChanged, onFix, onMeasurement }: RosterListener,
): Roster {
  const links = new Map<string, Link>();
  // A connected device stops advertising, so a new scan would lose its name before it is saved.
  const firstSightings = new Map<string, Sighting | undefined>();
  const described = new Map<string, { sources: unknown[]; accessory: Accessory }>();

  const savedAs = (id: string): Device | undefined => saved.get().find((other) => other.id === id);

  function describe(id: string): Accessory {
    const device = savedAs(id);
    const sighting =
      scanner.get().sightings.get(id) ?? (device ? undefined : firstSightings.get(id));
    const status = links.get(id)?.status.get() ?? UNLINKED;
    const sources = [device, sighting, status];
    const last = described.get(id);
    if (last?.sources.every((source, i) => source === sources[i])) return last.accessory;
    const accessory = describeAccessory(id, device, sighting, status);
    described.set(id, { sources, accessory });
    return accessory;
  }

  async function amend(id: string, changes: Partial<Device>): Promise<void> {
    const device = savedAs(id);
    if (device) await saved.save({ ...device, ...changes });
  }

  function remember(id: string, { kinds, model }: Identity): Promise<void> {
    const known = describe(id);
    return saved.save({
      id,
      name: known.name,
      model: model ?? known.model,
      kinds,
      autoConnect: known.autoConnect || !known.saved,
      lastSeenAt: clock.now(),
    });
  }

  function addLink(id: string): Link {
    const link = createLink(id, radio, clock, {
      isKnownReceiver: () => describe(id).kinds.includes('gps'),
      rejoins: () => scanner.get().radio === 'on' && savedAs(id)?.autoConnect === true,
      onRecognised: (identity) => void remember(id, identity).catch(report),
      onParted: () => void amend(id, { lastSeenAt: clock.now() }).catch(report),
      onConnectFailed: () => onConnectFailed(describe(id).kinds[0] ?? 'unknown'),
      onFix: (fix) => onFix(id, fix),
      onMeasurement,
    });
    links.set(id, link);
    firstSightings.set(id, scanner.get().sightings.get(id));
    link.status.subscribe(onChanged);
    link.cuff.subscribe(onChanged);
    return link;
  }

  return {
    links,
    amend,
    linkTo: (id) => links.get(id) ?? addLink(id),
    list() {
      const savedIds = saved.get().map(({ id }) => id);
      const ids = new Set([...savedIds, ...scanner.get().sightings.keys(), ...links.keys()]);
      for (const id of described.keys()) if (!ids.has(id)) described.delete(id);
      return [...ids].map(describe);
    },
    forget(id) {
      const forgotten = saved.forget(id);
      links.get(id)?.send('disconnect');
      links.delete(id);
      firstSightings.delete(id);
      onChanged();
      return forgotten;
    },
  };
}
