import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DividedList } from '@/components/DividedList';
import { Column, Row } from '@/components/Flex';
import { Checkmark } from '@/components/forms/Checkmark';
import { IconButton } from '@/components/IconButton';
import { useColors } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { ValueText } from '@/components/ValueText';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import type { ProfileRun } from '@/domain/profiles/profileDraft';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState } from '@/screens/control/SessionContext';
import { isFocusedLaneRecording } from '@/screens/live/selectors';

const NUMBER_DIAMETER = 36;

interface RunActions {
  onIncludedChange: (repId: string, isIncluded: boolean) => void;
  onRepeat: (run: ProfileRun) => void;
}

interface RunTableProps extends RunActions {
  runs: ProfileRun[];
  /** One text for each run that is still to come. */
  plannedRunTexts: string[];
}

function RunNumber({ value }: { value: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.number, { backgroundColor: useColors().primaryTint }]}>
      <AppText variant="detail" weight="bold" color="primaryText">
        {value}
      </AppText>
    </View>
  );
}

function RunRow({
  run,
  runNumber,
  onIncludedChange,
  onRepeat,
}: RunActions & { run: ProfileRun; runNumber: number }): ReactNode {
  const { load, speed } = useUnits();
  const isRecording = useSessionState(isFocusedLaneRecording);
  const { repId, loadKg, peakSpeedMs, isIncluded } = run;
  const valueProps = {
    variant: 'cardTitle',
    color: isIncluded ? 'text' : 'secondaryText',
  } as const;
  return (
    <Row style={styles.row}>
      <RunNumber value={runNumber} />
      <Column style={styles.load}>
        <ValueText value={load.formatNumber(loadKg)} unit={load.symbol} {...valueProps} />
      </Column>
      <Column style={styles.speed}>
        <ValueText value={speed.formatNumber(peakSpeedMs)} unit={speed.symbol} {...valueProps} />
      </Column>
      <IconButton
        icon="repeat"
        label={`Repeat run ${runNumber}`}
        color="secondaryText"
        disabled={isRecording}
        onPress={() => onRepeat(run)}
      />
      <Touchable
        role="checkbox"
        aria-label={`Use run ${runNumber}`}
        aria-checked={isIncluded}
        onPress={() => onIncludedChange(repId, !isIncluded)}
        style={styles.control}
      >
        <Checkmark isChecked={isIncluded} />
      </Touchable>
    </Row>
  );
}

export function RunTable({ runs, plannedRunTexts, ...actions }: RunTableProps): ReactNode {
  const headingProps = { variant: 'caption', color: 'secondaryText', numberOfLines: 1 } as const;
  return (
    <DividedList>
      <Row aria-hidden style={styles.headings}>
        <AppText {...headingProps} style={styles.load}>
          Load
        </AppText>
        <AppText {...headingProps} style={styles.speed}>
          Peak speed
        </AppText>
        <AppText {...headingProps} align="center" style={styles.control}>
          Redo
        </AppText>
        <AppText {...headingProps} align="center" style={styles.control}>
          Use
        </AppText>
      </Row>
      {runs.map((run, index) => (
        <RunRow key={run.repId} run={run} runNumber={index + 1} {...actions} />
      ))}
      {plannedRunTexts.map((text, index) => (
        <Row key={index} style={styles.row}>
          <RunNumber value={runs.length + index + 1} />
          <AppText variant="detail" color="secondaryText">
            {text}
          </AppText>
        </Row>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the checkbox's glyph, not its touch target, with the edge.
  headings: {
    marginRight: -SPACING.md,
    paddingLeft: NUMBER_DIAMETER + SPACING.md,
    paddingBottom: SPACING.xs,
  },
  row: { marginRight: -SPACING.md, minHeight: 50 },
  number: {
    width: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.md,
    borderRadius: RADIUS.round,
  },
  load: { flex: 1 },
  speed: { flex: 1.2 },
  control: { width: SIZES.touchTarget, alignItems: 'center' },
});
