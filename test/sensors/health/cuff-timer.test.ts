import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CUFF_RESULT } from '../../stand-ins/bluetooth/berry-monitor';
import { toHex } from '../bluetooth/decoding';
import { ADULT, looping, START, TO_150, withMonitor } from './cuff-rig';

describe('the pace', () => {
  test('is five readings in five minutes, each run set to adult and 150 mmHg', () => {
    const { measurements, sent, wait } = looping();
    wait(299);
    const pressures = measurements.filter(({ kind }) => kind === 'bp');
    expect(pressures.map(({ second }) => second - pressures[0].second)).toEqual([
      0, 60, 120, 180, 240,
    ]);
    expect(sent()).toEqual(Array(5).fill([ADULT, TO_150, START]).flat());
  });

  test('leaves 30 s of rest after a slow run', () => {
    const { timesOf, wait } = looping({ runMs: 50_000 });
    wait(200);
    expect(timesOf(START)).toEqual([0, 80, 160]);
  });

  test('counts the rest from when the cuff falls below 15 mmHg', () => {
    const { cuff, timesOf, wait } = looping({ restingMmHg: 16 });
    wait(200);
    cuff.restingMmHg = 14;
    wait(40);
    expect(timesOf(START)).toEqual([0, 230.5]);
  });

  test('leaves a rest after a run that the wearer started', () => {
    const { monitor, timesOf, wait } = looping();
    wait(50);
    monitor.pressStart();
    wait(60);
    expect(timesOf(START)).toEqual([0, 105]);
  });

  test('does not catch up on starts that were missed', () => {
    const { inFront, timesOf, wait } = looping();
    wait(40);
    inFront.set(false);
    wait(600);
    inFront.set(true);
    wait(100);
    expect(timesOf(START)).toEqual([0, 640, 700]);
  });

  test.each([
    ['the rest', { runMs: 50_000 }, 80],
    ['the minute', { runMs: 10_000 }, 60],
  ])('keeps %s whole when the wall clock steps forward', (_, behaviour, nextStart) => {
    const { time, timesOf, wait } = looping(behaviour);
    wait(55);
    time.stepWallClock(3_600_000);
    wait(40);
    expect(timesOf(START)).toEqual([0, nextStart]);
  });

  test('waits while the unit is initialising', () => {
    const { loop, cuff, recording, sent, timesOf, wait } = withMonitor();
    cuff.result = CUFF_RESULT.initialising;
    wait(1);
    recording.set('running');
    loop.consent(true);
    wait(99);
    expect(sent()).toEqual([]);
    cuff.result = CUFF_RESULT.ready;
    wait(1);
    expect(timesOf(START)).toEqual([100.5]);
  });

  test('holds whatever the user, the link and the timers do', () => {
    const acts = fc.constantFrom(
      ({ loop }) => loop.stop(),
      ({ loop, recording, inFront }) => [
        recording.set('running'),
        inFront.set(true),
        loop.consent(true),
      ],
      ({ loop }) => [loop.stop(), loop.consent(true)],
      ({ recording }) => recording.set('paused'),
      ({ recording }) => recording.set('idle'),
      ({ inFront }) => inFront.set(!inFront.get()),
      ({ monitor }) => [false, true].forEach(monitor.power.set),
      ({ time }) => time.freezeTimers(true),
      ({ time }) => time.freezeTimers(false),
    );
    const script = fc.array(fc.tuple(acts, fc.nat(70)), { minLength: 10 });
    const keepsLimits = fc.property(script, fc.integer({ min: 5, max: 200 }), (steps, runS) => {
      const rig = looping({ runMs: runS * 1000 });
      let [startedAt, squeezedAt] = [-Infinity, -Infinity];
      rig.monitor.writes.subscribe((packet) => {
        if (toHex(packet) !== START) return;
        expect([rig.recording.get(), rig.inFront.get()]).toEqual(['running', true]);
        expect(rig.seconds() - startedAt).toBeGreaterThanOrEqual(60);
        expect(rig.seconds() - squeezedAt).toBeGreaterThanOrEqual(30);
        startedAt = rig.seconds();
      });
      for (const [act, seconds] of steps) {
        act(rig);
        for (let i = 0; i < seconds; i++) {
          rig.wait(1);
          const measuring = rig.cuff.result === CUFF_RESULT.measuring;
          if (measuring && rig.seconds() < startedAt + runS) squeezedAt = rig.seconds();
        }
      }
    });
    fc.assert(keepsLimits, { numRuns: 25 });
  });
});
