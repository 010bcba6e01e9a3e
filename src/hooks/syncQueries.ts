import type { UseQueryResult } from '@tanstack/react-query';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Rejection } from '@/database/repositories/SyncQueueRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRejections(): UseQueryResult<Rejection[]> {
  const { sync } = useCoachServices();
  return useDatabaseQuery({
    queryKey: ['rejections'],
    tables: ['sync_queue'],
    read: () => sync.listRejections(),
  });
}
