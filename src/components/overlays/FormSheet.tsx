import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeWriteFailure } from '@/components/describeWriteFailure';
import { Row } from '@/components/Flex';
import { useConfirmation } from './OverlayContext';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  /** Whether closing would lose an edit, and so needs a confirmation. */
  isDirty: boolean;
  saveLabel?: string;
  /** Validates, writes and closes the sheet. A rejection is shown, and the form keeps its values. */
  onSave: () => Promise<unknown>;
  /** Confirms, deletes and closes the sheet. */
  onDelete?: () => Promise<unknown>;
}

export function FormSheet({
  isDirty,
  saveLabel = 'Save',
  onSave,
  onDelete,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isWritingRef = useRef(false);

  async function runWrite(write: () => Promise<unknown>): Promise<void> {
    // A second press during the write would create the record twice.
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setFailureMessage(null);
    try {
      await write();
    } catch (error) {
      setFailureMessage(describeWriteFailure(error));
    } finally {
      isWritingRef.current = false;
    }
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  const footer = (
    <>
      {failureMessage !== null && (
        <Banner tone="danger" title="Couldn’t save this change" message={failureMessage} />
      )}
      <Row gap="md">
        {onDelete && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="dangerTint"
            onPress={() => void runWrite(onDelete)}
          />
        )}
        <Button label={saveLabel} onPress={() => void runWrite(onSave)} style={styles.save} />
      </Row>
    </>
  );
  return <Sheet {...sheetProps} onClose={() => void requestClose()} footer={footer} />;
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
