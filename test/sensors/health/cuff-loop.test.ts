import { describe, expect, test } from 'vitest';
import { CUFF_RESULT } from '../../stand-ins/bluetooth/berry-monitor';
import { toHex } from '../bluetooth/decoding';
import { ADULT, looping, START, STOP, TO_150, withMonitor } from './cuff-rig';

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
    loop.consent(true);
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
    loop.consent(true);
    wait(60);
    expect(timesOf(START)[1]).toBeGreaterThanOrEqual(90);
  });
});

describe('the reminder to rest the arm', () => {
  test('shows for a minute in every 15, however often the loop is held', () => {
    const { loop, inFront, wait } = looping();
    const minutes = [];
    for (let halfMinutes = 1; halfMinutes <= 70; halfMinutes++) {
      [false, true].forEach(inFront.set);
      wait(30);
      if (loop.state.get().reminding) minutes.push(halfMinutes / 2);
    }
    expect(minutes).toEqual([15, 15.5, 30, 30.5]);
  });

  test('ends with the loop', () => {
    const { loop, wait } = looping();
    wait(900);
    loop.stop();
    expect(loop.state.get().reminding).toBe(false);
    wait(900);
    expect(loop.state.get().reminding).toBe(false);
  });
});
