import { useNavigation } from '@react-navigation/native';
import type { Property } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Inline } from '@/components/common/Inline';
import { ListRow } from '@/components/common/ListRow';
import { confirm } from '@/components/common/overlays/confirm';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { useLandscape } from '@/components/layout/useLandscape';
import { DrawingGrid } from '@/components/pages/drawings/DrawingGrid';
import { SyncBadge } from '@/components/pages/settings/SyncBadge';
import { TotalsCard } from '@/components/pages/totals/TotalsCard';
import { PropertyTotals } from '@/components/pages/totals/TotalsList';
import { sizes } from '@/constants/theme';
import { currentReplica } from '@/services/sync/current';
import { planDeletion } from '@/services/sync/deletion';
import { useReadyOffline } from '@/services/sync/drawingImages';
import { openPropertyForm } from './PropertyForm';

const TILES = [
  { route: 'Totals', icon: 'sigma', label: 'totals.byDrawing' },
  { route: 'Settlement', icon: 'calculator-variant-outline', label: 'settlement.title' },
  { route: 'Breakdown', icon: 'content-paste', label: 'breakdown.title' },
  { route: 'Export', icon: 'file-export-outline', label: 'exporting.title' },
] as const;

function Summary({ property }: { property: Property }) {
  const { t } = useTranslation();
  const readyOffline = useReadyOffline(property.id);
  return (
    <Card>
      <Inline>
        <Fill>
          <Text size="sheetTitle" weight="medium">
            {property.name}
          </Text>
          {!!property.siteLabel && (
            <Text size="value" tone="secondaryText">
              {property.siteLabel}
            </Text>
          )}
        </Fill>
        {readyOffline && <Badge tone="success" label={t('properties.readyOffline')} />}
      </Inline>
      {!!property.notes && <Text size="value">{property.notes}</Text>}
    </Card>
  );
}

export function PropertyScreen({ property }: { property: Property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const landscape = useLandscape();
  const propertyId = property.id;

  const remove = async () => {
    const drawings = currentReplica().drawingsOf(propertyId);
    const { plotCount, carryOut } = planDeletion('property', propertyId);
    const agreed = await confirm({
      title: t('properties.deleteTitle', { name: property.name }),
      message: t('properties.deleteMessage', {
        drawings: t('properties.drawingCount', { count: drawings.length }),
        plots: t('common.plots', { count: plotCount }),
      }),
      action: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    carryOut();
  };

  const actions = (
    <>
      <SyncBadge />
      <IconButton
        icon="pencil-outline"
        label={t('properties.edit')}
        onPress={() => openPropertyForm(property)}
      />
      <IconButton icon="trash-can-outline" label={t('properties.delete')} onPress={remove} />
    </>
  );
  return (
    <Page title={property.name} actions={actions}>
      <View style={[styles.stack, landscape && styles.columns]}>
        <View style={[styles.stack, landscape && styles.main]}>
          <Summary property={property} />
          <Inline wrap style={styles.tiles}>
            {TILES.map(({ route, icon, label }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(label)}
                onPress={() => navigation.navigate(route, { propertyId })}
                style={styles.tile}
              />
            ))}
          </Inline>
          <DrawingGrid propertyId={propertyId} />
        </View>
        <View style={landscape && styles.aside}>
          <TotalsCard footnote title={t('totals.title')}>
            <PropertyTotals propertyId={propertyId} />
          </TotalsCard>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: sizes.gap },
  columns: { flexDirection: 'row' },
  main: { flex: 2 },
  aside: { flex: 1 },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: 240, minHeight: sizes.tile },
});
