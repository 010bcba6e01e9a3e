import { useState } from 'react';
import { useCoachServices } from '@/contexts/CoachServicesContext';

/** Returns the props with which pulling a list down runs a sync. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useCoachServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function runSync(): void {
    setIsRefreshing(true);
    void sync.syncNow().then(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: runSync };
}
