import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { useColors } from './theme';

interface CardProps extends ViewProps {
  title?: string;
  subtitle?: string;
  /** A badge, date or link at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({
  title,
  subtitle,
  accessory,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow: `0 2px 6px ${colors.shadow}` },
        style,
      ]}
      {...viewProps}
    >
      {title !== undefined && (
        <Row gap="md" align="flex-start">
          <Column flex={1}>
            <AppText role="heading" variant="cardTitle" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            )}
          </Column>
          {accessory !== undefined && <Row style={styles.accessory}>{accessory}</Row>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  // As tall as the title's line, so that a 48 dp control overflows it instead of moving the title.
  accessory: { height: 24, gap: SPACING.sm },
});
