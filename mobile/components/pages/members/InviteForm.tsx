import { invitationSchema, ROLES, type Role } from '@repair-record/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormText } from '@/components/common/FormText';
import { Notice } from '@/components/common/Notice';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { Segmented } from '@/components/common/Segmented';
import { describeError } from '@/services/describeError';
import { inviteMember } from '@/services/session/members';
import { AS_TYPED } from '../account/inputs';
import { showPassword } from './showPassword';

const EMPTY: { email: string; role: Role } = { email: '', role: 'member' };

export function InviteForm({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const invite = useMutation({
    mutationFn: inviteMember,
    // This runs also if the sheet was closed meanwhile: the account exists, and needs its password.
    onSuccess({ member, password, mailSent }) {
      onClose();
      showPassword(member.email, password, mailSent ? undefined : t('accounts.mailNotSent'));
    },
  });
  const form = useForm({
    defaultValues: EMPTY,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: invitationSchema },
    onSubmit: ({ value }) => invite.mutate(v.parse(invitationSchema, value)),
  });
  return (
    <>
      <form.Field name="email">
        {(field) => (
          <FormText field={field} label={t('accounts.email')} inputMode="email" {...AS_TYPED} />
        )}
      </form.Field>
      <form.Field name="role">
        {(field) => (
          <Segmented
            label={t('accounts.role')}
            options={ROLES.map((role) => ({ value: role, label: t(`accounts.${role}`) }))}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {invite.isError && <Notice tone="danger" text={describeError(invite.error)} />}
      <SheetActions
        action={t('accounts.sendInvitation')}
        busy={invite.isPending}
        onAction={form.handleSubmit}
        onCancel={onClose}
      />
    </>
  );
}
