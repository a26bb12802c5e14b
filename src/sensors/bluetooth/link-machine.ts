import { assign, fromCallback, setup } from 'xstate';
import type { Cancel } from '../../time/feed';

const FIRST_BACK_OFF_MS = 1000;
/** Short, because many cuffs can be reached only for a moment after they have measured. */
const LONGEST_BACK_OFF_MS = 10_000;
const LISTENING_MS = 10_000;
/** The radio gives up far sooner by itself. This is for one that hangs. */
const LONGEST_ATTEMPT_MS = 50_000;

export type ConnectionEvent = 'opened' | 'recognised' | 'unreadable' | 'lost';

interface Hooks {
  connect: (tell: (event: ConnectionEvent) => void) => Cancel;
  /** Whether the device should come back without being asked. */
  rejoins: () => boolean;
  onConnectFailed: () => void;
}

interface Context {
  hooks: Hooks;
  /** Attempts that have failed in a row. */
  failures: number;
  byUser: boolean;
}

/** The life of the link to one device. */
export const linkMachine = setup({
  types: {
    input: {} as Hooks,
    context: {} as Context,
    /** `review` says that the answer of `rejoins` may have changed. */
    events: {} as { type: ConnectionEvent | 'connect' | 'disconnect' | 'review' },
  },
  actors: {
    connection: fromCallback<{ type: string }, Hooks>(({ input, sendBack }) =>
      input.connect((type) => sendBack({ type })),
    ),
  },
  guards: {
    rejoins: ({ context }) => context.hooks.rejoins(),
    unwanted: ({ context }) => !context.byUser && !context.hooks.rejoins(),
  },
  actions: {
    noteRequest: assign({ byUser: true, failures: 0 }),
    countFailure: assign({ failures: ({ context }) => context.failures + 1 }),
    // A device that was left at home fails all day long.
    tellFirstFailure: ({ context }) => context.failures === 0 && context.hooks.onConnectFailed(),
  },
  delays: {
    backOff: ({ context }) =>
      Math.min(FIRST_BACK_OFF_MS * 2 ** context.failures, LONGEST_BACK_OFF_MS),
  },
}).createMachine({
  id: 'link',
  context: ({ input }) => ({ hooks: input, failures: 0, byUser: false }),
  initial: 'idle',
  on: {
    connect: { target: '.active', actions: 'noteRequest' },
    disconnect: '.idle',
    review: { guard: 'rejoins', target: '.active' },
  },
  states: {
    idle: {},
    active: {
      invoke: { src: 'connection', input: ({ context }) => context.hooks },
      exit: assign({ byUser: false }),
      initial: 'connecting',
      on: {
        connect: { actions: 'noteRequest' },
        review: {},
        lost: 'failed',
        unreadable: 'unrecognised',
      },
      states: {
        connecting: {
          after: { [LONGEST_ATTEMPT_MS]: '#link.failed' },
          on: { opened: 'listening', review: { guard: 'unwanted', target: '#link.idle' } },
        },
        listening: { after: { [LISTENING_MS]: '#link.unrecognised' }, on: { recognised: 'up' } },
        up: {
          entry: assign({ failures: 0 }),
          on: { lost: [{ guard: 'rejoins', target: '#link.waiting' }, { target: '#link.idle' }] },
        },
      },
    },
    failed: {
      entry: ['tellFirstFailure', 'countFailure'],
      always: { guard: 'rejoins', target: 'waiting' },
    },
    unrecognised: {
      entry: ['tellFirstFailure', 'countFailure'],
      always: { guard: 'rejoins', target: 'waiting' },
    },
    waiting: {
      after: { backOff: 'active' },
      on: { review: [{ guard: 'unwanted', target: 'idle' }, {}] },
    },
  },
});
