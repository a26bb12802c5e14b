const ECHO_MS = 500;
/** Hours of fixes, where Android holds a batch back for minutes. */
const REMEMBERED_FIXES = 10_000;

/**
 * On Android the watch and the task both report each second, in any order and not always with the
 * same stamp. The test that this returns passes the first report of a moment and no later one.
 */
export function createEchoFilter(now: () => number): (t: number) => boolean {
  const keptBySlot = new Map<number, number>();
  let lastAskedAt = now();

  return (t) => {
    // Once the clock has been set back, new fixes bear the stamps of old ones.
    if (now() < lastAskedAt) keptBySlot.clear();
    lastAskedAt = now();

    const slot = Math.floor(t / ECHO_MS);
    const echoes = (near: number): boolean =>
      Math.abs(t - (keptBySlot.get(near) ?? Infinity)) < ECHO_MS;
    if ([slot - 1, slot, slot + 1].some(echoes)) return false;

    keptBySlot.set(slot, t);
    for (const oldest of keptBySlot.keys()) {
      if (keptBySlot.size <= REMEMBERED_FIXES) break;
      keptBySlot.delete(oldest);
    }
    return true;
  };
}
