import type * as ExpoLocation from 'expo-location';
import type * as ExpoTaskManager from 'expo-task-manager';
import type { Mode } from '../journey/journey';
import type { Report } from '../time/report';
import { createInOrder } from './in-order';

const TASK = 'record-journey';

const ACTIVITIES: Record<Mode, keyof typeof ExpoLocation.ActivityType> = {
  car: 'AutomotiveNavigation',
  motorbike: 'AutomotiveNavigation',
  boat: 'OtherNavigation',
  plane: 'Airborne',
  foot: 'Fitness',
  bicycle: 'Fitness',
};

export interface LocationLibraries {
  Location: typeof ExpoLocation;
  TaskManager: Pick<typeof ExpoTaskManager, 'defineTask'>;
}

type Listener = (locations: ExpoLocation.LocationObject[]) => void;

/** The stream of fixes that goes on with the screen off. Its heights are above the ellipsoid. */
interface LocationTask {
  /** False when the system refuses. */
  start: (mode: Mode, options: ExpoLocation.LocationOptions, listen: Listener) => Promise<boolean>;
  stop: () => Promise<void>;
}

export function defineLocationTask(
  { Location, TaskManager }: LocationLibraries,
  report: Report,
): LocationTask {
  const inOrder = createInOrder(report);
  let listener: Listener | null = null;

  async function stop(): Promise<void> {
    listener = null;
    await inOrder(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    });
  }

  TaskManager.defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(
    TASK,
    async ({ data }) => (listener ? listener(data?.locations ?? []) : await stop()),
  );
  // The task outlives the process, so one from a recording that was killed may still be running.
  void stop();

  return {
    stop,
    start(mode, options, listen) {
      listener = listen;
      return inOrder(() =>
        Location.startLocationUpdatesAsync(TASK, {
          ...options,
          activityType: Location.ActivityType[ACTIVITIES[mode]],
          // The typings call false the default, but iOS pauses unless it is told not to.
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: {
            notificationTitle: 'Recording your journey',
            notificationBody: 'Tap to see it or to stop.',
          },
        }),
      );
    },
  };
}
