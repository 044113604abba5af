import type { Language } from '@repair-record/core';

export const LINK_DAYS = 7;

const en = {
  subject: 'Verify your e-mail address for Building Repair Record',
  body: (company: string, link: string) =>
    `${company} has given you an account in Building Repair Record.\n\n` +
    `Open this link within ${LINK_DAYS} days to verify your e-mail address:\n\n${link}\n\n` +
    'Your administrator will give you your password.',
  verified: 'Your e-mail address is verified.',
  expired: 'This link is incomplete or has expired. Sign in and choose "Resend" to get a new one.',
  openApp: 'Open the tablet app',
  openWeb: 'Continue in this browser',
};

const ja: typeof en = {
  subject: 'Building Repair Record のメールアドレス確認',
  body: (company, link) =>
    `${company} から Building Repair Record のアカウントが発行されました。\n\n` +
    `${LINK_DAYS}日以内に次のリンクを開き、メールアドレスを確認してください。\n\n${link}\n\n` +
    'パスワードは管理者からお受け取りください。',
  verified: 'メールアドレスを確認しました。',
  expired: 'リンクが不完全か、期限が切れています。サインインして確認メールを再送してください。',
  openApp: 'タブレットのアプリを開く',
  openWeb: 'このブラウザで続ける',
};

export const VERIFICATION_TEXT: Record<Language, typeof en> = { en, ja };
