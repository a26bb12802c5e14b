import { fork } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { launch, testPhone } from '../support/running-app';
import { at } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';
import { expectPromiseKept, expectSoundFile } from './promise';
import { scaled } from './scale';

const KILLS = scaled({ short: 2, long: 100 });

/** Gives the times of the fixes that the process had received. */
async function recordAndKill(folder: string, startAt: number, stage: string, afterMs: number) {
  const receivedPath = join(folder, 'received.txt');
  writeFileSync(receivedPath, '');
  const child = fork(
    join(__dirname, 'recording-process.ts'),
    [folder, `${startAt}`, receivedPath],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  child.on('message', (reached) => {
    if (reached === stage) setTimeout(() => child.kill('SIGKILL'), afterMs);
  });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  return readFileSync(receivedPath, 'utf8').split('\n').slice(0, -1).map(Number);
}

test(`one journey goes on through ${KILLS} real kills, and each costs five seconds at most`, async () => {
  const folder = scratchFolder();
  let kept: number[] = [];
  for (const [day, afterMs] of fc.sample(fc.noBias(fc.nat(150)), KILLS).entries()) {
    // Every fifth falls in or soon after the recovery from the one before.
    const stage = day % 5 === 4 ? 'launching' : 'recording';
    const received = await recordAndKill(folder, at(day * 86_400), stage, afterMs);

    // A copy is inspected, so that the next process finds the files as the kill left them.
    const phone = testPhone();
    cpSync(folder, phone.folder, { recursive: true });
    const app = await launch(phone);
    const journeys = await app.journeys();
    expect(journeys).toMatchObject([{ state: 'interrupted' }]);
    const { times } = await app.stored(journeys[0]!.id);
    await app.close();

    expectSoundFile(phone.folder);
    expect(times.slice(0, kept.length)).toEqual(kept);
    expectPromiseKept(times.slice(kept.length), received);
    kept = times;
  }
  expect(kept.length).toBeGreaterThan(5 * KILLS);
});
