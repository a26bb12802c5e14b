import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApp } from '../../src/app';
import { nodeHost } from '../stand-ins/node-host';
import { createSimulation } from '../stand-ins/simulation';

/** Records as fast as it can until it is killed, and notes each fix before the app gets it. */
async function recordUntilKilled(folder: string, startAt: number, receivedPath: string) {
  const { platform, gps, bluetooth, pass } = createSimulation(
    nodeHost(startAt, folder, join(folder, 'logbook.db')),
  );
  const { send } = gps;
  gps.send = (fix) => {
    appendFileSync(receivedPath, `${fix.t}\n`);
    send(fix);
  };

  process.send!('launching');
  const { logbook, recorder } = await createApp(platform);
  await logbook.devices.save(bluetooth.peripherals.strap.asSaved());
  const [last] = await logbook.journeys.list({ limit: 1 });
  const obstacle = await recorder.start(last ? { continueId: last.journey.id } : { mode: 'car' });
  if (obstacle) throw new Error(obstacle);
  await pass(10_000);
  process.send!('recording');
  while (process.connected) await pass(1000);
}

const [folder, startAt, receivedPath] = process.argv.slice(2);
void recordUntilKilled(folder!, Number(startAt), receivedPath!);
