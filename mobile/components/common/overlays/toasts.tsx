import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cardShadow, sizes } from '@/constants/theme';
import { describeError } from '@/services/describeError';
import { Notice } from '../Notice';

const ERROR_MS = 8000;

export const toastSuccess = (text: string) => Toast.show({ type: 'success', text1: text });

export const toastProblem = (text: string) =>
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_MS });

export const toastError = (error: unknown) => toastProblem(describeError(error));

function toastOf(tone: 'success' | 'danger'): ToastConfig[string] {
  return function ToastBody({ text1, isVisible }) {
    if (!isVisible || !text1) return null;
    return (
      <View style={styles.toast}>
        <Notice tone={tone} text={text1} />
      </View>
    );
  };
}

const TOASTS = { success: toastOf('success'), error: toastOf('danger') };

/** Mounted once, at the root. */
export function ToastHost() {
  return <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + sizes.header + 4} />;
}

const styles = StyleSheet.create({
  toast: { ...cardShadow, width: '90%', maxWidth: 480, borderRadius: sizes.radius },
});
