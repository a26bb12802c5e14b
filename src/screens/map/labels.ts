import type { Position } from '../../journey/geodesy';
import type { Place } from '../../places/gazetteer';
import type { Camera } from './map-view';
import { pointOf, type Pane, type Point } from './viewport';

interface Label {
  place: Place;
  above: boolean;
}

interface Box extends Point {
  halfWidth: number;
}

export const LONGEST_LABEL_DP = 128;
const LETTER_DP = 7;
const LINE_DP = 16;
/** From a place's dot to the middle of its name. */
const OFFSET_DP = 12;
/** What the button in each top corner takes up. */
const CORNER_DP = 64;

/**
 * Puts each name over or under its place, clear of other names. One on the track would look like
 * a gap in it, so it shows only when there is no other.
 */
export function labelsFor(places: Place[], line: Position[], camera: Camera, pane: Pane): Label[] {
  const track = line.map((position) => pointOf(position, camera, pane));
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
  const isUnderButton = ({ x, y, halfWidth }: Box): boolean =>
    y < pane.top + CORNER_DP / 2 && Math.min(x, pane.width - x) - halfWidth < CORNER_DP;

  const labels = places.flatMap((place) => {
    const { x, y } = pointOf(place, camera, pane);
    const halfWidth = Math.min(LONGEST_LABEL_DP, place.name.length * LETTER_DP) / 2;
    const over = { x, y: y - OFFSET_DP, halfWidth };
    const under = { x, y: y + OFFSET_DP, halfWidth };
    const box = hiddenBy(over) < hiddenBy(under) ? over : under;
    if (collides(box) || isUnderButton(box)) return [];
    taken.push(box);
    return [{ place, above: box === over, onTrack: hiddenBy(box) > 0 }];
  });
  const clear = labels.filter(({ onTrack }) => !onTrack);
  return clear.length > 0 ? clear : labels;
}
