import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Athletes: undefined;
  Sessions: undefined;
  Exercises: undefined;
  Machines: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  PasswordReset: { email: string };
  SubscriptionRequired: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  AthleteDetail: { athleteId: string };
  AthleteHistory: { athleteId: string };
  AthleteTrend: { athleteId: string; exerciseId: string };
  Targets: { athleteId: string };
  GroupsAndTags: undefined;
  RosterImport: undefined;
  SessionSetup: { athleteIds?: string[]; exerciseIds?: string[] } | undefined;
  LiveSession: undefined;
  SessionDetail: { sessionId: string; athleteId?: string };
  RepDetail: { repId: string };
  /** One athlete opens the profile builder; several open the squad's rounds. */
  ProfileBuilder: { athleteIds: string[] };
  ProfileHistory: { athleteId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
