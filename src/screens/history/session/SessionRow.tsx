import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { useColors, useSizeClass } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { formatTimeOfDay } from '@/domain/dates';
import type { Timestamp } from '@/domain/entities';
import { getSessionTitle } from '@/domain/results/historyText';
import { formatCount, joinDetails } from '@/domain/text';
import { RepSpeed } from '../RepSpeed';

interface SessionRowProps {
  session: SessionSummary;
  /** Whether `session` summarises one athlete's reps. */
  isAthleteHistory: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function DateTile({
  timestamp,
  isSelected,
}: {
  timestamp: Timestamp;
  isSelected: boolean;
}): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'onFill' : 'primaryText';
  return (
    <Column
      style={[styles.tile, { backgroundColor: colors[isSelected ? 'primaryFill' : 'primaryTint'] }]}
    >
      <AppText allowFontScaling={false} variant="caption" weight="medium" color={color}>
        {format(timestamp, 'EEE')}
      </AppText>
      <AppText allowFontScaling={false} variant="label" weight="bold" color={color}>
        {format(timestamp, 'd')}
      </AppText>
    </Column>
  );
}

function ExerciseBadges({ names }: { names: string[] }): ReactNode {
  return (
    <Row wrap flex={1.3} gap="xs" justify="flex-end">
      {names.map((name) => (
        <Badge key={name} label={name} />
      ))}
    </Row>
  );
}

export function SessionRow({
  session,
  isAthleteHistory,
  isSelected,
  onSelect,
}: SessionRowProps): ReactNode {
  const colors = useColors();
  const sizeClass = useSizeClass();
  const { kind, startedAt, bestRep } = session;
  const rowProps = {
    leading: <DateTile timestamp={startedAt} isSelected={isSelected} />,
    subtitle: joinDetails([
      formatTimeOfDay(startedAt),
      !isAthleteHistory && formatCount(session.athleteIds.length, 'athlete'),
      formatCount(session.repCount, 'rep'),
    ]),
    'aria-selected': isSelected,
    onPress: onSelect,
    style: [styles.row, isSelected && { backgroundColor: colors.primaryTint }],
  };

  if (isAthleteHistory) {
    return (
      <ListRow
        {...rowProps}
        title={getSessionTitle(kind === 'profile' ? { kind, name: null } : session)}
        trailing={bestRep && <RepSpeed showsConditions rep={bestRep} bestKind={null} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      hasChevron={sizeClass !== 'expanded'}
      title={getSessionTitle(session)}
      trailing={sizeClass === 'medium' && <ExerciseBadges names={session.exerciseNames} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66, paddingHorizontal: SPACING.md - 2, borderRadius: RADIUS.control },
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
