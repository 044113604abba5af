import type { RepairType } from '@repair-record/core';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Swatch } from '@/components/common/marks/Swatch';
import { choose } from '@/components/common/overlays/choose';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLandscape } from '@/components/layout/useLandscape';
import { colours, sizes, textSizes } from '@/constants/theme';
import { spokenType } from '@/services/quantityText';
import { chooseType } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { useRepairTypes } from '@/services/sync/hooks';
import { useKeyLetters } from './canvasHooks';
import { shortName } from './shortName';
import { typeChoice } from '@/components/common/marks/typeChoice';

const IN_VIEW = 10;
const GAP = 6;
const ALL_TYPES_WIDTH = 72;

const TypeButton = memo(function TypeButton({
  type,
  keyLetter,
  width,
}: {
  type: RepairType;
  keyLetter?: string;
  width: number;
}) {
  const dispatch = useCanvasDispatch();
  const { fontScale } = useWindowDimensions();
  const chosen = useCanvas((state) => state.typeId === type.id);
  return (
    <Touchable
      role="radio"
      aria-label={spokenType(type, keyLetter)}
      aria-checked={chosen}
      onPress={() => dispatch(chooseType(chosen ? null : type.id))}
      style={[styles.button, chosen && styles.chosen, { width }]}
    >
      <Swatch type={type} keyLetter={keyLetter} />
      <Text size="label" weight="medium" numberOfLines={2} style={styles.name}>
        {shortName(type.name, (2 * (width - 20)) / (textSizes.label * fontScale))}
      </Text>
    </Touchable>
  );
});

/** Ten types at a time: in one row, or in two in portrait. More scroll, and are listed in full. */
export function Palette({ drawingId }: { drawingId: string }) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const types = useRepairTypes().filter(({ archived }) => !archived);
  const keyLetters = useKeyLetters(drawingId);
  const scroller = useRef<ScrollView>(null);
  const columns = useLandscape() ? IN_VIEW : IN_VIEW / 2;
  const overflows = types.length > IN_VIEW;
  const { left, right } = useSafeAreaInsets();
  const pageWidth =
    useWindowDimensions().width -
    left -
    right -
    2 * sizes.gap +
    GAP -
    (overflows ? ALL_TYPES_WIDTH + 2 * GAP : 0);
  const pages = Array.from({ length: Math.ceil(types.length / IN_VIEW) }, (_, page) =>
    types.slice(page * IN_VIEW, (page + 1) * IN_VIEW),
  );

  const listAll = async () => {
    const choice = await choose(t('canvas.allTypes'), types.map(typeChoice));
    if (!choice) return;
    dispatch(chooseType(choice.value));
    scroller.current?.scrollTo({
      x: pages.findIndex((page) => page.some(({ id }) => id === choice.value)) * pageWidth,
    });
  };

  if (types.length === 0) return <EmptyState text={t('canvas.noTypes')} />;
  return (
    <View style={styles.palette}>
      <ScrollView
        ref={scroller}
        horizontal
        role="radiogroup"
        aria-label={t('canvas.palette')}
        scrollEnabled={overflows}
      >
        {pages.map((page, index) => (
          <View key={index} style={[styles.page, { width: pageWidth }]}>
            {page.map((type) => (
              <TypeButton
                key={type.id}
                type={type}
                keyLetter={keyLetters.get(type.id)}
                width={Math.floor(pageWidth / columns) - GAP}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      {overflows && (
        <Touchable
          aria-label={t('canvas.allTypes')}
          onPress={listAll}
          style={[styles.button, styles.all]}
        >
          <Icon name="format-list-bulleted" tone="primary" />
          <Text size="label" weight="medium" tone="primary" style={styles.name}>
            {t('canvas.allTypes')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', gap: GAP, marginRight: -GAP },
  page: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: GAP },
  button: {
    minHeight: sizes.largeButton,
    alignItems: 'center',
    padding: 3,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: sizes.radius,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.iconGround },
  all: { width: ALL_TYPES_WIDTH, justifyContent: 'center', marginRight: GAP },
  name: { textAlign: 'center' },
});
