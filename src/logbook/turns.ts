/** Runs work once all earlier work on any of those journeys has ended. It must not nest. */
export type InTurn = <T>(journeyIds: string[], work: () => Promise<T>) => Promise<T>;

export function createTurns(): InTurn {
  const lastWork = new Map<string, Promise<unknown>>();
  return (journeyIds, work) => {
    const result = Promise.all(journeyIds.map(async (id) => lastWork.get(id))).then(work);
    const release = (): void => {
      for (const id of journeyIds) if (lastWork.get(id) === ended) lastWork.delete(id);
    };
    const ended = result.then(release, release);
    for (const id of journeyIds) lastWork.set(id, ended);
    return result;
  };
}
