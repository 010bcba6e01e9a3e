import type { RepAssessment } from '@/domain/results/ranking';
import type { BadgeContent } from '@/screens/control/laneText';

export const RECORD_BADGES: Record<NonNullable<RepAssessment['record']>, BadgeContent> = {
  allTimeBest: { label: 'All-time best', tone: 'warning', icon: 'trophy' },
  bestAtLoad: { label: 'Best at this load', tone: 'primary', icon: 'ribbon' },
  sessionBest: { label: 'Session best', tone: 'success', icon: 'star' },
};
