import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge, type BadgeContent } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProfileChart } from '@/components/charts/ProfileChart';
import { Column, Row } from '@/components/Flex';
import { createMetric, MetricGrid } from '@/components/MetricGrid';
import { Touchable } from '@/components/Touchable';
import { countDistinctLoads, listProfileWarnings, MIN_DISTINCT_LOAD_COUNT } from '@/domain/profile';
import type { ProfileDraft } from '@/domain/profiles/profileDraft';
import { useUnits } from '@/hooks/useUnits';

export function getDraftBadge(
  { fit, points, saveProblem }: ProfileDraft,
  successLabel: string,
): BadgeContent {
  if (!fit)
    return {
      label: `${countDistinctLoads(points)} of ${MIN_DISTINCT_LOAD_COUNT} loads`,
      tone: 'neutral',
    };
  return saveProblem !== null || listProfileWarnings(fit, points).length > 0
    ? { label: 'Check runs', tone: 'warning', icon: 'alert-circle' }
    : { label: successLabel, tone: 'success', icon: 'checkmark' };
}

export function DraftSummary({ draft: { fit, points } }: { draft: ProfileDraft }): ReactNode {
  const units = useUnits();
  return (
    <Column>
      <MetricGrid
        hasBackground={false}
        valueVariant="cardTitle"
        metrics={[
          createMetric('v0', fit?.v0 ?? null, units.speed),
          createMetric('L0', fit?.l0 ?? null, units.load),
          { label: 'Fit R²', value: fit?.r2.toFixed(3) ?? null },
        ]}
      />
      <ProfileChart points={points} fit={fit} units={units} />
    </Column>
  );
}

export function DraftCard({
  draft,
  onPress,
}: {
  draft: ProfileDraft;
  onPress: () => void;
}): ReactNode {
  const { name } = draft.athlete;
  const badge = getDraftBadge(draft, 'Good fit');
  return (
    <Touchable aria-label={`${name}, ${badge.label}`} onPress={onPress} style={styles.fill}>
      <Card style={styles.fill}>
        <Row gap="sm">
          <Avatar name={name} />
          <Column flex={1}>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
          </Column>
          <Badge {...badge} />
        </Row>
        <DraftSummary draft={draft} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
