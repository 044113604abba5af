import {
  countField,
  drawnQuantity,
  LIMITS,
  needsScale,
  plotQuantity,
  readNumber,
  type Drawing,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';
import { activePlotId } from '@/services/store/canvasSlice';
import { editPlot } from '@/services/store/canvasSteps';
import { useCanvasDispatch, type CanvasThunk } from '@/services/store/canvasStore';
import { askForSize } from './askForSize';
import { askForText } from './askForText';
import { BarRoom } from './BarRows';

const typedCount = v.pipe(
  v.string(),
  v.transform((text) => {
    const reading = readNumber(text);
    return reading.problem ? 0 : Number(reading.value);
  }),
  countField,
);

/** Finds its plot only when pressed, since the bar may be a frame behind the last tap. */
const changeCount =
  (change: (count: number) => number | Promise<number | undefined>): CanvasThunk<Promise<void>> =>
  async (dispatch, getState, world) => {
    const plot = world.plot(activePlotId(getState()) ?? '');
    const count = plot && (await change(plot.count));
    if (plot && count) dispatch(editPlot(plot.id, { count }));
  };

const askForCount = (count: number) =>
  askForText({
    label: i18n.t('canvas.count'),
    initial: String(count),
    rule: typedCount,
    inputMode: 'numeric',
  });

const CountStepper = memo(function CountStepper({ count }: { count: number }) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  return (
    <View style={styles.control}>
      <IconButton
        icon="minus"
        tone="primary"
        label={t('canvas.fewer')}
        disabled={count <= 1}
        onPress={() => dispatch(changeCount((now) => now - 1))}
        style={styles.step}
      />
      <Touchable
        aria-label={t('canvas.editCount', { count })}
        onPress={() => dispatch(changeCount(askForCount))}
        style={styles.count}
      >
        <Text size="sheetTitle" weight="medium">
          {count}
        </Text>
      </Touchable>
      <IconButton
        icon="plus"
        tone="primary"
        label={t('canvas.more')}
        disabled={count >= LIMITS.pointCount}
        onPress={() => dispatch(changeCount((now) => Math.min(now + 1, LIMITS.pointCount)))}
        style={styles.step}
      />
    </View>
  );
});

interface Props {
  drawing: Drawing;
  type: RepairType;
  /** Without one, the control only keeps its place. */
  plot?: Plot;
}

function SizeButton({ drawing, type, plot }: Props) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const tight = use(BarRoom) === 'tight';
  const quantity = plot ? plotQuantity(type, drawing, plot) : null;
  const shown = quantity === null ? t('canvas.size') : quantityText(quantity, type.unit);
  const enter = async () => {
    if (!plot) return;
    const measured = await askForSize(type, drawnQuantity(type, drawing, plot), plot.measured);
    if (measured !== undefined) dispatch(editPlot(plot.id, { measured }));
  };
  return (
    <Touchable
      aria-label={quantity === null ? shown : t('canvas.editSize', { quantity: shown })}
      disabled={!plot || !needsScale(type.unit)}
      onPress={enter}
      style={[styles.control, styles.size, !tight && styles.roomySize]}
    >
      {!tight && <Icon name="tape-measure" tone="primary" size={20} />}
      <Text weight="medium" numberOfLines={1}>
        {shown}
      </Text>
    </Touchable>
  );
}

/** The count of a point, or the size of a line or area. */
export function QuantityControl(props: Props) {
  if (props.type.shape !== 'point') return <SizeButton {...props} />;
  return props.plot && <CountStepper count={props.plot.count} />;
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: sizes.radius,
    backgroundColor: colours.iconGround,
  },
  step: { minWidth: 48, minHeight: 52 },
  count: { alignItems: 'center', justifyContent: 'center' },
  size: { justifyContent: 'center', gap: 6, paddingHorizontal: 8, minWidth: 72 },
  roomySize: { minWidth: 112 },
});
