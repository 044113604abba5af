import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { useAnnouncement } from '../LiveText';
import { Text } from '../Text';
import { confirmDiscard } from './confirm';
import { Coverable } from './Coverable';
import { holdsNothing, markTyped, openSheets, TypingListener, type OpenSheet } from './sheets';
import { useSheetFocus } from './useSheetFocus';

const OPENING = { duration: 160 };

function Sheet({ sheet }: { sheet: OpenSheet }) {
  const { key, title, content, pinned, typed, dismiss } = sheet;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [room, setRoom] = useState(height);
  const insets = useSafeAreaInsets();
  const dialog = useRef<View>(null);
  useSheetFocus(dialog);
  useAnnouncement(title);
  const back = useEffectEvent(async () => {
    if (!pinned && (!typed || (await confirmDiscard()))) dismiss();
  });
  useEffect(() => onBackKey(() => void back()), []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        ref={dialog}
        role="dialog"
        tabIndex={-1}
        aria-modal
        aria-label={title}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        style={styles.frame}
      >
        {holdsNothing(sheet) && (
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
          enablePanDownToClose={holdsNothing(sheet)}
          enableContentPanningGesture={false}
          onClose={dismiss}
          // Not a top inset: when its room shrinks, the library ignores a move to position 0.
          maxDynamicContentSize={room - insets.top - sizes.header}
          style={{ marginHorizontal: Math.max(0, (width - sizes.formWidth) / 2) }}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: sizes.page + insets.bottom }]}>
              <Text role="heading" size="sheetTitle" weight="medium">
                {title}
              </Text>
              <TypingListener value={() => markTyped(key)}>{content}</TypingListener>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Mounted once, at the root. */
export function SheetHost() {
  return useObservable(openSheets).map((sheet, index) => (
    <Coverable key={sheet.key} level={index + 1}>
      <Sheet sheet={sheet} />
    </Coverable>
  ));
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, borderRadius: 0 },
  handle: { width: 32, height: 4, backgroundColor: colours.secondaryText },
  content: { gap: sizes.gap, paddingHorizontal: sizes.page },
});
