import { settlementFigures, type SettlementFigures, type SettlementRow } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle } from '@/components/common/Card';
import { Fill, Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { quantityText, unitName } from '@/services/quantityText';
import { Figure } from './Figure';
import { figureText, signedText } from './figureText';
import { Flags } from './Flags';

interface Props {
  row: SettlementRow;
  /** Stands for whatever comes from plots, while the device has only a part of them. */
  pending?: string;
  onPress: () => void;
}

export function ItemRow({ row, pending, onPress }: Props) {
  const { t } = useTranslation();
  const { item, type, plotted, factor, needsFactor } = row;
  const figures = settlementFigures(row);
  const unit = item.unit || (type ? unitName(type.unit) : '');
  const actual = type && plotted === null ? t('totals.unscaled') : figureText(figures.actual);
  const cells: { name: keyof SettlementFigures; text: string; unit?: string }[] = [
    { name: 'contractQty', text: figureText(figures.contractQty), unit },
    { name: 'actual', text: pending ?? actual },
    { name: 'difference', text: pending ?? signedText(figures.difference) },
    { name: 'unitPrice', text: figureText(figures.unitPrice) },
    { name: 'contractAmount', text: figureText(figures.contractAmount) },
    { name: 'amount', text: pending ?? figureText(figures.amount) },
    { name: 'change', text: pending ?? signedText(figures.change) },
  ];
  const typeLine = [type?.name ?? t('settlement.notLinked')];
  if (type && (factor || needsFactor) && !pending) typeLine.push(quantityText(plotted, type.unit));
  if (type && factor) typeLine.push(`1 ${unitName(type.unit)} = ${factor} ${item.unit}`);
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
                {typeLine.join(' · ')}
              </Text>
            </Fill>
          </Inline>
        </View>
        <Inline wrap style={styles.figures}>
          {cells.map(({ name, text, unit }) => (
            <Figure
              key={name}
              testID={name}
              label={t(`settlement.figure_${name}`) + (unit ? ` (${unit})` : '')}
              text={text}
              bold={name === 'amount'}
            />
          ))}
        </Inline>
      </Inline>
      {!pending && <Flags flags={row} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  type: { gap: 8 },
  figures: { flexShrink: 1, marginLeft: 'auto', justifyContent: 'flex-end', gap: 8 },
});
