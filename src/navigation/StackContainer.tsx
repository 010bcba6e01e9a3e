import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { useColors } from '@/components/theme';
import { DARK_COLORS } from '@/constants/colors';
import type { StackParamList } from '@/screens/routes';

export const Stack = createNativeStackNavigator<StackParamList>();

interface StackContainerProps {
  initialRouteName?: keyof StackParamList;
  /** `Stack.Screen` elements. */
  children: ReactNode;
}

/** A themed stack whose screens draw their own headers. */
export function StackContainer({ initialRouteName, children }: StackContainerProps): ReactNode {
  const colors = useColors();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
