import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { Device, HapticPattern } from '@/interfaces/Device';

const KEEP_AWAKE_TAG = 'session';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function openAppSettings(): void {
  void Linking.openSettings();
}

export const expoDevice: Device = {
  isInForeground: {
    // "inactive" on iOS counts as background: a call or Control Centre then covers Stop.
    getValue: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', () => listener());
      return () => subscription.remove();
    },
  },
  playHaptic(pattern) {
    // Many tablets have no vibration motor.
    HAPTIC_PLAYERS[pattern]().catch(noop);
  },
  // With its own audio session, iOS lowers the coach's music instead of stopping it.
  speakText: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
  setKeepAwake(isEnabled) {
    const applyKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects both calls after it has destroyed the activity, which also ends the lock.
    applyKeepAwake(KEEP_AWAKE_TAG).catch(noop);
  },
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  openAppSettings,
  openBluetoothSettings() {
    // iOS has no public link to its Bluetooth settings.
    if (Platform.OS === 'android') void Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
    else openAppSettings();
  },
};
