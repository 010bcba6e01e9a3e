import { differenceInMinutes } from 'date-fns';
import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { createMetric, type Metric, MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import { useAppServices } from '@/contexts/AppServicesContext';
import { formatDayAndTime, getSessionTitle } from '@/domain/results/historyText';
import { joinDetails } from '@/domain/text';
import type { Units } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';
import { useExport } from '@/screens/export/useExport';
import { useOpenTraining } from '../useOpenTraining';
import { useResumeSession } from './useResumeSession';
import type { SessionReport } from './useSessionReport';

function listMetrics(
  { session, validReps, athleteResults }: SessionReport,
  units: Units,
): Metric[] {
  // A session may be ended or abandoned days later, so its duration runs to the last rep.
  const lastRep = validReps.at(-1);
  const durationMinutes =
    lastRep &&
    differenceInMinutes(lastRep.recordedAt, session.startedAt, { roundingMethod: 'ceil' });
  const fastestRep = maxBy(validReps, (rep) => rep.peakSpeedMs);
  const speedLabel = fastestRep?.mode === 'assisted' ? 'Top speed, assisted' : 'Top speed';
  return [
    { label: 'Athletes', value: String(athleteResults.length) },
    { label: 'Reps', value: String(validReps.length) },
    { label: 'Duration', value: durationMinutes?.toString() ?? null, unit: 'min' },
    createMetric(speedLabel, fastestRep?.peakSpeedMs ?? null, units.speed),
  ];
}

export function SessionSummaryCard({ report }: { report: SessionReport }): ReactNode {
  const { session, isReadOnly, athleteResults } = report;
  const { clock } = useAppServices();
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const exportFile = useExport();
  const { openSessionSetup, openProfileBuilder } = useOpenTraining();
  const resumeSession = useResumeSession(session);
  const athleteIds = athleteResults.map(({ athlete }) => athlete.id);
  const isActive = session.status === 'active';
  const actionStyle = isCompact && styles.compactAction;

  function repeatSession(): void {
    if (session.kind === 'profile') openProfileBuilder(athleteIds);
    else openSessionSetup({ athleteIds, exerciseIds: session.exerciseIds });
  }

  return (
    <Card>
      <Row wrap gap="md">
        <Column style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {getSessionTitle(session)}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {joinDetails([
              formatDayAndTime(session.startedAt, clock.now()),
              session.status === 'abandoned' && 'Not finished',
            ])}
          </AppText>
        </Column>
        <Row wrap gap="sm" style={isCompact && styles.fullWidth}>
          {athleteResults.some(({ exercises }) => exercises.length > 0) && (
            <Button
              label="Export CSV"
              variant="secondary"
              isBusy={exportFile.isRunning}
              onPress={() => exportFile.run({ type: 'session', sessionId: session.id })}
              style={actionStyle}
            />
          )}
          {isActive && !isReadOnly && (
            <Button label="Resume" icon="play" onPress={resumeSession} style={actionStyle} />
          )}
          {!isActive && athleteIds.length > 0 && (
            <Button
              label="Repeat session"
              variant="secondary"
              onPress={repeatSession}
              style={actionStyle}
            />
          )}
        </Row>
      </Row>
      {isReadOnly && (
        <Banner
          tone="primary"
          icon="tablet-landscape"
          title="In progress on another device"
          message="Its results appear here as they are backed up."
        />
      )}
      <MetricGrid metrics={listMetrics(report, units)} columnCount={isCompact ? 2 : 4} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: 200 },
  fullWidth: { width: '100%' },
  compactAction: { flexGrow: 1 },
});
