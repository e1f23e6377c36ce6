/** A value that screens can follow. `get` returns the same object until the value changes. */
export interface Observable<T> {
  get(): T;
  subscribe(onChange: () => void): () => void;
}

export interface Variable<T> extends Observable<T> {
  set(value: T): void;
}

export function variable<T>(initial: T): Variable<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A value worked out from another, and again only when that one has changed. */
export function derived<S, T>(source: Observable<S>, derive: (value: S) => T): Observable<T> {
  let last: { from: S; value: T } | undefined;
  return {
    subscribe: source.subscribe,
    get() {
      const from = source.get();
      if (!last || last.from !== from) last = { from, value: derive(from) };
      return last.value;
    },
  };
}

/** An observable that is made only when it is first read or followed. */
export function lazy<T>(create: () => Observable<T>): Observable<T> {
  let made: Observable<T> | undefined;
  const source = (): Observable<T> => (made ??= create());
  return { get: () => source().get(), subscribe: (onChange) => source().subscribe(onChange) };
}
