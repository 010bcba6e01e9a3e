import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { formatBodyMass } from '@/domain/athletes/athleteText';
import type { Athlete } from '@/domain/entities';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { useOpenTraining } from '@/screens/history/useOpenTraining';
import { useStackNavigation } from '@/screens/routes';
import { EditAthleteButton } from './EditAthleteButton';
import { listSummaryMetrics } from './listSummaryMetrics';
import type { AthleteOverview } from './readAthleteOverview';

interface AthleteSummaryCardProps {
  overview: AthleteOverview;
  onEdit?: (athlete: Athlete) => void;
}

export function AthleteSummaryCard({ overview, onEdit }: AthleteSummaryCardProps): ReactNode {
  const { athlete, groups, tags } = overview;
  const navigation = useStackNavigation();
  const { openProfileBuilder } = useOpenTraining();
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const metrics = listSummaryMetrics(overview, units);

  const buttons = (
    <Row gap="sm">
      <Button
        label="Targets"
        variant="secondary"
        style={isCompact && styles.wideButton}
        onPress={() => navigation.navigate('Targets', { athleteId: athlete.id })}
      />
      <Button
        label="New profile"
        variant={isCompact ? 'primary' : 'secondary'}
        style={isCompact && styles.wideButton}
        onPress={() => openProfileBuilder([athlete.id])}
      />
    </Row>
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Row flex={1} gap="lg">
          <Avatar isLarge name={athlete.name} variant="solid" />
          <Column flex={1} gap="xs">
            <AppText
              role="heading"
              variant={isCompact ? 'subheading' : 'heading'}
              numberOfLines={4}
            >
              {athlete.name}
            </AppText>
            <Row wrap style={styles.details}>
              <AppText variant="detail" color="secondaryText">
                {joinDetails([
                  formatBodyMass(athlete, units),
                  athlete.birthYear !== null && `Born ${athlete.birthYear}`,
                ])}
              </AppText>
              {groups.map(({ id, name }) => (
                <Badge key={id} label={name} tone="primary" />
              ))}
              {tags.map(({ id, label }) => (
                <Badge key={id} label={label} />
              ))}
            </Row>
          </Column>
        </Row>
        {onEdit && <EditAthleteButton onPress={() => onEdit(athlete)} />}
        {!isCompact && buttons}
      </Row>
      {metrics.some(({ value }) => value !== null) && (
        <MetricGrid metrics={metrics} columnCount={isCompact ? 2 : 4} />
      )}
      {isCompact && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  details: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  wideButton: { flexGrow: 1, flexShrink: 1 },
});
