import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { colours } from '@/constants/theme';
import { i18n } from '@/locales';
import { quantityText, spokenQuantity, spokenType } from '@/services/quantityText';
import type { Figures } from './figures';

export const detailOf = ({ type, plotCount }: Figures): string =>
  [i18n.t('common.plots', { count: plotCount }), type.archived && i18n.t('common.archived')]
    .filter(Boolean)
    .join(' · ');

export const spokenTotal = (
  { type, keyLetter, quantity, warning }: Figures,
  detail: string,
): string =>
  [spokenType(type, keyLetter), spokenQuantity(quantity, type.unit), warning, detail]
    .filter(Boolean)
    .join(', ');

interface CellsProps {
  figures: Figures;
  detail: string;
  muted?: boolean;
}

/** A type's mark, name and quantity, for a row to lay side by side. */
export function TotalCells({ figures, detail, muted }: CellsProps) {
  const { type, keyLetter, quantity, warning, beside } = figures;
  const tone = muted ? 'secondaryText' : 'text';
  const count = (
    <Text size="label" tone="secondaryText">
      {detail}
    </Text>
  );
  const figure = (
    <Text
      testID="quantity"
      size={quantity === null ? 'label' : 'body'}
      weight="medium"
      tone={quantity === null || warning ? 'waiting' : tone}
      style={styles.figure}
    >
      {quantityText(quantity, type.unit)}
    </Text>
  );
  return (
    <>
      <Swatch type={type} keyLetter={keyLetter} />
      <View style={styles.words}>
        <Text size="value" tone={tone}>
          {type.name}
        </Text>
        {beside ? (
          count
        ) : (
          <View style={styles.beneath}>
            {count}
            {figure}
          </View>
        )}
        {warning && (
          <Text size="label" weight="medium" tone="waiting">
            {warning}
          </Text>
        )}
      </View>
      {beside && figure}
    </>
  );
}

export const TotalRow = memo(function TotalRow({ half, ...figures }: Figures & { half?: boolean }) {
  const detail = detailOf(figures);
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenTotal(figures, detail)}
      style={[rowStyles.row, rowStyles.cells, half && rowStyles.half]}
    >
      <TotalCells figures={figures} detail={detail} />
    </View>
  );
});

export const rowStyles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: { width: '100%', flexDirection: 'row', borderTopWidth: 1, borderColor: colours.track },
  half: { width: '48.5%' },
  cells: { minHeight: 47, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 5 },
});

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0 },
  beneath: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  figure: { marginLeft: 'auto' },
});
