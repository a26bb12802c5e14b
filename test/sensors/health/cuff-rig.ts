import { createCuffLoop } from '../../../src/sensors/health/cuff-loop';
import { createLive } from '../../../src/time/live';
import { toHex } from '../bluetooth/decoding';
import { createRig } from '../bluetooth/rig';

export const [ADULT, TO_150] = ['55aa040901f1', '55aa040a4ba6'];
export const [START, STOP] = ['55aa040201f8', '55aa040200f9'];

/** A monitor that the user has just connected. Times are seconds from then. */
export function withMonitor() {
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

export function looping(behaviour = {}) {
  const rig = withMonitor();
  Object.assign(rig.cuff, behaviour);
  rig.loop.consent(true);
  rig.recording.set('running');
  return rig;
}
