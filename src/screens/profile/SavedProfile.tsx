import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/components/useAction';
import { ValueTable } from '@/components/ValueTable';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import { formatDate } from '@/domain/dates';
import { PEAK_POWER_DECREMENT_PCT } from '@/domain/profiles/trainingZone';
import { useUnits } from '@/hooks/useUnits';
import { ResponsiveColumns } from '@/screens/athletes/ResponsiveColumns';
import { FitCard } from './FitCard';
import { FitWarnings } from './FitWarnings';
import { PrescriptionCard } from './PrescriptionCard';

interface SavedProfileProps {
  profile: ProfileListItem;
  latestProfile: ProfileListItem;
}

export function SavedProfile({ profile, latestProfile }: SavedProfileProps): ReactNode {
  const { repositories } = useCoachServices();
  const { load, speed } = useUnits();
  const requestConfirmation = useConfirmation();
  const [decrementPct, setDecrementPct] = useState(PEAK_POWER_DECREMENT_PCT);
  const [isOverlayEnabled, setIsOverlayEnabled] = useState(true);
  const isLatest = profile.id === latestProfile.id;

  const deleteProfile = useAction('Couldn’t delete the profile', async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete the profile of ${formatDate(profile.createdAt)}?`,
      message: `${isLatest ? 'It will no longer prescribe loads.' : 'It leaves the progression chart.'} Its runs stay in the session history.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await repositories.profiles.deleteProfile(profile.id);
  });

  return (
    <ScrollContent>
      {profile.hasCorrectedRep && (
        <Banner
          title="A run in this profile was corrected"
          message="It was discarded or moved to another athlete afterwards, so these values may be wrong."
        />
      )}
      <FitWarnings fit={profile} points={profile.points} />
      {!isLatest && (
        <Card style={styles.overlayCard}>
          <SwitchRow
            title="Overlay the latest profile"
            subtitle="Drawn in grey"
            value={isOverlayEnabled}
            onChange={setIsOverlayEnabled}
          />
        </Card>
      )}
      <FitCard
        fit={profile}
        points={profile.points}
        decrementPct={decrementPct}
        comparedProfile={!isLatest && isOverlayEnabled ? latestProfile : undefined}
      />
      <ResponsiveColumns>
        <PrescriptionCard fit={profile} decrementPct={decrementPct} onChange={setDecrementPct} />
        <Card title="Runs" style={styles.runsCard}>
          <ValueTable
            labelHeading="Run"
            headings={['Load', 'Peak speed']}
            rows={profile.points.map(({ loadKg, peakSpeedMs }, index) => ({
              label: String(index + 1),
              values: [load.formatValue(loadKg), speed.formatValue(peakSpeedMs)],
            }))}
          />
        </Card>
      </ResponsiveColumns>
      <Button
        label="Delete profile"
        icon="trash-outline"
        variant="dangerTint"
        onPress={deleteProfile.run}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  overlayCard: { paddingVertical: 0 },
  runsCard: { flexGrow: 1 },
});
