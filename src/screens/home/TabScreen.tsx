import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button, type ButtonProps } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { ActiveSessionBar } from '@/screens/live/ActiveSessionBar';
import { useStackNavigation } from '@/screens/routes';
import { SubscriptionBanner } from '@/screens/subscription/SubscriptionBanner';
import { DataEpochBanner } from '@/screens/sync/DataEpochBanner';
import { FirstDownloadBanner } from '@/screens/sync/FirstDownloadBanner';
import { SyncChip } from '@/screens/sync/SyncChip';

interface TabScreenProps {
  title: string;
  /** Shown beside the title unless it is 0. */
  count?: number;
  /** At most two, the main one last: in the header on a tablet, under the thumb on a phone. */
  actions?: ButtonProps[];
  children: ReactNode;
}

/** The frame of every tab: title, backup status, Settings, actions and app-wide notices. */
export function TabScreen({ title, count = 0, actions = [], children }: TabScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const isCompact = useSizeClass() === 'compact';
  const buttons = actions.map((action) => (
    <Button key={action.label} style={isCompact && styles.compactAction} {...action} />
  ));
  return (
    <Screen hasTabBar>
      <Row gap="md" style={styles.header}>
        <Row flex={1} gap="sm">
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          {count > 0 && !isCompact && <Badge label={String(count)} tone="primary" />}
        </Row>
        <Row style={styles.status}>
          <SyncChip />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
        {!isCompact && buttons}
      </Row>
      <ActiveSessionBar />
      <DataEpochBanner />
      <SubscriptionBanner />
      <FirstDownloadBanner />
      <Column flex={1} gap="md" style={isCompact ? styles.compactBody : styles.body}>
        <Column flex={1} gap="sm">
          {children}
        </Column>
        {isCompact && buttons.length > 0 && <Row gap="sm">{buttons}</Row>}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64 },
  // Aligns the gear's glyph, rather than its touch target, with the edge of the content.
  status: { marginRight: -SPACING.md },
  body: { paddingBottom: SPACING.lg },
  compactBody: { paddingBottom: SPACING.md },
  compactAction: { flex: 1, paddingHorizontal: SPACING.sm },
});
