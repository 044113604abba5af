import { defineText } from './defineText';

export const pdf = defineText(
  {
    sending: 'Sending the PDF…',
    needsConnection: 'Adding a PDF needs a connection.',
    choose: 'Choose the pages to add',
    rest: 'Only the first {{shown}} of {{total, number}} pages are shown. Save the rest as another PDF to add them.',
    page: 'Page {{page}}',
    noPreview: 'No preview',
    defaultName: '{{file}} p.{{page}}',
    nameOf: 'Name of page {{page}}',
    kindOf: 'Kind of page {{page}}',
    add_one: 'Add {{count}} drawing',
    add_other: 'Add {{count}} drawings',
    rendering: 'Preparing drawing {{number}} of {{total}}…',
    pageFailed: 'Page {{page}}: {{problem}} No drawing was added.',
  },
  {
    sending: 'PDFを送信中…',
    needsConnection: 'PDFの追加には通信が必要です。',
    choose: '追加するページを選択してください',
    rest: '全{{total, number}}ページのうち最初の{{shown}}ページを表示しています。残りは別のPDFに保存して追加してください。',
    page: '{{page}}ページ',
    noPreview: 'プレビューなし',
    defaultName: '{{file}} p.{{page}}',
    nameOf: '{{page}}ページの名称',
    kindOf: '{{page}}ページの種類',
    add_other: '図面を{{count}}枚追加',
    rendering: '図面を作成中（{{number}}/{{total}}）…',
    pageFailed: '{{page}}ページ：{{problem}}図面は追加されていません。',
  },
);
