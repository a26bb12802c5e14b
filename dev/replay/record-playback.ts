import type { App } from '../../src/app';
import type { Journey, Mode } from '../../src/journey/journey';
import { INTERNAL_GPS } from '../../src/journey/settings';
import type { Playback } from '../../test/stand-ins/playback';
import type { Simulation } from '../../test/stand-ins/simulation';

/** How long before its first moment a playback's simulation must start, for links to come up. */
export const PAIRING_MS = 3000;
/** Longer than any of the app's own deadlines. */
const WAKEFUL_MS = 60_000;

/** The phone sleeps through the middle of a long gap, so that a year between two fixes is quick. */
async function passGap({ time, pass }: Simulation, ms: number): Promise<void> {
  if (ms <= 2 * WAKEFUL_MS) return pass(ms);
  await pass(WAKEFUL_MS);
  time.leap(ms - 2 * WAKEFUL_MS);
  await pass(WAKEFUL_MS);
}

/** Records a playback from Start to Stop, through the sensors that it needs. */
export async function recordPlayback(
  { logbook, recorder }: App,
  simulation: Simulation,
  playback: Playback,
  mode: Mode,
): Promise<Journey> {
  const { receiver, strap } = simulation.bluetooth.peripherals;
  strap.automatic.set(false);
  receiver.power.set(playback.log !== null);
  // Until its log begins, the receiver has nothing to say.
  receiver.play({ startAt: 0, durationMs: 0, bursts: [] });
  if (playback.log) await logbook.devices.save(receiver.asSaved());
  if (playback.points.some(({ hr }) => hr !== null)) await logbook.devices.save(strap.asSaved());
  await logbook.settings.update({ gpsSource: playback.log ? receiver.id : INTERNAL_GPS });
  simulation.traveller.playback.set(playback);
  await simulation.pass(PAIRING_MS);

  const obstacle = await recorder.start({ mode });
  if (obstacle) throw new Error(`The recording did not start (${obstacle}).`);
  for (const momentMs of playback.momentsMs) {
    await passGap(simulation, playback.startAt + momentMs - simulation.time.world.now());
  }
  const stopped = recorder.stop();
  await simulation.pass(0);
  if (recorder.alerts.get().cannotSave) throw new Error('The database could not be written.');
  return (await stopped)!;
}
