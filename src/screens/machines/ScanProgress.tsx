import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { useColors } from '@/components/theme';

export function ScanProgress(): ReactNode {
  return (
    <Row gap="sm" aria-live="polite">
      <ActivityIndicator aria-hidden color={useColors().primaryText} />
      <AppText variant="detail" color="secondaryText">
        Scanning…
      </AppText>
    </Row>
  );
}
