import type { Journey } from '../journey/journey';
import type { TrackPoint } from '../journey/point';
import type { Measurement } from '../journey/reading';
import type { Logbook } from '../logbook/logbook';
import type { PhoneGps } from '../sensors/gps/phone-gps';
import type { Receiver } from '../sensors/gps/receiver';
import type { Clock } from '../time/clock';
import type { Feed, WritableFeed } from '../time/feed';
import type { WritableLive } from '../time/live';
import type { Report } from '../time/report';
import type { Alerts } from './alerts';
import type { Handset } from './handset';
import type { LiveFigures } from './live-figures';

/** What a recording is made with. */
export interface Equipment {
  clock: Clock;
  logbook: Pick<Logbook, 'recordings' | 'journeys' | 'changes' | 'interruptedId'>;
  gps: PhoneGps;
  receiver: Receiver;
  sensors: Feed<Measurement>[];
  handset: Handset;
  newId: () => string;
  onStarted: () => void;
  onStopped: (journey: Journey) => void;
  report: Report;
}

/** Where a recording shows itself. */
export interface Displays {
  figures: WritableLive<LiveFigures>;
  alerts: WritableLive<Alerts>;
  points: WritableFeed<TrackPoint>;
}
