import { type ReactNode, useState } from 'react';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RoundIcon } from '@/components/RoundIcon';
import type { Rep } from '@/domain/entities';
import { joinDetails } from '@/domain/text';
import { useAthlete } from '@/hooks/athleteQueries';
import { useUnits } from '@/hooks/useUnits';
import { AthletePicker } from './AthletePicker';
import { useRepCorrections } from './useRepCorrections';

interface RepCorrectionSheetProps {
  rep: Rep;
  onClose: () => void;
}

export function RepCorrectionSheet({ rep, onClose }: RepCorrectionSheetProps): ReactNode {
  const units = useUnits();
  const athlete = useAthlete(rep.athleteId).data;
  const { moveRep, discardRep, restoreRep } = useRepCorrections(rep, onClose);
  const [isMoving, setIsMoving] = useState(false);
  const subtitle = joinDetails([
    athlete?.name,
    rep.exerciseName,
    units.speed.formatValue(rep.peakSpeedMs),
  ]);

  if (isMoving) {
    return (
      <Sheet hasList title="Move rep to" subtitle={subtitle} onClose={onClose}>
        <AthletePicker
          sessionId={rep.sessionId}
          excludedAthleteId={rep.athleteId}
          onSelect={moveRep}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Correct rep" subtitle={subtitle} onClose={onClose}>
      <DividedList>
        <ListRow
          hasChevron
          title="Move to another athlete"
          subtitle="Someone else was on the line"
          leading={<RoundIcon name="swap-horizontal" />}
          onPress={() => setIsMoving(true)}
        />
        {rep.status === 'valid' ? (
          <ListRow
            title="Discard rep"
            subtitle="It stays in history, but no longer counts"
            leading={<RoundIcon name="close-circle-outline" tone="danger" />}
            onPress={() => discardRep()}
          />
        ) : (
          <ListRow
            title="Restore rep"
            subtitle="It counts towards bests and rankings again"
            leading={<RoundIcon name="arrow-undo" tone="success" />}
            onPress={() => restoreRep()}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
