import type { RepairType } from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fill } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { colours } from '@/constants/theme';
import { quantityText, spokenQuantity, spokenType, unscaledText } from '@/services/quantityText';

interface Props {
  type: RepairType;
  keyLetter: string | null;
  quantity: number | null;
  plotCount: number;
  /** How many drawings the quantity leaves out. */
  unscaledCount: number;
  half?: boolean;
}

export const TotalRow = memo(function TotalRow({
  type,
  keyLetter,
  quantity,
  plotCount,
  unscaledCount,
  half,
}: Props) {
  const { t } = useTranslation();
  const detail = [t('common.plots', { count: plotCount }), type.archived && t('common.archived')]
    .filter(Boolean)
    .join(' · ');
  const warning = unscaledCount > 0 && unscaledText(unscaledCount);
  const spoken = [
    spokenType(type, keyLetter),
    spokenQuantity(quantity, type.unit),
    warning,
    detail,
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, half && styles.half]}
    >
      <Swatch type={type} keyLetter={keyLetter} />
      <Fill>
        <Text size="value">{type.name}</Text>
        <Text size="label" tone="secondaryText">
          {detail}
        </Text>
        {warning && (
          <Text size="label" weight="medium" tone="waiting">
            {warning}
          </Text>
        )}
      </Fill>
      <Text
        testID="quantity"
        size={quantity === null ? 'label' : 'body'}
        weight="medium"
        tone={quantity === null || warning ? 'waiting' : 'text'}
      >
        {quantityText(quantity, type.unit)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: colours.track,
  },
  half: { width: '48%' },
});
