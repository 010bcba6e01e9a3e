import type { BadgeContent } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { MachineType } from '@/domain/entities';
import type { ConnectionStatus } from '@/domain/machines/machine';

export const MACHINE_ICONS: Record<MachineType, IconName> = {
  sprint: 'speedometer',
  strength: 'barbell',
};

export const CONNECTION_STATUS_BADGES: Record<ConnectionStatus, BadgeContent> = {
  disconnected: { label: 'Not connected', tone: 'neutral' },
  connecting: { label: 'Connecting…', tone: 'primary' },
  connected: { label: 'Connected', tone: 'success', icon: 'bluetooth' },
  reconnecting: { label: 'Reconnecting…', tone: 'warning' },
};
