import { capitalize, lowerCase, uniq } from 'es-toolkit';
import type { Rejection } from '@/database/repositories/SyncQueueRepository';
import { joinDetails } from '@/domain/text';

/** Captures a field's name without its unit: "bodyMass" in "payload.bodyMassKg: …". */
const FIELD_PATTERN = /payload\.(\w+?)(?:KgPerMps|Kg|Cm|Ms|Pct|Ids?|[MNSW])?\b/g;

export function describeRejectedRecord({ entity, record }: Rejection): string {
  if (record === null) return `Deleted ${entity}`;
  return joinDetails([
    capitalize(entity),
    'name' in record && record.name,
    'label' in record && record.label,
    'exerciseName' in record && record.exerciseName,
  ]);
}

/** Restates the server's technical `reason` by the fields that it names. */
export function describeRejectionReason(reason: string): string {
  const fields = Array.from(reason.matchAll(FIELD_PATTERN), ([, field = '']) => lowerCase(field));
  if (fields.length === 0) return 'The server didn’t accept it.';
  return `The server didn’t accept the ${uniq(fields).join(' or ')}.`;
}
