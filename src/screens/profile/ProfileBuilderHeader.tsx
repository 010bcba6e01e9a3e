import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSizeClass } from '@/components/theme';
import { formatBodyMass } from '@/domain/athletes/athleteText';
import { formatCount, joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { MachineChip } from '@/screens/control/MachineChip';
import type { ProfileDrafts } from './useProfileDrafts';

export function ProfileBuilderHeader({ builder }: { builder: ProfileDrafts }): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const { drafts, readyCount } = builder;
  const onlyDraft = drafts.length === 1 ? drafts[0] : undefined;
  const { title, subtitle, saveLabel } = onlyDraft
    ? {
        title: 'Load–velocity profile',
        subtitle: joinDetails([onlyDraft.athlete.name, formatBodyMass(onlyDraft.athlete, units)]),
        saveLabel: 'Save profile',
      }
    : {
        title: 'Squad profiles',
        subtitle: `${readyCount} of ${drafts.length} ready to save`,
        saveLabel: readyCount > 0 ? `Save ${formatCount(readyCount, 'profile')}` : 'Save profiles',
      };
  return (
    <ScreenHeader title={title} subtitle={subtitle}>
      {!isCompact && <MachineChip />}
      <Button
        label={isCompact ? 'Save' : saveLabel}
        aria-label={saveLabel}
        accessibilityHint={onlyDraft?.saveProblem ?? undefined}
        disabled={!builder.canSave}
        isBusy={builder.isSaving}
        onPress={builder.saveProfiles}
      />
    </ScreenHeader>
  );
}
