import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/common/Text';
import { colours, sizes } from '@/constants/theme';

/** The white page, with no header, that is shown until a member is let in. */
export function AccountPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Image source={require('@/assets/icon.png')} aria-hidden style={styles.logo} />
          <Text role="heading" size="dialogTitle" weight="bold" tone="primary" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.card },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: sizes.page,
    gap: sizes.page,
  },
  logo: { width: 72, height: 72, borderRadius: sizes.page, alignSelf: 'center' },
  title: { textAlign: 'center', marginBottom: sizes.gap },
});
