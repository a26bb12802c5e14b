import type { AppEvent, Monitor } from '../../src/diagnostics/monitor';
import type { ScrubbedError } from '../../src/diagnostics/scrub';

type Call = 'start' | 'stop' | AppEvent | ScrubbedError;

/** Sends nothing, and keeps every call in order. */
export function memoryMonitor(): Monitor & { calls: Call[] } {
  const calls: Call[] = [];
  const keep = (call: Call): Promise<void> => Promise.resolve(void calls.push(call));
  return { calls, start: () => keep('start'), stop: () => keep('stop'), event: keep, error: keep };
}
