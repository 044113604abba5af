import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { useReplica } from '@/services/sync/hooks';

/**
 * Says that the drawing is not showing everything, also while the legend is closed, and shows it
 * all again. Without `worded` it is an icon, whose place stays empty while it is away.
 */
export function ViewChip({ worded }: { worded: boolean }) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const count = useCanvas((state) => state.hiddenTypeIds.length);
  const focusTypeId = useCanvas((state) => state.focusTypeId);
  const name = useReplica((replica) => replica.types().find(({ id }) => id === focusTypeId)?.name);
  if (count === 0 && !name) return <View style={styles.place} />;

  const label = count > 0 ? t('legend.hidden', { count }) : t('legend.focused', { name });
  function reset() {
    dispatch(canvasActions.allTypesShown());
    dispatch(canvasActions.focusCleared());
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('legend.reset')}
      onPress={reset}
      style={[styles.chip, worded ? styles.worded : styles.place]}
    >
      {worded && (
        <Text size="value" weight="medium" tone="waiting" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      <Icon name={worded ? 'close' : 'eye-off-outline'} tone="waiting" size={worded ? 18 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { width: sizes.touch },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: sizes.touch / 2,
    backgroundColor: colours.waitingGround,
  },
  worded: { maxWidth: 210, paddingHorizontal: sizes.gap },
  label: { flexShrink: 1 },
});
