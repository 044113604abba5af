import { defineText } from '../defineText';

export const sync = defineText(
  {
    'device-storage-failed': 'This device could not save the change. Free some storage space.',
    'device-storage-unreadable':
      'The data on this device could not be read. It has been left as it is.',
    'app-too-old': 'The data on this device is from a newer release. Update the app.',
    invalid: 'The server could not accept its content.',
    'parent-deleted': 'Its drawing or property was deleted.',
    'shape-changed': 'Its repair type now has another shape.',
    'new-epoch': 'The server was restored from a backup. Sync again.',
  },
  {
    'device-storage-failed': '端末に保存できませんでした。空き容量を確保してください。',
    'device-storage-unreadable':
      '端末のデータを読み取れませんでした。データはそのまま残っています。',
    'app-too-old': '端末のデータは新しいバージョンのものです。アプリを更新してください。',
    invalid: '内容をサーバーが受け付けませんでした。',
    'parent-deleted': '図面または物件が削除されています。',
    'shape-changed': '補修種別の形状が変更されています。',
    'new-epoch': 'サーバーがバックアップから復元されました。もう一度同期してください。',
  },
);
