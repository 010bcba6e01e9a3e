import { useRef, useState } from 'react';
import { describeWriteFailure } from './describeWriteFailure';
import { showErrorToast } from './overlays/toast';

interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/**
 * Wraps an asynchronous `task` for a control: a press during the task is ignored, and a rejection
 * shows a toast with `failureTitle` ("Couldn’t delete the group").
 */
export function useAction<Parameters extends unknown[]>(
  failureTitle: string,
  task: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  function run(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...parameters)
      .catch((error: unknown) => showErrorToast(failureTitle, describeWriteFailure(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
