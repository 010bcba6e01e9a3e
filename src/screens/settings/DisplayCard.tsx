import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { RoundIcon } from '@/components/RoundIcon';
import { usePreferences } from '@/hooks/usePreferences';
import { PreferenceChoice } from './PreferenceChoice';
import { useUpdatePreferences } from './useUpdatePreferences';

export function DisplayCard(): ReactNode {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title="Appearance and sound">
      <DividedList>
        <PreferenceChoice
          name="appearance"
          title="Theme"
          icon="contrast"
          options={[
            { value: 'system', label: 'Auto' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
        />
        <SwitchRow
          leading={<RoundIcon name="volume-high" />}
          title="Spoken results"
          subtitle="Read each result aloud"
          value={preferences.speaksResults}
          onChange={(speaksResults) => updatePreferences({ speaksResults })}
        />
      </DividedList>
    </Card>
  );
}
