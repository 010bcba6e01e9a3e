export type Unsubscribe = () => void;

/** A value that notifies listeners when it changes; the shape that `useSyncExternalStore` reads. */
export interface Observable<T> {
  getValue: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
}
