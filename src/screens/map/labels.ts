import type { Position } from '../../journey/geodesy';
import type { Place } from '../../places/gazetteer';
import type { Size } from '../design/use-size';
import type { Camera } from './map-view';
import { pointOf, type Point } from './viewport';

interface Label {
  place: Place;
  above: boolean;
  /** Either side has some of the track, which must show through or it would seem to break. */
  onTrack: boolean;
}

interface Box extends Point {
  halfWidth: number;
}

export const LONGEST_LABEL_DP = 128;
const LETTER_DP = 7;
const LINE_DP = 16;
/** From a place's dot to the middle of its name. */
const OFFSET_DP = 12;

/** Puts each name on the side where it hides less of the track, and drops one that would collide. */
export function labelsFor(places: Place[], line: Position[], camera: Camera, size: Size): Label[] {
  const track = line.map((position) => pointOf(position, camera, size));
  const taken: Box[] = [];
  const hiddenBy = (box: Box): number =>
    track.filter(
      ({ x, y }) => Math.abs(x - box.x) < box.halfWidth && Math.abs(y - box.y) < OFFSET_DP,
    ).length;
  const collides = (box: Box): boolean =>
    taken.some(
      ({ x, y, halfWidth }) =>
        Math.abs(x - box.x) < halfWidth + box.halfWidth && Math.abs(y - box.y) < LINE_DP,
    );

  return places.flatMap((place) => {
    const { x, y } = pointOf(place, camera, size);
    const halfWidth = Math.min(LONGEST_LABEL_DP, place.name.length * LETTER_DP) / 2;
    const over = { x, y: y - OFFSET_DP, halfWidth };
    const under = { x, y: y + OFFSET_DP, halfWidth };
    const box = hiddenBy(over) < hiddenBy(under) ? over : under;
    if (collides(box)) return [];
    taken.push(box);
    return [{ place, above: box === over, onTrack: hiddenBy(box) > 0 }];
  });
}
