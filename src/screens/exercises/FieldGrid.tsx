import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Flex';

/** Lays fields out in two columns on a tablet and in one on a phone. */
export function FieldGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={styles.cell}>
            {field}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
