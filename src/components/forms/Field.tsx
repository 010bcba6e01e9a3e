import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { useIosAnnouncement } from '@/components/useIosAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useIosAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      <AppText variant="detail" weight="semibold">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="detail" color="dangerText">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
