import type { Clock } from '../../time/clock';
import { cancelAll, type Cancel } from '../../time/feed';
import { createLive, patchLive, type Live } from '../../time/live';
import type { Cuff, CuffPhase } from './cuff';
import { createCuffTimer } from './cuff-timer';

const MOST_FAILURES_IN_A_ROW = 3;
const REMINDER_PERIOD_MS = 15 * 60_000;
const REMINDER_SHOWN_MS = 60_000;

/** `stopped` is by the user, in the app or on the unit. */
type CuffLoopEnd = 'stopped' | 'over-pressure' | 'failures' | 'link-lost';

interface CuffLoopState {
  /**
   * `unavailable`: no cuff that the phone can inflate is connected. `armed`: it begins with the
   * next recording. `held`: the recording is paused or the app is not in front.
   */
  phase: 'unavailable' | 'off' | 'armed' | 'held' | 'resting' | 'measuring';
  /** The user has just connected such a cuff, and is to be asked whether it may inflate. */
  asking: boolean;
  /** Why the loop ended early. It is kept until the next start, or the end of the recording. */
  endedBy: CuffLoopEnd | null;
  /** The wearer is to be reminded to rest the arm. It ends by itself. */
  reminding: boolean;
}

export interface CuffLoop {
  state: Live<CuffLoopState>;
  /** The wearer's answer. Only a yes starts the loop, for the recording under way or the next. */
  consent: (given: boolean) => void;
  stop: () => void;
  close: () => void;
}

interface Surroundings {
  accessories: { cuff: Live<Cuff | null> };
  clock: Clock;
  recording: Live<'idle' | 'running' | 'paused'>;
  inFront: Live<boolean>;
}

function remindRegularly(clock: Clock, show: (reminding: boolean) => void): Cancel {
  let cancelHiding: Cancel | undefined;
  const cancelShowing = clock.every(REMINDER_PERIOD_MS, () => {
    cancelHiding = clock.after(REMINDER_SHOWN_MS, () => show(false));
    show(true);
  });
  return cancelAll([cancelShowing, () => cancelHiding?.()]);
}

/** Says whether a cuff may inflate at all; the cuff timer says when. */
export function createCuffLoop({ accessories, clock, recording, inFront }: Surroundings): CuffLoop {
  const state = createLive<CuffLoopState>({
    phase: 'unavailable',
    asking: false,
    endedBy: null,
    reminding: false,
  });
  const timer = createCuffTimer(clock, { onStarted: () => update(), onEnded: judgeRun });
  let allowed = false;
  let failures = 0;
  let lostInRun = false;
  let cancelReminders: Cancel | undefined;
  let cancelReports: Cancel | undefined;

  const mayRun = (): boolean => allowed && recording.get() === 'running' && inFront.get();

  function phaseNow(): CuffLoopState['phase'] {
    if (mayRun()) return timer.isMeasuring() ? 'measuring' : 'resting';
    if (allowed) return recording.get() === 'idle' ? 'armed' : 'held';
    return accessories.cuff.get() ? 'off' : 'unavailable';
  }

  function update(changes?: Partial<CuffLoopState>): void {
    timer.drive(mayRun() ? accessories.cuff.get() : null);
    if (mayRun()) cancelReminders ??= remindRegularly(clock, (reminding) => update({ reminding }));
    patchLive(state, { ...changes, phase: phaseNow() });
  }

  function start(): void {
    if (allowed || !accessories.cuff.get()) return;
    allowed = true;
    failures = 0;
    update({ asking: false, endedBy: null });
  }

  function end(endedBy: CuffLoopEnd | null): void {
    if (endedBy && !allowed) return;
    allowed = false;
    cancelReminders?.();
    cancelReminders = undefined;
    update({ endedBy, reminding: false });
  }

  function judgeRun(outcome: CuffPhase): void {
    failures = outcome === 'finished' ? 0 : failures + 1;
    if (outcome === 'stopped') end('stopped');
    else if (failures >= MOST_FAILURES_IN_A_ROW) end('failures');
    else update();
  }

  function follow(cuff: Cuff | null): void {
    lostInRun ||= timer.isMeasuring();
    end('link-lost');
    if (cuff && lostInRun) {
      lostInRun = false;
      timer.recover(cuff);
    }
    let lastPhase = cuff?.status.get()?.phase;
    cancelReports?.();
    cancelReports = cuff?.status.subscribe((status) => {
      if (!status) return;
      if (status.phase === 'over-pressure' && lastPhase !== 'over-pressure') end('over-pressure');
      lastPhase = status.phase;
      timer.hear(status);
    });
    update({ asking: cuff?.connectedByUser ?? false });
  }

  follow(accessories.cuff.get());
  const unsubscribe = cancelAll([
    accessories.cuff.subscribe(follow),
    recording.subscribe((now) => (now === 'idle' ? end(null) : update())),
    inFront.subscribe(() => update()),
  ]);

  return {
    state,
    consent: (given) => (given ? start() : update({ asking: false })),
    stop: () => end('stopped'),
    close() {
      unsubscribe();
      cancelReports?.();
      end(null);
    },
  };
}
