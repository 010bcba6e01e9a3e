import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { Rep } from '@/domain/entities';
import { getFirstName } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import type { TrainingSession } from '@/services/training/TrainingSession';

/** Announces each new result of any lane to screen readers and, if enabled, aloud. */
export function useResultAnnouncements(session: TrainingSession): void {
  const { device, preferences } = useAppServices();
  const { speed } = useUnits();

  useEffect(() => {
    function announceResult(rep: Rep, athleteName: string): void {
      const formatResult = (formatSpeed: (speedMs: number) => string): string =>
        rep.status === 'valid' ? formatSpeed(rep.peakSpeedMs) : 'rep discarded';
      AccessibilityInfo.announceForAccessibility(
        `${athleteName}, ${formatResult(speed.formatValue)}`,
      );
      if (preferences.state.getValue().speaksResults) {
        device.speakText(`${getFirstName(athleteName)}, ${formatResult(speed.formatNumber)}`);
      }
    }

    const announcedRepIds = new Set(session.state.getValue().reps.map(({ id }) => id));
    return session.state.subscribe(() => {
      const { lanes, athletes } = session.state.getValue();
      for (const rep of lanes.flatMap(({ lastResult }) => lastResult?.rep ?? [])) {
        if (announcedRepIds.has(rep.id)) continue;
        announcedRepIds.add(rep.id);
        const athlete = athletes.find(({ id }) => id === rep.athleteId);
        if (athlete) announceResult(rep, athlete.name);
      }
    });
  }, [device, preferences, session, speed]);
}
