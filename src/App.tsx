import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/overlays/toast';
import { ColorsContext } from '@/components/theme';
import { useAreFontsReady } from '@/components/useAreFontsReady';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { AppServicesContext } from '@/contexts/AppServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/error/ErrorBoundary';
import type { AppServices } from '@/services/startAppServices';

export function App({ services }: { services: AppServices }): ReactNode {
  const { appearance } = useObservable(services.preferences.state);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const isRestored = useObservable(services.coachScope.state, ({ status }) => status !== 'loading');
  const isReady = useAreFontsReady() && isRestored;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  function stopAllMachines(): void {
    const scope = services.coachScope.state.getValue();
    if (scope.status === 'open') scope.services.machines.stopAllMachines();
  }

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <ColorsContext value={colors}>
          <AppServicesContext value={services}>
            <ErrorBoundary onError={stopAllMachines}>
              <RootNavigator />
              <ToastOutlet />
            </ErrorBoundary>
          </AppServicesContext>
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
