import { createActor, type SnapshotFrom } from 'xstate';
import type { Clock } from '../../time/clock';
import { cancelAll, type Cancel } from '../../time/feed';
import { createLive, patchLive, type Live } from '../../time/live';
import { machineClock } from '../../time/machine-clock';
import type { Cuff, CuffStatus } from '../health/cuff';
import { createRecordSieve } from '../health/stored-records';
import { beginConversation, type Recognition } from './conversation';
import { linkMachine, type ConnectionEvent } from './link-machine';
import type { Identity } from './protocol';
import type { Characteristic, Radio, Uuid } from './radio';
import { BLANK_READOUT, createReadout, type Readout, type SampleListener } from './readout';

const SILENCE_CHECK_MS = 1000;

/**
 * `listening`: connected, and finding out what it is. `waiting`: out of reach, and will rejoin by
 * itself. `failed` and `unrecognised` stay until the user tries again.
 */
type LinkState = 'idle' | 'connecting' | 'listening' | 'up' | 'waiting' | 'failed' | 'unrecognised';

export interface LinkStatus extends Readout {
  link: LinkState;
  services: Uuid[];
}

export const UNLINKED: LinkStatus = { ...BLANK_READOUT, link: 'idle', services: [] };

export interface Link {
  status: Live<LinkStatus>;
  cuff: Live<Cuff | null>;
  send: (type: 'connect' | 'disconnect' | 'review') => void;
  flush: () => void;
}

export interface LinkOwner extends SampleListener {
  isKnownReceiver: () => boolean;
  rejoins: () => boolean;
  onRecognised: (identity: Identity) => void;
  /** A link that was up has ended. */
  onParted: () => void;
  onConnectFailed: () => void;
}

function stateOf({ value, context }: SnapshotFrom<typeof linkMachine>): LinkState {
  if (typeof value === 'string') return value;
  return value.active === 'connecting' && !context.byUser ? 'waiting' : value.active;
}

export function createLink(id: string, radio: Radio, clock: Clock, owner: LinkOwner): Link {
  const status = createLive(UNLINKED);
  const cuff = createLive<Cuff | null>(null);
  const { readout, sink } = createReadout(id, clock, owner);
  const records = createRecordSieve(clock, sink.value);
  let recognition: Recognition | null = null;
  let silent = true;

  const flush = (): void => recognition?.flush?.();

  /** Else the last fix before a silence would come out when that ends, and pass for a new one. */
  function flushIfSilent(): void {
    if (silent) flush();
    silent = true;
  }

  function converse(offered: Characteristic[], tell: (event: ConnectionEvent) => void): void {
    const cuffStatus = createLive<CuffStatus | null>(null);
    patchLive(status, { services: offered.map(({ service }) => service) });
    records.connected();
    tell('opened');
    const begun = beginConversation(offered, {
      isKnownReceiver: owner.isKnownReceiver(),
      sink: { ...sink, cuff: cuffStatus.set },
      onRecord: records.add,
      onStreamPacket: () => void (silent = false),
      onFailed: () => tell('lost'),
      onRecognised(recognised) {
        const { identity, cuffSwitch } = (recognition = recognised);
        const connectedByUser = actor.getSnapshot().context.byUser;
        owner.onRecognised(identity);
        tell('recognised');
        if (cuffSwitch) cuff.set({ ...cuffSwitch, status: cuffStatus, connectedByUser });
      },
    });
    if (!begun) tell('unreadable');
  }

  function part(): void {
    if (!recognition) return;
    cuff.set(null);
    flush();
    recognition = null;
    owner.onParted();
  }

  function connect(tell: (event: ConnectionEvent) => void): Cancel {
    const disconnect = radio.connect(id, {
      onOpen: (offered) => converse(offered, tell),
      onLost: () => tell('lost'),
    });
    // In this order, a cuff can still be told to stop.
    return cancelAll([part, disconnect, clock.every(SILENCE_CHECK_MS, flushIfSilent)]);
  }

  const actor = createActor(linkMachine, {
    clock: machineClock(clock),
    input: { connect, rejoins: owner.rejoins, onConnectFailed: owner.onConnectFailed },
  }).start();
  actor.subscribe((snapshot) => patchLive(status, { link: stateOf(snapshot) }));
  readout.subscribe((changed) => patchLive(status, changed));

  return { status, cuff, flush, send: (type) => actor.send({ type }) };
}
