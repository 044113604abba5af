import {
  brokenAtSpace,
  companyKeyLetters,
  shortLabels,
  type RepairType,
} from '@repair-record/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { spokenType } from '@/services/quantityText';
import { chooseType } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { useRepairTypes } from '@/services/sync/hooks';
import { AfterDrawing } from '../AfterDrawing';
import { chooseAmongAll } from './AllTypes';
import { paletteGrid, TILE, type PaletteGrid } from './paletteGrid';
import { usePaletteOrder, withChosen } from './usePaletteOrder';

const namesOf = (types: readonly RepairType[]) => types.map(({ name }) => name);

interface TileProps {
  type: RepairType;
  keyLetter: string | undefined;
  label: string;
  chosen: boolean;
  grid: PaletteGrid;
}

const TypeTile = memo(function TypeTile({ type, keyLetter, label, chosen, grid }: TileProps) {
  const dispatch = useCanvasDispatch();
  return (
    <Touchable
      role="radio"
      aria-label={spokenType(type, keyLetter)}
      aria-checked={chosen}
      onPress={() => dispatch(chooseType(chosen ? null : type.id))}
      style={[styles.tile, !grid.stacked && styles.beside, chosen && styles.chosen, grid.tile]}
    >
      <Swatch type={type} keyLetter={keyLetter} />
      <Text
        size="label"
        weight="medium"
        numberOfLines={grid.label.lines}
        style={grid.stacked ? styles.under : styles.after}
      >
        {brokenAtSpace(label, grid.label)}
      </Text>
    </Touchable>
  );
});

interface TilesProps {
  /** In the palette's order. */
  listed: readonly RepairType[];
  types: readonly RepairType[];
  chosenId: string | null;
  grid: PaletteGrid;
}

function Tiles({ listed, types, chosenId, grid }: TilesProps) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const letters = useMemo(() => companyKeyLetters(types), [types]);
  const labels = useMemo(
    () => shortLabels(namesOf(listed), grid.label, grid.slots),
    [listed, grid],
  );
  const more = listed.slice(grid.slots).filter(({ archived }) => !archived).length;

  async function listAll() {
    const typeId = await chooseAmongAll(types, chosenId);
    if (typeId) dispatch(chooseType(typeId));
  }

  return (
    <>
      {listed
        .slice(0, grid.slots)
        .map((type, at) =>
          type.archived ? (
            <View key={type.id} style={grid.tile} />
          ) : (
            <TypeTile
              key={type.id}
              type={type}
              keyLetter={letters.get(type.id)}
              label={labels[at]}
              chosen={type.id === chosenId}
              grid={grid}
            />
          ),
        )}
      {grid.hasAllTypes && (
        <Touchable
          aria-label={t('legend.allTypes')}
          onPress={listAll}
          style={[styles.tile, styles.all, !grid.stacked && styles.allBeside, grid.tile]}
        >
          <Icon name="format-list-bulleted" tone="primary" />
          <Text size="label" weight="medium" tone="primary" style={styles.under}>
            {t('legend.allTypes')}
            {more > 0 && `\n${t('legend.moreTypes', { count: more })}`}
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** A tile for each type, as far as there is room. It never scrolls, so a tile stays where it is. */
export function Palette({ propertyId, maxHeight }: { propertyId: string; maxHeight: number }) {
  const { t } = useTranslation();
  const types = useRepairTypes();
  const chosenId = useCanvas((state) => state.typeId);
  const [order, setOrder] = usePaletteOrder(propertyId, types);
  const { ids, usedCount } = order;
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const landscape = windowWidth > height;
  const width = windowWidth - left - right - 2 * sizes.gap;

  const listed = useMemo(
    () => ids.flatMap((id) => types.find((type) => type.id === id) ?? []),
    [ids, types],
  );
  const grid = useMemo(
    () =>
      paletteGrid({ names: namesOf(listed), usedCount, width, maxHeight, landscape, fontScale }),
    [listed, usedCount, width, maxHeight, landscape, fontScale],
  );
  const next = chosenId ? withChosen(order, chosenId, grid.slots) : order;
  if (next !== order) setOrder(next);

  if (listed.length === 0) return <EmptyState text={t('legend.noTypes')} />;
  return (
    <View
      role="radiogroup"
      aria-label={t('legend.palette')}
      style={[styles.palette, { height: grid.height }]}
    >
      <AfterDrawing>
        <Tiles listed={listed} types={types} chosenId={chosenId} grid={grid} />
      </AfterDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE.gap },
  tile: {
    alignItems: 'center',
    padding: TILE.padding,
    borderWidth: TILE.border,
    borderColor: colours.card,
    borderRadius: sizes.radius,
    backgroundColor: colours.card,
  },
  beside: { flexDirection: 'row', gap: TILE.padding },
  chosen: { borderColor: colours.primary, backgroundColor: colours.iconGround },
  all: { justifyContent: 'center', borderColor: colours.outline },
  allBeside: { flexDirection: 'row', gap: 8 },
  under: { maxWidth: '100%', textAlign: 'center', lineHeight: TILE.lineHeight },
  after: { flex: 1, lineHeight: TILE.lineHeight },
});
