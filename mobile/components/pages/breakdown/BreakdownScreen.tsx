import { StackActions, useNavigation } from '@react-navigation/native';
import { parseBreakdown, startReview, type Columns } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Page } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { describeError } from '@/services/describeError';
import { currentReplica } from '@/services/sync/current';
import { useProperty, usePropertyState } from '@/services/sync/hooks';
import { OfflineNotice } from './OfflineNotice';
import { ReviewPage, type Review } from './ReviewPage';

export function BreakdownScreen({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useProperty(propertyId);
  const state = usePropertyState(propertyId);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [review, setReview] = useState<Review>();
  const isBlank = text.trim() === '';
  const leave = useDiscardGuard(!isBlank);
  if (!property) return <GonePage />;

  function read(chosen: Review['chosen']): Review {
    const replica = currentReplica();
    const breakdown = parseBreakdown(text, chosen);
    const proposed = startReview(breakdown.rows, {
      types: replica.types(),
      feedback: replica.feedback(),
      items: replica.settlementItemsOf(propertyId),
    });
    return { breakdown, proposed, chosen };
  }

  function preview() {
    try {
      const first = read([]);
      if (first.proposed.length + first.breakdown.skipped === 0)
        return setError(t('breakdown.noRows'));
      shieldLastTap();
      setReview(first);
    } catch (refusal) {
      setError(describeError(refusal));
    }
  }

  function chooseColumns(layout: number, columns: Columns) {
    try {
      setReview(read(Object.assign([...(review?.chosen ?? [])], { [layout]: columns })));
    } catch (refusal) {
      toastError(refusal);
    }
  }

  const header = { title: t('breakdown.title'), subtitle: property.name };
  if (review)
    return (
      <ReviewPage
        key={JSON.stringify(review.chosen)}
        {...review}
        header={header}
        propertyId={propertyId}
        onColumns={chooseColumns}
        onEditText={() => setReview(undefined)}
        onSaved={() =>
          leave(() => navigation.dispatch(StackActions.replace('Settlement', { propertyId })))
        }
      />
    );
  return (
    <Page
      {...header}
      loading={state === 'loading'}
      footer={
        <Button
          large
          label={t('breakdown.preview')}
          disabled={isBlank || state !== 'ready'}
          onPress={preview}
        />
      }
    >
      {state === 'absent' && <Notice text={t('sync.notOnDevice')} />}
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
