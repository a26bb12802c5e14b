import { expect } from 'vitest';

interface ModelJourney {
  state: 'recording' | 'saved' | 'interrupted';
  /** Both GPSes give a fix on every whole second, so these are the seconds that it ran for. */
  offered: Set<number>;
  /** Those that may never be lost any more. */
  owed: Set<number>;
}

const FLUSH_MS = 5000;
/** How long the simulated system holds a fix back at most, while the app is not in front. */
const HELD_BACK_MS = 5000;

/** What the app must hold, worked out with no knowledge of how it does so. */
export function createModel() {
  /** The seconds of this recording that a kill may still cost, with the moment that ends. */
  let atRisk: { t: number; safeAt: number }[] = [];

  const model = {
    journeys: new Map<string, ModelJourney>(),
    current: null as ModelJourney | null,
    paused: false,
    diskFull: false,
    inFront: true,
    begin(id: string, t: number) {
      const known = model.journeys.get(id) ?? { offered: new Set(), owed: new Set() };
      model.journeys.set(id, (model.current = { ...known, state: 'recording' }));
      // The receiver's fix of this very moment came just before Start, so it is never owed.
      model.current.offered.add(t);
    },
    reach(t: number) {
      if (model.current && !model.paused) {
        model.current.offered.add(t);
        atRisk.push({ t, safeAt: t + FLUSH_MS + (model.inFront ? 0 : HELD_BACK_MS) });
      }
      for (const second of atRisk) {
        if (model.diskFull) second.safeAt = Math.max(second.safeAt, t + FLUSH_MS);
        if (second.safeAt <= t) model.current!.owed.add(second.t);
      }
      atRisk = atRisk.filter(({ safeAt }) => safeAt > t);
    },
    end(state: 'saved' | 'interrupted') {
      if (state === 'saved') atRisk.forEach(({ t }) => model.current!.owed.add(t));
      if (model.current) model.current.state = state;
      [model.current, model.paused, atRisk] = [null, false, []];
    },
  };
  return model;
}

export async function expectAgreement(model: ReturnType<typeof createModel>, app) {
  const listed = await app.journeys();
  expect(new Set(listed.map(({ id }) => id))).toEqual(new Set(model.journeys.keys()));
  expect(listed.filter(({ state }) => state === 'recording')).toHaveLength(model.current ? 1 : 0);

  for (const [id, { state, offered, owed }] of model.journeys) {
    // Reading it also checks that no point is doubled, and that the totals equal a fresh fold.
    const { journey, times } = await app.stored(id);
    const lost = [...owed].filter((t) => !times.includes(t));
    const invented = times.filter((t) => !offered.has(t));
    expect({ state: journey.state, lost, invented }).toEqual({ state, lost: [], invented: [] });
    times.forEach((t) => owed.add(t));
  }

  const recording = model.current !== null;
  expect({
    ...app.handset.signs.get(),
    gps: app.gps.watching.get() !== null,
    accelerometer: app.accelerometer.isRunning(),
    paused: app.recorder.activity.get() === 'paused',
  }).toMatchObject({
    awake: recording,
    warningShown: recording && !model.inFront,
    gps: recording,
    accelerometer: recording,
    paused: model.paused,
  });
  if (!recording) expect(app.newSubscriptions()).toBe(0);
}
