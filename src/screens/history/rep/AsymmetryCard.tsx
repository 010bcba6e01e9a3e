import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ValueTable, type ValueTableRow } from '@/components/ValueTable';
import { calculateAsymmetryPct } from '@/domain/analysis/asymmetry';
import { calculateTurnPhases, type TurnPhases } from '@/domain/analysis/turnPhases';
import type { RepWithSamples } from '@/domain/entities';
import { decodeSamples } from '@/domain/samples';
import type { Units } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';
import { Explanation } from './Explanation';
import { TURN_PHASE_FIELDS } from './turnPhaseFields';
import type { RepReport } from './useRepReport';

type AsymmetryCardProps = Pick<RepReport, 'rep' | 'oppositeSideRep'>;

const TITLE = 'Left–right asymmetry';

function readPhases(rep: RepWithSamples | null): TurnPhases | null {
  return rep && calculateTurnPhases(decodeSamples(rep.samples), rep.direction);
}

function listRows(left: TurnPhases, right: TurnPhases, units: Units): ValueTableRow[] {
  return TURN_PHASE_FIELDS.flatMap(({ key, label, quantity }) => {
    const leftValue = left[key];
    const rightValue = right[key];
    if (leftValue === null || rightValue === null) return [];
    const { symbol, formatNumber } = units[quantity];
    const asymmetryPct = calculateAsymmetryPct(leftValue, rightValue);
    return {
      label: `${label} (${symbol})`,
      values: [formatNumber(leftValue), formatNumber(rightValue), `${asymmetryPct.toFixed(0)}%`],
    };
  });
}

function describeMissingAsymmetry({ rep, oppositeSideRep }: AsymmetryCardProps): string {
  if (rep.bodySide === null) return 'No side was chosen for this rep.';
  return oppositeSideRep
    ? 'Needs a clear turn on each side.'
    : 'Needs a rep on the other side, at the same load, in the same session.';
}

export function AsymmetryCard(props: AsymmetryCardProps): ReactNode {
  const { rep, oppositeSideRep } = props;
  const units = useUnits();
  const sideReps = rep.bodySide === 'left' ? [rep, oppositeSideRep] : [oppositeSideRep, rep];
  const [left, right] = sideReps.map(readPhases);
  if (!left || !right)
    return (
      <Card title={TITLE}>
        <Explanation text={describeMissingAsymmetry(props)} />
      </Card>
    );
  return (
    <Card title={TITLE} subtitle="Against the other side’s quickest rep">
      <ValueTable
        labelHeading="Phase"
        labelFlex={2.6}
        headings={['Left', 'Right', 'Gap']}
        rows={listRows(left, right, units)}
      />
    </Card>
  );
}
