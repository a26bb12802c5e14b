import { createActor, waitFor, type ActorRefFrom, type SnapshotFrom } from 'xstate';
import type { Journey } from '../journey/journey';
import type { TrackPoint } from '../journey/point';
import { Refusal } from '../logbook/refusal';
import { createFeed, type Feed } from '../time/feed';
import { createLive, type Live } from '../time/live';
import { NO_ALERTS, type Alerts } from './alerts';
import type { Displays, Equipment } from './equipment';
import { NO_FIGURES, type LiveFigures } from './live-figures';
import { recordingMachine } from './recording-machine';
import { setOff, type Obstacle, type Plan, type Underway } from './set-off';

export type RecorderState = SnapshotFrom<typeof recordingMachine>;
type Activity = 'idle' | 'running' | 'paused';

/** It lives outside React, so no screen can end a recording by closing or by failing. */
export interface Recorder {
  machine: ActorRefFrom<typeof recordingMachine>;
  activity: Live<Activity>;
  figures: Live<LiveFigures>;
  alerts: Live<Alerts>;
  /** The newest point as it arrives, during a pause too. */
  points: Feed<TrackPoint>;
  /** How far Stop has come, from 0 to 1. */
  saving: Live<number>;
  /** Gives null once it records, after any save under way. A second call meanwhile starts nothing more. */
  start: (plan: Plan) => Promise<Obstacle | null>;
  pause: () => void;
  resume: () => void;
  /** False when there is no position to mark. */
  mark: () => boolean;
  /** Gives the journey once it is saved, or null when none was being recorded. */
  stop: () => Promise<Journey | null>;
  /** Declines the offer to continue the interrupted journey. */
  dismissInterrupted: () => void;
}

export function createRecorder(equipment: Equipment): Recorder {
  const displays: Displays = {
    figures: createLive(NO_FIGURES),
    alerts: createLive(NO_ALERTS),
    points: createFeed(),
  };
  const activity = createLive<Activity>('idle');
  const saving = createLive(0);

  async function trySetOff(plan: Plan): Promise<Underway | Obstacle> {
    try {
      const outcome = await setOff(equipment, displays, plan);
      if (typeof outcome !== 'string') equipment.onStarted();
      return outcome;
    } catch (error) {
      if (error instanceof Refusal) return 'cannot-continue';
      equipment.report(error);
      return 'storage-failed';
    }
  }

  async function save({ recording }: Underway): Promise<Journey> {
    saving.set(0);
    const journey = await recording.stop(saving.set);
    displays.alerts.set(NO_ALERTS);
    equipment.onStopped(journey);
    return journey;
  }

  const { journeys, changes, interruptedId } = equipment.logbook;
  const machine = createActor(recordingMachine, {
    input: { steps: { setOff: trySetOff, save }, interruptedId },
  });
  machine.subscribe(({ value }) =>
    activity.set(typeof value === 'string' ? 'idle' : value.recording),
  );
  machine.start();
  const leaving = (step: 'starting' | 'saving'): Promise<RecorderState> =>
    waitFor(machine, (state) => !state.matches(step));
  const dismissInterrupted = (): void => machine.send({ type: 'dismiss' });
  changes.subscribe(() => {
    const offeredId = machine.getSnapshot().context.interruptedId;
    if (!offeredId) return;
    // It may have been deleted, or split, which leaves its id on a part that is saved.
    journeys.get(offeredId).then((found) => {
      if (!found || found.state === 'saved') dismissInterrupted();
    }, equipment.report);
  });

  return {
    ...displays,
    machine,
    activity,
    saving,
    async start(plan) {
      if (machine.getSnapshot().matches('saving')) {
        if (displays.alerts.get().cannotSave) return 'storage-failed';
        await leaving('saving');
      }
      machine.send({ type: 'start', plan });
      return (await leaving('starting')).context.obstacle;
    },
    pause: () => machine.send({ type: 'pause' }),
    resume: () => machine.send({ type: 'resume' }),
    mark: () =>
      activity.get() !== 'idle' && !!machine.getSnapshot().context.underway?.recording.mark(),
    async stop() {
      if (machine.getSnapshot().context.underway === null) return null;
      machine.send({ type: 'stop' });
      return (await leaving('saving')).context.saved;
    },
    dismissInterrupted,
  };
}
