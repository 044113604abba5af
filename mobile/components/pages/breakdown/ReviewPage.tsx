import {
  finishReview,
  needsAttention,
  type ReviewOutcome,
  type ReviewRow,
} from '@repair-record/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { confirm } from '@/components/common/overlays/confirm';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import type { HeaderProps } from '@/components/layout/Header';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { sizes } from '@/constants/theme';

import { syncNow } from '@/services/sync/current';
import { OfflineNotice } from './OfflineNotice';
import { PastedRow } from './PastedRow';

interface Props {
  header: HeaderProps;
  proposed: readonly ReviewRow[];
  skipped: number;
  onEditText: () => void;
  onSave: (outcome: ReviewOutcome) => void;
}

export function ReviewPage({ header, proposed, skipped, onEditText, onSave }: Props) {
  const { t } = useTranslation();
  const [rows, setRows] = useState(proposed);
  // Fixed when it is switched on, so that a row does not vanish while it is being typed in.
  const [only, setOnly] = useState<readonly number[]>();
  const connection = useMutation({ mutationFn: syncNow, onError: toastError });
  const change = useCallback(
    (index: number, fields: Partial<ReviewRow>) =>
      setRows((all) => all.map((row, at) => (at === index ? { ...row, ...fields } : row))),
    [],
  );

  const numbered = rows.map((row, index) => ({ row, index }));
  const waiting = numbered.filter(({ row }) => needsAttention(row)).map(({ index }) => index);
  const tickedCount = rows.filter((row) => row.ticked).length;
  const hasFigures = proposed.some(({ cells }) => cells.contractQty || cells.unitPrice);

  function save() {
    const outcome = finishReview(rows);
    if (!outcome) return setOnly(waiting);
    // This callback runs for the last call only, and never after the page is left.
    connection.mutate(undefined, { onSuccess: () => onSave(outcome) });
  }

  async function editText() {
    const question = {
      title: t('common.discardTitle'),
      action: t('common.discard'),
      destructive: true,
    };
    if (rows === proposed || (await confirm(question))) onEditText();
  }

  return (
    <Page
      {...header}
      fixed
      footer={
        <>
          <OfflineNotice />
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
          <Inline>
            <Button
              large
              look="outlined"
              label={t('breakdown.editText')}
              onPress={editText}
              style={styles.action}
            />
            <Button
              large
              label={t('common.save')}
              busy={connection.isPending}
              disabled={tickedCount === 0 || connection.isSuccess}
              onPress={save}
              style={styles.action}
            />
          </Inline>
        </>
      }
    >
      <FlatList
        key={only ? 'some' : 'all'}
        data={only ? numbered.filter(({ index }) => only.includes(index)) : numbered}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <PastedRow {...item} onChange={change} />}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Text size="value" tone="secondaryText">
              {t('breakdown.ticked', { ticked: tickedCount, all: rows.length })}
            </Text>
            {skipped > 0 && <Notice text={t('breakdown.skipped', { count: skipped })} />}
            {!hasFigures && <Notice text={t('breakdown.noFigures')} />}
          </View>
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContentStyle}
        style={connection.isPending && styles.saving}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { gap: sizes.gap },
  action: { flex: 1 },
  saving: { opacity: 0.5, pointerEvents: 'none' },
});
