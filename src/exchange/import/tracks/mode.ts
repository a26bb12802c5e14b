import type { Mode, Totals } from '../../../journey/journey';

/** The first match counts, so that a motorcycle is no cycle and a motor boat no car. */
const ACTIVITIES: [Mode, RegExp][] = [
  ['motorbike', /\b(motor ?(bik|cycl)|moped)/],
  ['bicycle', /cycl|bik(e|ing)|\b(mtb|ride\b)/],
  ['boat', /boat|sail|surf|\b(kayak|canoe|row|paddl|yacht|ferry)/],
  ['plane', /plane|glid|\b(fly|flight|aviation|aircraft)/],
  ['foot', /\b(foot|walk|run|jog|hik|trek|mountaineer)/],
  ['car', /\b(car\b|driv|automo)/],
];

/** The mode for what another app calls the activity, such as "trail_running" or "MountainBike". */
export function modeOfActivity(activity: string): Mode | null {
  const words = activity.replace(/([a-z])(?=[A-Z])|[_-]/g, '$1 ').toLowerCase();
  return ACTIVITIES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Speeds cannot tell a boat or a motorbike from the rest. */
export function modeOfSpeeds({ avgSpeedMs, maxSpeedMs, elevGainM, movingS }: Totals): Mode {
  // A light aircraft is no quicker than a car on a motorway, but climbs as no fast road does.
  if (avgSpeedMs > 48 || (maxSpeedMs > 42 && elevGainM > 0.45 * movingS)) return 'plane';
  if (avgSpeedMs > 10 || (avgSpeedMs > 4 && maxSpeedMs > 22)) return 'car';
  return avgSpeedMs > 4.2 || (avgSpeedMs > 2.5 && maxSpeedMs > 8) ? 'bicycle' : 'foot';
}
