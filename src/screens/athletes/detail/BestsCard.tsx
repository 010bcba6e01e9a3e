import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { ValueText } from '@/components/ValueText';
import { useAppServices } from '@/contexts/AppServicesContext';
import { formatDay } from '@/domain/dates';
import type { Rep } from '@/domain/entities';
import { formatRepConditions } from '@/domain/results/historyText';
import { useUnits } from '@/hooks/useUnits';
import { useStackNavigation } from '@/screens/routes';

/** The athlete's best rep in each exercise. A row opens that exercise's trend. */
export function BestsCard({ bests }: { bests: Rep[] }): ReactNode {
  const { clock } = useAppServices();
  const navigation = useStackNavigation();
  const units = useUnits();
  return (
    <Card title="All-time bests">
      <DividedList>
        {bests.map((rep) => (
          <ListRow
            key={rep.exerciseId}
            hasChevron
            title={rep.exerciseName}
            subtitle={formatRepConditions(rep, units)}
            trailing={
              <Column align="flex-end">
                <ValueText
                  variant="cardTitle"
                  value={units.speed.formatNumber(rep.peakSpeedMs)}
                  unit={units.speed.symbol}
                />
                <AppText variant="caption" color="secondaryText">
                  {formatDay(rep.recordedAt, clock.now())}
                </AppText>
              </Column>
            }
            onPress={() =>
              navigation.navigate('AthleteTrend', {
                athleteId: rep.athleteId,
                exerciseId: rep.exerciseId,
              })
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
