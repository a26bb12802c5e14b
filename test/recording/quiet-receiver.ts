import { launch, testPhone } from '../support/running-app';
import { T0 } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';

/** Recording, with a preferred receiver that sends only what the test gives it. */
export async function startWithQuietReceiver(startAt = T0, phoneFixes = []) {
  const app = await launch(testPhone(scratchFolder(), startAt - 5000));
  app.receiver.play({ startAt, durationMs: 0, bursts: [] });
  await app.pair('receiver');
  app.follow(phoneFixes);
  return { ...app, id: await app.start() };
}
