import { useNavigation } from '@react-navigation/native';
import { companyKeyLetters, SHAPES, type RepairType } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { sizes } from '@/constants/theme';
import { unitName } from '@/services/quantityText';
import { useMember } from '@/services/session/hooks';
import { useDownloaded, useRepairTypes } from '@/services/sync/hooks';
import { SyncBadge } from '../settings/SyncBadge';
import { usePlotCounts } from './plotCounts';

const MIN_COLUMN_WIDTH = 360;

export function RepairTypesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isAdmin = useMember().role === 'admin';
  const types = useRepairTypes();
  const keyLetters = companyKeyLetters(types);
  const plotCounts = usePlotCounts();
  const downloaded = useDownloaded();

  const columns = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const groups = [
    ...SHAPES.map((shape) => ({
      title: t(`repairTypes.group_${shape}`),
      note: null,
      members: types.filter((type) => !type.archived && type.shape === shape),
    })),
    {
      title: t('common.archived'),
      note: t('repairTypes.archivedNote'),
      members: types.filter((type) => type.archived),
    },
  ].filter(({ members }) => members.length > 0);

  const describe = ({ id, symbol, unit }: RepairType) =>
    [
      t(`common.${symbol}`),
      unitName(unit),
      downloaded ? t('common.plots', { count: plotCounts.get(id) ?? 0 }) : t('common.loading'),
    ].join(' · ');
  const open = (repairTypeId?: string) => navigation.navigate('RepairType', { repairTypeId });

  return (
    <Page
      isTab
      title={t('common.repairTypes')}
      loading={!downloaded}
      actions={
        <>
          <SyncBadge />
          {isAdmin && <Button icon="plus" label={t('repairTypes.new')} onPress={open} />}
        </>
      }
    >
      {downloaded && types.length === 0 && <EmptyState text={t('repairTypes.none')} />}
      {groups.map(({ title, note, members }) => (
        <View key={title} role="group" aria-label={title} style={styles.group}>
          <Text role="heading" weight="medium">
            {title}
          </Text>
          {note && (
            <Text size="value" tone="secondaryText">
              {note}
            </Text>
          )}
          <View style={styles.grid}>
            {members.map((type) => (
              <View key={type.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                <ListRow
                  leading={<Swatch type={type} keyLetter={keyLetters.get(type.id)} />}
                  title={type.name}
                  subtitle={describe(type)}
                  onPress={isAdmin ? () => open(type.id) : undefined}
                  style={styles.row}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -sizes.gap / 2 },
  cell: { padding: sizes.gap / 2 },
  row: { flexGrow: 1 },
});
