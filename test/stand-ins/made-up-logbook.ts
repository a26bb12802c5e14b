import { v4 as newId } from 'uuid';
import { newHeader, type Mode } from '../../src/journey/journey';
import { emptyPage, type Page } from '../../src/journey/page';
import { toTrackPoint } from '../../src/journey/point';
import { toReading } from '../../src/journey/reading';
import type { Draft, Drafts, FinishedDraft } from '../../src/logbook/drafts';
import { stepOf, unwatched, type Progress } from '../../src/time/progress';
import { madeUpRoute } from './routes/made-up-routes';
import { createNoise } from './routes/noise';
import type { Route } from './routes/route';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const POINTS_PER_WRITE = 5000;
const JOURNEYS_PER_PUBLISH = 100;
/** As sparse as a track can be without gaps, so that thousands are quick to make. */
const SPARSE_STEP_MS = 30_000;
const HABITS: Mode[] = ['car', 'foot', 'bicycle', 'motorbike', 'car', 'boat', 'plane'];
/** Making a route takes longer than storing a journey, so each is travelled many times. */
const ROUTE_COUNT = 12 * HABITS.length;

const routes: Route[] = [];
const pulse = createNoise(0, 'pulse');
const hours = createNoise(0, 'hours');
const lengths = createNoise(0, 'lengths');

interface Plan {
  mode: Mode;
  route: Route;
  startedAt: number;
  pointCount: number;
  stepMs: number;
  name?: string;
  withHeartRate?: boolean;
}

/** An hour for every 15° of longitude. */
const utcOffsetMinOf = (route: Route): number => 60 * Math.round(route.fixAt(0).lon / 15);

function pageOf(plan: Plan, firstPoint: number): Page {
  const page = emptyPage();
  const end = Math.min(plan.pointCount, firstPoint + POINTS_PER_WRITE);
  for (let index = firstPoint; index < end; index++) {
    const elapsedMs = index * plan.stepMs;
    const t = plan.startedAt + elapsedMs;
    page.points.push(toTrackPoint({ ...plan.route.fixAt(elapsedMs), t }, 'internal')!);
    if (plan.withHeartRate && elapsedMs % 1000 === 0) {
      const values = { value1: 135 + 25 * pulse(elapsedMs / 400_000), value2: null, value3: null };
      page.readings.push(toReading({ kind: 'hr', deviceId: 'made-up strap', ...values }, t)!);
    }
  }
  return page;
}

async function fill(draft: Draft, plan: Plan, progress = unwatched): Promise<FinishedDraft> {
  const { mode, route, startedAt, pointCount, stepMs, name = null } = plan;
  for (let written = 0; written < pointCount; written += POINTS_PER_WRITE) {
    stepOf(progress, 0, 2)(written / pointCount);
    await draft.write(pageOf(plan, written));
  }
  const utcOffsetMin = utcOffsetMinOf(route);
  const header = newHeader({ id: newId(), mode, state: 'saved', startedAt, utcOffsetMin });
  const endedAt = startedAt + (pointCount - 1) * stepMs;
  return draft.finish({ ...header, endedAt, givenName: name }, [], stepOf(progress, 1, 2));
}

/** Journeys by day, which lie closer together the more recent they are. */
function everydayPlan(index: number, count: number, now: number): Plan {
  const mode = HABITS[index % HABITS.length]!;
  const seed = index % ROUTE_COUNT;
  const route = (routes[seed] ??= madeUpRoute(mode, seed));
  const daysAgo = Math.floor(2 + index / 2 + 1000 * (index / count) ** 3);
  const localHour = (index % 2 === 0 ? 17 : 10) + 2 * hours(index);
  const midnight = (Math.floor(now / DAY_MS) - daysAgo) * DAY_MS - utcOffsetMinOf(route) * 60_000;
  const startedAt = midnight + Math.round(localHour * HOUR_MS);
  const pointCount = Math.round(70 + 35 * lengths(index));
  return { mode, route, startedAt, pointCount, stepMs: SPARSE_STEP_MS };
}

/** Adds journeys of every mode, spread over the years before `now`. */
export async function addMadeUpJourneys(
  drafts: Drafts,
  count: number,
  now: number,
  progress: Progress,
): Promise<void> {
  for (let added = 0; added < count; added += JOURNEYS_PER_PUBLISH) {
    progress(added / count);
    const length = Math.min(JOURNEYS_PER_PUBLISH, count - added);
    await drafts.using(async (newDraft) => {
      // Side by side, so that one is worked out while the database writes another.
      const filling = Array.from({ length }, async (_, index) =>
        fill(await newDraft(), everydayPlan(added + index, count, now)),
      );
      await drafts.publish(await Promise.all(filling), { byIdAlone: true });
    });
  }
}

/** Adds ten hours on a bicycle at 10 Hz, which is 360,000 points, with a heart rate each second. */
export function addLongJourney(drafts: Drafts, now: number, progress: Progress): Promise<void> {
  const plan: Plan = {
    name: 'Ten hours in the saddle',
    mode: 'bicycle',
    route: madeUpRoute('bicycle'),
    startedAt: Math.round(now) - 11 * HOUR_MS,
    pointCount: 360_000,
    stepMs: 100,
    withHeartRate: true,
  };
  return drafts.using(async (newDraft) => {
    await drafts.publish([await fill(await newDraft(), plan, progress)]);
  });
}
