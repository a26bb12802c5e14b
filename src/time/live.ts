import { createFeed, type Feed } from './feed';

/** A value that changes. Listeners hear of changes only, not of the value they find. */
export interface Live<T> extends Feed<T> {
  get: () => T;
}

export interface WritableLive<T> extends Live<T> {
  set: (value: T) => void;
}

export function createLive<T>(initial: T): WritableLive<T> {
  const changes = createFeed<T>();
  let current = initial;
  return {
    subscribe: changes.subscribe,
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      changes.emit(value);
    },
  };
}

/** Changes some fields of a Live record, and tells nobody when they are already so. */
export function patchLive<T extends object>(live: WritableLive<T>, patch: Partial<T>): void {
  const current = live.get();
  const fields = Object.keys(patch) as (keyof T)[];
  if (fields.some((field) => patch[field] !== current[field])) live.set({ ...current, ...patch });
}
