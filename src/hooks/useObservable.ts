import { useSyncExternalStore } from 'react';
import type { Observable } from '@/interfaces/Observable';

/**
 * Returns the value of `observable`, and renders again when it changes. `selector` narrows that
 * to one part; it must return a primitive or an existing object, never a new one.
 */
export function useObservable<T>(observable: Observable<T>): T;
export function useObservable<T, Part>(
  observable: Observable<T>,
  selector: (value: T) => Part,
): Part;
export function useObservable<T>(
  observable: Observable<T>,
  selector: (value: T) => unknown = (value) => value,
): unknown {
  return useSyncExternalStore(observable.subscribe, () => selector(observable.getValue()));
}
