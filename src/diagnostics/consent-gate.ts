import type { Monitor } from './monitor';

type Message = (monitor: Monitor) => Promise<void>;

/** Stands between the app and the monitor. Nothing here throws, and nothing waits for it. */
interface ConsentGate {
  allow: (allowed: boolean) => void;
  /** Held while consent is unknown or the monitor is starting; dropped without consent. */
  send: (message: Message) => void;
}

const MOST_HELD = 50;

export function createConsentGate(monitor: Monitor): ConsentGate {
  let allowed: boolean | null = null;
  let running = false;
  let held: Message[] = [];
  let lastSwitch = Promise.resolve();

  async function attempt(message: Message): Promise<void> {
    try {
      await message(monitor);
    } catch {
      // There is nobody left to tell.
    }
  }

  async function switchOn(): Promise<void> {
    if (!allowed) return;
    await attempt(monitor.start);
    running = true;
    held.splice(0).forEach(send);
  }

  async function switchOff(): Promise<void> {
    if (!running) return;
    running = false;
    await attempt(monitor.stop);
  }

  function send(message: Message): void {
    if (allowed === false) return;
    if (running) void attempt(message);
    else if (held.length < MOST_HELD) held.push(message);
  }

  function allow(value: boolean): void {
    if (value === allowed) return;
    allowed = value;
    if (!allowed) held = [];
    lastSwitch = lastSwitch.then(allowed ? switchOn : switchOff);
  }

  return { allow, send };
}
