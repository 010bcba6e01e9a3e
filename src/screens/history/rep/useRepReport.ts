import type { UseQueryResult } from '@tanstack/react-query';
import type { Repositories } from '@/database/createRepositories';
import { findOppositeSideRep } from '@/domain/analysis/asymmetry';
import type { Athlete, Profile, Rep, RepWithSamples } from '@/domain/entities';
import { findProfileForRep, shouldSuggestNewProfile } from '@/domain/profiles/profileDeviation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isActiveElsewhere } from '../isActiveElsewhere';

interface ProfileContext {
  /** The profile that applied when the rep was recorded. */
  profile: Profile | null;
  /** Whether `profile` is still the latest, and recent sprints keep departing from it. */
  isProfileOutdated: boolean;
}

export interface RepReport extends ProfileContext {
  rep: RepWithSamples;
  athlete: Athlete;
  isAllTimeBest: boolean;
  isReadOnly: boolean;
  /** The session's quickest matching rep on the other side. */
  oppositeSideRep: RepWithSamples | null;
}

async function readProfileContext(
  { profiles, reps }: Repositories,
  rep: Rep,
): Promise<ProfileContext> {
  const athleteProfiles = await profiles.listProfiles(rep.athleteId);
  const profile = findProfileForRep(rep, athleteProfiles) ?? null;
  if (!profile || profile !== athleteProfiles[0]) return { profile, isProfileOutdated: false };
  const recentSprints = await reps.listRecentSprints(rep.athleteId, profile.createdAt);
  return { profile, isProfileOutdated: shouldSuggestNewProfile(profile, recentSprints) };
}

async function readOppositeSideRep(
  { reps }: Repositories,
  rep: Rep,
): Promise<RepWithSamples | null> {
  if (rep.bodySide === null) return null;
  const oppositeSideRep = findOppositeSideRep(rep, await reps.listSessionReps(rep.sessionId));
  return oppositeSideRep ? reps.findRepWithSamples(oppositeSideRep.id) : null;
}

async function readRepReport(repositories: Repositories, repId: string): Promise<RepReport | null> {
  const rep = await repositories.reps.findRepWithSamples(repId);
  if (!rep) return null;
  const [athlete, best, isReadOnly, oppositeSideRep, profileContext] = await Promise.all([
    repositories.athletes.findAthlete(rep.athleteId),
    repositories.reps.findBest({ athleteId: rep.athleteId, exerciseId: rep.exerciseId }),
    isActiveElsewhere(repositories, rep.sessionId),
    readOppositeSideRep(repositories, rep),
    readProfileContext(repositories, rep),
  ]);
  const isAllTimeBest = best?.id === rep.id;
  return athlete && { rep, athlete, isAllTimeBest, isReadOnly, oppositeSideRep, ...profileContext };
}

/** The data is null if `repId` is null, or if the rep or its athlete does not exist. */
export function useRepReport(repId: string | null): UseQueryResult<RepReport | null> {
  return useDatabaseQuery({
    queryKey: ['repReport', repId],
    tables: ['reps', 'rep_samples', 'athletes', 'profiles', 'sessions'],
    read: (repositories) => (repId === null ? null : readRepReport(repositories, repId)),
  });
}
