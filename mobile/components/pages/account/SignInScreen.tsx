import { signInSchema, VERIFIED_QUERY } from '@repair-record/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormText';
import { Notice } from '@/components/common/Notice';
import { asksForServer, defaultServerUrl } from '@/services/api/serverAddress';
import { describeError } from '@/services/describeError';
import { useSession } from '@/services/session/hooks';
import { serverUrlField, typedServerUrlField } from '@/services/session/serverUrlField';
import { resumeSession, signIn } from '@/services/session/session';
import { readPreference } from '@/services/storage/preferences';
import { StorageError } from '@/services/storage/StorageError';
import { AccountPage } from './AccountPage';
import { AS_TYPED } from './inputs';

const schema = v.object({
  ...signInSchema.entries,
  serverUrl: asksForServer ? typedServerUrlField : serverUrlField,
});
const EMPTY = { serverUrl: defaultServerUrl, email: '', password: '' };

export function SignInScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [failure, setFailure] = useState<unknown>();
  const [openedByLink, setOpenedByLink] = useState(false);
  const form = useForm({
    defaultValues: EMPTY,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const { serverUrl, ...credentials } = v.parse(schema, value);
      setFailure(undefined);
      await signIn(serverUrl, credentials).catch(setFailure);
    },
  });

  useEffect(() => {
    void Linking.getInitialURL().then(
      (url) => url?.endsWith(VERIFIED_QUERY) && setOpenedByLink(true),
    );
    if (!asksForServer) return;
    void readPreference('serverUrl').then((url) => url && form.setFieldValue('serverUrl', url));
  }, [form]);

  const error = failure ?? session.error;
  return (
    <AccountPage title={t('common.appName')}>
      {openedByLink && !session.member && (
        <Notice tone="success" text={t('accounts.verifiedSignIn')} />
      )}
      {asksForServer && (
        <form.Field name="serverUrl">
          {(field) => (
            <FormText
              field={field}
              label={t('accounts.server')}
              placeholder="https://repairs.example.com"
              inputMode="url"
              {...AS_TYPED}
            />
          )}
        </form.Field>
      )}
      <form.Field name="email">
        {(field) => (
          <FormText
            field={field}
            label={t('accounts.email')}
            inputMode="email"
            autoComplete="email"
            {...AS_TYPED}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <FormText
            field={field}
            label={t('accounts.password')}
            secureTextEntry
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
            {...AS_TYPED}
          />
        )}
      </form.Field>
      {!!error && (
        <Notice tone="danger" text={describeError(error)}>
          {!failure && error instanceof StorageError && (
            <Button look="outlined" label={t('common.retry')} onPress={resumeSession} />
          )}
        </Notice>
      )}
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(busy) => (
          <Button large label={t('accounts.signIn')} busy={busy} onPress={form.handleSubmit} />
        )}
      </form.Subscribe>
    </AccountPage>
  );
}
