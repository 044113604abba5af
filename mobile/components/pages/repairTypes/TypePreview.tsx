import {
  byTypeOrder,
  colourAsSeen,
  keyLettersOf,
  legendEntries,
  mostAlike,
  shortLabels,
  VISIONS,
  type RepairType,
  type Vision,
} from '@repair-record/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { useLandscape } from '@/components/layout/useLandscape';
import { colours, sizes, textSizes } from '@/constants/theme';
import { spokenType } from '@/services/quantityText';
import { WallDrawing } from './WallDrawing';
import { baysOf, columnsIn, plotsIn } from './wallLayout';

interface Props {
  draft: RepairType;
  types: readonly RepairType[];
}

const WALL_HEIGHT = { landscape: 384, portrait: 240 };
const MIN_BAY_HEIGHT = 76;
const MAX_CAPTION_SCALE = 1.3;

/** The letters that these types would carry together on a drawing. */
const keyLettersAmong = (shown: readonly RepairType[], types: readonly RepairType[]) =>
  keyLettersOf(
    legendEntries(
      types,
      shown.map(({ id }) => ({
        repairTypeId: id,
        quantity: 0,
        plotCount: 1,
        unscaledDrawingIds: [],
      })),
    ),
  );

/** The draft in the middle of a piece of wall, among the company's other types. */
export function TypePreview({ draft, types }: Props) {
  const { t } = useTranslation();
  const [vision, setVision] = useState<Vision>('colour');
  const [width, setWidth] = useState(0);
  const wall = { width, height: WALL_HEIGHT[useLandscape() ? 'landscape' : 'portrait'] };

  const { id, shape, colour, symbol } = draft;
  const others = useMemo(
    () => mostAlike({ id, shape, colour, symbol }, types),
    [id, shape, colour, symbol, types],
  );
  const columns = columnsIn(width);
  const rows = others.length >= columns * 3 && wall.height >= MIN_BAY_HEIGHT * 5 ? 5 : 3;
  const bays = baysOf(wall, columns, rows);
  // In the list's order, so that neighbours stay where they are as the look changes.
  const neighbours = others.slice(0, bays.length - 1).sort(byTypeOrder);
  const shown = [draft, ...neighbours];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CAPTION_SCALE);
  const captions = shortLabels(
    shown.map(({ name }) => name || t('repairTypes.new')),
    { ems: (bays[0].width - 14) / (textSizes.label * fontScale), lines: 1 },
  );
  const placed = bays.flatMap((bay, index) => {
    const type = shown[index];
    return type ? { bay, type } : [];
  });

  return (
    <Card>
      <Inline wrap style={styles.heading}>
        <Text role="heading" weight="medium">
          {t('repairTypes.preview')}
        </Text>
        <Text size="value" tone="secondaryText">
          {neighbours.length < others.length
            ? t('repairTypes.besideSome', { count: neighbours.length })
            : t('repairTypes.besideAll')}
        </Text>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={t('repairTypes.previewOf', {
          mark: spokenType({ ...draft, name: draft.name || t('repairTypes.new') }),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.wall, { height: wall.height }]}
      >
        {width > 0 && (
          <>
            <WallDrawing wall={wall} windows={bays.slice(shown.length)} />
            <MarksLayer
              types={shown.map((type) => ({ ...type, colour: colourAsSeen(type.colour, vision) }))}
              plots={placed.flatMap(({ bay, type }) => plotsIn(bay, wall, type))}
              placement={{ left: 0, top: 0, ...wall }}
              viewport={wall}
              markSize="medium"
              drawing={{ widthPx: wall.width, heightPx: wall.height, metresPerPixel: null }}
              keyLetters={keyLettersAmong(shown, [
                draft,
                ...types.filter((type) => type.id !== id),
              ])}
            />
            {placed.map(({ bay: { left, top, width, height }, type }, index) => (
              <View
                key={type.id}
                style={[
                  styles.bay,
                  type === draft && styles.draftBay,
                  { left, top, width, height },
                ]}
              >
                <Text
                  size="label"
                  weight={type === draft ? 'medium' : 'regular'}
                  tone={type === draft ? 'onPrimary' : 'secondaryText'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CAPTION_SCALE}
                  style={[styles.name, type === draft && styles.draftName]}
                >
                  {captions[index]}
                </Text>
              </View>
            ))}
          </>
        )}
      </View>
      <Segmented
        hideLabel
        label={t('repairTypes.seenAs')}
        options={VISIONS.map((value) => ({ value, label: t(`repairTypes.vision_${value}`) }))}
        value={vision}
        onChange={setVision}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  wall: { overflow: 'hidden', borderRadius: sizes.smallRadius },
  bay: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end', padding: 4 },
  draftBay: {
    padding: 0,
    borderWidth: 2,
    borderColor: colours.primary,
    borderRadius: sizes.smallRadius,
  },
  name: { maxWidth: '100%', paddingHorizontal: 3, backgroundColor: colours.card },
  draftName: {
    alignSelf: 'stretch',
    paddingTop: 3,
    paddingBottom: 1,
    textAlign: 'center',
    backgroundColor: colours.primary,
  },
});
