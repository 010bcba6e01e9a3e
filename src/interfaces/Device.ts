import type { Observable } from './Observable';

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';
export type AppearancePreference = 'system' | 'light' | 'dark';

export interface Device {
  isInForeground: Observable<boolean>;
  playHaptic: (pattern: HapticPattern) => void;
  speakText: (text: string) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Applies `appearance` to system UI such as the keyboard and pickers. */
  setAppearance: (appearance: AppearancePreference) => void;
  openAppSettings: () => void;
  openBluetoothSettings: () => void;
}
