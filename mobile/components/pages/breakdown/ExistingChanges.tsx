import {
  chosenTypeId,
  differingCells,
  type ReviewRow,
  type SettlementItem,
} from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useRepairTypes } from '@/services/sync/hooks';
import { BLANK, figureText } from '../settlement/figureText';

interface Props {
  row: ReviewRow;
  existing: SettlementItem;
  onChange: (fields: Partial<ReviewRow>) => void;
}

/** How a pasted row differs from the property's item. It may also be other work of the same name. */
export function ExistingChanges({ row, existing, onChange }: Props) {
  const { t } = useTranslation();
  const types = useRepairTypes();
  const typeName = (typeId: string | null): string =>
    types.find(({ id }) => id === typeId)?.name ?? t('settlement.noType');
  const changes = differingCells(row.cells, existing).map((field) => {
    const [before, after] = [existing[field], row.cells[field]].map((text) =>
      field === 'unit' || row.problems.length > 0 ? text || BLANK : figureText(text || null),
    );
    return `${t(`settlement.${field}`)}: ${before} → ${after}`;
  });
  const [was, now] = [existing.repairTypeId, chosenTypeId(row)];
  if (was !== now)
    changes.push(`${t('settlement.linkedType')}: ${typeName(was)} → ${typeName(now)}`);
  if (changes.length === 0 && !row.ticked) return null;

  const asNew = { existing: undefined, choice: { repairTypeId: now }, ticked: true };
  return (
    <Notice
      tone={row.ticked ? 'icon' : 'waiting'}
      text={t(row.ticked ? 'breakdown.willUpdate' : 'breakdown.differs', {
        changes: changes.join('; '),
      })}
    >
      <Button look="outlined" label={t('breakdown.addAsNew')} onPress={() => onChange(asNew)} />
    </Notice>
  );
}
