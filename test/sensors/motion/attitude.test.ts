import { describe, expect, test } from 'vitest';
import { createFeed } from '../../../src/time/feed';
import { madeUpRoute } from '../../stand-ins/routes/made-up-routes';
import { createNoise } from '../../stand-ins/routes/noise';
import { createCockpit, listenTo } from './cockpit';

const HUNDRED_KNOTS_MS = 51.44;
const noise = createNoise(1, 'test');

/** It passes north after ten seconds. */
const turning = (degPerS) => (s) => ({
  speedMs: HUNDRED_KNOTS_MS,
  headingDeg: (360 + degPerS * (s - 10)) % 360,
});

function expectAll(attitudes, pitchDeg, rollDeg, withinDeg) {
  expect(attitudes).not.toHaveLength(0);
  for (const attitude of attitudes) {
    expect(Math.abs(attitude.pitchDeg - pitchDeg)).toBeLessThan(withinDeg);
    expect(Math.abs(attitude.rollDeg - rollDeg)).toBeLessThan(withinDeg);
  }
}

/** The attitudes from the fifth second on. `receive` turns a true fix into those that arrive. */
function fly(velocityAt, { hertz = 1, seconds = 25, receive = (fix) => [fix] } = {}) {
  const { time, clock, motion, velocityNow } = createCockpit(velocityAt);
  const fixes = createFeed();
  const attitudes = listenTo(motion.attitude(fixes));
  clock.every(1000 / hertz, () =>
    receive({ t: clock.now(), ...velocityNow() }).forEach(fixes.emit),
  );
  time.advance(seconds * 1000);
  return attitudes.slice(50);
}

describe('without fixes', () => {
  test('follows the tilt of the phone, and not its heading', () => {
    const { time, motion, set } = createCockpit();
    set({ pitchDeg: 10, rollDeg: -20 });
    const attitudes = listenTo(motion.attitude());
    for (let headingDeg = 0; headingDeg < 360; headingDeg += 15) {
      set({ headingDeg });
      time.advance(500);
    }
    expectAll(attitudes, 10, -20, 0.5);
  });

  test('eases into a sudden tilt', () => {
    const { time, motion, set } = createCockpit();
    const attitudes = listenTo(motion.attitude());
    time.advance(100);
    set({ rollDeg: 30 });
    time.advance(2000);
    expect(attitudes[1].rollDeg).toBeLessThan(10);
    expectAll(attitudes.slice(-1), 0, 30, 0.5);
  });

  test('is level as soon as the phone is calibrated, and pitches from there', async () => {
    const { time, motion, set, calibrate } = createCockpit();
    set({ pitchDeg: 85 });
    const attitudes = listenTo(motion.attitude());
    await calibrate();
    time.advance(100);
    expectAll(attitudes.slice(-1), 0, 0, 0.5);
    set({ pitchDeg: 100 });
    time.advance(3000);
    expectAll(attitudes.slice(-1), 15, 0, 0.5);
  });
});

describe.each([1, 5, 25])('with noisy fixes at %d Hz', (hertz) => {
  const receive = ({ t, speedMs, headingDeg }) => [
    { t, speedMs: speedMs + 0.1 * noise(t), headingDeg: headingDeg + 0.2 * noise(-t) },
  ];

  test('a balanced standard turn at 100 knots banks 15° either way', () => {
    expectAll(fly(turning(3), { hertz, receive }), 0, 15, 3);
    expectAll(fly(turning(-3), { hertz, receive }), 0, -15, 3);
  });

  test('speeding up at 0.2 g on the runway keeps the nose level', () => {
    expectAll(
      fly((s) => ({ speedMs: 1.96 * s, headingDeg: 70 }), { hertz, receive }),
      0,
      0,
      3,
    );
  });
});

describe('with poor fixes', () => {
  test.each([
    ['lack a heading', (fix) => [{ ...fix, headingDeg: null }]],
    ['lack a speed', (fix) => [{ ...fix, speedMs: null }]],
    ['are lost', () => []],
    ['come twice', (fix) => [fix, fix]],
    ['bring a late one along', (fix) => [fix, { ...fix, t: fix.t - 1500 }]],
  ])('the bank holds when some %s', (_, spoil) => {
    const receive = (fix) => (fix.t % 3000 === 0 ? spoil(fix) : [fix]);
    expectAll(fly(turning(3), { receive }), 0, 15, 1);
  });

  test('the bank fades when the fixes stop, and a gap is no turn', () => {
    const receive = (fix) => (fix.t <= 10_000 || fix.t === 22_000 ? [fix] : []);
    expectAll(fly(turning(3), { receive }).slice(-70), 0, 0, 0.5);
  });

  test('wild headings while taxiing do not rock the wings', () => {
    const receive = (fix) => [{ ...fix, headingDeg: 180 + 180 * noise(fix.t) }];
    expectAll(
      fly(() => ({ speedMs: 2, headingDeg: 0 }), { receive }),
      0,
      0,
      0.5,
    );
  });

  test('an impossible speed and heading are ignored', () => {
    const receive = (fix) => [fix.t === 9000 ? { ...fix, speedMs: 200, headingDeg: 120 } : fix];
    expectAll(fly(turning(0), { receive }), 0, 0, 0.5);
  });
});

test('the made-up flight banks both ways in its first five minutes', () => {
  const route = madeUpRoute('plane');
  const rolls = fly((s) => route.fixAt(s * 1000), { seconds: 300 }).map(({ rollDeg }) => rollDeg);
  expect(Math.abs(Math.min(...rolls) + 16)).toBeLessThan(3);
  expect(Math.abs(Math.max(...rolls) - 16)).toBeLessThan(3);
});
