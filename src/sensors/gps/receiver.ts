import type { Fix } from '../../journey/point';
import type { Feed } from '../../time/feed';
import type { Live } from '../../time/live';

/** Receivers' dates are often wrong, so only their time of day is taken. */
export interface ReceiverFix extends Omit<Fix, 't'> {
  /** Since midnight UTC. */
  timeOfDayMs: number;
}

/** `unwanted` while the user prefers the phone's own GPS. */
export type ReceiverLink = 'unwanted' | 'up' | 'down';

/** Whichever Bluetooth receiver the user prefers. */
export interface Receiver {
  link: Live<ReceiverLink>;
  fixes: Feed<ReceiverFix>;
  /** Gives up waiting for the rest of the latest instant's sentences, and emits its fix now. */
  flush: () => void;
}
