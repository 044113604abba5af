import { defineText } from '../defineText';

export const repairTypes = defineText(
  {
    'not-a-colour': 'Enter a hex colour, such as 229977.',
    'unit-not-for-shape': 'This unit does not suit the shape.',
    'shape-in-use': 'The shape cannot change while plots use this type.',
    'name-taken': 'Another type has this name.',
    'look-taken': 'Another type has this shape, symbol and colour.',
  },
  {
    'not-a-colour': '229977 のような16進数の色を入力してください。',
    'unit-not-for-shape': 'この形状では使えない単位です。',
    'shape-in-use': 'プロットで使用中の種別は形状を変更できません。',
    'name-taken': '同じ名称の種別があります。',
    'look-taken': '同じ形状・記号・色の種別があります。',
  },
);
