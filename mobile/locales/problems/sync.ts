import { defineText } from '../defineText';

export const sync = defineText(
  {
    'device-storage-failed': 'This device could not save the change. Free some storage space.',
    'device-storage-unreadable':
      'The data on this device could not be read. It has been left as it is.',
    'app-too-old': 'This app is too old for the data. Update it: your unsent work is kept.',
    invalid: 'The server could not accept its content.',
    'parent-deleted': 'Its drawing or property was deleted.',
    'work-arrived': 'It was not deleted: a colleague has added or changed something in it since.',
    overruled: 'A colleague changed this later, without seeing your value.',
    replaced: 'Your change replaced a colleague’s that you had not seen.',
    adjusted: 'Another type had just taken this name or look, so yours was given a free one.',
    'edited-deleted': 'A colleague deleted it before your change arrived.',
    'deleted-edited': 'You deleted it without seeing a colleague’s change to it.',
    'shape-changed': 'Its repair type now has another shape.',
    'new-epoch': 'The server was restored from a backup. Sync again.',
  },
  {
    'device-storage-failed': '端末に保存できませんでした。空き容量を確保してください。',
    'device-storage-unreadable':
      '端末のデータを読み取れませんでした。データはそのまま残っています。',
    'app-too-old':
      'アプリが古いため、データを扱えません。更新してください。未送信の作業は残ります。',
    invalid: '内容をサーバーが受け付けませんでした。',
    'parent-deleted': '図面または物件が削除されています。',
    'work-arrived': 'その後に他のメンバーが追加・変更したため、削除しませんでした。',
    overruled: '他のメンバーが、あなたの値を見ないまま後から変更しました。',
    replaced: '他のメンバーの変更を、見ないまま上書きしました。',
    adjusted: '同じ名称または見た目の種別が先に登録されたため、空いているものに変更しました。',
    'edited-deleted': '変更が届く前に、他のメンバーが削除しました。',
    'deleted-edited': '他のメンバーの変更を見ないまま削除しました。',
    'shape-changed': '補修種別の形状が変更されています。',
    'new-epoch': 'サーバーがバックアップから復元されました。もう一度同期してください。',
  },
);
