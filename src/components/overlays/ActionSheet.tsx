import type { ReactNode } from 'react';
import { DividedList } from '@/components/DividedList';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import type { Tone } from '@/constants/colors';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu of secondary actions. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {actions.map(({ icon, tone, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            leading={<RoundIcon name={icon} tone={tone} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
