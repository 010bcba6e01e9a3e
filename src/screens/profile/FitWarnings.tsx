import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { describeProfileWarning, listProfileWarnings } from '@/domain/profile';
import type { ProfileDraft } from '@/domain/profiles/profileDraft';
import { useUnits } from '@/hooks/useUnits';

export function FitWarnings({ fit, points }: Pick<ProfileDraft, 'fit' | 'points'>): ReactNode {
  const units = useUnits();
  if (!fit) return null;
  return listProfileWarnings(fit, points).map((warning) => (
    <Banner key={warning} title={describeProfileWarning(warning, units)} />
  ));
}
