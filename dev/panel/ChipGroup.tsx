import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import { SPACING } from '@/constants/layout';

export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <AppText role="heading" variant="caption" weight="semibold" color="secondaryText">
        {title}
      </AppText>
      <Row wrap style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

interface ChoiceGroupProps<Value> {
  title: string;
  choices: readonly (readonly [label: string, value: Value])[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <ChipGroup title={title}>
      {choices.map(([label, choice]) => (
        <Chip
          key={label}
          label={label}
          aria-label={`${title}: ${label}`}
          role="radio"
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.xs },
});
