import type { Member } from '@repair-record/core';
import { choose, type Choice } from '@/components/common/overlays/choose';
import { confirm } from '@/components/common/overlays/confirm';
import { toastError, toastSuccess } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import { resendInvitation, resetPassword, updateMember } from '@/services/session/members';
import { checkAccountQuietly } from '@/services/session/session';
import { showPassword } from './showPassword';

type Action = Choice<() => Promise<unknown>>;

function actionsFor({ id, email, role, status }: Member): Action[] {
  const { t } = i18n;
  const asking = (label: string, message: string, act: Action['value']): Action => ({
    label,
    destructive: true,
    value: async () =>
      (await confirm({ title: email, message, action: label, destructive: true })) && act(),
  });
  const changeRole: Action =
    role === 'admin'
      ? asking(t('accounts.makeMember'), t('accounts.demoteWarning'), () =>
          updateMember(id, { role: 'member' }),
        )
      : { label: t('accounts.makeAdmin'), value: () => updateMember(id, { role: 'admin' }) };
  const resend: Action = {
    label: t('accounts.resendLink'),
    value: () => resendInvitation(id).then(() => toastSuccess(t('accounts.linkSent'))),
  };
  const reset = asking(t('accounts.resetPassword'), t('accounts.resetWarning'), async () =>
    showPassword(email, await resetPassword(id)),
  );
  const disable = asking(t('accounts.disable'), t('accounts.disableWarning'), () =>
    updateMember(id, { disabled: true }),
  );
  switch (status) {
    case 'invited':
      return [resend, changeRole, reset, disable];
    case 'active':
      return [changeRole, reset, disable];
    case 'disabled':
      return [{ label: t('accounts.enable'), value: () => updateMember(id, { disabled: false }) }];
  }
}

export async function manageMember(member: Member): Promise<void> {
  const action = await choose(member.email, actionsFor(member));
  // Administrators can change their own account too.
  await action?.value().then(checkAccountQuietly, toastError);
}
