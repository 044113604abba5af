import { useNavigation } from '@react-navigation/native';
import type { Property } from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { dateTimeText } from '@/services/dateText';
import { useLastEdit } from '@/services/lastEdit';
import { useDrawings, useIsWaiting } from '@/services/sync/hooks';

export const PropertyRow = memo(function PropertyRow({ property }: { property: Property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatedAt = useLastEdit(property);
  const facts = [
    property.siteLabel,
    t('properties.drawingCount', { count: useDrawings(property.id).length }),
    t('properties.updated', { time: dateTimeText(updatedAt) }),
  ];
  return (
    <ListRow
      icon="office-building-outline"
      title={property.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        useIsWaiting(property.id) && <Badge tone="waiting" label={t('properties.waiting')} />
      }
      onPress={() => navigation.navigate('Property', { propertyId: property.id })}
    />
  );
});
