import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes } from '@/constants/theme';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  loading?: boolean;
  /** For content that scrolls or fills the page by itself, such as a FlatList or the canvas. */
  fixed?: boolean;
  /** Keeps a form to a readable width. */
  narrow?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

/** A covered page is not told when its loading ends, and would animate for good. */
function LoadingBar() {
  const { t } = useTranslation();
  return (
    useIsFocused() && (
      <View style={styles.loading}>
        <ProgressBar indeterminate aria-label={t('common.loading')} />
      </View>
    )
  );
}

export function Page({ children, loading, fixed, narrow, footer, ...header }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  const insets = header.isTab
    ? null
    : { marginBottom: bottom, marginLeft: left, marginRight: right };
  const contentStyle = narrow ? narrowContentStyle : pageContentStyle;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header {...header} />
      <View style={[styles.body, insets]}>
        {fixed ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={contentStyle}>{footer}</View>}
        {loading && <LoadingBar />}
      </View>
    </KeyboardAvoidingView>
  );
}

export const pageContentStyle = { padding: sizes.page, gap: sizes.gap } as const;

export const narrowContentStyle = {
  ...pageContentStyle,
  width: '100%',
  maxWidth: sizes.formWidth,
  alignSelf: 'center',
} as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  body: { flex: 1 },
  loading: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
});
