import type { BadgeContent } from '@/components/Badge';
import type { RepAssessment } from '@/domain/results/ranking';

export const RECORD_BADGES: Record<NonNullable<RepAssessment['record']>, BadgeContent> = {
  allTimeBest: { label: 'All-time best', tone: 'warning', icon: 'trophy' },
  bestAtLoad: { label: 'Best at this load', tone: 'primary', icon: 'ribbon' },
  sessionBest: { label: 'Session best', tone: 'success', icon: 'star' },
};
