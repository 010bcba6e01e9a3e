import type { ReactNode } from 'react';
import { AthleteDetailScreen } from '@/screens/athletes/AthleteDetailScreen';
import { GroupsAndTagsScreen } from '@/screens/athletes/GroupsAndTagsScreen';
import { TargetsScreen } from '@/screens/athletes/TargetsScreen';
import { AthleteHistoryScreen } from '@/screens/history/AthleteHistoryScreen';
import { AthleteTrendScreen } from '@/screens/history/AthleteTrendScreen';
import { RepDetailScreen } from '@/screens/history/RepDetailScreen';
import { SessionDetailScreen } from '@/screens/history/SessionDetailScreen';
import { LiveSessionScreen } from '@/screens/live/LiveSessionScreen';
import { ProfileBuilderScreen } from '@/screens/profile/ProfileBuilderScreen';
import { ProfileHistoryScreen } from '@/screens/profile/ProfileHistoryScreen';
import { RosterImportScreen } from '@/screens/roster/RosterImportScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SessionSetupScreen } from '@/screens/setup/SessionSetupScreen';
import { SubscriptionRequiredScreen } from '@/screens/subscription/SubscriptionRequiredScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, StackContainer } from './StackContainer';

export function CoachStack({
  isSubscriptionRequired,
}: {
  isSubscriptionRequired: boolean;
}): ReactNode {
  return (
    <StackContainer initialRouteName={isSubscriptionRequired ? 'SubscriptionRequired' : 'Home'}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="SubscriptionRequired" component={SubscriptionRequiredScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="AthleteDetail" component={AthleteDetailScreen} />
      <Stack.Screen name="AthleteHistory" component={AthleteHistoryScreen} />
      <Stack.Screen name="AthleteTrend" component={AthleteTrendScreen} />
      <Stack.Screen name="Targets" component={TargetsScreen} />
      <Stack.Screen name="GroupsAndTags" component={GroupsAndTagsScreen} />
      <Stack.Screen name="RosterImport" component={RosterImportScreen} />
      <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="RepDetail" component={RepDetailScreen} />
      <Stack.Screen name="ProfileHistory" component={ProfileHistoryScreen} />
      {/* A swipe on these screens switches the athlete or moves a slider; it must not leave them. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen
          name="LiveSession"
          component={LiveSessionScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="ProfileBuilder" component={ProfileBuilderScreen} />
      </Stack.Group>
    </StackContainer>
  );
}
