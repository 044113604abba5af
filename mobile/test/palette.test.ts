import { starterTypes } from '@repair-record/core';
import { screenShares } from '@/components/pages/canvas/legend/screenShares';
import { paletteGrid, TILE } from '@/components/pages/canvas/palette/paletteGrid';
import { withChosen } from '@/components/pages/canvas/palette/usePaletteOrder';

jest.mock('@/services/sync/current', () => ({}));

const WINDOWS = [
  [1180, 820],
  [820, 1180],
  [1133, 744],
  [744, 1133],
  [590, 820],
  [320, 820],
  [1180, 470],
];
const numbered = (count, stem = 'Repair') =>
  Array.from({ length: count }, (_, n) => `${stem} ${n}`);

function gridIn([width, height], names, { usedCount = names.length, fontScale = 1 } = {}) {
  const maxHeight = screenShares({ width, height, fontScale }, false).paletteHeight;
  const room = { width: width - 24, maxHeight, landscape: width > height, fontScale };
  return { ...paletteGrid({ names, usedCount, ...room }), room };
}

test.each(WINDOWS)(
  'in %i×%i the tiles keep to their room, and every type is in reach',
  (...size) => {
    for (const fontScale of [1, 1.35, 2]) {
      for (const names of [1, 10, 13, 30, 200].flatMap((n) => [
        numbered(n),
        numbered(n, '補修'.repeat(20)),
      ])) {
        const { tile, slots, hasAllTypes, room } = gridIn(size, names, { fontScale });
        const columns = Math.floor((room.width + TILE.gap) / (tile.width + TILE.gap));
        const rows = Math.ceil((slots + Number(hasAllTypes)) / columns);
        expect(rows * (tile.height + TILE.gap) - TILE.gap).toBeLessThanOrEqual(
          Math.max(room.maxHeight, tile.height),
        );
        expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(44);
        expect(slots).toBeGreaterThan(0);
        expect(hasAllTypes || slots === names.length).toBe(true);
      }
    }
  },
);

test.each(['en', 'ja'])('the starter types in %s all have a tile on a full screen', (language) => {
  const names = starterTypes(language).map(({ name }) => name);
  for (const size of WINDOWS.slice(0, 4)) {
    expect(gridIn(size, names, { usedCount: 0 })).toMatchObject({ slots: 10, hasAllTypes: false });
  }
});

test('the palette grows only for the types in use', () => {
  const slots = (usedCount) => gridIn(WINDOWS[0], numbered(40), { usedCount }).slots;
  expect([3, 14, 15, 30].map(slots)).toEqual([15, 15, 23, 31]);
});

test('a chosen type takes the last tile that is not wanted, and then the very last', () => {
  let order = { ids: [...'abcdefg'], usedCount: 2, wanted: new Set('ab'), settled: true };
  const tiles = [...'gfea'].map((id) =>
    (order = withChosen(order, id, 4)).ids.slice(0, 4).join(''),
  );
  expect(tiles).toEqual(['abcg', 'abfg', 'abfe', 'abfe']);
  expect(withChosen(order, 'a', 4)).toBe(order);
});
