import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { Input } from '@/components/forms/Input';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import { MAX_ROSTER_BYTES, ROSTER_TOO_LARGE_MESSAGE } from '@/domain/rosters/rosterTable';
import { ResponsiveColumns } from '@/screens/athletes/ResponsiveColumns';
import { RosterColumnsCard } from './RosterColumnsCard';

export interface RosterSource {
  name: string;
  text: string;
}

interface SourceError {
  name: string;
  message: string;
}

interface RosterSourceFormProps {
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  /** Why the last submitted source is unreadable. */
  error: SourceError | null;
  onSubmit: (source: RosterSource) => void;
}

export function RosterSourceForm({
  pastedText,
  onPastedTextChange,
  error,
  onSubmit,
}: RosterSourceFormProps): ReactNode {
  const { files } = useAppServices();
  const [sizeError, setSizeError] = useState<SourceError | null>(null);
  const visibleError = sizeError ?? error;

  function submitSource(source: RosterSource): void {
    setSizeError(null);
    onSubmit(source);
  }

  const pickFile = useAction('Couldn’t open the file', async () => {
    const file = await files.pickFile();
    if (!file) return;
    const { name } = file;
    if (file.sizeBytes > MAX_ROSTER_BYTES)
      setSizeError({ name, message: ROSTER_TOO_LARGE_MESSAGE });
    else submitSource({ name, text: new TextDecoder().decode(await file.readBytes()) });
  });

  return (
    <Screen>
      <ScreenHeader
        title="Import a roster"
        subtitle="You check the list before anything is saved"
      />
      {visibleError && (
        <Banner
          tone="danger"
          title={`Couldn’t read ${visibleError.name}`}
          message={visibleError.message}
        />
      )}
      <ScrollContent>
        <ResponsiveColumns>
          <Column gap="md">
            <Card title="From a file" subtitle="A CSV file of up to 5,000 athletes and 2 MB">
              <Button
                label="Choose a file"
                icon="document-text-outline"
                isBusy={pickFile.isRunning}
                onPress={pickFile.run}
              />
            </Card>
            <Card title="From a spreadsheet" subtitle="Copy the cells together with their headings">
              <Input
                multiline
                aria-label="Pasted cells"
                placeholder="Paste here"
                autoCorrect={false}
                value={pastedText}
                onChangeText={onPastedTextChange}
              />
              <Button
                label="Preview"
                variant="secondary"
                disabled={pastedText === ''}
                onPress={() => submitSource({ name: 'the pasted cells', text: pastedText })}
              />
            </Card>
          </Column>
          <RosterColumnsCard />
        </ResponsiveColumns>
      </ScrollContent>
    </Screen>
  );
}
