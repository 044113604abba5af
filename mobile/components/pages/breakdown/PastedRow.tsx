import { chosenTypeId, needsConfirming, type ReviewRow } from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CheckRow } from '@/components/common/CheckRow';
import { Fill, Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { TypeSelect } from '@/components/common/TypeSelect';
import { BLANK, figureText } from '../settlement/figureText';
import { CellFixes } from './CellFixes';

interface Props {
  row: ReviewRow;
  index: number;
  onChange: (index: number, fields: Partial<ReviewRow>) => void;
}

const CONFIDENCE_TONES = {
  learnt: 'success',
  high: 'success',
  low: 'waiting',
  none: 'secondaryText',
} as const;

export const PastedRow = memo(function PastedRow({ row, index, onChange }: Props) {
  const { t } = useTranslation();
  const { cells, proposal, leftOut, ticked } = row;
  const change = (fields: Partial<ReviewRow>) => onChange(index, fields);
  const choose = (repairTypeId: string | null) => change({ choice: { repairTypeId } });
  const shown = (figure: string) =>
    row.problems.length > 0 ? figure || BLANK : figureText(figure || null);
  return (
    <Card testID="pasted-row" style={styles.card}>
      <Inline wrap>
        <Inline style={styles.item}>
          <CheckRow
            hideLabel
            label={t('breakdown.include', { item: cells.item })}
            checked={ticked}
            onChange={(ticked) => change({ ticked })}
          />
          <Fill style={styles.names}>
            <Text weight="medium" tone={ticked ? 'text' : 'secondaryText'} numberOfLines={3}>
              {cells.item}
            </Text>
            {!!cells.spec && (
              <Text size="value" tone="secondaryText" numberOfLines={3}>
                {cells.spec}
              </Text>
            )}
            {leftOut && <Badge tone="secondaryText" label={t(`breakdown.${leftOut}`)} />}
          </Fill>
          <Figure
            label={t('settlement.figure_contractQty')}
            text={`${shown(cells.contractQty)} ${cells.unit}`}
          />
          <Figure label={t('settlement.unitPrice')} text={shown(cells.unitPrice)} />
        </Inline>
        <Inline style={styles.proposal}>
          <Fill>
            <TypeSelect
              hideLabel
              label={t('breakdown.typeFor', { item: cells.item })}
              value={chosenTypeId(row)}
              onChange={choose}
            />
          </Fill>
          <View style={styles.confidence}>
            {row.choice ? (
              <Badge label={t('breakdown.chosen')} />
            ) : (
              <Badge
                tone={CONFIDENCE_TONES[proposal.confidence]}
                label={t(`breakdown.confidence_${proposal.confidence}`)}
              />
            )}
            {ticked && needsConfirming(row) && (
              <Button
                look="outlined"
                label={t('breakdown.confirm')}
                onPress={() => choose(proposal.repairTypeId)}
              />
            )}
          </View>
        </Inline>
      </Inline>
      {ticked && row.problems.length > 0 && <CellFixes row={row} onChange={change} />}
    </Card>
  );
});

function Figure({ label, text }: { label: string; text: string }) {
  return (
    <View style={styles.figure}>
      <Text size="label" tone="secondaryText">
        {label}
      </Text>
      <Text size="value" numberOfLines={3}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  item: { flexGrow: 3, flexShrink: 1, flexBasis: 380, gap: 4 },
  names: { alignItems: 'flex-start' },
  figure: { width: 84, alignItems: 'flex-end' },
  proposal: { flexGrow: 2, flexShrink: 1, flexBasis: 350 },
  confidence: { width: 112, gap: 4, alignItems: 'flex-start' },
});
