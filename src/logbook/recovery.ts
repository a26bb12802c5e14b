import { sweepDrafts } from './drafts';
import type { JourneyReader } from './journey-reader';
import { SUMMARY_VERSION } from './journey-rows';
import type { Statement } from './sql/database';
import type { Store } from './store';

export const markInterrupted: Statement = [
  "UPDATE journey SET header = json_set(header, '$.state', 'interrupted') WHERE state = 'recording'",
];

/** The quick part of a launch after a kill. Gives the id of the journey that it cut off, if any. */
export async function recover({ database, report }: Store): Promise<string | null> {
  const [cutOff] = await database.read<{ id: string }>(
    "SELECT id FROM journey WHERE state = 'recording'",
  );
  // On a full disk the app must still open, as deleting journeys is one way to free some space.
  if (cutOff) await database.write([markInterrupted]).catch(report);
  return cutOff?.id ?? null;
}

/** The slow part, behind the first screen: half-made journeys go, and missing figures are made. */
export async function tidyUp({ database, report }: Store, journeys: JourneyReader): Promise<void> {
  // Queued before anything else can be, so it meets no draft that is still in use.
  await database.write([sweepDrafts]).then(database.purgeLog).catch(report);
  const outdated = await database.read<{ id: string }>(
    'SELECT id FROM journey WHERE summary_version < ?',
    SUMMARY_VERSION,
  );
  for (const { id } of outdated) await journeys.get(id);
}
