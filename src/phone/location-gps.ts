import type { LocationObject, LocationSubscription } from 'expo-location';
import type { Mode } from '../journey/journey';
import type { Fix } from '../journey/point';
import type { GpsWatch, LocationAccess, PhoneGps } from '../sensors/gps/phone-gps';
import type { Report } from '../time/report';
import { createEchoFilter } from './location-echoes';
import {
  alreadyAtSeaLevel,
  hasPosition,
  loadGeoid,
  toFix,
  type ToSeaLevel,
} from './location-fixes';
import { defineLocationTask, type LocationLibraries } from './location-task';
import type { PhoneOs } from './phone-os';

interface Parts extends LocationLibraries {
  os: PhoneOs;
  now: () => number;
  report: Report;
}

interface LocationGps extends PhoneGps {
  /** Loads the geoid ahead of Start. Call it once the first screen is up. */
  warmUp: () => void;
}

/** Call it as the entry file loads: the system may start the app only to hand it a fix. */
export function locationGps({ os, now, report, ...libraries }: Parts): LocationGps {
  const { Location } = libraries;
  const task = defineLocationTask(libraries, report);
  const options = {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  };

  async function requestAccess(): Promise<LocationAccess> {
    // First, because with the switch off iOS calls the permission denied.
    if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
    const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'granted';
  }

  async function watch(mode: Mode, onFixes: (fixes: Fix[]) => void): Promise<GpsWatch> {
    const fromEllipsoid = await loadGeoid();
    const isNew = os === 'android' ? createEchoFilter(now) : (): boolean => true;

    function deliver(locations: LocationObject[], toSeaLevel: ToSeaLevel): void {
      const fresh = locations.filter((each) => hasPosition(each) && isNew(each.timestamp));
      if (fresh.length > 0) onFixes(fresh.map((each) => toFix(each, os, toSeaLevel)));
    }

    function watchInFront(): Promise<LocationSubscription> {
      return Location.watchPositionAsync({ ...options, mayShowUserSettingsDialog: false }, (one) =>
        deliver([one], os === 'ios' ? alreadyAtSeaLevel : fromEllipsoid),
      );
    }

    const worksInBackground = await task.start(mode, options, (all) => deliver(all, fromEllipsoid));
    let inFront: LocationSubscription | undefined;
    try {
      // Android's task delivers through its job scheduler, too late for live figures.
      if (os === 'android' || !worksInBackground) inFront = await watchInFront();
    } catch (error) {
      if (!worksInBackground) throw error;
      report(error);
    }

    return {
      worksInBackground,
      stop() {
        inFront?.remove();
        return task.stop();
      },
    };
  }

  return { requestAccess, watch, warmUp: () => void loadGeoid().catch(report) };
}
