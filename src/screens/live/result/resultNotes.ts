import { compact } from 'es-toolkit';
import type { ProfileFit, Rep } from '@/domain/entities';
import {
  calculateProfileDeviation,
  formatProfileDeviation,
} from '@/domain/profiles/profileDeviation';
import { formatRepConditions } from '@/domain/results/historyText';
import { isTargetReached, type RepAssessment } from '@/domain/results/ranking';
import { joinDetails } from '@/domain/text';
import type { Units } from '@/domain/units';

export interface NoteSubject {
  /** Undefined before the rep has finished. */
  rep: Rep | undefined;
  assessment: RepAssessment;
  targetSpeedMs: number | null;
  profile: ProfileFit | undefined;
}

/** Returns "0.22 m/s on previous best" for a rep that set a personal record, otherwise null. */
export function formatImprovement(
  { rep, assessment }: NoteSubject,
  { speed }: Units,
): string | null {
  const { record, previousBest, previousBestAtLoad } = assessment;
  if (!rep || (record !== 'allTimeBest' && record !== 'bestAtLoad')) return null;
  const previousRecord = record === 'allTimeBest' ? previousBest : previousBestAtLoad;
  if (!previousRecord) return null;
  return `${speed.formatValue(rep.peakSpeedMs - previousRecord.peakSpeedMs)} on previous best`;
}

function formatBest(rep: Rep, units: Units): string {
  return joinDetails([
    `Best ${units.speed.formatValue(rep.peakSpeedMs)}`,
    formatRepConditions(rep, units),
  ]);
}

function formatTargetOutcome(
  targetSpeedMs: number,
  rep: Rep | undefined,
  { speed }: Units,
): string {
  const target = `Target ${speed.formatValue(targetSpeedMs)}`;
  if (rep?.status !== 'valid') return target;
  return `${target} ${isTargetReached(rep, targetSpeedMs) ? 'reached' : 'missed'}`;
}

/** Returns the lines that put a speed in context, the most important first. */
export function listResultNotes(subject: NoteSubject, units: Units): string[] {
  const { rep, assessment, targetSpeedMs, profile } = subject;
  const deviationPct = rep && profile ? calculateProfileDeviation(rep, profile) : null;
  const currentBest = assessment.record !== 'allTimeBest' && assessment.previousBest;
  return compact([
    targetSpeedMs !== null && formatTargetOutcome(targetSpeedMs, rep, units),
    deviationPct !== null && formatProfileDeviation(deviationPct),
    currentBest && formatBest(currentBest, units),
  ]);
}
