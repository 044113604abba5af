import type { RepairType } from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Fill } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { quantityText, spokenQuantity, spokenType } from '@/services/quantityText';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';

interface Props {
  type: RepairType;
  keyLetter: string | null;
  quantity: number | null;
  showsQuantity: boolean;
  /** The selected plot is of this type. */
  highlighted: boolean;
}

export const LegendRow = memo(function LegendRow({
  type,
  keyLetter,
  quantity,
  showsQuantity,
  highlighted,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const hidden = useCanvas((state) => state.hiddenTypeIds.includes(type.id));
  const focused = useCanvas((state) => state.focusTypeId === type.id);
  const spoken = [
    spokenType(type, keyLetter),
    spokenQuantity(quantity, type.unit),
    type.archived && t('common.archived'),
  ];
  return (
    <View
      role="listitem"
      aria-selected={highlighted}
      style={[styles.row, highlighted && styles.highlighted, focused && styles.focused]}
    >
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-expanded={focused}
        onPress={() => dispatch(canvasActions.focusToggled(type.id))}
        style={styles.entry}
      >
        <View style={hidden && styles.faded}>
          <Swatch type={type} keyLetter={keyLetter} />
        </View>
        <Fill>
          <Text
            size="value"
            weight={focused || highlighted ? 'medium' : 'regular'}
            tone={hidden ? 'secondaryText' : 'text'}
          >
            {type.name}
          </Text>
          {type.archived && (
            <Text size="label" tone="secondaryText">
              {t('common.archived')}
            </Text>
          )}
        </Fill>
        {showsQuantity && (
          <Text
            testID="quantity"
            size={quantity === null ? 'label' : 'value'}
            weight="medium"
            tone={quantity === null ? 'waiting' : 'text'}
          >
            {quantityText(quantity, type.unit)}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        tone={hidden ? 'waiting' : 'secondaryText'}
        label={t(hidden ? 'legend.show' : 'legend.hide', { name: type.name })}
        onPress={() => dispatch(canvasActions.visibilityToggled(type.id))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.smallRadius,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  highlighted: { backgroundColor: colours.iconGround },
  focused: { borderColor: colours.primary },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 2 },
  faded: { opacity: 0.3 },
});
