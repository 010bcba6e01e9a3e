import type { ReactNode } from 'react';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder and accessible name: "Search athletes". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        value === ''
          ? undefined
          : { icon: 'close-circle', label: 'Clear search', onPress: () => onChangeText('') }
      }
    />
  );
}
