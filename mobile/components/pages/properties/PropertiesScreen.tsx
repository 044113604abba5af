import { normaliseText } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Inline } from '@/components/common/Inline';
import { TextField } from '@/components/common/TextField';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { SyncBadge } from '@/components/pages/settings/SyncBadge';
import { colours, sizes } from '@/constants/theme';
import { useDownloaded, useProperties } from '@/services/sync/hooks';
import { openPropertyForm } from './PropertyForm';
import { PropertyRow } from './PropertyRow';

export function PropertiesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const properties = useProperties();
  const downloaded = useDownloaded();
  const words = search.split(/\s+/).map(normaliseText);
  const matches = properties.filter(({ name, siteLabel }) =>
    words.every((word) => normaliseText(name + siteLabel).includes(word)),
  );
  const nothing = t(properties.length > 0 ? 'properties.noMatch' : 'properties.empty');
  const create = async () => {
    // A search that is still typed would hide the new property.
    if (await openPropertyForm()) setSearch('');
  };

  return (
    <Page isTab fixed title={t('common.properties')} loading={!downloaded} actions={<SyncBadge />}>
      <Inline style={styles.tools}>
        <TextField
          hideLabel
          label={t('properties.search')}
          placeholder={t('properties.search')}
          value={search}
          onChangeText={setSearch}
          style={styles.search}
        />
        <Button icon="plus" label={t('properties.new')} onPress={create} />
      </Inline>
      <FlatList
        data={matches}
        renderItem={({ item }) => <PropertyRow property={item} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContentStyle}
        ListEmptyComponent={<EmptyState text={downloaded ? nothing : t('common.loading')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: sizes.page, paddingBottom: sizes.gap, backgroundColor: colours.card },
  search: { flex: 1 },
});
