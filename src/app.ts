import type { Diagnostics } from './diagnostics/diagnostics';
import type { Feedback } from './diagnostics/feedback';
import { createBackups, type Backups } from './exchange/backup/backups';
import { createExporter, type Exporter } from './exchange/export/exporter';
import type { Files } from './exchange/files';
import { createImporter, type Importer } from './exchange/import/importer';
import { createStaging } from './exchange/staging';
import { openLogbook, type Logbook } from './logbook/logbook';
import type { DatabaseFile } from './logbook/sql/database-file';
import type { Gazetteer } from './places/gazetteer';
import type { Handset } from './recording/handset';
import { followReceivers } from './recording/preferred-receiver';
import { createRecorder, type Recorder } from './recording/recorder';
import { createSupplies, type Supplies } from './recording/supplies';
import { createAccessories, type Accessories } from './sensors/bluetooth/accessories';
import type { Radio } from './sensors/bluetooth/radio';
import type { PhoneGps } from './sensors/gps/phone-gps';
import { createCuffLoop, type CuffLoop } from './sensors/health/cuff-loop';
import type { Accelerometer } from './sensors/motion/accelerometer';
import { createMotion, type Motion } from './sensors/motion/motion';
import { createClock, type Clock, type TimeSource } from './time/clock';
import { cancelAll } from './time/feed';
import type { Live } from './time/live';

/** All that the app takes from outside: the phone's adapters, or stand-ins for them. */
export interface Platform {
  time: TimeSource;
  newId: () => string;
  database: DatabaseFile;
  files: Files;
  gps: PhoneGps;
  radio: Radio;
  accelerometer: Accelerometer;
  handset: Handset;
  places: Gazetteer;
  diagnostics: Diagnostics;
  feedback: Feedback;
  /** A BCP 47 tag, for dates and numbers on screen. */
  locale: string;
  version: string;
}

type PassedOn = Pick<
  Platform,
  'files' | 'handset' | 'places' | 'diagnostics' | 'feedback' | 'locale' | 'version'
>;

/** The running app without its screens. */
export interface App extends PassedOn {
  clock: Clock;
  logbook: Logbook;
  recorder: Recorder;
  supplies: Live<Supplies>;
  accessories: Accessories;
  cuffLoop: CuffLoop;
  motion: Motion;
  exporter: Exporter;
  importer: Importer;
  backups: Backups;
  close: () => Promise<void>;
}

export async function createApp(platform: Platform): Promise<App> {
  const { time, newId, database, gps, radio, accelerometer, ...passedOn } = platform;
  const { files, handset, places, diagnostics } = passedOn;
  const { event, report } = diagnostics;
  const clock = createClock(time);
  const logbook = await openLogbook(database, { places, newId, report });
  const { settings } = logbook;
  const detachDiagnostics = diagnostics.attach(settings);
  const shared = { clock, logbook, newId, report };

  const staging = createStaging({ files, newId, report });
  const exporter = createExporter({
    ...shared,
    files,
    staging,
    onExported: (format) => event({ name: 'export_done', format }),
  });
  await exporter.sweep();

  const accessories = createAccessories({
    radio,
    clock,
    report,
    saved: logbook.devices,
    gpsSource: { get: () => settings.get().gpsSource, subscribe: settings.subscribe },
    onConnectFailed: (type) => event({ name: 'ble_connect_failed', type }),
  });
  const motion = createMotion({ accelerometer, clock, settings });
  const recorder = createRecorder({
    ...shared,
    gps,
    handset,
    receiver: accessories.receiver,
    sensors: [accessories.measurements, motion.averages],
    onStarted: () => event({ name: 'recording_started' }),
    onStopped: ({ durationS, pointCount }) =>
      event({ name: 'recording_stopped', durationS: Math.round(durationS), points: pointCount }),
  });
  const { activity } = recorder;
  const cuffLoop = createCuffLoop({
    accessories,
    clock,
    recording: activity,
    inFront: handset.inFront,
  });

  const keepAwake = (): void =>
    handset.keepAwake(activity.get() !== 'idle' || settings.get().keepAwake);
  keepAwake();
  const stopAll = cancelAll([
    activity.subscribe(keepAwake),
    settings.subscribe(keepAwake),
    followReceivers(logbook, report),
    cuffLoop.close,
    accessories.close,
    detachDiagnostics,
  ]);

  return {
    ...passedOn,
    clock,
    logbook,
    recorder,
    supplies: createSupplies({
      clock,
      report,
      battery: handset.battery,
      freeBytes: files.freeBytes,
    }),
    accessories,
    cuffLoop,
    motion,
    exporter,
    importer: createImporter(shared),
    backups: createBackups({ ...shared, staging }),
    close() {
      stopAll();
      return logbook.close();
    },
  };
}
