import { defineText } from '../defineText';

export const exporting = defineText(
  {
    'export-failed': 'The server could not make the spreadsheet.',
    'export-too-large': 'The spreadsheet needs too much time or memory. Choose fewer drawings.',
  },
  {
    'export-failed': 'サーバーでExcelファイルを作成できませんでした。',
    'export-too-large': '処理に時間またはメモリがかかりすぎます。図面を減らしてください。',
  },
);
