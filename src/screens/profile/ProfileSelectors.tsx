import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import { formatDay } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/useUnits';

interface ProfileSelectorProps {
  /** Newest first. */
  profiles: ProfileListItem[];
  selectedId: string;
  onSelect: (profileId: string) => void;
}

export function ProfileChips({ profiles, selectedId, onSelect }: ProfileSelectorProps): ReactNode {
  const now = useCurrentTime();
  return (
    <ChipScroller>
      {profiles.map(({ id, createdAt, hasCorrectedRep }, index) => (
        <Chip
          key={id}
          role="radio"
          label={formatDay(createdAt, now)}
          detail={index === 0 ? 'Latest' : undefined}
          icon={hasCorrectedRep ? 'alert-circle' : undefined}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}

export function ProfileList({ profiles, selectedId, onSelect }: ProfileSelectorProps): ReactNode {
  const { speed, load } = useUnits();
  const colors = useColors();
  const now = useCurrentTime();
  return (
    <Card style={styles.card}>
      <FlashList
        data={profiles}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, createdAt, v0, l0, hasCorrectedRep }, index }) => (
          <ListRow
            role="radio"
            aria-checked={id === selectedId}
            title={formatDay(createdAt, now)}
            subtitle={joinDetails([
              `v0 ${speed.formatValue(v0)}`,
              l0 !== null && `L0 ${load.formatValue(l0)}`,
            ])}
            trailing={
              hasCorrectedRep ? (
                <Badge tone="warning" label="Run corrected" />
              ) : (
                index === 0 && <Badge tone="success" label="Latest" />
              )
            }
            onPress={() => onSelect(id)}
            style={[styles.row, id === selectedId && { backgroundColor: colors.primaryTint }]}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: SPACING.lg, padding: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
