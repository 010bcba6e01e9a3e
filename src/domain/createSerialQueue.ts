import { Mutex } from 'es-toolkit';

/** Returns a function that runs tasks one at a time, in the order of its calls. */
export function createSerialQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
