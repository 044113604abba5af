import { defineText } from '../defineText';

export const general = defineText(
  {
    unexpected: 'Something went wrong. Try again.',
    offline: 'The server cannot be reached. Check the connection.',
    'name-required': 'Enter a name.',
    'name-too-long': 'Use at most {{nameLength}} characters.',
    'note-too-long': 'Use at most {{noteLength, number}} characters.',
    'not-found': 'It no longer exists.',
    'bad-request': 'The server could not read the request.',
    'too-large': 'This is too large to send.',
    'server-error': 'The server had a problem. Try again.',
    busy: 'The server is busy. Try again in a minute.',
    'storage-full': "The server's disk is full. Tell your administrator.",
  },
  {
    unexpected: '問題が発生しました。もう一度お試しください。',
    offline: 'サーバーに接続できません。通信状況を確認してください。',
    'name-required': '名称を入力してください。',
    'name-too-long': '{{nameLength}}文字以内で入力してください。',
    'note-too-long': '{{noteLength, number}}文字以内で入力してください。',
    'not-found': '対象が見つかりません。',
    'bad-request': 'サーバーが要求を読み取れませんでした。',
    'too-large': '大きすぎて送信できません。',
    'server-error': 'サーバーで問題が発生しました。もう一度お試しください。',
    busy: 'サーバーが処理中です。しばらくしてからお試しください。',
    'storage-full': 'サーバーの空き容量がありません。管理者に連絡してください。',
  },
);
