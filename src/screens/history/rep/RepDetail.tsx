import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import type { Athlete } from '@/domain/entities';
import { decodeSamples } from '@/domain/samples';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { RepAnalysis } from './RepAnalysis';
import { RepSummary } from './RepSummary';
import { RepTrace } from './RepTrace';
import type { RepReport } from './useRepReport';

export function RepDetail({ report }: { report: RepReport }): ReactNode {
  const isExpanded = useSizeClass() === 'expanded';
  const [editedAthlete, setEditedAthlete] = useState<Athlete | null>(null);
  const samples = useMemo(() => decodeSamples(report.rep.samples), [report.rep.samples]);
  const analysis = (
    <RepAnalysis report={report} samples={samples} onEditAthlete={setEditedAthlete} />
  );

  // The trace has the same ancestors at every width, so its comparison survives a rotation.
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <ScrollContent>
          <Card style={styles.resultCard}>
            <RepSummary report={report} />
            <RepTrace samples={samples} report={report} />
          </Card>
          {!isExpanded && analysis}
        </ScrollContent>
        {editedAthlete && (
          <AthleteFormSheet athlete={editedAthlete} onClose={() => setEditedAthlete(null)} />
        )}
      </Column>
      {isExpanded && (
        <Column style={styles.sidePane}>
          <ScrollContent>{analysis}</ScrollContent>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  resultCard: { flexGrow: 1 },
  sidePane: { width: 420 },
});
