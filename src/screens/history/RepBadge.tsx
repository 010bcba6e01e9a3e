import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { RepResult } from '@/domain/results/sessionResults';
import { RECORD_BADGES } from '@/screens/live/recordBadges';

export function RepBadge({ rep, bestKind }: RepResult): ReactNode {
  if (rep.status === 'discarded') return <Badge label="Discarded" icon="close-circle" />;
  if (bestKind === 'athleteBest') return <Badge label="Their best" tone="primary" />;
  return bestKind && <Badge {...RECORD_BADGES[bestKind]} />;
}
