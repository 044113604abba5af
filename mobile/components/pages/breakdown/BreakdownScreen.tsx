import { StackActions, useNavigation } from '@react-navigation/native';
import {
  parseBreakdown,
  startReview,
  type ReviewOutcome,
  type ReviewRow,
} from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { toastSuccess } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Page } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { describeError } from '@/services/describeError';
import { currentReplica } from '@/services/sync/current';
import { useDownloaded, useProperty } from '@/services/sync/hooks';
import { OfflineNotice } from './OfflineNotice';
import { ReviewPage } from './ReviewPage';
import { saveImport } from './saveImport';

export function BreakdownScreen({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useProperty(propertyId);
  const downloaded = useDownloaded();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [review, setReview] = useState<{ proposed: ReviewRow[]; skipped: number }>();
  const isBlank = text.trim() === '';
  const leave = useDiscardGuard(!isBlank);
  if (!property) return <GonePage />;

  function preview() {
    const replica = currentReplica();
    try {
      const { rows, skipped } = parseBreakdown(text);
      if (rows.length === 0) return setError(t('breakdown.noRows'));
      const proposed = startReview(rows, {
        types: replica.types(),
        feedback: replica.feedback(),
        items: replica.settlementItemsOf(propertyId),
      });
      shieldLastTap();
      setReview({ proposed, skipped });
    } catch (refusal) {
      setError(describeError(refusal));
    }
  }

  function finish(outcome: ReviewOutcome) {
    saveImport(propertyId, outcome);
    toastSuccess(t('breakdown.saved', { count: outcome.items.length }));
    leave(() => navigation.dispatch(StackActions.replace('Settlement', { propertyId })));
  }

  const header = { title: t('breakdown.title'), subtitle: property.name };
  if (review)
    return (
      <ReviewPage
        {...review}
        header={header}
        onEditText={() => setReview(undefined)}
        onSave={finish}
      />
    );
  return (
    <Page
      {...header}
      loading={!downloaded}
      footer={
        <Button
          large
          label={t('breakdown.preview')}
          disabled={isBlank || !downloaded}
          onPress={preview}
        />
      }
    >
      <OfflineNotice />
      <Card>
        <Text size="value">{t('breakdown.how')}</Text>
        <TextField
          multiline
          numberOfLines={10}
          label={t('breakdown.paste')}
          placeholder={t('breakdown.example')}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          error={error}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
        />
      </Card>
    </Page>
  );
}
