import {
  asksFactor,
  chosenTypeId,
  factorProblem,
  needsConfirming,
  type RepairType,
  type ReviewRow,
} from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CheckRow } from '@/components/common/CheckRow';
import { Fill, Inline } from '@/components/common/Inline';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { Text } from '@/components/common/Text';
import { TypeSelect } from '@/components/common/TypeSelect';
import { describeProblem } from '@/services/describeError';
import { FactorField } from '../settlement/FactorField';
import { Figure } from '../settlement/Figure';
import { BLANK, figureText } from '../settlement/figureText';
import { CellFixes } from './CellFixes';
import { ExistingChanges } from './ExistingChanges';

interface Props {
  row: ReviewRow;
  index: number;
  types: readonly RepairType[];
  onChange: (index: number, fields: Partial<ReviewRow>) => void;
}

const CONFIDENCE_TONES = {
  learnt: 'success',
  high: 'success',
  low: 'waiting',
  none: 'secondaryText',
} as const;

export const PastedRow = memo(function PastedRow({ row, index, types, onChange }: Props) {
  const { t } = useTranslation();
  const { cells, proposal, existing, ticked } = row;
  const typeId = chosenTypeId(row);
  const type = types.find(({ id }) => id === typeId);
  const alternative = types.find(({ id }) => id === proposal.alternativeId);
  const problem = row.factor && factorProblem(row.factor);
  const change = (fields: Partial<ReviewRow>) => onChange(index, fields);
  const choose = (repairTypeId: string | null) =>
    change({
      choice: { repairTypeId },
      ticked: true,
      ...(repairTypeId !== typeId && { factor: '' }),
    });
  const settle = (repairTypeId: string | null) => {
    // The buttons go, and the next row's move up under the finger.
    shieldLastTap();
    choose(repairTypeId);
  };
  const shown = (figure: string) =>
    row.problems.length > 0 ? figure || BLANK : figureText(figure || null);

  function origin() {
    if (row.choice) return <Badge label={t('breakdown.chosen')} />;
    if (existing && (typeId !== proposal.repairTypeId || proposal.confidence === 'low')) {
      return <Badge tone="secondaryText" label={t('breakdown.asSaved')} />;
    }
    const { confidence } = proposal;
    return (
      <Badge tone={CONFIDENCE_TONES[confidence]} label={t(`breakdown.confidence_${confidence}`)} />
    );
  }

  return (
    <Card testID="pasted-row" style={styles.card}>
      <Inline wrap>
        <Inline wrap style={styles.item}>
          <CheckRow
            hideLabel
            label={t('breakdown.include', { item: cells.item })}
            checked={ticked}
            onChange={(ticked) => change({ ticked })}
          />
          <View style={styles.names}>
            <Text weight="medium" tone={ticked ? 'text' : 'secondaryText'} numberOfLines={3}>
              {cells.item}
            </Text>
            {!!cells.spec && (
              <Text size="value" tone="secondaryText" numberOfLines={3}>
                {cells.spec}
              </Text>
            )}
            {row.isHeading && <Badge tone="secondaryText" label={t('breakdown.heading')} />}
            {existing && <Badge tone="secondaryText" label={t('breakdown.alreadyThere')} />}
          </View>
          <Figure
            label={t('settlement.figure_contractQty')}
            text={`${shown(cells.contractQty)} ${cells.unit}`}
          />
          <Figure label={t('settlement.unitPrice')} text={shown(cells.unitPrice)} />
        </Inline>
        {(ticked || !row.isHeading) && (
          <Inline style={styles.proposal}>
            <Fill>
              <TypeSelect
                hideLabel
                label={t('breakdown.typeFor', { item: cells.item })}
                value={typeId}
                onChange={choose}
              />
            </Fill>
            <View style={styles.confidence}>{origin()}</View>
          </Inline>
        )}
      </Inline>
      {ticked && needsConfirming(row) && (
        <Inline wrap style={styles.answers}>
          <Button
            look="outlined"
            label={
              alternative
                ? t('breakdown.useInstead', { type: alternative.name })
                : t('breakdown.useNone')
            }
            onPress={() => settle(alternative?.id ?? null)}
          />
          <Button look="outlined" label={t('breakdown.confirm')} onPress={() => settle(typeId)} />
        </Inline>
      )}
      {existing && <ExistingChanges row={row} existing={existing} onChange={change} />}
      {ticked && row.problems.length > 0 && <CellFixes row={row} onChange={change} />}
      {ticked && !needsConfirming(row) && asksFactor(cells.unit, type) && (
        <FactorField
          typeUnit={type.unit}
          itemUnit={cells.unit}
          value={row.factor}
          error={problem ? describeProblem(problem) : undefined}
          onChange={(factor) => change({ factor })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 8, gap: 8 },
  item: { flexGrow: 3, flexShrink: 1, flexBasis: 380, gap: 8 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140, alignItems: 'flex-start' },
  proposal: { flexGrow: 2, flexShrink: 1, flexBasis: 350 },
  confidence: { minWidth: 112, alignItems: 'flex-start' },
  answers: { justifyContent: 'flex-end' },
});
