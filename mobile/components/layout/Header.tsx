import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { OneLine } from '@/components/common/OneLine';
import { colours, sizes } from '@/constants/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A top-level tab has no way back. */
  isTab?: boolean;
  onBack?: () => void;
  /** Stands beside the back arrow. */
  status?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, isTab, onBack, status, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: top + sizes.header }]}>
      <Inline style={styles.side}>
        {!isTab && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        {status}
      </Inline>
      <View style={styles.titles}>
        <OneLine role="heading" weight="medium" text={title} />
        {!!subtitle && <OneLine size="label" tone="secondaryText" text={subtitle} />}
      </View>
      <Inline style={styles.actions}>{actions}</Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    backgroundColor: colours.card,
  },
  // The sides never shrink, so the title gives way; equal minimums keep it centred.
  side: { minWidth: '28%', gap: 4 },
  titles: { flex: 1, minWidth: 0 },
  actions: { minWidth: '28%', gap: 8, justifyContent: 'flex-end' },
});
