import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns';
import { groupBy } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  /** Active sessions first, then newest first. */
  sessions: SessionSummary[];
  isAthleteHistory: boolean;
  selectedId?: string;
  onSelect: (sessionId: string) => void;
  onEndReached: () => void;
}

/** A section's heading or one of its sessions. */
type ListItem = string | SessionSummary;

function insertHeadings(sessions: SessionSummary[]): ListItem[] {
  const sections = groupBy(sessions, ({ status, startedAt }) =>
    status === 'active' ? 'In progress' : format(startedAt, 'MMMM yyyy'),
  );
  return Object.entries(sections).flat(2);
}

export function SessionList({
  sessions,
  isAthleteHistory,
  selectedId,
  onSelect,
  onEndReached,
}: SessionListProps): ReactNode {
  const items = useMemo(() => insertHeadings(sessions), [sessions]);
  const refreshProps = usePullToRefresh();
  return (
    <Card style={styles.card}>
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        // A session that starts must appear at the top, not above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText
              role="heading"
              variant="detail"
              weight="semibold"
              color="secondaryText"
              style={styles.heading}
            >
              {item}
            </AppText>
          ) : (
            <SessionRow
              session={item}
              isAthleteHistory={isAthleteHistory}
              isSelected={item.id === selectedId}
              onSelect={() => onSelect(item.id)}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { padding: SPACING.sm - 2 },
  heading: { paddingHorizontal: SPACING.md - 2, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
