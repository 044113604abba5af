import { passwordChangeSchema } from '@repair-record/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/common/FormText';
import { Notice } from '@/components/common/Notice';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { toastSuccess } from '@/components/common/overlays/toasts';
import { hasCode } from '@/services/api/ApiError';
import { describeError } from '@/services/describeError';
import { changePassword } from '@/services/session/account';
import { AS_TYPED } from '../account/inputs';

const EMPTY = { currentPassword: '', newPassword: '' };
const FIELDS = [
  ['currentPassword', 'current-password'],
  ['newPassword', 'new-password'],
] as const;

export function PasswordForm({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useMutation({
    mutationFn: changePassword,
    onSuccess() {
      toastSuccess(t('accounts.passwordChanged'));
      onClose();
    },
  });
  const form = useForm({
    defaultValues: EMPTY,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: passwordChangeSchema },
    onSubmit: ({ value }) => mutate(value),
  });
  return (
    <>
      {FIELDS.map(([name, autoComplete]) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <FormText
              field={field}
              label={t(`accounts.${name}`)}
              secureTextEntry
              autoComplete={autoComplete}
              {...AS_TYPED}
            />
          )}
        </form.Field>
      ))}
      {error && (
        <Notice
          tone="danger"
          text={
            hasCode(error, 'wrong-password')
              ? t('accounts.wrongCurrentPassword')
              : describeError(error)
          }
        />
      )}
      <SheetActions
        action={t('common.save')}
        busy={isPending}
        onAction={form.handleSubmit}
        onCancel={onClose}
      />
    </>
  );
}
