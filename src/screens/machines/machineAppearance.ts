import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import type { MachineType } from '@/domain/entities';
import type { ConnectionStatus } from '@/domain/machines/machine';

export const MACHINE_ICONS: Record<MachineType, IconName> = {
  sprint: 'speedometer',
  strength: 'barbell',
};

export const STATUS_BADGES: Record<
  ConnectionStatus,
  { label: string; tone: Tone; icon?: IconName }
> = {
  disconnected: { label: 'Not connected', tone: 'neutral' },
  connecting: { label: 'Connecting…', tone: 'primary' },
  connected: { label: 'Connected', tone: 'success', icon: 'bluetooth' },
  reconnecting: { label: 'Reconnecting…', tone: 'warning' },
};
