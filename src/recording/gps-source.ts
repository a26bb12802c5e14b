import { createActor } from 'xstate';
import { toTrackPoint, type Fix, type TrackPoint } from '../journey/point';
import { END_OF_TIME, type Span } from '../journey/span';
import type { Receiver, ReceiverFix } from '../sensors/gps/receiver';
import type { Clock } from '../time/clock';
import { cancelAll } from '../time/feed';
import { machineClock } from '../time/machine-clock';
import { sourceMachine } from './source-machine';
import type { TimeLine } from './time-line';

/** The machine needs to know that fixes come, not to hear of all 25 in a second. */
const HEARTBEAT_MS = 500;
const PHONE_FIX_LASTS_MS = 5000;
/** The phone's fixes come minutes late at worst, so only the latest changes of source matter. */
const MOST_SPELLS = 64;

interface SourceParts {
  clock: Clock;
  timeLine: TimeLine;
  receiver: Receiver;
  onPoint: (point: TrackPoint) => void;
  onFallback: (fallback: boolean) => void;
}

export interface GpsSource {
  addPhoneFixes: (fixes: Fix[]) => void;
  /** Passes on what it still holds, and stops. */
  finish: () => void;
}

/** Makes one stream of points from two GPSes, with one source for any moment. */
export function createGpsSource({
  clock,
  timeLine,
  receiver,
  onPoint,
  onFallback,
}: SourceParts): GpsSource {
  const machine = createActor(sourceMachine, { clock: machineClock(clock) });
  /** When the receiver's fixes were stored, from first to last. The phone's from then are not. */
  let spells: Span[] = [];
  let spell: Span | null = null;
  /** The phone's fixes since the receiver's last, which fill the hole if it stays silent. */
  let standby: TrackPoint[] = [];
  let phoneFixAt = -Infinity;
  let phoneStoredUntil = -Infinity;
  let heartbeatAt = -Infinity;

  function storePhonePoint(point: TrackPoint): void {
    phoneStoredUntil = Math.max(phoneStoredUntil, point.t);
    onPoint(point);
  }

  function addPhonePoint(point: TrackPoint): void {
    if (spells.some(({ from, to }) => point.t >= from && point.t <= to)) return;
    if (spell && point.t > spell.to) standby.push(point);
    else storePhonePoint(point);
  }

  function endSpell(): void {
    spell = null;
    standby.splice(0).forEach(addPhonePoint);
  }

  function addReceiverFix(fix: ReceiverFix): void {
    const point = toTrackPoint({ ...fix, t: timeLine.ofTimeOfDay(fix.timeOfDayMs) }, 'external');
    if (point === null) return;
    const now = timeLine.now();
    if (!spell || now - heartbeatAt >= HEARTBEAT_MS) {
      heartbeatAt = now;
      // With timers frozen, a silence must be found out before the fix that ends it.
      clock.tick();
      machine.send({ type: 'fix', phoneHasFixes: now - phoneFixAt <= PHONE_FIX_LASTS_MS });
    }
    if (!spell) return;
    // Before a spell's first fix, the phone's were all there was.
    if (spell.from === END_OF_TIME)
      standby.filter(({ t }) => t < point.t - 1000).forEach(storePhonePoint);
    if (point.t <= phoneStoredUntil) return;
    spell.from = Math.min(spell.from, point.t);
    spell.to = Math.max(spell.to, point.t);
    if (standby.length > 0) standby = standby.filter(({ t }) => t > point.t);
    onPoint(point);
  }

  machine.subscribe(({ value }) => {
    if (value !== 'receiver') endSpell();
    else if (!spell) {
      spell = { from: END_OF_TIME, to: -END_OF_TIME };
      spells = [...spells.slice(-MOST_SPELLS), spell];
    }
    onFallback(value === 'fallback');
  });
  machine.start().send({ type: 'link', link: receiver.link.get() });
  const unsubscribe = cancelAll([
    receiver.link.subscribe((link) => machine.send({ type: 'link', link })),
    receiver.fixes.subscribe(addReceiverFix),
  ]);

  return {
    addPhoneFixes(fixes) {
      for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
        const point = toTrackPoint({ ...fix, t: timeLine.ofStamp(fix.t) }, 'internal');
        if (point === null) continue;
        phoneFixAt = Math.max(phoneFixAt, point.t);
        addPhonePoint(point);
      }
    },
    finish() {
      receiver.flush();
      unsubscribe();
      machine.stop();
      // One phone fix is usually waiting for the receiver's next; more mean that it fell silent.
      if (standby.length > 1) endSpell();
    },
  };
}
