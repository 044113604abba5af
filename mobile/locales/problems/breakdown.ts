import { defineText } from '../defineText';

export const breakdown = defineText(
  {
    'not-a-number': 'This is not a number.',
    'ambiguous-number': 'The separators are unclear. Write it like 1234.5.',
    'nothing-above': 'There is nothing above for this ditto mark to repeat.',
    'paste-too-many-rows': 'This is more than {{pasteRows}} rows. Paste it in parts.',
    'paste-too-large': 'This is too much text. Copy only the rows of the breakdown.',
    'paste-header-unclear':
      'The header row is unclear. Title the columns Name, Spec, Unit, Qty and Price.',
  },
  {
    'not-a-number': '数値として読み取れません。',
    'ambiguous-number': '区切りが不明確です。1234.5 の形で入力してください。',
    'nothing-above': '「同上」の参照先が上の行にありません。',
    'paste-too-many-rows': '{{pasteRows}}行を超えています。分けて貼り付けてください。',
    'paste-too-large': '文字数が多すぎます。内訳の行だけをコピーしてください。',
    'paste-header-unclear':
      '見出し行を読み取れません。列名を名称・規格・単位・数量・単価にしてください。',
  },
);
