import { round } from 'es-toolkit';
import type { Units } from '@/domain/units';
import type { LoadSource } from './load';

/** Returns a load for use in a sentence, without a trailing zero: "45 kg" or "6.5 kg". */
export function formatShortLoad(loadKg: number, units: Units): string {
  return `${Number(units.load.formatNumber(loadKg))} ${units.load.symbol}`;
}

/** Returns "8.0 kg each, 16.0 kg total" for a `loadKg` of 8 per machine. */
export function formatSynchroLoad(loadKg: number, { load }: Units): string {
  return `${load.formatValue(loadKg)} each, ${load.formatValue(2 * loadKg)} total`;
}

/** Returns the caption under a load, such as "10% of 80 kg". */
export function formatLoadSource(source: LoadSource, units: Units): string {
  switch (source.type) {
    case 'manual':
      return 'Set by you';
    case 'suggested':
      return 'Suggested';
    case 'targetLoad':
      return 'Target load';
    case 'targetSpeed':
      return `To run ${units.speed.formatValue(source.speedMs)}`;
    case 'targetDecrement':
      return `${round(source.decrementPct, 1)}% target decrement`;
    case 'presetLoad':
      return 'Exercise preset';
    case 'presetBodyMass':
      return `${round(source.bodyMassPct, 1)}% of ${units.bodyMass.formatValue(source.bodyMassKg)}`;
    case 'presetDecrement':
      return `${round(source.decrementPct, 1)}% decrement`;
    case 'machineMinimum':
      return 'Machine minimum';
  }
}
