import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';

/** Tells the coach why an analysis has no numbers. */
export function Explanation({ text }: { text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-circle-outline" size={18} color="secondaryText" />
      <AppText variant="detail" color="secondaryText">
        {text}
      </AppText>
    </Row>
  );
}
