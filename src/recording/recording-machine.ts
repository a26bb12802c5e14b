import { assertEvent, assign, fromPromise, setup } from 'xstate';
import type { Journey } from '../journey/journey';
import type { Obstacle, Plan, Underway } from './set-off';

/** Neither rejects. */
interface Steps {
  setOff: (plan: Plan) => Promise<Underway | Obstacle>;
  save: (underway: Underway) => Promise<Journey>;
}

interface Input {
  steps: Steps;
  /** The journey that the last run of the app was cut off in, while it is on offer. */
  interruptedId: string | null;
}

interface Context extends Input {
  underway: Underway | null;
  /** Why the last Start came to nothing. */
  obstacle: Obstacle | null;
  /** What the last Stop saved. */
  saved: Journey | null;
}

type RecordingEvent =
  { type: 'start'; plan: Plan } | { type: 'pause' | 'resume' | 'stop' | 'dismiss' };

export const recordingMachine = setup({
  types: { input: {} as Input, context: {} as Context, events: {} as RecordingEvent },
  actors: {
    setOff: fromPromise<Underway | Obstacle, { steps: Steps; plan: Plan }>(({ input }) =>
      input.steps.setOff(input.plan),
    ),
    save: fromPromise<Journey, Context>(({ input }) => input.steps.save(input.underway!)),
  },
}).createMachine({
  id: 'recorder',
  context: ({ input }) => ({ ...input, underway: null, obstacle: null, saved: null }),
  initial: 'idle',
  states: {
    idle: {
      always: { guard: ({ context }) => context.interruptedId !== null, target: 'interrupted' },
      on: { start: 'starting' },
    },
    interrupted: {
      on: {
        start: 'starting',
        dismiss: { actions: assign({ interruptedId: null }), target: 'idle' },
      },
    },
    starting: {
      entry: assign({ obstacle: null, saved: null }),
      invoke: {
        src: 'setOff',
        input: ({ context, event }) => {
          assertEvent(event, 'start');
          return { steps: context.steps, plan: event.plan };
        },
        onDone: {
          actions: assign(({ event: { output } }) =>
            typeof output === 'string'
              ? { obstacle: output }
              : { underway: output, interruptedId: null },
          ),
        },
      },
      always: [
        { guard: ({ context }) => context.underway !== null, target: 'recording' },
        { guard: ({ context }) => context.obstacle !== null, target: 'idle' },
      ],
    },
    recording: {
      initial: 'running',
      on: { stop: 'saving' },
      states: {
        running: {
          on: {
            pause: {
              actions: ({ context }) => context.underway?.recording.pause(),
              target: 'paused',
            },
          },
        },
        paused: {
          on: {
            resume: {
              actions: ({ context }) => context.underway?.recording.resume(),
              target: 'running',
            },
          },
        },
      },
    },
    saving: {
      invoke: {
        src: 'save',
        input: ({ context }) => context,
        onDone: {
          actions: assign(({ event }) => ({ underway: null, saved: event.output })),
          target: 'idle',
        },
      },
    },
  },
});
