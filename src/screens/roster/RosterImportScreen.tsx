import { type ReactNode, useMemo, useState } from 'react';
import { parseRoster } from '@/domain/roster';
import { usePreferences } from '@/hooks/usePreferences';
import { RosterPreview } from './RosterPreview';
import { type RosterSource, RosterSourceForm } from './RosterSourceForm';

export function RosterImportScreen(): ReactNode {
  const [massUnit, setMassUnit] = useState(usePreferences().massUnit);
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<RosterSource | null>(null);
  const roster = useMemo(() => source && parseRoster(source.text, massUnit), [source, massUnit]);
  const fileError = roster?.errors.find(({ rowNumber }) => rowNumber === null);

  if (!source || !roster || fileError) {
    return (
      <RosterSourceForm
        pastedText={pastedText}
        onPastedTextChange={setPastedText}
        error={source && fileError ? { name: source.name, message: fileError.message } : null}
        onSubmit={setSource}
      />
    );
  }
  return (
    <RosterPreview
      sourceName={source.name}
      roster={roster}
      massUnit={massUnit}
      onMassUnitChange={setMassUnit}
      onCancel={() => setSource(null)}
    />
  );
}
