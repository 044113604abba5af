import { defineText } from './defineText';

export const sync = defineText(
  {
    toSend: '{{count, number}} to send',
    refused: '{{count, number}} refused',
    notSaved: 'Not saved',
  },
  {
    toSend: '未送信 {{count, number}}件',
    refused: '拒否 {{count, number}}件',
    notSaved: '保存失敗',
  },
);
