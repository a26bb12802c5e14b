/** A stretch of time in epoch ms. A window includes both its ends; a pause includes neither. */
export interface Span {
  from: number;
  to: number;
}

/** Stands in for infinity, which neither JSON nor an SQL integer can hold. */
export const END_OF_TIME = Number.MAX_SAFE_INTEGER;
export const ALL_TIME: Span = { from: -END_OF_TIME, to: END_OF_TIME };

export function within<Timed extends { t: number }>(items: Timed[], window: Span): Timed[] {
  return items.filter(({ t }) => t >= window.from && t <= window.to);
}

export function overlapOf(a: Span, b: Span): Span {
  return { from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) };
}

/** The parts of `spans` that lie inside the window. */
export function clipSpans(spans: readonly Span[], window: Span): Span[] {
  return spans
    .filter(({ from, to }) => from < window.to && to > window.from)
    .map((span) => overlapOf(span, window));
}

/** The length of a window, less its pauses. */
export function unpausedS(window: Span, pauses: readonly Span[]): number {
  const pausedMs = clipSpans(pauses, window).reduce((sum, { from, to }) => sum + (to - from), 0);
  return Math.max(0, window.to - window.from - pausedMs) / 1000;
}

/** How far through a span a moment lies, from 0 to 1. */
export function fractionOf({ from, to }: Span, t: number): number {
  return to > from ? Math.min(1, Math.max(0, (t - from) / (to - from))) : 0;
}
