import type { Athlete } from './entities';
import type { Units } from './units';

export function formatBodyMass({ bodyMassKg }: Pick<Athlete, 'bodyMassKg'>, units: Units): string {
  return bodyMassKg === null ? 'No body mass' : units.bodyMass.formatValue(bodyMassKg);
}
