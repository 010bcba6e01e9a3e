import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** An `Avatar` or a `RoundIcon`. */
  leading?: ReactNode;
  /** Values or badges. A control belongs here only if the row itself has no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="secondaryText" />}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
});
