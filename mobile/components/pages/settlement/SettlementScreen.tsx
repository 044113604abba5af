import { settleProperty, type SettlementItem } from '@repair-record/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { presentSheet } from '@/components/common/overlays/sheets';
import { Text } from '@/components/common/Text';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import {
  useProperty,
  usePropertyState,
  useRepairTypes,
  useSettlementItems,
} from '@/services/sync/hooks';
import { usePropertyTotals } from '@/services/totals';
import { sizes } from '@/constants/theme';
import { SyncBadge } from '../settings/SyncBadge';
import { BLANK } from './figureText';
import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';
import { TotalCard } from './TotalCard';
import { Unbilled } from './Unbilled';

/** In a lower window, or with larger text, the total would cover the items. */
const HEIGHT_TO_PIN_TOTAL = 600;

export function SettlementScreen({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const property = useProperty(propertyId);
  const items = useSettlementItems(propertyId);
  const types = useRepairTypes();
  const totals = usePropertyTotals(propertyId);
  const state = usePropertyState(propertyId);
  const { height, fontScale } = useWindowDimensions();
  const settlement = useMemo(() => settleProperty(items, types, totals), [items, types, totals]);
  if (!property) return <GonePage />;

  const edit = (saved?: SettlementItem) =>
    presentSheet(t(saved ? 'settlement.editItem' : 'settlement.add'), (close) => (
      <ItemForm propertyId={propertyId} saved={saved} onClose={close} />
    ));

  const pending = { ready: undefined, loading: t('common.loading'), absent: BLANK }[state];
  const total = pending ? (
    <Notice text={t(state === 'loading' ? 'totals.loading' : 'sync.notOnDevice')} />
  ) : (
    <TotalCard {...settlement} />
  );
  const pinsTotal = height / fontScale >= HEIGHT_TO_PIN_TOTAL;

  return (
    <Page
      fixed
      title={t('settlement.title')}
      subtitle={property.name}
      loading={state === 'loading'}
      actions={
        <>
          <SyncBadge />
          <Button icon="plus" label={t('settlement.add')} onPress={edit} />
        </>
      }
      footer={pinsTotal && total}
    >
      <FlatList
        data={settlement.rows}
        extraData={pending}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: row }) => (
          <ItemRow row={row} pending={pending} onPress={() => edit(row.item)} />
        )}
        ListHeaderComponent={pinsTotal ? null : total}
        ListEmptyComponent={pending ? null : <EmptyState text={t('settlement.none')} />}
        ListFooterComponent={
          pending ? null : (
            <>
              <Unbilled unbilled={settlement.unbilled} />
              <Text size="label" tone="secondaryText">
                {t('settlement.footnote')}
              </Text>
            </>
          )
        }
        ListFooterComponentStyle={styles.footer}
        windowSize={7}
        contentContainerStyle={pageContentStyle}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ footer: { gap: sizes.gap } });
