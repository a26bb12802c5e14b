import { T0 } from '../../support/samples';

export function location(second: number, coords = {}) {
  const place = { latitude: 48.1173, longitude: 11.51667, altitude: 592.3 };
  const details = { accuracy: 5, altitudeAccuracy: 3, speed: 1.4, heading: 90 };
  return { timestamp: T0 + second * 1000, coords: { ...place, ...details, ...coords } };
}

type Location = ReturnType<typeof location>;

/** expo-location with expo-task-manager. The test plays the system. */
export function expoLocation() {
  let runTask: (body: object) => Promise<void>;
  const watchers = new Set<(location: Location) => void>();
  const system = {
    servicesOn: true,
    permission: { granted: true } as object,
    refusesTask: false,
    refusesWatch: false,
    taskOptions: null as object | null,
    watchOptions: null as object | null,
    watchers,
    toWatch: (one: Location) => watchers.forEach((watcher) => watcher(one)),
    toTask: (...locations: Location[]) => runTask({ data: { locations }, error: null }),
    errorToTask: () => runTask({ data: null, error: { code: 0, message: 'Location unknown' } }),
  };
  const later = () => new Promise((resolve) => setImmediate(resolve));

  const Location = {
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4, Airborne: 5 },
    hasServicesEnabledAsync: async () => system.servicesOn,
    requestForegroundPermissionsAsync: async () => system.permission,
    async hasStartedLocationUpdatesAsync() {
      await later();
      return system.taskOptions !== null;
    },
    async startLocationUpdatesAsync(_task: string, options: object) {
      if (system.refusesTask) throw new Error("Couldn't start the foreground service");
      system.taskOptions = options;
    },
    async stopLocationUpdatesAsync() {
      if (!system.taskOptions) throw new Error('Task not found');
      system.taskOptions = null;
    },
    async watchPositionAsync(options: object, watcher: (location: Location) => void) {
      if (system.refusesWatch) throw new Error('Location request failed');
      system.watchOptions = options;
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    },
  };
  const TaskManager = { defineTask: (_task: string, run: typeof runTask) => (runTask = run) };
  return { system, libraries: { Location, TaskManager } };
}
