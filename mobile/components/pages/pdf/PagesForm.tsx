import { DRAWING_KINDS, LIMITS, nameField, type StoredPdf } from '@repair-record/core';
import { useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormText } from '@/components/common/FormText';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { sizes } from '@/constants/theme';
import { describeError } from '@/services/describeError';
import { PageTile } from './PageTile';
import { useAddPages, type ChosenPage } from './useAddPages';
import { useThumbnails } from './useThumbnails';

const TILE_WIDTH = 190;
const ROOM_FOR_PAGE_NUMBER = 10;

interface Props {
  propertyId: string;
  pdf: StoredPdf;
  fileName: string;
  onAdded: (drawingIds: string[]) => void;
}

export function PagesForm({ propertyId, pdf, fileName, onAdded }: Props) {
  const { t } = useTranslation();
  const shown = Math.min(pdf.pageCount, LIMITS.pdfPages);
  const adding = useAddPages(propertyId, pdf.pdfRef);
  const thumbnails = useThumbnails(pdf.pdfRef, shown, adding.isPending);
  const [columns, setColumns] = useState(3);
  const [chosen, setChosen] = useState<number[]>(shown === 1 ? [0] : []);
  const file = fileName.replace(/\.pdf$/i, '').slice(0, LIMITS.nameLength - ROOM_FOR_PAGE_NUMBER);

  // Every page has its entry, so that a name outlasts unticking its page.
  const [defaultValues] = useState(() => ({
    pages: Array.from({ length: shown }, (_, index): ChosenPage => ({
      sourcePage: index + 1,
      name: t('pdf.defaultName', { file, page: index + 1 }),
      kind: 'elevation',
    })),
  }));
  const form = useForm({
    defaultValues,
    onSubmit: ({ value: { pages } }) =>
      adding.mutate(
        chosen.map((index) => ({ ...pages[index], name: pages[index].name.trim() })),
        { onSuccess: onAdded },
      ),
  });

  const toggle = (index: number) =>
    setChosen(
      chosen.includes(index)
        ? chosen.filter((other) => other !== index)
        : [...chosen, index].sort((a, b) => a - b),
    );
  const kinds = DRAWING_KINDS.map((value) => ({ value, label: t(`drawings.${value}`) }));
  const { index: done, page: currentPage } = adding.current;

  return (
    <>
      <Text role="heading" weight="medium">
        {t('pdf.choose')}
      </Text>
      {pdf.pageCount > shown && <Notice text={t('pdf.rest', { shown, total: pdf.pageCount })} />}
      <View
        style={[styles.grid, adding.isPending && styles.frozen]}
        onLayout={({ nativeEvent }) =>
          setColumns(Math.max(1, Math.floor(nativeEvent.layout.width / TILE_WIDTH)))
        }
      >
        {defaultValues.pages.map(({ sourcePage }, index) => (
          <View key={sourcePage} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <PageTile
              page={sourcePage}
              thumbnail={thumbnails[index]}
              chosen={chosen.includes(index)}
              onToggle={() => toggle(index)}
            />
          </View>
        ))}
      </View>
      {chosen.length > 0 && (
        <Card style={adding.isPending && styles.frozen}>
          {chosen.map((index) => (
            <Inline key={index} wrap style={styles.details}>
              <form.Field name={`pages[${index}].name`} validators={{ onChange: nameField }}>
                {(field) => (
                  <FormText
                    field={field}
                    label={t('pdf.nameOf', { page: index + 1 })}
                    style={styles.name}
                  />
                )}
              </form.Field>
              <form.Field name={`pages[${index}].kind`}>
                {(field) => (
                  <Segmented
                    label={t('pdf.kindOf', { page: index + 1 })}
                    options={kinds}
                    value={field.state.value}
                    onChange={field.handleChange}
                    style={styles.kind}
                  />
                )}
              </form.Field>
            </Inline>
          ))}
        </Card>
      )}
      {adding.error && (
        <Notice
          tone="danger"
          text={t('pdf.pageFailed', { page: currentPage, problem: describeError(adding.error) })}
        />
      )}
      {adding.isPending && (
        <Progress
          label={t('pdf.rendering', { number: done + 1, total: chosen.length })}
          fraction={done / chosen.length}
        />
      )}
      <Button
        large
        label={t('pdf.add', { count: chosen.length })}
        busy={adding.isPending}
        disabled={chosen.length === 0}
        onPress={form.handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -sizes.gap / 2 },
  cell: { padding: sizes.gap / 2 },
  frozen: { pointerEvents: 'none' },
  details: { alignItems: 'flex-start' },
  name: { flexGrow: 3, flexBasis: 240 },
  kind: { flexGrow: 1, flexBasis: 200 },
});
