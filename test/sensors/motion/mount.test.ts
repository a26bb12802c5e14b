import { expect, test } from 'vitest';
import { tiltOf, toAircraftAxes } from '../../../src/sensors/motion/mount';

// Each mount turns a force to the aircraft's right, nose and roof into the phone's x, y and z.
test.each([
  ['flat', (right, nose, roof) => [right, nose, roof]],
  ['face down', (right, nose, roof) => [-right, nose, -roof]],
  [
    'flat on a sloping knee',
    (right, nose, roof) => [0.96 * right - 0.28 * roof, nose, 0.28 * right + 0.96 * roof],
  ],
  ['upright', (right, nose, roof) => [right, roof, -nose]],
  ['upside down', (right, nose, roof) => [-right, -roof, -nose]],
  [
    'upright and leaning back',
    (right, nose, roof) => [right, 0.6 * nose + 0.8 * roof, 0.6 * roof - 0.8 * nose],
  ],
  [
    'upright and askew',
    (right, nose, roof) => [0.96 * right - 0.28 * roof, 0.28 * right + 0.96 * roof, -nose],
  ],
  ['in landscape, top to the left', (right, nose, roof) => [roof, -right, -nose]],
  ['in landscape, top to the right', (right, nose, roof) => [-roof, right, -nose]],
  [
    'in landscape and leaning back',
    (right, nose, roof) => [0.6 * nose + 0.8 * roof, -right, 0.6 * roof - 0.8 * nose],
  ],
])('a phone calibrated %s gives forces along the axes of the aircraft', (_, feel) => {
  const { pitchDeg, rollDeg } = tiltOf(feel(0, 0, 1));
  const force = [-0.3, 0.2, 0.9];
  expect(toAircraftAxes(feel(...force), { calibPitch: pitchDeg, calibRoll: rollDeg })).toEqual(
    force.map((g) => expect.closeTo(g, 6)),
  );
});
