import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { RepResult } from '@/domain/sessionResults';

export function RepBadge({ rep, bestKind }: RepResult): ReactNode {
  if (rep.status === 'discarded') return <Badge label="Discarded" icon="close-circle" />;
  switch (bestKind) {
    case 'allTime':
      return <Badge label="All-time best" tone="warning" icon="trophy" />;
    case 'session':
      return <Badge label="Session best" tone="success" icon="star" />;
    case 'athlete':
      return <Badge label="Their best" tone="primary" />;
    case null:
      return null;
  }
}
