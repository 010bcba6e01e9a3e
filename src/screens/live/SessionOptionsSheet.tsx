import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RoundIcon } from '@/components/RoundIcon';
import { BODY_SIDE_LABELS } from '@/domain/labels';
import { getFirstName } from '@/domain/text';
import { usePreferences } from '@/hooks/usePreferences';
import { formatLaneName } from '@/screens/control/laneText';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';
import { useUpdatePreferences } from '@/screens/settings/useUpdatePreferences';

const SIDE_OPTIONS = [
  { value: 'none', label: 'No side' },
  { value: 'left', label: BODY_SIDE_LABELS.left },
  { value: 'right', label: BODY_SIDE_LABELS.right },
] as const;

interface SessionOptionsSheetProps {
  onAddAthletes: () => void;
  onOpenMachines: () => void;
  onEndSession: () => void;
  onClose: () => void;
}

export function SessionOptionsSheet({
  onAddAthletes,
  onOpenMachines,
  onEndSession,
  onClose,
}: SessionOptionsSheetProps): ReactNode {
  const updatePreferences = useUpdatePreferences();
  const { speaksResults } = usePreferences();
  const session = useTrainingSession();
  const {
    focusedLane: lane,
    lanes,
    athletes,
    isAutoAdvanceEnabled,
  } = useSessionState((state) => state);
  const nextAthlete = athletes.find(({ id }) => id === lane.nextAthleteId);
  const isRecording = lane.status === 'recording';

  function skipAthlete(): void {
    session.controls.skipAthlete();
    onClose();
  }

  return (
    <Sheet
      title="Session options"
      onClose={onClose}
      footer={<Button label="End session" icon="flag" variant="secondary" onPress={onEndSession} />}
    >
      <Field label="Side" hint="For turns and single-limb work, to compare left with right.">
        <SegmentedControl
          label="Side"
          options={SIDE_OPTIONS}
          value={lane.bodySide ?? 'none'}
          disabled={isRecording}
          onChange={(side) => session.controls.selectBodySide(side === 'none' ? null : side)}
        />
      </Field>
      <DividedList>
        {lane.athlete && nextAthlete && (
          <ListRow
            title={`Skip ${getFirstName(lane.athlete.name)}`}
            subtitle={`${nextAthlete.name} goes next`}
            leading={<RoundIcon name="play-skip-forward" />}
            disabled={isRecording}
            onPress={skipAthlete}
          />
        )}
        <ListRow
          hasChevron
          title="Add a latecomer"
          leading={<RoundIcon name="person-add" />}
          onPress={onAddAthletes}
        />
        <ListRow
          hasChevron
          title="Machines"
          subtitle={lanes.map(formatLaneName).join(', ')}
          leading={<RoundIcon name="bluetooth" />}
          onPress={onOpenMachines}
        />
        <SwitchRow
          title="Advance after each rep"
          subtitle="Next athlete, not armed"
          leading={<RoundIcon name="repeat" />}
          value={isAutoAdvanceEnabled}
          onChange={(isEnabled) => session.setAutoAdvance(isEnabled)}
        />
        <SwitchRow
          title="Spoken results"
          subtitle="Name and peak speed"
          leading={<RoundIcon name="volume-high" />}
          value={speaksResults}
          onChange={(isEnabled) => updatePreferences({ speaksResults: isEnabled })}
        />
      </DividedList>
    </Sheet>
  );
}
