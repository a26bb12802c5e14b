export type Cancel = () => void;

/** Things that happen one after another. Unlike a Live value, it remembers none of them. */
export interface Feed<T> {
  subscribe: (listener: (value: T) => void) => Cancel;
}

export interface WritableFeed<T> extends Feed<T> {
  emit: (value: T) => void;
}

export function createFeed<T = void>(): WritableFeed<T> {
  // Replaced, never changed in place, so a listener may unsubscribe during an emit.
  let entries: { listener: (value: T) => void }[] = [];
  return {
    subscribe(listener) {
      const entry = { listener };
      entries = [...entries, entry];
      return () => {
        entries = entries.filter((other) => other !== entry);
      };
    },
    emit(value) {
      for (const { listener } of entries) listener(value);
    },
  };
}

export function cancelAll(cancels: readonly Cancel[]): Cancel {
  return () => cancels.forEach((cancel) => cancel());
}
