import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { useAthlete } from '@/hooks/athleteQueries';
import { DeletedAthleteState } from '@/screens/athletes/DeletedAthleteState';
import { useExport } from '@/screens/export/useExport';
import type { ScreenProps } from '@/screens/routes';
import { SessionBrowser } from './session/SessionBrowser';

export function AthleteHistoryScreen({ route }: ScreenProps<'AthleteHistory'>): ReactNode {
  const { athleteId } = route.params;
  const athlete = useAthlete(athleteId).data;
  const exportFile = useExport();
  return (
    <Screen>
      <ScreenHeader title="Session history" subtitle={athlete?.name}>
        {athlete && (
          <IconButton
            icon="share-outline"
            label="Export all results"
            disabled={exportFile.isRunning}
            onPress={() => exportFile.run({ type: 'athlete', athleteId })}
          />
        )}
      </ScreenHeader>
      <View style={styles.body}>
        {athlete === null ? <DeletedAthleteState /> : <SessionBrowser athleteId={athleteId} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingBottom: SPACING.lg },
});
