import { zip } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { DividedList } from './DividedList';
import { Row } from './Flex';

export interface ValueTableRow {
  label: string;
  /** One formatted number for each heading. */
  values: string[];
}

interface ValueTableProps {
  labelHeading: string;
  /** The width of the label column, relative to a value column. */
  labelFlex?: number;
  headings: string[];
  rows: ValueTableRow[];
}

function describeRow({ label, values }: ValueTableRow, headings: string[]): string {
  const cells = zip(headings, values).map((cell) => cell.join(' '));
  return `${label}: ${cells.join(', ')}`;
}

/** A read-only table of numbers. A screen reader reads each row with its headings. */
export function ValueTable({
  labelHeading,
  labelFlex = 1,
  headings,
  rows,
}: ValueTableProps): ReactNode {
  const labelStyle = { flex: labelFlex };
  return (
    <DividedList>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.headings}>
        <AppText variant="caption" color="secondaryText" style={labelStyle}>
          {labelHeading}
        </AppText>
        {headings.map((heading) => (
          <AppText
            key={heading}
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {rows.map((row) => (
        <Row
          key={row.label}
          accessible
          aria-label={describeRow(row, headings)}
          gap="xs"
          style={styles.row}
        >
          <AppText variant="detail" weight="medium" style={labelStyle}>
            {row.label}
          </AppText>
          {row.values.map((value, index) => (
            <AppText
              key={headings[index]}
              isNumeric
              variant="label"
              align="right"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.cell}
            >
              {value}
            </AppText>
          ))}
        </Row>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: SPACING.sm },
  row: { paddingVertical: SPACING.sm - 2 },
  cell: { flex: 1 },
});
