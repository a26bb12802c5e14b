import { expect, test } from 'vitest';
import { createClock } from '../../src/time/clock';
import { createVirtualTime } from '../stand-ins/virtual-time';
import { T0 } from '../support/samples';

function setUp() {
  const time = createVirtualTime(T0);
  const ran: number[] = [];
  return {
    time,
    ran,
    clock: createClock(time.phone),
    note: () => void ran.push(time.world.now() - T0),
  };
}

test('with timers frozen, a tick runs what is due, and the thaw does not run it again', () => {
  const { time, clock, ran, note } = setUp();
  clock.after(1000, note);
  clock.after(9000, note);
  time.freezeTimers(true);
  time.advance(2000);
  expect(ran).toEqual([]);
  clock.tick();
  time.freezeTimers(false);
  expect(ran).toEqual([2000]);
});

test('a beat skips what it slept through, keeps its rhythm and can be cancelled', () => {
  const { time, clock, ran, note } = setUp();
  const cancel = clock.every(1000, note);
  time.freezeTimers(true);
  time.advance(3500);
  time.freezeTimers(false);
  time.advance(1500);
  cancel();
  time.advance(5000);
  expect(ran).toEqual([3500, 4000, 5000]);
});

test('steady time ignores a step back and follows a step forward', () => {
  const { time, clock } = setUp();
  time.stepWallClock(-3_600_000);
  time.advance(1000);
  expect(clock.steadyNow()).toBe(T0 + 1000);
  time.stepWallClock(60_000);
  expect(clock.steadyNow()).toBe(T0 + 61_000);
});
