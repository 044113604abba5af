import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, sizes } from '@/constants/theme';
import { useObservable } from '@/services/observable';
import { onBackKey } from '@/services/platform/backKey';
import { Text } from '../Text';
import { openSheets, type OpenSheet } from './sheets';

const OPENING = { duration: 160 };

function Sheet({ title, content, holdsInput, dismiss }: Omit<OpenSheet, 'key'>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useEffect(() => onBackKey(dismiss), [dismiss]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
        {!holdsInput && (
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={dismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        <BottomSheet
          accessible={false}
          animationConfigs={OPENING}
          enablePanDownToClose={!holdsInput}
          enableContentPanningGesture={false}
          onClose={dismiss}
          topInset={insets.top + sizes.header}
          style={{ marginHorizontal: Math.max(0, (width - sizes.formWidth) / 2) }}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: sizes.page + insets.bottom }]}>
              <Text role="heading" size="sheetTitle" weight="medium">
                {title}
              </Text>
              {content}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Mounted once, at the root. */
export function SheetHost() {
  return useObservable(openSheets).map(({ key, ...sheet }) => <Sheet key={key} {...sheet} />);
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  frame: { flex: 1 },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, borderRadius: 0 },
  handle: { width: 32, height: 4, backgroundColor: colours.secondaryText },
  content: { gap: sizes.gap, paddingHorizontal: sizes.page },
});
