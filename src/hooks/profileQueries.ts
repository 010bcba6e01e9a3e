import type { UseQueryResult } from '@tanstack/react-query';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import type { Profile } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProfiles(athleteId: string): UseQueryResult<ProfileListItem[]> {
  return useDatabaseQuery({
    queryKey: ['profiles', athleteId],
    tables: ['profiles', 'reps'],
    read: ({ profiles }) => profiles.listProfiles(athleteId),
  });
}

export function useLatestProfiles(athleteIds: string[]): UseQueryResult<Profile[]> {
  return useDatabaseQuery({
    queryKey: ['latestProfiles', athleteIds],
    tables: ['profiles'],
    read: ({ profiles }) => profiles.listLatestProfiles(athleteIds),
  });
}
