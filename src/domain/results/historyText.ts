import { formatDay, formatTimeOfDay } from '@/domain/dates';
import type { Rep, Session, Timestamp } from '@/domain/entities';
import { BODY_SIDE_LABELS, MODE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import type { Units } from '@/domain/units';

export function getSessionTitle({ name, kind }: Pick<Session, 'name' | 'kind'>): string {
  return kind === 'profile' ? joinDetails(['Profile test', name]) : (name ?? 'Training session');
}

/** Returns "Today, 10:04". */
export function formatDayAndTime(timestamp: Timestamp, now: number): string {
  return `${formatDay(timestamp, now)}, ${formatTimeOfDay(timestamp)}`;
}

/** Returns "8.0 kg" or, for a synchro rep, "2 × 8.0 kg". */
export function formatRepLoad(rep: Pick<Rep, 'loadKg' | 'machineIds'>, units: Units): string {
  const load = units.load.formatValue(rep.loadKg);
  return rep.machineIds.length > 1 ? `${rep.machineIds.length} × ${load}` : load;
}

/** Returns "Resisted · 8.0 kg · Left". */
export function formatRepConditions(
  rep: Pick<Rep, 'mode' | 'loadKg' | 'bodySide' | 'machineIds'>,
  units: Units,
): string {
  return joinDetails([
    MODE_LABELS[rep.mode],
    formatRepLoad(rep, units),
    rep.bodySide && BODY_SIDE_LABELS[rep.bodySide],
  ]);
}
