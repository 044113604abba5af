import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cardShadow, sizes } from '@/constants/theme';
import { describeError } from '@/services/describeError';
import { Notice } from '../Notice';

const ERROR_MS = 8000;

export const toastSuccess = (text: string) => Toast.show({ type: 'success', text1: text });

export const toastHint = (text: string) => Toast.show({ type: 'info', text1: text });

export const toastProblem = (text: string) =>
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_MS });

export const toastError = (error: unknown) => toastProblem(describeError(error));

function toastOf(tone: 'success' | 'icon' | 'danger'): ToastConfig[string] {
  return function ToastBody({ text1, isVisible }) {
    if (!isVisible || !text1) return null;
    return (
      <View pointerEvents="none" style={styles.toast}>
        <Notice tone={tone} text={text1} />
      </View>
    );
  };
}

const TOASTS = { success: toastOf('success'), info: toastOf('icon'), error: toastOf('danger') };

/** Mounted once, at the root. Taps go through it, to whatever lies beneath. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOASTS} swipeable={false} topOffset={top + sizes.header + 4} />;
}

const styles = StyleSheet.create({
  toast: { ...cardShadow, width: '90%', maxWidth: 480, borderRadius: sizes.radius },
});
