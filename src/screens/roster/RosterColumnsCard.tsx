import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Column, Row } from '@/components/Flex';
import { SPACING } from '@/constants/layout';

const COLUMNS = [
  { heading: 'Name', description: 'Or “First name” and “Last name”' },
  { heading: 'Weight', description: 'Or “Mass”, with “(kg)” or “(lb)”' },
  { heading: 'Birth year', description: 'Or “Date of birth”' },
  { heading: 'Height', description: '180, 1.80 or 5′11″' },
  { heading: 'Group, Tags', description: 'New ones are created for you' },
];

export function RosterColumnsCard(): ReactNode {
  return (
    <Card title="Columns that Towline reads" subtitle="In any order. Only the name is required.">
      <DividedList>
        {COLUMNS.map(({ heading, description }) => (
          <Row key={heading} gap="md" style={styles.row}>
            <Column flex={1}>
              <AppText variant="detail" weight="semibold">
                {heading}
              </AppText>
            </Column>
            <Column flex={2.5}>
              <AppText variant="detail" color="secondaryText">
                {description}
              </AppText>
            </Column>
          </Row>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
