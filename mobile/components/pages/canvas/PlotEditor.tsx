import {
  countField,
  LIMITS,
  noteField,
  plotQuantity,
  readNumber,
  type Drawing,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { choose } from '@/components/common/overlays/choose';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { quantityText } from '@/services/quantityText';
import { canvasActions } from '@/services/store/canvasSlice';
import { editPlot, type PlotEdit } from '@/services/store/canvasSteps';
import { useCanvasDispatch } from '@/services/store/canvasStore';
import { useRepairTypes } from '@/services/sync/hooks';
import { askForText } from './askForText';
import { ModeLabel } from './ModeLabel';
import { ModeTools } from './ModeTools';
import { typeChoice } from '@/components/common/marks/typeChoice';

const typedCount = v.pipe(
  v.string(),
  v.transform((text) => {
    const reading = readNumber(text);
    return reading.problem ? 0 : Number(reading.value);
  }),
  countField,
);

function CountStepper({ count, onChange }: { count: number; onChange: (count: number) => void }) {
  const { t } = useTranslation();
  const type = async () => {
    const typed = await askForText({
      label: t('canvas.count'),
      initial: String(count),
      rule: typedCount,
      inputMode: 'numeric',
    });
    if (typed !== undefined) onChange(typed);
  };
  return (
    <Inline style={styles.stepper}>
      <IconButton
        icon="minus"
        tone="primary"
        label={t('canvas.fewer')}
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
        style={styles.step}
      />
      <Touchable aria-label={t('canvas.editCount', { count })} onPress={type} style={styles.count}>
        <Text size="sheetTitle" weight="medium">
          {count}
        </Text>
      </Touchable>
      <IconButton
        icon="plus"
        tone="primary"
        label={t('canvas.more')}
        disabled={count >= LIMITS.pointCount}
        onPress={() => onChange(count + 1)}
        style={styles.step}
      />
    </Inline>
  );
}

/** The mode bar while a plot is selected. */
export function PlotEditor({
  drawing,
  plot,
  type,
}: {
  drawing: Drawing;
  plot: Plot;
  type: RepairType;
}) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const types = useRepairTypes();
  const edit = (change: PlotEdit) => dispatch(editPlot(plot.id, change));

  const changeType = async () => {
    const sameShape = types.filter(
      (other) => other.shape === type.shape && (!other.archived || other === type),
    );
    const choice = await choose(t('canvas.changeType'), sameShape.map(typeChoice), type.id);
    if (choice && choice.value !== type.id) edit({ repairTypeId: choice.value });
  };
  const changeNote = async () => {
    const note = await askForText({
      label: t('canvas.note'),
      initial: plot.note,
      rule: noteField,
      multiline: true,
    });
    if (note !== undefined && note !== plot.note) edit({ note });
  };

  const quantity = quantityText(plotQuantity(type, drawing, plot), type.unit);
  return (
    <>
      <IconButton
        icon="close"
        label={t('canvas.deselect')}
        onPress={() => dispatch(canvasActions.plotSelected(null))}
      />
      <ModeLabel
        drawingId={drawing.id}
        type={type}
        detail={plot.note ? `${quantity} · ${plot.note}` : quantity}
      />
      <ModeTools>
        {type.shape === 'point' && (
          <CountStepper count={plot.count} onChange={(count) => edit({ count })} />
        )}
        <Button
          look="outlined"
          label={t('canvas.changeType')}
          onPress={changeType}
          style={styles.yielding}
        />
        <Button look="outlined" label={t('canvas.note')} onPress={changeNote} />
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t('canvas.deletePlot')}
          onPress={() => edit({ deleted: true })}
        />
      </ModeTools>
    </>
  );
}

const styles = StyleSheet.create({
  yielding: { flexShrink: 1, paddingHorizontal: 8 },
  stepper: { gap: 0, borderRadius: sizes.radius, backgroundColor: colours.iconGround },
  step: { minWidth: 48, minHeight: 52 },
  count: { alignItems: 'center', justifyContent: 'center' },
});
