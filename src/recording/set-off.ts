import { newHeader, type Journey, type Mode } from '../journey/journey';
import { Refusal } from '../logbook/refusal';
import type { LocationAccess } from '../sensors/gps/phone-gps';
import type { Displays, Equipment } from './equipment';
import { holdWatch } from './held-watch';
import { lastMomentOf, pausesOnContinuing } from './pauses';
import { record, type Recording } from './recording';
import { createTimeLine } from './time-line';

/** A new journey, or one to continue. */
export type Plan = { mode: Mode } | { continueId: string };

/** Why a recording did not start. */
export type Obstacle =
  Exclude<LocationAccess, 'granted'> | 'gps-failed' | 'storage-failed' | 'cannot-continue';

export interface Underway {
  journeyId: string;
  mode: Mode;
  recording: Recording;
}

async function resolve({ logbook }: Equipment, plan: Plan): Promise<[Mode, Journey | null]> {
  await logbook.recordings.markCutOff();
  if ('mode' in plan) return [plan.mode, null];
  const before = await logbook.journeys.get(plan.continueId);
  if (before === null) throw new Refusal('missing');
  return [before.mode, before];
}

/** Either records, or leaves no journey and nothing running. It rejects when the logbook does. */
export async function setOff(
  equipment: Equipment,
  displays: Displays,
  plan: Plan,
): Promise<Underway | Obstacle> {
  const { clock, gps, handset, newId, report } = equipment;
  const { recordings } = equipment.logbook;
  const gpsFailed = (error: unknown): Obstacle => {
    report(error);
    return 'gps-failed';
  };

  const access = await gps.requestAccess().catch(gpsFailed);
  if (access !== 'granted') return access;
  await handset.backgroundWarning.prepare();
  const [mode, before] = await resolve(equipment, plan);
  const timeLine = createTimeLine(equipment, before ? lastMomentOf(before) : -Infinity);
  const openedAt = timeLine.now();
  const watch = await holdWatch(gps, mode).catch(gpsFailed);
  if (typeof watch === 'string') return watch;

  try {
    const id = before?.id ?? newId();
    const pauses = before ? pausesOnContinuing(before, openedAt) : [];
    const utcOffsetMin = clock.utcOffsetMin(openedAt);
    const journey = await (before
      ? recordings.reopen(id, [...pauses])
      : recordings.begin(
          newHeader({ id, mode, state: 'recording', startedAt: openedAt, utcOffsetMin }),
        ));
    const departure = { journey, before, pauses, timeLine, openedAt, watch };
    return { journeyId: id, mode, recording: record(equipment, displays, departure) };
  } catch (error) {
    await watch.stop().catch(report);
    throw error;
  }
}
