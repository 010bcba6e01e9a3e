import type { Observable, Unsubscribe } from '@/interfaces/Observable';

/** Calls `listener` each time `observable` changes from another value to `targetValue`. */
export function watchTransition<T>(
  observable: Observable<T>,
  targetValue: T,
  listener: () => void,
): Unsubscribe {
  let wasAtTarget = observable.getValue() === targetValue;
  return observable.subscribe(() => {
    const isAtTarget = observable.getValue() === targetValue;
    const hasChanged = isAtTarget !== wasAtTarget;
    wasAtTarget = isAtTarget;
    if (isAtTarget && hasChanged) listener();
  });
}
