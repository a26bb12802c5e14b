import { assign, setup } from 'xstate';
import type { ReceiverLink } from '../sensors/gps/receiver';

const SILENCE_MS = 10_000;
/** A receiver that flickers in and out of reception must not take over at each flicker. */
const FIXES_TO_RETURN = 3;

type SourceEvent = { type: 'link'; link: ReceiverLink } | { type: 'fix'; phoneHasFixes: boolean };

/** Which GPS is stored: `phone` by choice, `receiver`, or the phone as a `fallback` for it. */
export const sourceMachine = setup({
  types: { context: {} as { fixesRunning: number }, events: {} as SourceEvent },
}).createMachine({
  id: 'source',
  context: { fixesRunning: 0 },
  initial: 'phone',
  on: {
    link: [
      { guard: ({ event }) => event.link === 'unwanted', target: '.phone' },
      { guard: ({ event }) => event.link === 'down', target: '.fallback' },
    ],
  },
  states: {
    phone: {
      on: { link: { guard: ({ event }) => event.link === 'up', target: 'receiver' } },
    },
    receiver: {
      entry: assign({ fixesRunning: 0 }),
      after: { [SILENCE_MS]: 'fallback' },
      on: { fix: { target: 'receiver', reenter: true } },
    },
    fallback: {
      after: { [SILENCE_MS / 2]: { actions: assign({ fixesRunning: 0 }) } },
      on: {
        fix: [
          {
            guard: ({ context, event }) =>
              !event.phoneHasFixes || context.fixesRunning + 1 >= FIXES_TO_RETURN,
            target: 'receiver',
          },
          {
            actions: assign({ fixesRunning: ({ context }) => context.fixesRunning + 1 }),
            target: 'fallback',
            reenter: true,
          },
        ],
      },
    },
  },
});
