import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { RoundIcon } from './RoundIcon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The smaller form for use inside a card or sheet. Otherwise it fills the screen. */
  isInline?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isInline = false,
  children,
}: EmptyStateProps): ReactNode {
  const content = (
    <Column align="center" gap={isInline ? 'md' : 'xxl'} style={styles.content}>
      <RoundIcon name={icon} tone={tone} diameter={isInline ? 56 : 120} />
      <Column gap={isInline ? 'xs' : 'md'} style={styles.fullWidth}>
        <AppText role="heading" variant={isInline ? 'label' : 'heading'} align="center">
          {title}
        </AppText>
        <AppText variant={isInline ? 'detail' : 'body'} color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {children !== undefined && (
        <Column gap="md" style={!isInline && styles.fullWidth}>
          {children}
        </Column>
      )}
    </Column>
  );
  if (isInline) return <Column style={styles.container}>{content}</Column>;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  content: { width: '100%', maxWidth: 360 },
  fullWidth: { alignSelf: 'stretch' },
});
