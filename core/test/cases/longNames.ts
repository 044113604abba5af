const METHODS = [
  '自動式低圧エポキシ樹脂注入工法',
  '手動式エポキシ樹脂注入工法',
  '機械式エポキシ樹脂注入工法',
  'Uカットシール材充填工法',
  '可とう性エポキシ樹脂シール工法',
];
const WIDTHS = ['幅0.2mm未満', '幅0.2mm以上1.0mm未満', '幅1.0mm以上'];

/** Thirty names as a Japanese bill of quantities has them, differing at the start, middle and end. */
export const LONG_NAMES = ['ひび割れ補修', 'タイル目地補修'].flatMap((work) =>
  METHODS.flatMap((method) => WIDTHS.map((width) => `${work} ${method}（${width}）`)),
);
