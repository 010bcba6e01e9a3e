import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';

/** Returns a function that erases the coach's records, and the cached exports that copy them. */
export function useEraseLocalData(): () => Promise<void> {
  const { files } = useAppServices();
  const { sync } = useCoachServices();
  return async () => {
    await sync.eraseLocalData();
    files.deleteCachedFiles();
  };
}
