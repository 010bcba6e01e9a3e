import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TraceChart } from '@/components/charts/TraceChart';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useColors } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppServices } from '@/contexts/AppServicesContext';
import { createStoredTrace } from '@/domain/charts/storedTrace';
import type { Sample } from '@/domain/entities';
import { formatDayAndTime, formatRepConditions } from '@/domain/results/historyText';
import { decodeSamples } from '@/domain/samples';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { ComparisonSheet } from './ComparisonSheet';
import { Explanation } from './Explanation';
import { type RepReport, useRepReport } from './useRepReport';

function ComparisonLegend({
  report: { rep, athlete },
  onRemove,
}: {
  report: RepReport;
  onRemove: () => void;
}): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { clock } = useAppServices();
  return (
    <ListRow
      title={`Dashed: ${units.speed.formatValue(rep.peakSpeedMs)} by ${athlete.name}`}
      subtitle={joinDetails([
        formatDayAndTime(rep.recordedAt, clock.now()),
        rep.exerciseName,
        formatRepConditions(rep, units),
      ])}
      trailing={
        <IconButton
          icon="close"
          label="Remove comparison"
          color="secondaryText"
          onPress={onRemove}
        />
      }
      style={[styles.legend, { borderColor: colors.controlBorder }]}
    />
  );
}

/** A rep's trace, with an optional second rep overlaid. */
export function RepTrace({ samples, report }: { samples: Sample[]; report: RepReport }): ReactNode {
  const { rep, athlete } = report;
  const units = useUnits();
  const [isChoosing, setIsChoosing] = useState(false);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const comparedQuery = useRepReport(comparedId);
  const comparedRep = comparedQuery.data?.rep;
  const trace = useMemo(() => createStoredTrace(samples, rep), [samples, rep]);
  const comparedTrace = useMemo(
    () => (comparedRep ? createStoredTrace(decodeSamples(comparedRep.samples), comparedRep) : null),
    [comparedRep],
  );

  if (trace.timeS.length < 2) {
    return <Explanation text="The machine sent too few readings to draw a trace." />;
  }
  return (
    <>
      <View style={styles.chart}>
        <TraceChart trace={trace} comparedTrace={comparedTrace} units={units} />
      </View>
      {comparedId !== null && (
        <QueryView query={comparedQuery} isInline>
          {(compared) =>
            compared && <ComparisonLegend report={compared} onRemove={() => setComparedId(null)} />
          }
        </QueryView>
      )}
      <Row gap="md" justify="space-between" style={styles.controls}>
        <AppText variant="caption" color="secondaryText">
          Tap or drag on the trace to read its values.
        </AppText>
        <Chip
          label="Compare"
          icon="git-compare-outline"
          tone="primary"
          onPress={() => setIsChoosing(true)}
        />
      </Row>
      {isChoosing && (
        <ComparisonSheet
          rep={rep}
          athlete={athlete}
          onSelect={setComparedId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 360 },
  controls: { marginVertical: -SPACING.sm },
  legend: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
