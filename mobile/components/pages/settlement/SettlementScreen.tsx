import { settleProperty, type SettlementItem } from '@repair-record/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Fill, Inline } from '@/components/common/Inline';
import { presentSheet } from '@/components/common/overlays/sheets';
import { Text } from '@/components/common/Text';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import {
  useDownloaded,
  useProperty,
  useRepairTypes,
  useSettlementItems,
} from '@/services/sync/hooks';
import { usePropertyTotals } from '@/services/totals';
import { SyncBadge } from '../settings/SyncBadge';
import { figureText } from './figureText';
import { Flags } from './Flags';
import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';
import { Unbilled } from './Unbilled';

export function SettlementScreen({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const property = useProperty(propertyId);
  const items = useSettlementItems(propertyId);
  const types = useRepairTypes();
  const totals = usePropertyTotals(propertyId);
  const downloaded = useDownloaded();
  const { rows, total, unbilled } = useMemo(
    () => settleProperty(items, types, totals),
    [items, types, totals],
  );
  if (!property) return <GonePage />;

  const edit = (saved?: SettlementItem) =>
    presentSheet(t(saved ? 'settlement.editItem' : 'settlement.add'), (close) => (
      <ItemForm propertyId={propertyId} saved={saved} onClose={close} />
    ));

  return (
    <Page
      fixed
      title={t('settlement.title')}
      subtitle={property.name}
      loading={!downloaded}
      actions={
        <>
          <SyncBadge />
          <Button icon="plus" label={t('settlement.add')} onPress={edit} />
        </>
      }
      footer={
        <Card>
          <Inline>
            <Fill>
              <Text weight="medium">{t('settlement.total')}</Text>
              <Text size="label" tone="secondaryText">
                {t('settlement.footnote')}
              </Text>
            </Fill>
            <Text testID="total-amount" size={downloaded ? 'dialogTitle' : 'value'} weight="bold">
              {downloaded ? figureText(total.amount) : t('totals.loading')}
            </Text>
          </Inline>
          {downloaded && <Flags flags={total} unbilledCount={unbilled.length} />}
        </Card>
      }
    >
      <FlatList
        data={rows}
        extraData={downloaded}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: row }) => (
          <ItemRow row={row} downloaded={downloaded} onPress={() => edit(row.item)} />
        )}
        ListEmptyComponent={
          <EmptyState text={t(downloaded ? 'settlement.none' : 'common.loading')} />
        }
        ListFooterComponent={downloaded ? <Unbilled unbilled={unbilled} /> : null}
        windowSize={7}
        contentContainerStyle={pageContentStyle}
      />
    </Page>
  );
}
