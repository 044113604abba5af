import { defineText } from './defineText';

export const accounts = defineText(
  { server: 'Server address', email: 'E-mail', password: 'Password', signIn: 'Sign in' },
  {
    server: 'サーバーのアドレス',
    email: 'メールアドレス',
    password: 'パスワード',
    signIn: 'サインイン',
  },
);
