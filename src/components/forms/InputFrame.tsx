import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Flex';
import { useColors } from '@/components/theme';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';

interface InputFrameProps {
  borderColor: ColorName;
  children: ReactNode;
}

/** The bordered box of a text input or picker. */
export function InputFrame({ borderColor, children }: InputFrameProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      gap="sm"
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors[borderColor] }]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
