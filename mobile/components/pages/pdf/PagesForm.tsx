import { LIMITS, type StoredPdf } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { useLandscape } from '@/components/layout/useLandscape';
import { FileChooser } from '@/components/pages/drawings/FileChooser';
import type { SourceProps } from '@/components/pages/drawings/ImageForm';
import { PartCard } from '@/components/pages/drawings/PartCard';
import { PartFraming } from '@/components/pages/drawings/PartFraming';
import { Transfer } from '@/components/pages/drawings/Transfer';
import { baseName, keyOf, useParts, type Part } from '@/components/pages/drawings/useParts';
import { colours } from '@/constants/theme';
import type { PickedFile } from '@/services/api/files';
import { describeError } from '@/services/describeError';
import { PageGrid } from './PageGrid';
import { useAddPages } from './useAddPages';
import { useLargePreview, useThumbnails } from './useThumbnails';

interface Props extends SourceProps {
  file: PickedFile;
  pdf: StoredPdf;
}

/** The pages and the drawings chosen from them scroll apart, so both are in view with 50 pages. */
export function PagesForm({ property, file, pdf: { pdfRef, pageCount }, onPick, onAdded }: Props) {
  const { t } = useTranslation();
  const landscape = useLandscape();
  const shown = Math.min(pageCount, LIMITS.pdfPages);
  const parts = useParts(shown === 1 ? [1] : [], (page) =>
    t('pdf.defaultName', { file: baseName(file.name), page }),
  );
  const leave = useDiscardGuard(parts.list.length > 0);
  const adding = useAddPages(property.id, pdfRef, (ids) => leave(() => onAdded(ids)));
  const busy = adding.step !== undefined;
  const thumbnails = useThumbnails(pdfRef, shown, parts.pages, busy);
  const large = useLargePreview(pdfRef, parts.inFrame?.page);
  const thumbnailOf = (part?: Part) => part && thumbnails[part.page - 1].uri;

  const labelsOf = (part: Part) => {
    const page =
      part.number === 1
        ? part.page
        : t('drawings.numbered', { name: part.page, number: part.number });
    return { name: t('pdf.nameOf', { page }), kind: t('pdf.kindOf', { page }) };
  };
  const total = parts.list.length;
  const { step, failure } = adding;

  return (
    <PartFraming parts={parts} uri={large ?? thumbnailOf(parts.inFrame)}>
      <Page fixed title={t('drawings.add')} subtitle={property.name}>
        <View style={[styles.fill, landscape && styles.columns]}>
          <ScrollView style={styles.fill} contentContainerStyle={pageContentStyle}>
            <FileChooser file={file} onPick={onPick} />
            <Text role="heading" weight="medium">
              {t('pdf.choose')}
            </Text>
            {pageCount > shown && <Notice text={t('pdf.rest', { shown, total: pageCount })} />}
            <PageGrid
              thumbnails={thumbnails}
              chosen={parts.pages}
              onToggle={parts.toggle}
              frozen={busy}
            />
          </ScrollView>
          <View style={landscape ? styles.beside : styles.below}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={pageContentStyle}
            >
              {total === 0 && <EmptyState text={t('pdf.noneChosen')} />}
              {parts.list.map((part) => (
                <PartCard
                  key={keyOf(part)}
                  part={part}
                  parts={parts}
                  uri={thumbnailOf(part)}
                  labels={labelsOf(part)}
                  frozen={busy}
                />
              ))}
            </ScrollView>
            <View style={pageContentStyle}>
              {failure && (
                <Notice
                  tone="danger"
                  text={t('pdf.pageFailed', {
                    page: failure.page,
                    problem: describeError(failure.error),
                  })}
                />
              )}
              {step !== undefined && (
                <Transfer
                  label={t('pdf.rendering', { number: step + 1, total })}
                  fraction={step / total}
                  onCancel={adding.cancel}
                />
              )}
              <Button
                large
                label={t('pdf.add', { count: total })}
                busy={busy}
                disabled={total === 0}
                onPress={() => parts.submit(adding.start)}
              />
            </View>
          </View>
        </View>
      </Page>
    </PartFraming>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  beside: { width: '42%', borderLeftWidth: 1, borderColor: colours.outline },
  below: { height: '45%', borderTopWidth: 1, borderColor: colours.outline },
});
