import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { useSizeClass } from '@/components/theme';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { useSessionHistory } from '@/hooks/sessionQueries';
import { useStackNavigation } from '@/screens/routes';
import { NoSessionsState } from './NoSessionsState';
import { SessionDetail } from './SessionDetail';
import { SessionList } from './SessionList';

interface SessionBrowserProps {
  /** Restricts the history to this athlete. */
  athleteId?: string;
}

/** The paged session history; on a wide window, with the selected session beside it. */
export function SessionBrowser({ athleteId }: SessionBrowserProps): ReactNode {
  const navigation = useStackNavigation();
  const isExpanded = useSizeClass() === 'expanded';
  const history = useSessionHistory(athleteId);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function renderSessions(sessions: SessionSummary[]): ReactNode {
    const selected = sessions.find(({ id }) => id === selectedId) ?? sessions[0];
    if (!selected) return <NoSessionsState athleteIds={athleteId ? [athleteId] : undefined} />;
    const listProps = {
      sessions,
      isAthleteHistory: athleteId !== undefined,
      // Cancelling a running refetch would leave the loaded pages stale.
      onEndReached: () => void history.fetchNextPage({ cancelRefetch: false }),
    };
    if (!isExpanded) {
      return (
        <SessionList
          {...listProps}
          onSelect={(sessionId) => navigation.navigate('SessionDetail', { sessionId, athleteId })}
        />
      );
    }
    return (
      <Row flex={1} gap="lg" align="stretch">
        <Column style={styles.list}>
          <SessionList {...listProps} selectedId={selected.id} onSelect={setSelectedId} />
        </Column>
        <Column flex={1}>
          <SessionDetail key={selected.id} sessionId={selected.id} athleteId={athleteId} />
        </Column>
      </Row>
    );
  }

  return <QueryView query={history}>{renderSessions}</QueryView>;
}

const styles = StyleSheet.create({
  list: { width: '32.5%' },
});
