import { vec3 } from 'gl-matrix';
import { RADIANS_PER_DEGREE } from '../../journey/geodesy';
import type { Settings } from '../../journey/settings';
import type { Force } from './accelerometer';

export interface Attitude {
  /** Nose up is positive, to ±90°. */
  pitchDeg: number;
  /** Right wing down is positive, to ±180°. */
  rollDeg: number;
}

/** The phone's own attitude while the aircraft is level. */
export type Mount = Pick<Settings, 'calibPitch' | 'calibRoll'>;

const TOP_EDGE: Force = [0, 1, 0];
const BACK: Force = [0, 0, -1];
/** Up to this tilt a phone lies with its top edge to the nose. Beyond, it stands with its back to it. */
const STEEPEST_LYING = 25 * RADIANS_PER_DEGREE;

/** The attitude at which a body at rest feels this force, with y as its nose. */
export function tiltOf([x, y, z]: Force): Attitude {
  return {
    pitchDeg: Math.atan2(y, Math.hypot(x, z)) / RADIANS_PER_DEGREE,
    rollDeg: Math.atan2(-x, z) / RADIANS_PER_DEGREE,
  };
}

/** Rotates a force from the phone's axes to the aircraft's: right wing, nose and roof. */
export function toAircraftAxes(force: Force, { calibPitch, calibRoll }: Mount): Force {
  const pitch = calibPitch * RADIANS_PER_DEGREE;
  const roll = calibRoll * RADIANS_PER_DEGREE;
  const roof: Force = [
    -Math.cos(pitch) * Math.sin(roll),
    Math.sin(pitch),
    Math.cos(pitch) * Math.cos(roll),
  ];
  const ahead = Math.abs(roof[2]) > Math.cos(STEEPEST_LYING) ? TOP_EDGE : BACK;
  const wing = vec3.cross([0, 0, 0], ahead, roof);
  vec3.normalize(wing, wing);
  const nose = vec3.cross([0, 0, 0], roof, wing);
  return [vec3.dot(force, wing), vec3.dot(force, nose), vec3.dot(force, roof)];
}
