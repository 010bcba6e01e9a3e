import type { Observable, Unsubscribe } from '@/interfaces/Observable';

/** A writable `Observable`. Services keep their state in one and expose it read-only. */
export class Store<T> implements Observable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly getValue = (): T => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: T): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }

  /** Replaces an object value with a copy that has `changes` applied. */
  mergeValue(changes: Partial<T>): void {
    this.setValue({ ...this.value, ...changes });
  }
}
