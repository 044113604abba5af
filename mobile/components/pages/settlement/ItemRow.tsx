import { settlementFigures, type SettlementFigures, type SettlementRow } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle } from '@/components/common/Card';
import { Fill, Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { unitName } from '@/services/quantityText';
import { figureText, signedText } from './figureText';
import { Flags } from './Flags';

interface Props {
  row: SettlementRow;
  /** Until then, what comes from plots would be only a part. */
  downloaded: boolean;
  onPress: () => void;
}

export function ItemRow({ row, downloaded, onPress }: Props) {
  const { t } = useTranslation();
  const { item, type } = row;
  const figures = settlementFigures(row);
  const measured = (text: string) => (downloaded ? text : t('common.loading'));
  const cells: { name: keyof SettlementFigures; text: string; unit?: string }[] = [
    { name: 'contractQty', text: figureText(figures.contractQty), unit: item.unit },
    {
      name: 'actual',
      text: measured(figureText(figures.actual)),
      unit: type ? unitName(type.unit) : '',
    },
    { name: 'difference', text: measured(signedText(figures.difference)) },
    { name: 'unitPrice', text: figureText(figures.unitPrice) },
    { name: 'amount', text: measured(figureText(figures.amount)) },
  ];
  return (
    <Touchable testID="settlement-item" onPress={() => onPress()} style={cardStyle}>
      <Inline wrap>
        <View style={styles.names}>
          <Text weight="medium">{item.item}</Text>
          {!!item.spec && (
            <Text size="value" tone="secondaryText">
              {item.spec}
            </Text>
          )}
          <Inline style={styles.type}>
            {type && <Swatch type={type} />}
            <Fill>
              <Text size="value" tone="secondaryText">
                {type?.name ?? t('settlement.notLinked')}
              </Text>
            </Fill>
          </Inline>
        </View>
        <Inline wrap style={styles.figures}>
          {cells.map(({ name, text, unit }) => (
            <View key={name} style={styles.figure}>
              <Text size="label" tone="secondaryText" style={styles.right}>
                {t(`settlement.figure_${name}`)}
                {!!unit && ` (${unit})`}
              </Text>
              <Text
                testID={name}
                weight={name === 'amount' ? 'bold' : 'regular'}
                style={styles.right}
              >
                {text}
              </Text>
            </View>
          ))}
        </Inline>
      </Inline>
      <Flags flags={row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  type: { gap: 8 },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 530, alignItems: 'flex-end' },
  figure: { flexGrow: 1, flexBasis: 90 },
  right: { textAlign: 'right' },
});
