import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import type { AthleteListItem } from '@/database/repositories/AthleteRepository';
import { type Collection, isMember } from '@/domain/athletes/athleteCollections';
import { formatBodyMass } from '@/domain/athletes/athleteText';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';

interface AthleteRowProps {
  athlete: AthleteListItem;
  /** All tags; the row shows the athlete's own. */
  tags: Collection[];
  isSelected: boolean;
  onPress: (athleteId: string) => void;
}

export const AthleteRow = memo(function AthleteRow({
  athlete,
  tags,
  isSelected,
  onPress,
}: AthleteRowProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const tagNames = tags.filter((tag) => isMember(athlete, tag)).map(({ name }) => name);
  const maxSpeed = athlete.latestV0 !== null && (
    <Column align="flex-end">
      <AppText isNumeric variant="label" weight="bold">
        {units.speed.formatNumber(athlete.latestV0)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        v0 {units.speed.symbol}
      </AppText>
    </Column>
  );
  return (
    <ListRow
      title={athlete.name}
      subtitle={joinDetails([formatBodyMass(athlete, units), ...tagNames])}
      leading={<Avatar name={athlete.name} variant={isSelected ? 'solid' : 'tint'} />}
      trailing={maxSpeed}
      aria-selected={isSelected}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryTint }]}
      onPress={() => onPress(athlete.id)}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 66, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
