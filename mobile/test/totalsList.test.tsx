import { starterTypes } from '@repair-record/core';
import { render, screen } from '@testing-library/react-native';
import { Swatch } from '@/components/common/marks/Swatch';
import { DrawingTotals } from '@/components/pages/totals/TotalsList';
import { i18n } from '@/locales';
import { usePropertyState, useRepairTypes } from '@/services/sync/hooks';
import { useDrawingTotals } from '@/services/totals';

jest.mock('@/components/common/marks/Swatch', () => ({ Swatch: jest.fn(() => null) }));
jest.mock('@/services/totals', () => ({ useDrawingTotals: jest.fn() }));
jest.mock('@/services/sync/hooks', () => ({
  usePropertyState: jest.fn(),
  useRepairTypes: jest.fn(),
}));

const types = starterTypes('en').map((type) => ({ ...type, id: type.name }));

function listOf(state, tiles) {
  useRepairTypes.mockReturnValue(types);
  usePropertyState.mockReturnValue(state);
  useDrawingTotals.mockReturnValue(
    types.map(({ id }) => {
      const quantity = id === 'Cracked tile' ? tiles : 1;
      return { repairTypeId: id, quantity, plotCount: quantity, unscaledDrawingIds: [] };
    }),
  );
  return <DrawingTotals propertyId="property" drawingId="drawing" />;
}

beforeAll(() => i18n.changeLanguage('en'));

test('a new plot renders only the row of its type again', () => {
  render(listOf('ready', 3));
  Swatch.mockClear();
  screen.rerender(listOf('ready', 4));
  expect(screen.getByText('4 sheets')).toBeTruthy();
  expect(Swatch.mock.calls.map(([{ type }]) => type.name)).toEqual(['Cracked tile']);
});

test.each([
  ['loading', /still loading/],
  ['absent', /Not on this device/],
])('a property that is %s says so, and shows no figure', (state, words) => {
  render(listOf(state, 3));
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByTestId('quantity')).toBeNull();
});
