import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { AthleteOverview } from './readAthleteOverview';

/** States why the latest profile may prescribe the wrong loads, if there is a reason. */
export function ProfileBanner({ overview }: { overview: AthleteOverview }): ReactNode {
  const [latestProfile] = overview.profiles;
  if (latestProfile?.hasCorrectedRep) {
    return (
      <Banner
        title="A run in the latest profile was corrected"
        message="It was discarded or moved to another athlete, so the profile’s loads may be wrong. Record a new profile."
      />
    );
  }
  if (latestProfile?.l0 === null) {
    return (
      <Banner
        title="The latest profile can’t prescribe loads"
        message="Its speeds don’t fall as the load rises. Record a new profile."
      />
    );
  }
  if (!overview.isNewProfileSuggested) return null;
  return (
    <Banner
      tone="primary"
      icon="refresh-circle"
      title="Time for a new profile"
      message="Recent sprints keep differing from the speeds that the latest profile predicts."
    />
  );
}
