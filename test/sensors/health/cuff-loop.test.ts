import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCuffLoop } from '../../../src/sensors/health/cuff-loop';
import { createLive } from '../../../src/time/live';
import { CUFF_RESULT } from '../../stand-ins/bluetooth/berry-monitor';
import { toHex } from '../bluetooth/decoding';
import { createRig } from '../bluetooth/rig';

const [ADULT, TO_150] = ['55aa040901f1', '55aa040a4ba6'];
const [START, STOP] = ['55aa040201f8', '55aa040200f9'];

/** A monitor that the user has just connected. Times are seconds from then. */
function withMonitor() {
  const rig = createRig();
  const monitor = rig.berryMonitor;
  const recording = createLive('idle');
  const inFront = createLive(true);
  const loop = createCuffLoop({ ...rig, recording, inFront });
  rig.pair(monitor);
  const origin = rig.seconds();
  const commands = [];
  monitor.writes.subscribe((packet) => commands.push([toHex(packet), rig.seconds() - origin]));
  const timesOf = (wanted) => commands.filter(([hex]) => hex === wanted).map(([, time]) => time);
  const sent = () => commands.map(([hex]) => hex);
  return { ...rig, monitor, cuff: monitor.cuff, recording, inFront, loop, sent, timesOf };
}

function looping(behaviour = {}) {
  const rig = withMonitor();
  Object.assign(rig.cuff, behaviour);
  rig.loop.consent(true);
  rig.recording.set('running');
  return rig;
}

describe('consent', () => {
  test('is asked for on Connect, and without it nothing is sent', () => {
    const { loop, recording, sent, wait } = withMonitor();
    expect(loop.state.get()).toMatchObject({ phase: 'off', asking: true });
    loop.consent(false);
    recording.set('running');
    wait(300);
    expect([loop.state.get().asking, sent()]).toEqual([false, []]);
  });

  test('covers the next recording and no other', () => {
    const { loop, recording, timesOf, wait } = withMonitor();
    loop.consent(true);
    wait(100);
    expect(loop.state.get().phase).toBe('armed');
    for (const state of ['running', 'idle', 'running']) {
      recording.set(state);
      wait(100);
    }
    expect([loop.state.get().phase, timesOf(START)]).toEqual(['off', [100, 160]]);
  });
});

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

  test('waits while the unit is initialising', () => {
    const { loop, cuff, recording, sent, timesOf, wait } = withMonitor();
    cuff.result = CUFF_RESULT.initialising;
    wait(1);
    recording.set('running');
    loop.start();
    wait(99);
    expect(sent()).toEqual([]);
    cuff.result = CUFF_RESULT.ready;
    wait(1);
    expect(timesOf(START)).toEqual([100.5]);
  });

  test('holds whatever the user, the link and the timers do', () => {
    const acts = fc.constantFrom(
      ({ loop }) => loop.stop(),
      ({ loop, recording, inFront }) => [recording.set('running'), inFront.set(true), loop.start()],
      ({ loop }) => [loop.stop(), loop.start()],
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

describe('stop is sent', () => {
  test('after 120 s of one run', () => {
    const { timesOf, wait } = looping({ runMs: 500_000 });
    wait(160);
    expect([timesOf(STOP), timesOf(START)]).toEqual([[120], [0, 150.5]]);
  });

  test('after 30 s of silence in a run', () => {
    const { cuff, timesOf, wait } = looping();
    wait(10);
    cuff.silent = true;
    wait(65);
    expect([timesOf(STOP), timesOf(START)]).toEqual([[40], [0, 70]]);
  });

  test.each([
    ['on pausing', ({ recording }) => recording.set('paused'), 'held'],
    ['when the recording ends', ({ recording }) => recording.set('idle'), 'off'],
    ['on going to the background', ({ inFront }) => inFront.set(false), 'held'],
    ['when the user asks', ({ loop }) => loop.stop(), 'off'],
    ['on closing', ({ loop }) => loop.close(), 'off'],
    ['on Forget', ({ accessories, monitor }) => accessories.forget(monitor.id), 'unavailable'],
  ])('%s', (_, act, phase) => {
    const rig = looping();
    rig.wait(10);
    expect(rig.loop.state.get().phase).toBe('measuring');
    act(rig);
    rig.wait(300);
    expect([rig.timesOf(START), rig.timesOf(STOP)]).toEqual([[0], [10]]);
    expect(rig.loop.state.get().phase).toBe(phase);
  });

  test('again when it could not be written', () => {
    const { loop, monitor, cuff, wait } = looping();
    wait(10);
    monitor.failWrites(2);
    loop.stop();
    wait(0);
    expect(cuff.result).toBe(CUFF_RESULT.stopped);
  });

  test('in place of a start that had not yet gone out', () => {
    const { loop, monitor, sent, wait } = looping();
    monitor.writes.subscribe((packet) => toHex(packet) === TO_150 && loop.stop());
    wait(10);
    expect(sent()).toEqual([ADULT, TO_150, STOP]);
  });
});

test('a run does not start when its pressure could not be set', () => {
  const { monitor, sent, wait } = looping();
  monitor.writes.subscribe((packet) => toHex(packet) === ADULT && monitor.failWrites(1));
  wait(59);
  expect(sent()).toEqual([ADULT, STOP]);
});

describe('the loop ends', () => {
  test.each([
    ['over-pressure', { outcome: CUFF_RESULT.overPressure }, 1],
    ['stopped', { outcome: CUFF_RESULT.stopped }, 1],
    ['failures', { outcome: CUFF_RESULT.loose }, 3],
    ['failures', { silent: true }, 3],
  ])('by %s with %j, until the user starts it again', (endedBy, behaviour, runs) => {
    const { loop, cuff, sent, timesOf, wait } = looping(behaviour);
    wait(600);
    expect(loop.state.get()).toMatchObject({ phase: 'off', endedBy });
    expect([timesOf(START).length, sent().at(-1)]).toEqual([runs, STOP]);
    Object.assign(cuff, { outcome: CUFF_RESULT.finished, silent: false });
    loop.start();
    wait(100);
    expect(loop.state.get()).toMatchObject({ phase: 'resting', endedBy: null });
    expect(timesOf(START).slice(runs)).toEqual([600, 660]);
  });

  test('only on failures in a row', () => {
    const { loop, cuff, wait } = looping();
    for (const outcome of ['loose', 'loose', 'finished', 'loose', 'loose']) {
      cuff.outcome = CUFF_RESULT[outcome];
      wait(60);
    }
    expect(loop.state.get()).toMatchObject({ phase: 'measuring', endedBy: null });
  });

  test('with the link, and does not resume when the cuff rejoins', () => {
    const { loop, monitor, timesOf, wait } = looping();
    wait(10);
    [false, true].forEach(monitor.power.set);
    wait(600);
    expect(loop.state.get()).toMatchObject({ phase: 'off', endedBy: 'link-lost', asking: false });
    expect(timesOf(START)).toEqual([0]);
  });
});

describe('a run that the link was lost in', () => {
  test('is stopped when the cuff rejoins', () => {
    const { monitor, cuff, wait } = looping({ runMs: 500_000 });
    wait(10);
    [false, true].forEach(monitor.power.set);
    wait(3);
    expect(cuff.result).toBe(CUFF_RESULT.stopped);
  });

  test('may have ended a moment ago, so a whole rest follows rejoining', () => {
    const { loop, monitor, timesOf, wait } = looping({ runMs: 60_000 });
    wait(10);
    monitor.power.set(false);
    wait(55);
    monitor.power.set(true);
    wait(11);
    loop.start();
    wait(60);
    expect(timesOf(START)[1]).toBeGreaterThanOrEqual(90);
  });
});

test('the wearer is reminded every 15 minutes, however often the loop is held', () => {
  const { loop, inFront, wait } = looping();
  for (let round = 0; round < 2; round++) {
    wait(899);
    [false, true].forEach(inFront.set);
    expect(loop.state.get().reminding).toBe(false);
    wait(1);
    expect(loop.state.get().reminding).toBe(true);
    loop.dismissReminder();
  }
  loop.stop();
  wait(900);
  expect(loop.state.get().reminding).toBe(false);
});
