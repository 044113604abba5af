import type { Drawing } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { useLandscape } from '@/components/layout/useLandscape';
import { useNarrow } from '@/components/layout/useNarrow';
import { DrawingTotals, PropertyTotals } from '@/components/pages/totals/TotalsList';
import { sizes } from '@/constants/theme';

export function TotalsPanel({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const landscape = useLandscape();
  const twoColumns = !useNarrow() && !landscape;
  const [scope, setScope] = useState<'thisDrawing' | 'property'>('thisDrawing');
  const scopes = (['thisDrawing', 'property'] as const).map((value) => ({
    value,
    label: t(`totals.${value}`),
  }));
  return (
    <Card
      role="region"
      aria-label={t('totals.title')}
      style={[styles.panel, landscape ? styles.beside : styles.below]}
    >
      {landscape && (
        <Text role="heading" size="sheetTitle" weight="medium">
          {t('totals.title')}
        </Text>
      )}
      <Segmented
        hideLabel
        label={t('totals.title')}
        options={scopes}
        value={scope}
        onChange={setScope}
      />
      <ScrollView>
        {scope === 'property' ? (
          <PropertyTotals propertyId={drawing.propertyId} twoColumns={twoColumns} />
        ) : (
          <DrawingTotals drawingId={drawing.id} twoColumns={twoColumns} />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingVertical: 8 },
  beside: { width: 288, paddingTop: sizes.gap },
  below: { height: '34%' },
});
