import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { useRepairType } from '../canvasHooks';

function Chip({ label, onClear }: { label: string; onClear: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onClear} style={styles.chip}>
      <Text size="value" weight="medium" tone="waiting" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name="close" tone="waiting" size={18} />
    </Touchable>
  );
}

/** Say that the drawing is not showing everything, also while the legend is closed. */
export function LegendChips() {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const hiddenCount = useCanvas((state) => state.hiddenTypeIds.length);
  const focused = useRepairType(useCanvas((state) => state.focusTypeId));
  if (hiddenCount === 0 && !focused) return null;
  return (
    <Inline style={styles.chips}>
      {hiddenCount > 0 && (
        <Chip
          label={t('legend.hidden', { count: hiddenCount })}
          onClear={() => dispatch(canvasActions.allTypesShown())}
        />
      )}
      {focused && (
        <Chip
          label={t('legend.focused', { name: focused.name })}
          onClear={() => dispatch(canvasActions.focusCleared())}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, pointerEvents: 'box-none' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.gap,
    borderRadius: sizes.touch / 2,
    backgroundColor: colours.waitingGround,
  },
  label: { flexShrink: 1 },
});
