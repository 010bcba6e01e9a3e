import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/layout';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex },
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...flexProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
