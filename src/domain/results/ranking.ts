import { maxBy, sortBy, uniqBy } from 'es-toolkit';
import type { Rep } from '@/domain/entities';
import { listValidReps } from './sessionResults';

export const RANKING_METRICS = ['peakSpeed', 'powerPerKg', 'peakForce', 'time', 'change'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

/** What makes two reps comparable as "best at this load". */
export type LoadCondition = Pick<Rep, 'athleteId' | 'exerciseId' | 'mode' | 'loadKg' | 'bodySide'>;

export interface RepHistory {
  /** The session's reps of one exercise. */
  sessionReps: readonly Rep[];
  /** Its best reps from other sessions. While null, no all-time best is claimed. */
  priorBests: readonly Rep[] | null;
}

export interface RankingEntry {
  /** The athlete's best rep of the session by the ranking's metric. */
  rep: Rep;
  /** In SI units; a percentage for `change`. */
  value: number;
  /** Counts from 1. Equal values share a rank. */
  rank: number;
  /** The result as a fraction of the leader's, from 0 to 1. */
  leaderRatio: number;
  isSessionBest: boolean;
  isAllTimeBest: boolean;
}

export interface RepAssessment {
  record: 'allTimeBest' | 'bestAtLoad' | 'sessionBest' | null;
  /** The athlete's best before this rep. */
  previousBest: Rep | undefined;
  previousBestAtLoad: Rep | undefined;
}

/** Returns the valid reps, oldest first, so that a tie goes to the rep that set the value. */
function sortValidReps(reps: readonly Rep[]): Rep[] {
  return sortBy(listValidReps(reps), ['recordedAt']);
}

function findFastestRep(reps: readonly Rep[]): Rep | undefined {
  return maxBy(sortValidReps(reps), (rep) => rep.peakSpeedMs);
}

export function findAthleteBest(reps: readonly Rep[], athleteId: string): Rep | undefined {
  return findFastestRep(reps.filter((rep) => rep.athleteId === athleteId));
}

export function findBestAtLoad(reps: readonly Rep[], condition: LoadCondition): Rep | undefined {
  const keys = ['athleteId', 'exerciseId', 'mode', 'loadKg', 'bodySide'] as const;
  return findFastestRep(reps.filter((rep) => keys.every((key) => rep[key] === condition[key])));
}

function getMetricValue(rep: Rep, metric: RankingMetric, priorBest?: Rep): number | null {
  switch (metric) {
    case 'peakSpeed':
      return rep.peakSpeedMs;
    case 'powerPerKg':
      return rep.bodyMassKg === null ? null : rep.peakPowerW / rep.bodyMassKg;
    case 'peakForce':
      return rep.peakForceN;
    case 'time':
      return rep.finishTimeS;
    case 'change':
      return priorBest?.peakSpeedMs ? (rep.peakSpeedMs / priorBest.peakSpeedMs - 1) * 100 : null;
  }
}

/** Maps `value` to a non-negative number that is proportional to the performance. */
function calculateScore(value: number, metric: RankingMetric): number {
  if (metric === 'time') return value > 0 ? 1 / value : 0;
  return metric === 'change' ? 100 + value : value;
}

/** Ranks each athlete's best rep. Athletes without a value for `metric` are left out. */
export function rankAthletes(history: RepHistory, metric: RankingMetric): RankingEntry[] {
  const { sessionReps, priorBests } = history;
  const priorBestByAthleteId = new Map(priorBests?.map((rep) => [rep.athleteId, rep]));
  const results = sortValidReps(sessionReps).flatMap((rep) => {
    const value = getMetricValue(rep, metric, priorBestByAthleteId.get(rep.athleteId));
    return value === null ? [] : { rep, value, score: calculateScore(value, metric) };
  });
  results.sort((first, second) => second.score - first.score);
  const bestResults = uniqBy(results, ({ rep }) => rep.athleteId);
  const leaderScore = bestResults[0]?.score ?? 0;
  const sessionBest = findFastestRep(sessionReps);
  const allReps = priorBests ? [...priorBests, ...sessionReps] : [];
  return bestResults.map(({ rep, value, score }) => ({
    rep,
    value,
    rank: bestResults.findIndex((result) => result.score === score) + 1,
    leaderRatio: leaderScore > 0 ? score / leaderScore : 0,
    isSessionBest: rep === sessionBest,
    isAllTimeBest: rep === findAthleteBest(allReps, rep.athleteId),
  }));
}

/** Compares `rep` with the other sessions' bests and with the session's earlier reps. */
export function assessRep(rep: Rep, { sessionReps, priorBests }: RepHistory): RepAssessment {
  const earlierReps = sessionReps.filter(({ recordedAt }) => recordedAt < rep.recordedAt);
  const previousReps = priorBests ? [...priorBests, ...earlierReps] : [];
  const previousBest = findAthleteBest(previousReps, rep.athleteId);
  const previousBestAtLoad = findBestAtLoad(previousReps, rep);
  const isFasterThan = (other?: Rep): boolean => !!other && rep.peakSpeedMs > other.peakSpeedMs;

  function getRecord(): RepAssessment['record'] {
    if (rep.status !== 'valid' || !priorBests) return null;
    if (!previousBest || isFasterThan(previousBest)) return 'allTimeBest';
    if (isFasterThan(previousBestAtLoad)) return 'bestAtLoad';
    return isFasterThan(findFastestRep(earlierReps)) ? 'sessionBest' : null;
  }

  return { record: getRecord(), previousBest, previousBestAtLoad };
}

/** Compares at the 0.01 m/s to which peak speed is stored; a target typed in mph has more digits. */
export function isTargetReached(rep: Rep, targetSpeedMs: number): boolean {
  return Math.round(rep.peakSpeedMs * 100) >= Math.round(targetSpeedMs * 100);
}
