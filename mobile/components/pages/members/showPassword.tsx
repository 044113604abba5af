import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { presentSheet } from '@/components/common/overlays/sheets';
import { Text } from '@/components/common/Text';
import { colours, sizes } from '@/constants/theme';
import { i18n } from '@/locales';
import { sessionState } from '@/services/session/session';

/** It cannot be shown again, so only its own button closes the sheet. */
export function showPassword(email: string, password: string, warning?: string): void {
  if (sessionState.get().status !== 'ready') return;
  void presentSheet(
    i18n.t('accounts.passwordFor', { email }),
    (close) => (
      <>
        <Text>{i18n.t('accounts.passwordOnce')}</Text>
        <Text selectable testID="issued-password" size="dialogTitle" style={styles.password}>
          {password}
        </Text>
        {!!warning && <Notice tone="danger" text={warning} />}
        <Button large label={i18n.t('common.close')} onPress={close} />
      </>
    ),
    { pinned: true },
  );
}

const styles = StyleSheet.create({
  password: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    textAlign: 'center',
    padding: sizes.page,
    borderRadius: sizes.radius,
    backgroundColor: colours.field,
  },
});
