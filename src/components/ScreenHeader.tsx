import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The header of a pushed screen: Back, a title and actions. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="arrow-back"
        label="Back"
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      <Column flex={1}>
        <AppText role="heading" variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60 },
  back: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
