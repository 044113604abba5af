import { EXPORT_SHEETS, hasSheets } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { CheckRow } from '@/components/common/CheckRow';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import { useDrawings, useProperty } from '@/services/sync/hooks';
import { ExportAction } from './ExportAction';
import { chosenDrawingIds, type Choice } from './useExport';

const withItem = <Item,>(items: Item[], item: Item, included: boolean): Item[] =>
  included ? [...items, item] : items.filter((other) => other !== item);

export function ExportScreen({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const property = useProperty(propertyId);
  const drawings = useDrawings(propertyId);
  const [choice, setChoice] = useState<Choice>({
    sheets: [...EXPORT_SHEETS],
    omittedDrawingIds: [],
  });
  if (!property) return <GonePage />;

  const { sheets, omittedDrawingIds } = choice;
  const drawingIds = chosenDrawingIds(drawings, choice);
  const omit = (ids: string[]) => setChoice({ sheets, omittedDrawingIds: ids });

  return (
    <Page
      narrow
      title={t('exporting.title')}
      subtitle={property.name}
      footer={
        <ExportAction
          propertyId={propertyId}
          choice={choice}
          empty={!hasSheets({ sheets, drawingIds })}
        />
      }
    >
      <Card>
        <Text role="heading" weight="medium">
          {t('exporting.sheets')}
        </Text>
        <View>
          {EXPORT_SHEETS.map((sheet) => (
            <CheckRow
              key={sheet}
              label={t(`exporting.sheet_${sheet}`)}
              checked={sheets.includes(sheet)}
              onChange={(checked) =>
                setChoice({ ...choice, sheets: withItem(sheets, sheet, checked) })
              }
            />
          ))}
        </View>
        <Text size="value" tone="secondaryText">
          {t('exporting.wholeProperty')}
        </Text>
      </Card>
      {sheets.includes('drawings') && (
        <Card>
          <Text role="heading" weight="medium">
            {t('exporting.drawings')}
          </Text>
          {drawings.length === 0 ? (
            <Text size="value" tone="secondaryText">
              {t('exporting.noDrawings')}
            </Text>
          ) : (
            <View>
              <CheckRow
                label={t('exporting.allDrawings')}
                checked={drawingIds.length === drawings.length}
                onChange={(all) => omit(all ? [] : drawings.map(({ id }) => id))}
              />
              <View style={styles.drawings}>
                {drawings.map(({ id, name }) => (
                  <CheckRow
                    key={id}
                    label={name}
                    checked={drawingIds.includes(id)}
                    onChange={(checked) => omit(withItem(omittedDrawingIds, id, !checked))}
                  />
                ))}
              </View>
            </View>
          )}
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ drawings: { paddingLeft: 32 } });
