import type { ReactNode } from 'react';
import { Column } from '@/components/Flex';
import { ValueText } from '@/components/ValueText';
import type { RepResult } from '@/domain/sessionResults';
import { useUnits } from '@/hooks/useUnits';
import { RepBadge } from './RepBadge';

/** The end of a list row: a rep's peak speed above its badge. */
export function RepSpeed({ rep, bestKind }: RepResult): ReactNode {
  const { speed } = useUnits();
  return (
    <Column align="flex-end">
      <ValueText
        value={speed.formatNumber(rep.peakSpeedMs)}
        unit={speed.symbol}
        variant="label"
        unitVariant="caption"
        color={rep.status === 'valid' ? 'text' : 'secondaryText'}
      />
      <RepBadge rep={rep} bestKind={bestKind} />
    </Column>
  );
}
