import type { TurnPhases } from '@/domain/analysis/turnPhases';
import type { Quantity } from '@/domain/units';

export const TURN_PHASE_FIELDS: { key: keyof TurnPhases; label: string; quantity: Quantity }[] = [
  { key: 'entryTimeS', label: 'Entry time', quantity: 'time' },
  { key: 'entryPeakSpeedMs', label: 'Entry peak speed', quantity: 'speed' },
  { key: 'brakingTimeS', label: 'Braking time', quantity: 'time' },
  { key: 'brakingDistanceM', label: 'Braking distance', quantity: 'distance' },
  { key: 'exitTimeS', label: 'Exit time', quantity: 'time' },
  { key: 'exitPeakSpeedMs', label: 'Exit peak speed', quantity: 'speed' },
];
