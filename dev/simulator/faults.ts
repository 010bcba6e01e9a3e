import type { Sample } from '@/domain/entities';
import type { MachineLimits } from '@/domain/machines/machine';
import type { CommandName } from '@/services/machines/gatt/protocol';
import type { RunOptions } from './model/simulateRun';

/**
 * - `refuse`: the command is not executed, and its response says so.
 * - `delay`: it is executed, and its response is sent late.
 * - `drop`: it is executed, and no response is sent.
 * - `ignore`: it is neither executed nor answered.
 */
type CommandFaultKind = 'refuse' | 'delay' | 'drop' | 'ignore';

export interface CommandFault {
  kind: CommandFaultKind;
  /** How many commands fail; 1 by default. */
  count?: number;
  /** For `delay`; by default longer than the app's timeout. */
  delayMillis?: number;
}

type SpikeQuantity = 'force' | 'speed' | 'power';

export interface MachineFaults {
  /** The connection stays open, but no packet crosses it in either direction. */
  isSilent: boolean;
  /** The machine violates the protocol by staying armed when the connection ends. */
  keepsLoadOnDisconnect: boolean;
  /** Some status and sample packets are truncated, repeated, reordered or dropped. */
  corruptsPackets: boolean;
  /** One reading above the sensor maximum, in the current run or else the next. */
  spike: SpikeQuantity | null;
  /** Applies to the next run only. */
  nextRun: RunOptions;
  commands: Partial<Record<CommandName, CommandFault>>;
}

export const NO_FAULTS: MachineFaults = {
  isSilent: false,
  keepsLoadOnDisconnect: false,
  corruptsPackets: false,
  spike: null,
  nextRun: {},
  commands: {},
};

const SPIKE_FACTOR = 2;

export function addSpike(sample: Sample, quantity: SpikeQuantity, limits: MachineLimits): Sample {
  switch (quantity) {
    case 'force':
      return { ...sample, forceN: limits.maxForceN * SPIKE_FACTOR };
    case 'speed':
      return { ...sample, speedMs: limits.maxSpeedMs * SPIKE_FACTOR };
    case 'power':
      return { ...sample, powerW: limits.maxPowerW * SPIKE_FACTOR };
  }
}
