import type { AppearancePreference, Device, HapticPattern } from '@/interfaces/Device';
import { Store } from '@/services/Store';

/** Records what the app asks of the device. */
export class FakeDevice implements Device {
  readonly isInForeground = new Store(true);
  readonly playedHaptics: HapticPattern[] = [];
  readonly spokenTexts: string[] = [];
  readonly openedSettings: ('app' | 'bluetooth')[] = [];
  isKeptAwake = false;
  appearance: AppearancePreference = 'system';

  playHaptic = (pattern: HapticPattern) => void this.playedHaptics.push(pattern);
  speakText = (text: string) => void this.spokenTexts.push(text);
  setKeepAwake = (isEnabled: boolean) => void (this.isKeptAwake = isEnabled);
  setAppearance = (appearance: AppearancePreference) => void (this.appearance = appearance);
  openAppSettings = () => void this.openedSettings.push('app');
  openBluetoothSettings = () => void this.openedSettings.push('bluetooth');
}
