import type { MachineType } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';

export interface MachineSpecification {
  id: string;
  name: string;
  type: MachineType;
  generation: number;
  firmware: string;
  batteryPct: number;
}

export const MACHINE_LIMITS: Record<MachineType, MachineLimits> = {
  sprint: {
    supportedModes: ['resisted', 'assisted', 'variable'],
    minLoadKg: 0,
    maxLoadKg: 45,
    minAssistanceKg: 0,
    maxAssistanceKg: 15,
    maxSpeedMs: 14,
    maxForceN: 900,
    maxPowerW: 7000,
  },
  strength: {
    supportedModes: ['isotonic', 'isokinetic', 'variable'],
    minLoadKg: 1,
    maxLoadKg: 120,
    minAssistanceKg: 0,
    maxAssistanceKg: 0,
    maxSpeedMs: 6,
    maxForceN: 3000,
    maxPowerW: 7000,
  },
};

const SPRINT_MACHINE = { type: 'sprint', generation: 1, firmware: '2.4.1' } as const;
const STRENGTH_MACHINE = { type: 'strength', generation: 1, firmware: '1.9.3' } as const;

export const MACHINE_CATALOG: MachineSpecification[] = [
  { ...SPRINT_MACHINE, id: 'lane-1', name: 'Lane 1', batteryPct: 86 },
  { ...SPRINT_MACHINE, id: 'lane-2', name: 'Lane 2', batteryPct: 72 },
  { ...STRENGTH_MACHINE, id: 'rack-1', name: 'Rack 1', batteryPct: 94 },
  { ...STRENGTH_MACHINE, id: 'rack-2', name: 'Rack 2', batteryPct: 58 },
  {
    id: 'track-pro',
    name: 'Track Pro',
    type: 'sprint',
    generation: 2,
    firmware: '5.0.2',
    batteryPct: 100,
  },
];

const SPRINT_SETTINGS: MachineSettings = {
  mode: 'resisted',
  category: 'sprint',
  direction: 'away',
  loadKg: 20,
  eccentricLoadKg: 20,
  maxSpeedMs: null,
  variableGainKgPerMps: null,
  thresholdSpeedMs: null,
  distanceM: 30,
  reps: null,
};

/** The settings of a machine that was armed from its own controls. */
export const LOCAL_SETTINGS: Record<MachineType, MachineSettings> = {
  sprint: SPRINT_SETTINGS,
  strength: {
    ...SPRINT_SETTINGS,
    mode: 'isotonic',
    category: 'strength',
    distanceM: null,
    reps: 5,
  },
};
