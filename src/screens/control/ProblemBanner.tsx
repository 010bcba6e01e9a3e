import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { type ArmProblem, formatProblem } from '@/domain/training/armProblem';
import { formatShortLoad } from '@/domain/training/loadText';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState, useTrainingSession } from './SessionContext';
import { useLoadSheet } from './useLoadSheet';
import { type Fixes, useProblemFixes } from './useProblemFixes';

/** Says why the focused lane cannot be armed, and offers the fix. */
export function ProblemBanner(): ReactNode {
  const units = useUnits();
  const { controls } = useTrainingSession();
  const { problem, athlete, exercise, nextAthleteId } = useSessionState(
    (state) => state.focusedLane,
  );
  const { listFixes, fixSheet } = useProblemFixes();
  const { openLoadSheet, loadSheet } = useLoadSheet();
  const setLoadFix = { label: 'Set load', onPress: openLoadSheet };
  const skipFixes =
    nextAthleteId === null ? [] : [{ label: 'Skip', onPress: () => controls.skipAthlete() }];

  function listLaneFixes(laneProblem: ArmProblem): Fixes {
    switch (laneProblem.type) {
      case 'loadOutOfRange':
      case 'eccentricLoadOutOfRange': {
        const label = `Use ${formatShortLoad(laneProblem.usableLoadKg, units)}`;
        return [{ label, onPress: () => controls.setLoad(laneProblem.usableLoadKg) }];
      }
      case 'missingSpeedLimit':
      case 'speedLimitTooHigh':
        return [{ label: 'Set speed limit', onPress: openLoadSheet }];
      case 'unconfirmedSpeedLimit':
        return [
          { label: 'Change limit', onPress: openLoadSheet },
          { label: 'Confirm limit', onPress: () => controls.confirmSpeedLimit() },
        ];
      case 'missingVariableCurve':
        return [setLoadFix];
      case 'missingBodyMass':
        return skipFixes;
      case 'missingProfile':
      case 'unusableProfile':
      case 'targetSpeedTooHigh':
        return [...skipFixes, setLoadFix];
      default:
        return [];
    }
  }

  return (
    <>
      {problem && (
        <Banner
          title={formatProblem(problem, units, athlete?.name)}
          actions={[
            ...listLaneFixes(problem),
            ...listFixes({ type: problem.type, athlete, exercise }),
          ]}
        />
      )}
      {fixSheet}
      {loadSheet}
    </>
  );
}
