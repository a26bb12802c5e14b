import type { Cancel } from '../../time/feed';
import type { Cuff } from '../health/cuff';
import type { Bytes } from './bytes';
import type { SerialProtocol } from './protocol';
import type { Characteristic } from './radio';

export type CuffSwitch = Pick<Cuff, 'start' | 'stop'>;

const STOP_ATTEMPTS = 3;

/** Sends each command only once the one before it has been written. */
export function sendInOrder(port: Characteristic, commands: Bytes[]): Cancel {
  const unsent = [...commands];
  function sendNext(): void {
    const command = unsent.shift();
    if (command) port.write(command, (written) => written && sendNext());
  }
  sendNext();
  return () => void unsent.splice(0);
}

export function createCuffSwitch(
  port: Characteristic,
  commands: NonNullable<SerialProtocol['cuffCommands']>,
): CuffSwitch {
  let cancelStart: Cancel | undefined;

  function sendStop(attempt: number): void {
    port.write(commands.stop, (written) => {
      if (!written && attempt < STOP_ATTEMPTS) sendStop(attempt + 1);
    });
  }

  return {
    start() {
      cancelStart = sendInOrder(port, commands.start);
    },
    stop() {
      cancelStart?.();
      sendStop(1);
    },
  };
}
