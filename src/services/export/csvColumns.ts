import { formatISO9075 } from 'date-fns';
import type { Athlete, Rep, Sample } from '@/domain/entities';
import { BODY_SIDE_LABELS, CATEGORY_LABELS, MODE_LABELS } from '@/domain/labels';
import type { Units } from '@/domain/units';
import { createUnitColumn, type CsvColumn } from './csv';

export function createRepColumns(athletes: Athlete[], units: Units): CsvColumn<Rep>[] {
  const namesById = new Map(athletes.map(({ id, name }) => [id, name]));
  return [
    // Local time as "2027-01-05 10:00:00", which spreadsheets read as a date in every locale.
    { heading: 'Recorded', getValue: (rep) => formatISO9075(rep.recordedAt) },
    { heading: 'Athlete', getValue: (rep) => namesById.get(rep.athleteId) ?? null },
    { heading: 'Exercise', getValue: (rep) => rep.exerciseName },
    { heading: 'Type', getValue: (rep) => CATEGORY_LABELS[rep.category] },
    { heading: 'Mode', getValue: (rep) => MODE_LABELS[rep.mode] },
    { heading: 'Side', getValue: (rep) => rep.bodySide && BODY_SIDE_LABELS[rep.bodySide] },
    { heading: 'Machines', getValue: (rep) => rep.machineIds.length },
    createUnitColumn('Load per machine', units.load, (rep) => rep.loadKg),
    createUnitColumn('Body mass', units.bodyMass, (rep) => rep.bodyMassKg),
    createUnitColumn('Peak speed', units.speed, (rep) => rep.peakSpeedMs),
    createUnitColumn('Peak force', units.force, (rep) => rep.peakForceN),
    createUnitColumn('Peak power', units.power, (rep) => rep.peakPowerW),
    createUnitColumn('Exercise distance', units.distance, (rep) => rep.exerciseDistanceM),
    createUnitColumn('Finish time', units.time, (rep) => rep.finishTimeS),
    createUnitColumn('Distance covered', units.distance, (rep) => rep.distanceM),
    createUnitColumn('Duration', units.time, (rep) => rep.durationS),
    { heading: 'Status', getValue: (rep) => (rep.status === 'valid' ? 'Valid' : 'Discarded') },
  ];
}

export function createSampleColumns(units: Units): CsvColumn<Sample>[] {
  return [
    createUnitColumn('Time', units.time, (sample) => sample.timeS),
    createUnitColumn('Speed', units.speed, (sample) => sample.speedMs),
    createUnitColumn('Force', units.force, (sample) => sample.forceN),
    createUnitColumn('Power', units.power, (sample) => sample.powerW),
  ];
}
