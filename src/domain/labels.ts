import type { BodySide, Category, Direction, LoadingMethod, MachineType, Mode } from './entities';

export const MODE_LABELS: Record<Mode, string> = {
  resisted: 'Resisted',
  assisted: 'Assisted',
  isotonic: 'Isotonic',
  isokinetic: 'Isokinetic',
  variable: 'Variable',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  sprint: 'Sprint',
  changeOfDirection: 'Change of direction',
  strength: 'Strength',
};

export const MACHINE_TYPE_LABELS: Record<MachineType, string> = {
  sprint: 'Sprint machine',
  strength: 'Strength machine',
};

export const DIRECTION_LABELS: Record<Direction, string> = {
  away: 'Away from machine',
  toward: 'Toward machine',
};

export const LOADING_METHOD_LABELS: Record<LoadingMethod, string> = {
  fixedKg: 'Fixed load',
  percentBW: '% of body weight',
  speedDecrement: 'Speed decrement',
  variable: 'Variable with speed',
};

export const BODY_SIDE_LABELS: Record<BodySide, string> = { left: 'Left', right: 'Right' };
