import { starterTypes } from '@repair-record/core';
import { render, screen } from '@testing-library/react-native';
import { Path, Pattern } from 'react-native-svg';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import { Swatch } from '@/components/common/marks/Swatch';

const types = starterTypes('en').map((type, index) => ({ ...type, id: `t${index}` }));
const [area, point] = [types[3], types[8]];
const viewport = { width: 800, height: 600 };
const frame = { viewport, placement: { left: 0, top: 0, ...viewport }, markSize: 'medium' };
const fills = () => screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);

test('each swatch of an area is filled with a hatch of its own', () => {
  render(
    <>
      <Swatch type={area} />
      <Swatch type={area} keyLetter="B" />
    </>,
  );
  const ids = screen.UNSAFE_getAllByType(Pattern).map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(2);
  expect(fills().filter((fill) => fill.startsWith('url'))).toEqual(ids.map((id) => `url(#${id})`));
});

test('a new point is drawn on a viewport-sized surface of its own', () => {
  const plotAt = (x) => ({ id: `${x}`, repairTypeId: point.id, points: [{ x, y: 0.5 }], count: 1 });
  const surfaces = () =>
    screen.UNSAFE_getAllByType('RNSVGSvgView').map(({ props }) => [props.bbWidth, props.bbHeight]);
  const plots = [plotAt(0.1)];
  render(<MarksLayer {...frame} types={types} plots={plots} />);
  expect(surfaces()).toEqual([[800, 600]]);

  screen.rerender(<MarksLayer {...frame} types={types} plots={[...plots, plotAt(0.2)]} />);
  expect(surfaces()).toEqual([
    [800, 600],
    [800, 600],
  ]);
  expect(fills().filter((fill) => fill === point.colour)).toHaveLength(2);
});
