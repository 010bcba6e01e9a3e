export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move this clock in either direction. */
  now: () => number;
  setTimeout: (callback: () => void, delayMillis: number) => CancelTimer;
}
