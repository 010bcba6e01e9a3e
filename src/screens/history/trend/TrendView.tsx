import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { useAppServices } from '@/contexts/AppServicesContext';
import { formatDay } from '@/domain/dates';
import type { Rep } from '@/domain/entities';
import { formatRepConditions } from '@/domain/results/historyText';
import type { TrendMetric } from '@/domain/results/trend';
import { useUnits } from '@/hooks/useUnits';
import { useStackNavigation } from '@/screens/routes';
import { RepSpeed } from '../RepSpeed';
import { TrendCard } from './TrendCard';

interface TrendViewProps {
  /** The fastest rep of each session, oldest first. */
  reps: Rep[];
  bestRepId?: string;
}

function TrendRepList({
  reps,
  bestRepId,
  header,
}: TrendViewProps & { header?: ReactElement }): ReactNode {
  const navigation = useStackNavigation();
  const units = useUnits();
  const { clock } = useAppServices();
  return (
    <FlashList
      data={[...reps].reverse()}
      keyExtractor={(rep) => rep.id}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: rep }) => (
        <Card style={styles.repCard}>
          <ListRow
            hasChevron
            title={formatDay(rep.recordedAt, clock.now())}
            subtitle={formatRepConditions(rep, units)}
            trailing={<RepSpeed rep={rep} bestKind={rep.id === bestRepId ? 'allTimeBest' : null} />}
            onPress={() => navigation.navigate('RepDetail', { repId: rep.id })}
          />
        </Card>
      )}
    />
  );
}

export function TrendView(props: TrendViewProps): ReactNode {
  const [metric, setMetric] = useState<TrendMetric>('peakSpeedMs');
  const card = <TrendCard reps={props.reps} selectedMetric={metric} onSelectMetric={setMetric} />;
  if (useSizeClass() !== 'expanded') return <TrendRepList {...props} header={card} />;
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={2}>
        <ScrollContent>{card}</ScrollContent>
      </Column>
      <Column flex={1}>
        <TrendRepList {...props} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  repCard: { marginBottom: SPACING.sm, paddingVertical: SPACING.xs },
});
