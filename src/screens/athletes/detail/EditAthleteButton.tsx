import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';

export function EditAthleteButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <IconButton icon="create-outline" label="Edit athlete" color="primaryText" onPress={onPress} />
  );
}
