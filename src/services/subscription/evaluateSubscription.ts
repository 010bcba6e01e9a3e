import { millisecondsInDay } from 'date-fns/constants';
import type { Timestamp } from '@/domain/entities';

export const GRACE_PERIOD_DAYS = 14;
const GRACE_NOTICE_DAYS = 3;
const MAX_CLOCK_ROLLBACK_MILLIS = millisecondsInDay;

/** The latest successful check. */
export interface SubscriptionCheck {
  active: boolean;
  checkedAt: Timestamp;
  /** The device's clock at the check. The grace period uses it, so that clock skew cancels out. */
  deviceTimeMillis: number;
  /** The highest reading of the device's clock since the check. */
  maxDeviceTimeMillis: number;
}

export type SubscriptionStatus =
  'active' | 'graceEnding' | 'graceExpired' | 'clockMovedBack' | 'lapsed';

export interface SubscriptionState {
  status: SubscriptionStatus;
  /** Whether sessions and profile runs may start. Everything else works in every status. */
  allowsTraining: boolean;
  /** Rounded up to whole days. */
  remainingGraceDays: number;
  checkedAt: Timestamp;
}

export function evaluateSubscription(check: SubscriptionCheck, now: number): SubscriptionState {
  const elapsedMillis = Math.max(now, check.maxDeviceTimeMillis) - check.deviceTimeMillis;
  const elapsedDays = Math.floor(elapsedMillis / millisecondsInDay);
  const remainingGraceDays = Math.max(0, GRACE_PERIOD_DAYS - elapsedDays);

  function getStatus(): SubscriptionStatus {
    if (!check.active) return 'lapsed';
    if (check.maxDeviceTimeMillis - now > MAX_CLOCK_ROLLBACK_MILLIS) return 'clockMovedBack';
    if (remainingGraceDays === 0) return 'graceExpired';
    return remainingGraceDays <= GRACE_NOTICE_DAYS ? 'graceEnding' : 'active';
  }

  const status = getStatus();
  const allowsTraining = status === 'active' || status === 'graceEnding';
  return { status, allowsTraining, remainingGraceDays, checkedAt: check.checkedAt };
}
