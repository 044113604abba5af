import { legendEntries, type TypeTotal } from '@repair-record/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { usePropertyState, useRepairTypes } from '@/services/sync/hooks';
import { useDrawingTotals, usePropertyTotals } from '@/services/totals';
import { figuresOf, type Figures, type Scope } from './figures';
import { rowStyles, TotalRow } from './TotalRow';

export interface ListProps {
  propertyId: string;
  /** Lists the active types that have no plots too. */
  showAll?: boolean;
  /** Gives a row, keyed by its type. */
  renderRow?: (figures: Figures) => ReactNode;
}

const plainRow = (figures: Figures) => <TotalRow key={figures.type.id} {...figures} />;

function TotalsList({
  propertyId,
  totals,
  scope,
  showAll,
  renderRow = plainRow,
}: ListProps & { totals: TypeTotal[]; scope: Scope }) {
  const { t } = useTranslation();
  const entries = legendEntries(useRepairTypes(), totals, { showAll });
  const state = usePropertyState(propertyId);
  // Part of a total would pass for all of it.
  if (state !== 'ready') {
    return <Notice text={t(state === 'absent' ? 'sync.notOnDevice' : 'totals.loading')} />;
  }
  if (entries.length === 0) return <EmptyState text={t('totals.none')} />;
  return (
    <View role="list" testID={`${scope}-totals`} style={rowStyles.list}>
      {figuresOf(entries, scope).map(renderRow)}
    </View>
  );
}

export function DrawingTotals({ drawingId, ...list }: ListProps & { drawingId: string }) {
  return <TotalsList scope="drawing" totals={useDrawingTotals(drawingId)} {...list} />;
}

export function PropertyTotals(list: ListProps) {
  return <TotalsList scope="property" totals={usePropertyTotals(list.propertyId)} {...list} />;
}
