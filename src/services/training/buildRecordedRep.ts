import { calculateFinishTime } from '@/domain/analysis/finishTime';
import type { Athlete, Exercise, Rep, RepWithSamples } from '@/domain/entities';
import { calculateRepMetrics } from '@/domain/repMetrics';
import { MIN_VALID_SAMPLE_COUNT } from '@/domain/results/repValidity';
import { encodeSamples } from '@/domain/samples';
import type { Recording } from '@/services/machines/MachineController';

interface RepContext extends Pick<
  Rep,
  'id' | 'sessionId' | 'machineIds' | 'bodySide' | 'recordedAt'
> {
  athlete: Athlete;
  exercise: Exercise;
}

/** The rep's mode, direction and load are those that the machine confirmed. */
export function buildRecordedRep(
  { settings, samples, isInterrupted }: Recording,
  { athlete, exercise, ...fields }: RepContext,
): RepWithSamples {
  return {
    ...fields,
    ...calculateRepMetrics(samples, settings),
    updatedAt: fields.recordedAt,
    athleteId: athlete.id,
    bodyMassKg: athlete.bodyMassKg,
    exerciseId: exercise.id,
    exerciseName: exercise.name,
    exerciseDistanceM: exercise.distanceM,
    category: settings.category,
    direction: settings.direction,
    mode: settings.mode,
    loadKg: settings.loadKg,
    finishTimeS: calculateFinishTime(samples, { ...settings, distanceM: exercise.distanceM }),
    status: isInterrupted || samples.length < MIN_VALID_SAMPLE_COUNT ? 'discarded' : 'valid',
    samples: encodeSamples(samples),
  };
}
