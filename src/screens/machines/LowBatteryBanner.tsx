import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { isBatteryLow } from '@/domain/machines/battery';
import type { MachineSummary } from '@/domain/machines/machine';

export function LowBatteryBanner({ machine }: { machine: MachineSummary }): ReactNode {
  if (!isBatteryLow(machine.batteryPct)) return null;
  return (
    <Banner
      icon="battery-dead"
      title={`${machine.name} has a low battery`}
      message="Charge it before it switches off mid-rep."
    />
  );
}
