import { legendEntries, type TypeTotal } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { drawingQuantity } from '@/services/quantityText';
import { useDrawingTotals, usePropertyTotals } from '@/services/totals';
import { useDownloaded, useRepairTypes } from '@/services/sync/hooks';
import { TotalRow } from './TotalRow';

interface Layout {
  twoColumns?: boolean;
}

function TotalsList({
  totals,
  scope,
  twoColumns,
}: Layout & { totals: TypeTotal[]; scope: 'drawing' | 'property' }) {
  const { t } = useTranslation();
  const entries = legendEntries(useRepairTypes(), totals);
  const downloaded = useDownloaded();
  return (
    <View testID={`${scope}-totals`}>
      {!downloaded && <Notice text={t('totals.loading')} />}
      {downloaded && entries.length === 0 && <EmptyState text={t('totals.none')} />}
      <View role="list" style={styles.list}>
        {entries.map(
          ({ type, total, keyLetter }) =>
            total && (
              <TotalRow
                key={type.id}
                type={type}
                keyLetter={keyLetter}
                plotCount={total.plotCount}
                quantity={scope === 'drawing' ? drawingQuantity(total) : total.quantity}
                unscaledCount={scope === 'drawing' ? 0 : total.unscaledDrawingIds.length}
                half={twoColumns}
              />
            ),
        )}
      </View>
    </View>
  );
}

export function DrawingTotals({ drawingId, ...layout }: Layout & { drawingId: string }) {
  return <TotalsList scope="drawing" totals={useDrawingTotals(drawingId)} {...layout} />;
}

export function PropertyTotals({ propertyId, ...layout }: Layout & { propertyId: string }) {
  return <TotalsList scope="property" totals={usePropertyTotals(propertyId)} {...layout} />;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
