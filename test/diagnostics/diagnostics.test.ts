import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { createDiagnostics } from '../../src/diagnostics/diagnostics';
import { scrub } from '../../src/diagnostics/scrub';
import { createLive, patchLive } from '../../src/time/live';
import { memoryMonitor } from '../stand-ins/monitor';
import { T0 } from '../support/samples';
import { plantedError, SECRETS, secretsIn } from './planted';

const STARTED = { name: 'recording_started' } as const;
const EXPORTED = { name: 'export_done', format: 'gpx' } as const;
const clock = { now: () => T0 };

function launch(consents = {}, faults = {}) {
  const monitor = { ...memoryMonitor(), ...faults };
  const settings = createLive({ safetyAccepted: true, monitoring: true, ...consents });
  const diagnostics = createDiagnostics({ monitor, clock });
  async function attach() {
    diagnostics.attach(settings);
    await settle();
  }
  return { diagnostics, settings, attach, calls: monitor.calls };
}

describe('consent', () => {
  test('monitoring starts when the notice is accepted, without what came before', async () => {
    const { diagnostics, settings, attach, calls } = launch({ safetyAccepted: false });
    diagnostics.report(new Error());
    await attach();
    diagnostics.event(STARTED);
    expect(calls).toEqual([]);
    patchLive(settings, { safetyAccepted: true });
    diagnostics.event(EXPORTED);
    await settle();
    expect(calls).toEqual(['start', EXPORTED]);
  });

  test.each([
    [true, ['start', { summary: 'Error: database damaged', stack: '' }]],
    [false, []],
  ])(
    'an error while the logbook opens follows a stored consent of %s',
    async (monitoring, sent) => {
      const { diagnostics, attach, calls } = launch({ monitoring });
      diagnostics.report(new Error('file is not a database'));
      await settle();
      expect(calls).toEqual([]);
      await attach();
      expect(calls).toEqual(sent);
    },
  );

  test('opting out takes effect at once', async () => {
    const { diagnostics, settings, attach, calls } = launch();
    await attach();
    patchLive(settings, { monitoring: false });
    diagnostics.event(STARTED);
    await settle();
    expect(calls).toEqual(['start', 'stop']);
  });

  test('opting out while the monitor starts sends nothing, and stops it', async () => {
    let started = () => {};
    const start = () => new Promise<void>((resolve) => (started = resolve));
    const { diagnostics, settings, attach, calls } = launch({}, { start });
    await attach();
    diagnostics.event(STARTED);
    patchLive(settings, { monitoring: false });
    started();
    await settle();
    expect(calls).toEqual(['stop']);
  });

  test('a change to another setting does not start it again', async () => {
    const { settings, attach, calls } = launch();
    await attach();
    settings.set({ ...settings.get() });
    await settle();
    expect(calls).toEqual(['start']);
  });
});

test.each([
  ['throws', () => JSON.parse('{')],
  ['rejects', () => Promise.reject(new Error('Unreachable'))],
  ['hangs', () => new Promise(() => {})],
])('a monitor that %s changes nothing', async (_how, fault) => {
  const fail = vi.fn(fault);
  const faults = { start: fail, stop: fail, event: fail, error: fail };
  const { diagnostics, settings, attach } = launch({}, faults);
  await attach();
  diagnostics.event(EXPORTED);
  diagnostics.report(new TypeError());
  patchLive(settings, { monitoring: false });
  await settle();
  expect(fail).toHaveBeenCalled();
  expect(diagnostics.logText()).toBe(
    '2027-01-08T09:00:00.000Z export_done format=gpx\n2027-01-08T09:00:00.000Z TypeError',
  );
});

describe('errors', () => {
  test('no planted position, name or reading reaches the monitor or the log', async () => {
    const { diagnostics, attach, calls } = launch();
    await attach();
    const all = SECRETS.join(' ');
    const thrown = [plantedError(), all, 48.1173, { message: all, stack: all, name: all }, SECRETS];
    expect(secretsIn(thrown)).toEqual(SECRETS);
    thrown.forEach(diagnostics.report);
    expect(calls).toHaveLength(1 + thrown.length);
    expect(secretsIn([calls, diagnostics.logText()])).toEqual([]);
    expect(diagnostics.logText()).toContain('main.jsbundle:1:20345');
  });

  test.each([
    [new Error('Error code 13: database or disk is full'), 'Error: disk full'],
    [new Error("Cannot write 'Portville.gpx': ENOSPC"), 'Error: disk full'],
    [new RangeError('Invalid latitude 91'), 'RangeError'],
  ])('%s is retold as "%s"', (error, summary) => {
    expect(scrub(error).summary).toBe(summary);
  });

  test('whatever is thrown is retold in fixed words', () => {
    const unreadable = new Proxy({}, { get: () => JSON.parse('{') });
    fc.assert(
      fc.property(fc.anything({ withNullPrototype: true }), (thrown) => {
        expect(scrub(thrown)).toEqual({ summary: 'Error', stack: '' });
      }),
      { examples: [[unreadable], [null]] },
    );
  });
});

describe('the log', () => {
  test('keeps the latest hundred entries, also with no monitor', () => {
    const diagnostics = createDiagnostics({ monitor: null, clock });
    for (let points = 1; points <= 1000; points++) {
      diagnostics.event({ name: 'recording_stopped', durationS: 5, points });
    }
    const lines = diagnostics.logText().split('\n');
    expect(lines).toHaveLength(100);
    expect(lines[99]).toBe('2027-01-08T09:00:00.000Z recording_stopped durationS=5 points=1000');
  });

  test('counts a fault that repeats, and keeps what led to it', () => {
    const { diagnostics } = launch();
    diagnostics.event(STARTED);
    for (let i = 0; i < 500; i++) diagnostics.report(new Error('database or disk is full'));
    expect(diagnostics.logText()).toMatch(/recording_started\n.* \(500 times\) Error: disk full$/);
  });
});
