import {
  finishReview,
  meetItems,
  needsAttention,
  type Breakdown,
  type Columns,
  type ReviewRow,
} from '@repair-record/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { confirmDiscard } from '@/components/common/overlays/confirm';
import { toastError, toastProblem, toastSuccess } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { useLeaveSignal } from '@/components/common/useLeaveSignal';
import type { HeaderProps } from '@/components/layout/Header';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { sizes } from '@/constants/theme';
import { currentReplica, syncNow } from '@/services/sync/current';
import { useRepairTypes } from '@/services/sync/hooks';
import { ColumnsCard } from './ColumnsCard';
import { OfflineNotice } from './OfflineNotice';
import { PastedRow } from './PastedRow';
import { saveImport } from './saveImport';
import { SkippedRows } from './SkippedRows';

export interface Review {
  breakdown: Breakdown;
  proposed: readonly ReviewRow[];
  /** By layout, the columns that the estimator picked. */
  chosen: readonly (Columns | undefined)[];
}

interface Props extends Review {
  header: HeaderProps;
  propertyId: string;
  onColumns: (layout: number, columns: Columns) => void;
  onEditText: () => void;
  onSaved: () => void;
}

export function ReviewPage({ header, propertyId, breakdown, proposed, ...handlers }: Props) {
  const { t } = useTranslation();
  const types = useRepairTypes();
  const leaveSignal = useLeaveSignal();
  const [rows, setRows] = useState(proposed);
  // Fixed when it is switched on, so that a row does not vanish while it is being typed in.
  const [only, setOnly] = useState<readonly number[]>();
  const [itemsAtStart] = useState(() => currentReplica().settlementItemsOf(propertyId));
  const isSaving = useRef(false);
  const change = useCallback(
    (index: number, fields: Partial<ReviewRow>) =>
      setRows((all) => all.map((row, at) => (at === index ? { ...row, ...fields } : row))),
    [],
  );

  const unsure = breakdown.layouts.some((layout) => layout.unsure);
  const numbered = unsure ? [] : rows.map((row, index) => ({ row, index }));
  const waiting = numbered.filter(({ row }) => needsAttention(row)).map(({ index }) => index);
  const tickedCount = numbered.filter(({ row }) => row.ticked).length;

  async function save(): Promise<void> {
    const signal = leaveSignal();
    const outcome = finishReview(rows, types);
    if (!outcome) return setOnly(waiting);
    await syncNow();
    if (signal.aborted) return;
    const seen = new Set(
      [...itemsAtStart, ...rows.map((row) => row.existing)].map((item) => item?.id),
    );
    const arrived = currentReplica()
      .settlementItemsOf(propertyId)
      .filter(({ id }) => !seen.has(id));
    const met = meetItems(rows, arrived, types);
    if (met.some((row, index) => row.ticked !== rows[index].ticked)) {
      setRows(met);
      return toastProblem(t('breakdown.savedMeanwhile'));
    }
    const result = await saveImport(propertyId, outcome);
    if (result === 'sent') toastSuccess(t('breakdown.saved', { count: tickedCount }));
    else toastProblem(t(`breakdown.${result}`));
    if (!signal.aborted) handlers.onSaved();
  }
  const saving = useMutation({
    mutationFn: save,
    onError: toastError,
    onSettled: () => (isSaving.current = false),
  });

  function startSaving() {
    // A double tap arrives before the button shows that it is busy.
    if (!isSaving.current) saving.mutate();
    isSaving.current = true;
  }

  const unlessKept = async (action: () => void) => {
    if (rows === proposed || (await confirmDiscard())) action();
  };

  const summary = (
    <View style={styles.summary}>
      <OfflineNotice />
      {breakdown.layouts.map((layout, index) => (
        <ColumnsCard
          key={index}
          layout={layout}
          onChoose={(columns) => unlessKept(() => handlers.onColumns(index, columns))}
        />
      ))}
      {!unsure && (
        <>
          {breakdown.skipped > 0 && (
            <Notice text={t('breakdown.skipped', { count: breakdown.skipped })} />
          )}
          {proposed.every((row) => row.isHeading) && <Notice text={t('breakdown.noFigures')} />}
          {(waiting.length > 0 || only) && (
            <Notice
              tone={waiting.length > 0 ? 'waiting' : 'success'}
              text={
                waiting.length > 0
                  ? t('breakdown.attention', { count: waiting.length })
                  : t('breakdown.allClear')
              }
            >
              <Button
                look="outlined"
                label={t(only ? 'breakdown.showAll' : 'breakdown.onlyAttention')}
                onPress={() => setOnly(only ? undefined : waiting)}
              />
            </Notice>
          )}
          <Text size="value" tone="secondaryText">
            {t('breakdown.ticked', { ticked: tickedCount, all: rows.length })}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <Page
      {...header}
      fixed
      footer={
        <Inline>
          <Button
            large
            look="outlined"
            label={t('breakdown.editText')}
            disabled={saving.isPending}
            onPress={() => unlessKept(handlers.onEditText)}
            style={styles.action}
          />
          <Button
            large
            label={t('common.save')}
            busy={saving.isPending}
            disabled={tickedCount === 0}
            onPress={startSaving}
            style={styles.action}
          />
        </Inline>
      }
    >
      <FlatList
        key={String(only)}
        data={only ? numbered.filter(({ index }) => only.includes(index)) : numbered}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <PastedRow {...item} types={types} onChange={change} />}
        ListHeaderComponent={summary}
        ListFooterComponent={unsure ? null : <SkippedRows rows={breakdown.skippedRows} />}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContentStyle}
        style={saving.isPending && styles.saving}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { gap: sizes.gap },
  action: { flex: 1, paddingHorizontal: 8 },
  saving: { opacity: 0.5, pointerEvents: 'none' },
});
