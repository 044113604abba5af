import type { Property } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { narrowContentStyle, Page } from '@/components/layout/Page';
import { useDrawings } from '@/services/sync/hooks';
import { TotalsCard } from './TotalsCard';
import { DrawingTotals, PropertyTotals } from './TotalsList';

export function TotalsScreen({ property }: { property: Property }) {
  const { t } = useTranslation();
  return (
    <Page fixed title={t('totals.title')} subtitle={property.name}>
      <FlatList
        data={useDrawings(property.id)}
        initialNumToRender={3}
        contentContainerStyle={narrowContentStyle}
        ListHeaderComponent={
          <TotalsCard footnote title={t('totals.wholeProperty')}>
            <PropertyTotals propertyId={property.id} />
          </TotalsCard>
        }
        renderItem={({ item }) => (
          <TotalsCard title={item.name}>
            <DrawingTotals propertyId={property.id} drawingId={item.id} />
          </TotalsCard>
        )}
      />
    </Page>
  );
}
