import type { Member } from '@repair-record/core';
import { choose, type Choice } from '@/components/common/overlays/choose';
import { confirm } from '@/components/common/overlays/confirm';
import { toastError, toastSuccess } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import {
  removeInvitation,
  resendInvitation,
  resetPassword,
  updateMember,
} from '@/services/session/members';
import { checkAccountQuietly, sessionState } from '@/services/session/session';
import { showPassword } from './showPassword';

type Action = Choice<() => Promise<unknown>>;

function actionsFor({ id, email, role, status, emailVerified }: Member): Action[] {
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
    async value() {
      const { mailSent } = await resendInvitation(id);
      toastSuccess(t(mailSent ? 'accounts.linkSent' : 'accounts.verifiedMeanwhile'));
    },
  };
  const isOwn = id === sessionState.get().member?.id;
  const resetWarning = t(isOwn ? 'accounts.resetOwnWarning' : 'accounts.resetWarning');
  const reset = asking(t('accounts.resetPassword'), resetWarning, async () =>
    showPassword(email, await resetPassword(id)),
  );
  const disable = asking(t('accounts.disable'), t('accounts.disableWarning'), () =>
    updateMember(id, { disabled: true }),
  );
  const enable = {
    label: t('accounts.enable'),
    value: () => updateMember(id, { disabled: false }),
  };
  const remove = asking(t('accounts.removeInvitation'), t('accounts.removeWarning'), () =>
    removeInvitation(id),
  );
  switch (status) {
    case 'invited':
      return [resend, changeRole, reset, disable, remove];
    case 'active':
      return [changeRole, reset, disable];
    case 'disabled':
      return emailVerified ? [enable] : [enable, remove];
  }
}

export async function manageMember(member: Member): Promise<void> {
  const action = await choose(member.email, actionsFor(member));
  // Administrators can change their own account too.
  await action?.value().then(checkAccountQuietly, toastError);
}
