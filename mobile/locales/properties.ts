import { defineText } from './defineText';

export const properties = defineText(
  {
    search: 'Search',
    new: 'New property',
    edit: 'Edit property',
    delete: 'Delete property',
    empty: 'No properties yet. Create one.',
    noMatch: 'No property matches this search.',
    siteLabel: 'Site',
    notes: 'Notes',
    drawingCount_one: '{{count}} drawing',
    drawingCount_other: '{{count}} drawings',
    updated: 'Updated {{time}}',
    waiting: 'Waiting to send',
    readyOffline: 'Ready offline',
    drawings: 'Drawings',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'This deletes {{drawings}}, {{plots}} and the settlement items, for everyone. It can be restored for 30 days, from Recently deleted in Settings.',
  },
  {
    search: '検索',
    new: '新しい物件',
    edit: '物件を編集',
    delete: '物件を削除',
    empty: '物件はまだありません。作成してください。',
    noMatch: '該当する物件がありません。',
    siteLabel: '現場',
    notes: 'メモ',
    drawingCount_other: '図面{{count}}枚',
    updated: '更新 {{time}}',
    waiting: '未送信',
    readyOffline: 'オフラインで使用可',
    drawings: '図面',
    deleteTitle: '{{name}}を削除しますか？',
    deleteMessage:
      '{{drawings}}、プロット{{plots}}、精算項目が全員の端末から削除されます。30日間は、設定の「最近削除した項目」から復元できます。',
  },
);
