import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AthletesScreen } from '@/screens/athletes/AthletesScreen';
import { ExercisesScreen } from '@/screens/exercises/ExercisesScreen';
import { SessionsScreen } from '@/screens/history/SessionsScreen';
import { MachinesScreen } from '@/screens/machines/MachinesScreen';
import type { TabParamList } from '@/screens/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Athletes" component={AthletesScreen} />
      <Tabs.Screen name="Sessions" component={SessionsScreen} />
      <Tabs.Screen name="Exercises" component={ExercisesScreen} />
      <Tabs.Screen name="Machines" component={MachinesScreen} />
    </Tabs.Navigator>
  );
}
