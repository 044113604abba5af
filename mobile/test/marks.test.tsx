import { starterTypes } from '@repair-record/core';
import { render, screen } from '@testing-library/react-native';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import { Swatch } from '@/components/common/marks/Swatch';

const types = starterTypes('en').map((type, index) => ({ ...type, id: `t${index}` }));
const [area, point] = [types[3], types[8]];
const viewport = { width: 800, height: 600 };
const frame = {
  types,
  viewport,
  placement: { left: 0, top: 0, ...viewport },
  drawing: { widthPx: 800, heightPx: 600, metresPerPixel: null },
  markSize: 'medium',
};

test('a swatch reaches the native side with round caps, and its tint still translucent', () => {
  render(<Swatch type={area} keyLetter="B" />);
  const [group] = screen.UNSAFE_getAllByType('RNSVGGroup');
  expect(group.props.strokeLinecap).toBe(1);
  const [ground] = screen.UNSAFE_getAllByType('RNSVGPath');
  expect(ground.props.fill.payload >>> 24).toBe(0x8c);
});

test('a new point is drawn on a viewport-sized surface of its own, and its tag can be touched', () => {
  const plotAt = (x) => ({ id: `${x}`, repairTypeId: point.id, points: [{ x, y: 0.5 }], count: 1 });
  const surfaces = () =>
    screen.UNSAFE_getAllByType('RNSVGSvgView').map(({ props }) => [props.bbWidth, props.bbHeight]);
  const plots = [plotAt(0.25)];
  const shownTags = { current: [] };
  render(<MarksLayer {...frame} plots={plots} />);
  expect(surfaces()).toEqual([[800, 600]]);

  screen.rerender(<MarksLayer {...frame} plots={[...plots, plotAt(0.5)]} shownTags={shownTags} />);
  expect(surfaces()).toEqual([
    [800, 600],
    [800, 600],
  ]);
  expect(shownTags.current.map(({ swatchAt }) => swatchAt.x)).toEqual([200, 400]);
});

test('a tag gives way to a point that is plotted on it', () => {
  const plot = (id, type, ...points) => ({ id, repairTypeId: type.id, points, count: 1 });
  const crack = plot('crack', types[0], { x: 0.5, y: 0.5 }, { x: 0.52, y: 0.52 });
  const shownTags = { current: [] };
  const crackTag = () => shownTags.current.find(({ plotId }) => plotId === crack.id);
  render(<MarksLayer {...frame} plots={[crack]} shownTags={shownTags} />);
  const { x, y } = crackTag().swatchAt;

  const tile = plot('tile', point, { x: x / viewport.width, y: y / viewport.height });
  screen.rerender(
    <MarksLayer {...frame} plots={[crack, tile]} activePlotId={tile.id} shownTags={shownTags} />,
  );
  const { left, top, width, height } = crackTag().box;
  expect(x < left || x > left + width || y < top || y > top + height).toBe(true);
  const tileTag = shownTags.current.find(({ plotId }) => plotId === tile.id);
  expect(tileTag.leaderFrom).toBeNull();
});
