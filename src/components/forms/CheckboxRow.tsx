import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Checkmark } from './Checkmark';

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Checkmark isChecked={value} />}
      {...rowProps}
    />
  );
}
