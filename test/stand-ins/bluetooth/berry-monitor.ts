import type { Bytes } from '../../../src/sensors/bluetooth/bytes';
import { monitorFrame } from '../../../src/sensors/health/berry-monitor';
import type { WorldTime } from '../virtual-time';
import { BERRY_DESIGN } from './berry-oximeter';
import { bodyAt } from './body';
import { createPeripheral, onEveryBeat, type Peripheral } from './peripheral';

export const CUFF_RESULT = {
  finished: 0,
  measuring: 1,
  stopped: 2,
  overPressure: 3,
  loose: 4,
  initialising: 9,
  ready: 10,
};

/** Change these at any time to make the cuff misbehave. */
interface CuffBehaviour {
  runMs: number;
  /** The result with which runs end. */
  outcome: number;
  /** What it reports at present, again and again. */
  result: number;
  /** The pressure that stays in the cuff between runs. */
  restingMmHg: number;
  silent: boolean;
}

export interface SimulatedMonitor extends Peripheral {
  cuff: CuffBehaviour;
  /** The unit's own start button. */
  pressStart: () => void;
}

export function createBerryMonitor(world: WorldTime): SimulatedMonitor {
  const cuff: CuffBehaviour = {
    runMs: 25_000,
    outcome: CUFF_RESULT.finished,
    result: CUFF_RESULT.ready,
    restingMmHg: 0,
    silent: false,
  };
  let startedAt = 0;
  let sendsEcgWave = true;
  let beats = 0;

  function pressStart(): void {
    startedAt = world.now();
    cuff.result = CUFF_RESULT.measuring;
  }

  function pressureFrame(): Bytes {
    const progress = (world.now() - startedAt) / cuff.runMs;
    if (cuff.result === CUFF_RESULT.measuring && progress >= 1) cuff.result = cuff.outcome;
    const mmHg = cuff.result === CUFF_RESULT.measuring ? 150 - 100 * progress : cuff.restingMmHg;
    const { systolic, mean, diastolic } = bodyAt(startedAt);
    const found = cuff.result === CUFF_RESULT.finished ? [systolic, mean, diastolic] : [0, 0, 0];
    return monitorFrame(0x03, cuff.result << 2, Math.round(mmHg / 2), ...found);
  }

  function report(): void {
    const { spo2, bpm, tenthsCelsius } = bodyAt(world.now());
    let frames = sendsEcgWave ? monitorFrame(0x01, 0x7b).repeat(125) : '';
    if (!cuff.silent) frames += pressureFrame();
    if (beats++ % 2 === 0) {
      frames += monitorFrame(0x04, 0, spo2, bpm);
      frames += monitorFrame(0x05, 0, Math.floor(tenthsCelsius / 10), tenthsCelsius % 10);
    }
    peripheral.send(frames);
  }

  function obey(packet: Bytes): void {
    const command = packet.charCodeAt(3);
    const on = packet.charCodeAt(4) === 1;
    if (command === 0xfb) sendsEcgWave = on;
    if (command !== 0x02 || cuff.result === CUFF_RESULT.initialising) return;
    if (on) pressStart();
    else if (cuff.result === CUFF_RESULT.measuring) cuff.result = CUFF_RESULT.stopped;
  }

  const peripheral = createPeripheral(world, {
    ...BERRY_DESIGN,
    id: 'simulated-berry-monitor',
    label: 'Berry monitor',
    kinds: ['bp', 'temp', 'spo2'],
    run: () => onEveryBeat(world, () => 500, report),
    onWrite: obey,
  });
  return { ...peripheral, cuff, pressStart };
}
