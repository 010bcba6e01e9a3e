import type { ReactNode } from 'react';
import { Badge, type BadgeContent } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatDay } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useObservable } from '@/hooks/useObservable';
import { useSignOut } from '@/screens/account/useSignOut';
import { useSubscriptionCheck } from '@/screens/subscription/useSubscriptionCheck';
import type { SubscriptionStatus } from '@/services/subscription/evaluateSubscription';

const SUBSCRIPTION_STATUS_BADGES: Record<SubscriptionStatus, BadgeContent> = {
  active: { label: 'Active', tone: 'success' },
  graceEnding: { label: 'Check soon', tone: 'warning' },
  graceExpired: { label: 'Check now', tone: 'danger' },
  clockMovedBack: { label: 'Check now', tone: 'danger' },
  lapsed: { label: 'Ended', tone: 'danger' },
};

export function AccountCard(): ReactNode {
  const { coach, subscription } = useCoachServices();
  const { status, checkedAt } = useObservable(subscription.state);
  const now = useCurrentTime();
  const checkSubscription = useSubscriptionCheck();
  const signOut = useSignOut();
  return (
    <Card title="Account">
      <DividedList>
        <ListRow leading={<RoundIcon name="person" />} title="Signed in" subtitle={coach.email} />
        <ListRow
          leading={<RoundIcon name="ribbon" />}
          title="Subscription"
          subtitle={`Last checked: ${formatDay(checkedAt, now)}`}
          accessibilityHint="Checks your subscription now"
          trailing={<Badge {...SUBSCRIPTION_STATUS_BADGES[status]} />}
          disabled={checkSubscription.isRunning}
          onPress={() => checkSubscription.run()}
        />
        <ListRow
          leading={<RoundIcon name="log-out" />}
          title="Sign out"
          hasChevron
          onPress={() => signOut.run()}
        />
      </DividedList>
    </Card>
  );
}
