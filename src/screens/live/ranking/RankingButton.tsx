import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { RANKING_METRICS } from '@/domain/results/ranking';
import { useSessionState } from '@/screens/control/SessionContext';
import { RankingList, type RankingProps } from './RankingList';
import { METRIC_DESCRIPTIONS } from './rankingText';

/** Opens the ranking as a sheet, on a window that has no room for its card. */
export function RankingButton({ metric, dismissedRepId, onChangeMetric }: RankingProps): ReactNode {
  const exerciseName = useSessionState((state) => state.focusedLane.exercise?.name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="podium-outline" label="Show ranking" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet hasList title="Ranking" subtitle={exerciseName} onClose={() => setIsOpen(false)}>
          <ChipScroller role="radiogroup" aria-label="Rank by">
            {RANKING_METRICS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={METRIC_DESCRIPTIONS[value].label}
                isSelected={value === metric}
                onPress={() => onChangeMetric(value)}
              />
            ))}
          </ChipScroller>
          <RankingList metric={metric} dismissedRepId={dismissedRepId} />
        </Sheet>
      )}
    </>
  );
}
