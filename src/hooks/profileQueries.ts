import type { UseQueryResult } from '@tanstack/react-query';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProfiles(athleteId: string): UseQueryResult<ProfileListItem[]> {
  return useDatabaseQuery({
    queryKey: ['profiles', athleteId],
    tables: ['profiles', 'reps'],
    read: ({ profiles }) => profiles.listProfiles(athleteId),
  });
}
