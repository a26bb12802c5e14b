import { nmea } from '../gps/nmea';
import { decodePacket, type HealthRecord } from '../health/profile';
import type { Bytes } from './bytes';
import { PROFILES, SERIAL_PROTOCOLS, SERIAL_SERVICES } from './catalogue';
import { createCuffSwitch, sendInOrder, type CuffSwitch } from './commands';
import type { Decoder, Identity, SerialProtocol, Sink } from './protocol';
import { standardUuid, type Characteristic, type Uuid } from './radio';

/** More than any protocol needs to be recognised, so that its first message is still there. */
const REMEMBERED_BYTES = 512;

export interface Recognition {
  identity: Identity;
  cuffSwitch?: CuffSwitch;
  flush?: () => void;
}

interface Listener {
  /** Nothing is ever written to a receiver, so one that is known need not prove itself. */
  isKnownReceiver: boolean;
  sink: Sink;
  onRecord: (record: HealthRecord) => void;
  /** Comes before the sink hears anything. */
  onRecognised: (recognition: Recognition) => void;
  onStreamPacket: () => void;
  onFailed: () => void;
}

type Find = (service: Uuid, uuid: Uuid | undefined) => Characteristic | undefined;

function followProfiles(find: Find, listener: Listener): boolean {
  const offered = PROFILES.filter((profile) => find(profile.service, profile.characteristic));
  if (offered.length === 0) return false;
  const kinds = [...new Set(offered.map((profile) => profile.kind))];
  listener.onRecognised({ identity: { kinds, model: null } });
  for (const profile of offered) {
    find(profile.service, profile.characteristic)?.subscribe((packet) => {
      const record = decodePacket(profile, packet);
      if (record === 'malformed') listener.sink.dropped();
      else if (record) listener.onRecord(record);
    }, listener.onFailed);
  }
  return true;
}

function followStream(stream: Characteristic, listener: Listener, port?: Characteristic): void {
  let decoder: Decoder | undefined;
  let heard = '';

  function adopt({ kinds, model, createDecoder, setUp, cuffCommands }: SerialProtocol): void {
    decoder = createDecoder(listener.sink);
    const cuffSwitch = port && cuffCommands && createCuffSwitch(port, cuffCommands);
    listener.onRecognised({ identity: { kinds, model }, cuffSwitch, flush: decoder.flush });
    if (port && setUp) sendInOrder(port, setUp);
    decoder.push(heard);
  }

  function listen(packet: Bytes): void {
    heard = heard.slice(-REMEMBERED_BYTES) + packet;
    const protocol = SERIAL_PROTOCOLS.find(({ recognises }) => recognises(heard));
    if (protocol) adopt(protocol);
  }

  if (listener.isKnownReceiver) adopt(nmea);
  stream.subscribe((packet) => {
    listener.onStreamPacket();
    if (decoder) decoder.push(packet);
    else listen(packet);
  }, listener.onFailed);
}

function followSerial(find: Find, listener: Listener): boolean {
  for (const { service, streams, commands } of SERIAL_SERVICES) {
    const stream = streams.map((uuid) => find(service, uuid)).find((found) => found?.notifies);
    if (!stream) continue;
    followStream(stream, listener, find(service, commands));
    return true;
  }
  return false;
}

function followBattery(find: Find, sink: Sink): void {
  const level = find(standardUuid('180f'), standardUuid('2a19'));
  const onPacket = (packet: Bytes): void => sink.battery(packet.charCodeAt(0));
  level?.read(onPacket);
  if (level?.notifies) level.subscribe(onPacket);
}

/** Subscribes to what a connected device offers. False when it offers nothing that we can read. */
export function beginConversation(offered: Characteristic[], listener: Listener): boolean {
  const find: Find = (service, uuid) =>
    offered.find((other) => other.service === service && other.uuid === uuid);
  const begun = followProfiles(find, listener) || followSerial(find, listener);
  if (begun) followBattery(find, listener.sink);
  return begun;
}
