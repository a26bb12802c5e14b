import type { Settings } from '../journey/settings';
import type { Clock } from '../time/clock';
import type { Cancel } from '../time/feed';
import type { Live } from '../time/live';
import type { Report } from '../time/report';
import { createConsentGate } from './consent-gate';
import { createFeedbackLog } from './feedback-log';
import type { AppEvent, Monitor } from './monitor';
import { scrub } from './scrub';

type Consents = Pick<Settings, 'safetyAccepted' | 'monitoring'>;

export interface Diagnostics {
  /** It never throws. */
  event: (event: AppEvent) => void;
  report: Report;
  /** Follows the user's consent. What came earlier is sent only if consent was already there. */
  attach: (settings: Live<Consents>) => Cancel;
  /** The latest events and errors, oldest first, whether or not monitoring is on. */
  logText: () => string;
}

interface Parts {
  /** Null when no service is configured. */
  monitor: Monitor | null;
  clock: Pick<Clock, 'now'>;
}

/** Enough to find the fault, and few enough for a full log to fit into a mail. */
const LOGGED_FRAMES = 5;

export function createDiagnostics({ monitor, clock }: Parts): Diagnostics {
  const log = createFeedbackLog(clock);
  const gate = monitor && createConsentGate(monitor);
  const follow = ({ safetyAccepted, monitoring }: Consents): void =>
    gate?.allow(safetyAccepted && monitoring);

  return {
    event(event) {
      const { name, ...attributes } = event;
      log.add([name, ...Object.entries(attributes).map((pair) => pair.join('='))].join(' '));
      gate?.send((service) => service.event(event));
    },
    report(error) {
      const scrubbed = scrub(error);
      log.add([scrubbed.summary, ...scrubbed.stack.split('\n', LOGGED_FRAMES)].join('\n').trim());
      gate?.send((service) => service.error(scrubbed));
    },
    attach(settings) {
      follow(settings.get());
      return settings.subscribe(follow);
    },
    logText: log.text,
  };
}
