import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { useObservable } from '@/hooks/useObservable';
import type { RunOptions } from '@dev/simulator/model/simulateRun';
import type { SimulatedMachine } from '@dev/simulator/SimulatedMachine';
import { ChipGroup, ChoiceGroup } from './ChipGroup';

const SHORT_RUN_SAMPLE_COUNT = 5;

const PEAK_SPEED_CHOICES = [
  ['Model', undefined],
  ['9 m/s', 9],
  ['8 m/s', 8],
  ['7 m/s', 7],
] as const;

const SPIKE_CHOICES = [
  ['None', null],
  ['Force', 'force'],
  ['Speed', 'speed'],
  ['Power', 'power'],
] as const;

/** What the athlete on `machine` does next. Each choice resets once a run has used it. */
export function RunControls({ machine }: { machine: SimulatedMachine }): ReactNode {
  const isArmed = useObservable(machine.state, ({ activity }) => activity === 'armed');
  const { nextRun, spike } = useObservable(machine.faults);
  const { peakSpeedMs, startsWithWalk = false, sampleCount } = nextRun;
  const isShort = sampleCount !== undefined;

  function updateNextRun(changes: RunOptions): void {
    machine.setFaults({ nextRun: { ...nextRun, ...changes } });
  }

  return (
    <>
      <ChipGroup title="Next run">
        <Chip
          label="Walk first"
          isSelected={startsWithWalk}
          onPress={() => updateNextRun({ startsWithWalk: !startsWithWalk })}
        />
        <Chip
          label={`${SHORT_RUN_SAMPLE_COUNT} samples`}
          isSelected={isShort}
          onPress={() =>
            updateNextRun({ sampleCount: isShort ? undefined : SHORT_RUN_SAMPLE_COUNT })
          }
        />
        <Chip label="Run now" icon="play" disabled={!isArmed} onPress={() => machine.startRun()} />
      </ChipGroup>
      {machine.specification.type === 'sprint' && (
        <ChoiceGroup
          title="Peak speed"
          choices={PEAK_SPEED_CHOICES}
          value={peakSpeedMs}
          onChange={(value) => updateNextRun({ peakSpeedMs: value })}
        />
      )}
      <ChoiceGroup
        title="Spike"
        choices={SPIKE_CHOICES}
        value={spike}
        onChange={(value) => machine.setFaults({ spike: value })}
      />
    </>
  );
}
