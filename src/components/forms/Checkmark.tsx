import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';

/** The drawn state of a checkbox; the control around it has the role. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkbox" size={26} color="speed" />
  ) : (
    <Icon name="square-outline" size={26} color="controlBorder" />
  );
}
