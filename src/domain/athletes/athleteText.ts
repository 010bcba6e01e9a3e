import type { Athlete } from '@/domain/entities';
import type { Units } from '@/domain/units';

export function formatBodyMass({ bodyMassKg }: Pick<Athlete, 'bodyMassKg'>, units: Units): string {
  return bodyMassKg === null ? 'No body mass' : units.bodyMass.formatValue(bodyMassKg);
}
