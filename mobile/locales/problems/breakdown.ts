import { defineText } from '../defineText';

export const breakdown = defineText(
  {
    'not-a-number': 'This is not a number.',
    'ambiguous-number': 'The separators are unclear. Write it like 1234.5.',
    'nothing-above': 'There is nothing above for this ditto mark to repeat.',
    'paste-too-many-rows': 'This is more than {{pasteRows}} rows. Paste it in parts.',
    'paste-too-large': 'This is too much text. Copy only the rows of the breakdown.',
    'factor-not-positive': 'Enter a number above 0.',
  },
  {
    'not-a-number': '数値として読み取れません。',
    'ambiguous-number': '区切りが不明確です。1234.5 の形で入力してください。',
    'nothing-above': '「同上」の参照先が上の行にありません。',
    'paste-too-many-rows': '{{pasteRows}}行を超えています。分けて貼り付けてください。',
    'paste-too-large': '文字数が多すぎます。内訳の行だけをコピーしてください。',
    'factor-not-positive': '0より大きい数値を入力してください。',
  },
);
