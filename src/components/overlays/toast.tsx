import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Banner, type BannerProps } from '@/components/Banner';
import { useColors } from '@/components/theme';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';

/** Each sheet has its own outlet, so a toast waits until a closing sheet has unmounted. */
const SHOW_DELAY_MILLIS = 150;
const NOTICE_MILLIS = 2500;
const ERROR_OR_ACTION_MILLIS = 6000;

function showBanner(banner: BannerProps, visibilityTime: number): void {
  AccessibilityInfo.announceForAccessibility(banner.title);
  setTimeout(
    () => Toast.show({ type: 'banner', props: banner, visibilityTime }),
    SHOW_DELAY_MILLIS,
  );
}

/** Shows a short success notice, with an optional `action` such as Undo. */
export function showToast(title: string, action?: { label: string; onPress: () => void }): void {
  const notice: BannerProps = { title, tone: 'success', icon: 'checkmark-circle' };
  if (!action) {
    showBanner(notice, NOTICE_MILLIS);
    return;
  }
  const onPress = (): void => {
    Toast.hide();
    action.onPress();
  };
  showBanner({ ...notice, actions: [{ label: action.label, onPress }] }, ERROR_OR_ACTION_MILLIS);
}

export function showErrorToast(title: string, message?: string): void {
  showBanner({ title, message, tone: 'danger' }, ERROR_OR_ACTION_MILLIS);
}

/** Shows or updates a notice of how far a long task is (`fraction` is 0 to 1) until `hideToast`. */
export function showProgressToast(title: string, fraction: number): void {
  const message = `${Math.round(fraction * 100)}%`;
  const banner: BannerProps = { title, message, tone: 'primary', icon: 'hourglass' };
  Toast.show({ type: 'banner', props: banner, autoHide: false });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastBanner(banner: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.toast, { boxShadow: `0 6px 20px -8px ${colors.scrim}` }]}>
      <Banner {...banner} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  banner: ({ props, isVisible }: ToastConfigParams<BannerProps>) =>
    isVisible && <ToastBanner {...props} />,
  // The library renders its default type, off screen, until the first toast is shown.
  success: () => null,
};

export function ToastOutlet(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.md} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: SIZES.maxDialogWidth, borderRadius: RADIUS.control },
});
