import { useNavigation } from '@react-navigation/native';
import type { Drawing } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { redo, undo } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { useCanvasPreferences } from './canvasPreferences';
import { ViewChip } from './legend/ViewChip';

const WORDED_FROM = 1000;

export function CanvasActions({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useCanvasDispatch();
  const canUndo = useCanvas((state) => state.past.length > 0);
  const canRedo = useCanvas((state) => state.future.length > 0);
  const { totalsShown, legendShown, prefer } = useCanvasPreferences();
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <ViewChip worded={width >= WORDED_FROM * fontScale} />
      <IconButton
        icon="ruler"
        tone={drawing.metresPerPixel === null ? 'waiting' : 'primary'}
        label={t('drawings.setScale')}
        onPress={() => navigation.navigate('Scale', { drawingId: drawing.id })}
      />
      <IconButton
        icon="undo"
        tone="primary"
        label={t('canvas.undo')}
        disabled={!canUndo}
        onPress={() => dispatch(undo())}
      />
      <IconButton
        icon="redo"
        tone="primary"
        label={t('canvas.redo')}
        disabled={!canRedo}
        onPress={() => dispatch(redo())}
      />
      <Button
        on={totalsShown}
        label={t('totals.title')}
        onPress={() => prefer({ totalsShown: !totalsShown })}
      />
      <Button
        on={legendShown}
        label={t('legend.title')}
        onPress={() => prefer({ legendShown: !legendShown })}
      />
    </>
  );
}
