import { defineText } from '../defineText';

export const plots = defineText(
  {
    'count-out-of-range': 'The count must be a whole number from 1 to {{pointCount}}.',
    'size-out-of-range': 'Enter a size above 0, up to {{tapedMetres, number}} m.',
    'too-many-points': 'A plot can have at most {{verticesPerPlot, number}} vertices.',
    'plot-unfinished': 'Add more vertices to this plot, or cancel it, first.',
    'plot-changed': 'A colleague has changed this plot since, so it was left as it is.',
    'too-few-points': 'A line needs 2 vertices and an area needs 3.',
    'edges-cross': 'Area edges cross',
  },
  {
    'count-out-of-range': '数量は1〜{{pointCount}}の整数で入力してください。',
    'size-out-of-range': '0より大きく、{{tapedMetres, number}} m以下の寸法を入力してください。',
    'too-many-points': '頂点は{{verticesPerPlot, number}}個までです。',
    'plot-unfinished': '先に、描きかけのプロットに頂点を足すか、キャンセルしてください。',
    'plot-changed': 'このプロットはその後ほかのメンバーが変更したため、そのままにしました。',
    'too-few-points': '線には2つ、面には3つの頂点が必要です。',
    'edges-cross': '面の辺が交差しています',
  },
);
