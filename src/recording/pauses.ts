import { spanOf, type JourneyHeader } from '../journey/journey';
import { END_OF_TIME, type Span } from '../journey/span';

/** A pause is stored as soon as it begins, with no end, so that a kill cannot undo it. */
export function beginPause(pauses: Span[], t: number): void {
  pauses.push({ from: Math.max(t, pauses[pauses.length - 1]?.to ?? t), to: END_OF_TIME });
}

/** Does nothing when no pause is running. */
export function endPause(pauses: Span[], t: number): void {
  const last = pauses[pauses.length - 1];
  if (last?.to !== END_OF_TIME) return;
  pauses.pop();
  if (t > last.from) pauses.push({ from: last.from, to: t });
}

/** The last moment that a journey knows of. One that was cut off may have pauses after its end. */
export function lastMomentOf(header: JourneyHeader): number {
  const moments = header.pauses.slice(-1).flatMap(({ from, to }) => [from, to]);
  return Math.max(spanOf(header).to, ...moments.filter((t) => t !== END_OF_TIME));
}

/** The time since a Stop was a pause. The time since a kill is a gap, unless it came in a pause. */
export function pausesOnContinuing(header: JourneyHeader, now: number): Span[] {
  const pauses = [...header.pauses];
  const paused = pauses[pauses.length - 1]?.to === END_OF_TIME;
  if (header.state === 'saved' && !paused) beginPause(pauses, spanOf(header).to);
  endPause(pauses, now);
  return pauses;
}
