import type { Rep } from './entities';
import type { Units } from './units';

/** Returns "8.0 kg" or, for a synchro rep, "2 × 8.0 kg". */
export function formatRepLoad(
  { loadKg, machineIds }: Pick<Rep, 'loadKg' | 'machineIds'>,
  units: Units,
): string {
  const load = units.load.formatValue(loadKg);
  return machineIds.length > 1 ? `${machineIds.length} × ${load}` : load;
}
