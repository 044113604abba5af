import { defineText } from '../defineText';

export const exporting = defineText(
  {
    'export-image-missing':
      'The server has lost the image of “{{drawingName}}”. Untick that drawing, or ask your administrator to restore it.',
    'export-failed': 'The server could not make the spreadsheet.',
    'export-too-large': 'The spreadsheet needs too much time or memory. Choose fewer drawings.',
  },
  {
    'export-image-missing':
      '図面「{{drawingName}}」の画像がサーバーにありません。この図面のチェックを外すか、管理者に復元を依頼してください。',
    'export-failed': 'サーバーでExcelファイルを作成できませんでした。',
    'export-too-large': '処理に時間またはメモリがかかりすぎます。図面を減らしてください。',
  },
);
