import type { Repositories } from '@/database/createRepositories';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { type ExerciseTarget, listExerciseTargets } from '@/domain/athletes/athleteTargets';
import type { Athlete, Group, Rep, Tag } from '@/domain/entities';
import { shouldSuggestNewProfile } from '@/domain/profiles/profileDeviation';

export interface AthleteOverview {
  athlete: Athlete;
  groups: Group[];
  tags: Tag[];
  /** Newest first. */
  profiles: ProfileListItem[];
  isNewProfileSuggested: boolean;
  /** The exercises in which the athlete has a target. */
  exerciseTargets: ExerciseTarget[];
  bests: Rep[];
  recentSessions: SessionSummary[];
}

const RECENT_SESSION_COUNT = 3;

/** Reads everything that the athlete detail shows; null if the athlete is deleted. */
export async function readAthleteOverview(
  repositories: Repositories,
  athleteId: string,
): Promise<AthleteOverview | null> {
  const [athlete, groups, tags, profiles, exercises, targets, bests, history] = await Promise.all([
    repositories.athletes.findAthlete(athleteId),
    repositories.groups.listGroups(),
    repositories.tags.listTags(),
    repositories.profiles.listProfiles(athleteId),
    repositories.exercises.listExercises(),
    repositories.targets.listTargets([athleteId]),
    repositories.reps.listAthleteBests(athleteId),
    repositories.sessions.listHistory({ athleteId, cursor: null, limit: RECENT_SESSION_COUNT }),
  ]);
  if (!athlete) return null;
  const [profile = null] = profiles;
  const recentSprints = profile
    ? await repositories.reps.listRecentSprints(athleteId, profile.createdAt)
    : [];
  return {
    athlete,
    groups: groups.filter(({ id }) => athlete.groupIds.includes(id)),
    tags: tags.filter(({ id }) => athlete.tagIds.includes(id)),
    profiles,
    isNewProfileSuggested: profile !== null && shouldSuggestNewProfile(profile, recentSprints),
    exerciseTargets: listExerciseTargets({ athlete, profile }, exercises, targets).filter(
      ({ target }) => target,
    ),
    bests,
    recentSessions: history.items,
  };
}
