import type { Journey } from '../journey/journey';
import type { TrackPoint } from '../journey/point';
import { toReading, type Measurement } from '../journey/reading';
import { pausedBetween } from '../journey/segments';
import { ALL_TIME, type Span } from '../journey/span';
import type { OpenJourney } from '../logbook/open-journey';
import { cancelAll } from '../time/feed';
import { patchLive } from '../time/live';
import type { Progress } from '../time/progress';
import { NO_ALERTS } from './alerts';
import { watchBackground } from './background-watch';
import { createBatch } from './batch';
import type { Displays, Equipment } from './equipment';
import { createGpsSource } from './gps-source';
import type { HeldWatch } from './held-watch';
import { followLatePoints } from './late-points';
import { liveFigures } from './live-figures';
import { beginPause, endPause } from './pauses';
import type { TimeLine } from './time-line';
import { createTripMeter } from './trip-meter';

/** The most that a kill can cost. */
const FLUSH_EVERY_MS = 5000;
/** Digits that change faster than this cannot be read. */
const LEAST_SHOWN_MS = 500;

/** A journey that is ready to take samples. */
export interface Departure {
  journey: OpenJourney;
  /** What it had come to, when it is continued. */
  before: Journey | null;
  pauses: Span[];
  timeLine: TimeLine;
  /** When Start or Continue was tapped. */
  openedAt: number;
  watch: HeldWatch;
}

export interface Recording {
  pause: () => void;
  resume: () => void;
  /** False when there is no recent fix to mark. */
  mark: () => boolean;
  /** Keeps trying for as long as the disk refuses. */
  stop: (progress: Progress) => Promise<Journey>;
}

/** Leads samples from the sensors to the logbook and to Live, from Start to Stop. */
export function record(equipment: Equipment, displays: Displays, departure: Departure): Recording {
  const { clock, logbook, receiver, sensors, handset, report } = equipment;
  const { figures, alerts } = displays;
  const { journey, before, pauses, timeLine, openedAt, watch } = departure;
  let latest: TrackPoint | null = null;
  let shownT = -Infinity;
  let closedAt = Infinity;

  alerts.set({ ...NO_ALERTS, frontOnly: !watch.worksInBackground });
  const startedAt = before?.startedAt ?? openedAt;
  const meter = createTripMeter(pauses, before);
  const latePoints = followLatePoints(equipment, meter, () =>
    logbook.journeys.pages(journey.id, { ...ALL_TIME, to: latest?.t ?? openedAt }),
  );
  const batch = createBatch(journey.write, noteWrite);
  const background = watchBackground(handset, timeLine, flush);
  /** A GPS may run a little ahead of the time line, and no stored point may fall into a pause. */
  const frontier = (): number => Math.max(timeLine.now(), latest?.t ?? -Infinity);
  /** A pause may end on a fix that it left out, and a second copy of that must stay out too. */
  const isRecorded = (t: number): boolean =>
    t <= closedAt && !pausedBetween(pauses, Math.max(t - 1, openedAt), t);

  function flush(): void {
    void batch.flush().then((stored) => {
      if (stored && closedAt === Infinity) latePoints.catchUp();
    });
  }

  function noteWrite(failure: { error: unknown } | null): void {
    if (failure && !alerts.get().cannotSave) report(failure.error);
    patchLive(alerts, { cannotSave: failure !== null });
  }

  function show(): void {
    figures.set(liveFigures({ from: startedAt, to: timeLine.now() }, pauses, meter, latest));
    patchLive(alerts, { missingS: background.missingS(pauses) });
  }

  function addPoint(point: TrackPoint): void {
    if (point.t < openedAt) return;
    const recorded = isRecorded(point.t);
    if (recorded) batch.addPoint(point);
    background.addFix(point.t);
    if (latest && point.t < latest.t && recorded) latePoints.note();
    if (latest && point.t <= latest.t) return;
    latest = point;
    if (recorded) meter.add(point);
    displays.points.emit(point);
    if (point.t - shownT < LEAST_SHOWN_MS) return;
    shownT = point.t;
    show();
  }

  function addMeasurement(measurement: Measurement): void {
    const reading = toReading(measurement, timeLine.now());
    if (reading && isRecorded(reading.t)) batch.addReading(reading);
  }

  function changePauses(change: typeof beginPause, t = frontier()): void {
    change(pauses, t);
    batch.setPauses([...pauses]);
    flush();
  }

  const source = createGpsSource({
    clock,
    timeLine,
    receiver,
    onPoint: addPoint,
    onFallback(fallback) {
      // The phone's fixes from the receiver's silence have waited for ten seconds already.
      if (fallback && !alerts.get().fallback) flush();
      patchLive(alerts, { fallback });
    },
  });
  const detach = cancelAll([
    clock.every(FLUSH_EVERY_MS, flush),
    clock.every(1000, show),
    background.stop,
    ...sensors.map((sensor) => sensor.subscribe(addMeasurement)),
  ]);
  show();
  watch.release((fixes) => {
    source.addPhoneFixes(fixes);
    // Fixes that the system held back may be all that this app gets to see for minutes.
    if (fixes.length > 1) flush();
    clock.tick();
  });

  async function save(progress: Progress): Promise<Journey> {
    for (;;) {
      try {
        if (await batch.flush()) return await journey.close(closedAt, progress);
      } catch (error) {
        noteWrite({ error });
      }
      await new Promise<void>((resolve) => clock.after(FLUSH_EVERY_MS, resolve));
    }
  }

  return {
    pause: () => changePauses(beginPause),
    resume: () => changePauses(endPause),
    mark() {
      if (latest === null || figures.get().signal === 'lost') return false;
      batch.addMarker({ t: timeLine.now(), lat: latest.lat, lon: latest.lon, name: null });
      flush();
      return true;
    },
    async stop(progress) {
      detach();
      source.finish();
      closedAt = frontier();
      changePauses(endPause, closedAt);
      await watch.stop().catch(report);
      return save(progress);
    },
  };
}
