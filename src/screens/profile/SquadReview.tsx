import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { Sheet } from '@/components/overlays/Sheet';
import { DraftCard, DraftSummary } from './DraftCard';
import { FitWarnings } from './FitWarnings';
import { RunTable } from './RunTable';
import type { ProfileDrafts } from './useProfileDrafts';

interface SquadReviewProps {
  builder: ProfileDrafts;
  onRepeat: (athleteId: string, loadKg: number) => void;
}

/** Every athlete's fit. A card opens the athlete's runs. */
export function SquadReview({ builder, onRepeat }: SquadReviewProps): ReactNode {
  const [openAthleteId, setOpenAthleteId] = useState<string | null>(null);
  const openDraft = builder.drafts.find(({ athlete }) => athlete.id === openAthleteId);
  return (
    <>
      <CardGrid
        data={builder.drafts}
        keyExtractor={({ athlete }) => athlete.id}
        renderCard={(draft) => (
          <DraftCard draft={draft} onPress={() => setOpenAthleteId(draft.athlete.id)} />
        )}
        ListFooterComponent={
          <Button label="End without saving" variant="link" onPress={builder.discardProfiles} />
        }
      />
      {openDraft && (
        <Sheet
          title={openDraft.athlete.name}
          subtitle={openDraft.saveProblem ?? undefined}
          onClose={() => setOpenAthleteId(null)}
        >
          <DraftSummary draft={openDraft} />
          <RunTable
            runs={openDraft.runs}
            plannedRunTexts={openDraft.fit ? [] : ['Not run yet']}
            onIncludedChange={builder.setRunIncluded}
            onRepeat={({ loadKg }) => {
              setOpenAthleteId(null);
              onRepeat(openDraft.athlete.id, loadKg);
            }}
          />
          <FitWarnings fit={openDraft.fit} points={openDraft.points} />
        </Sheet>
      )}
    </>
  );
}
