import { createLive, type Live } from '../../time/live';
import type { Camera, MapViewProps } from './map-view';

/** A map's camera, outside React, as it changes with every frame of a gesture. */
export interface Steering extends Pick<MapViewProps, 'onMove' | 'onRest'> {
  /** Where the map was last sent. */
  goal: Live<Camera>;
  current: Live<Camera>;
  /** Where it last stood still. */
  resting: Live<Camera>;
  goTo: (camera: Camera) => void;
}

export function createSteering(first: Camera): Steering {
  const [goal, current, resting] = [createLive(first), createLive(first), createLive(first)];
  function onRest(camera: Camera): void {
    current.set(camera);
    resting.set(camera);
  }
  return {
    goal,
    current,
    resting,
    onMove: current.set,
    onRest,
    goTo(camera) {
      goal.set({ ...camera });
      onRest(camera);
    },
  };
}
