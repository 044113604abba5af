import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { choose } from '@/components/common/overlays/choose';
import { cancelDraft, finishDraft } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';

/** An unfinished plot is in no total, so leaving it behind must be a choice. */
export function useDraftGuard(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useCanvasDispatch();

  usePreventRemove(
    useCanvas((state) => state.draft !== null),
    async ({ data }) => {
      const answer = await choose(t('canvas.unfinished'), [
        { value: 'finish', label: t('canvas.finishAndLeave') },
        { value: 'discard', label: t('canvas.discardAndLeave'), destructive: true },
        { value: 'stay', label: t('canvas.keepDrawing') },
      ]);
      if (answer?.value === 'discard') dispatch(cancelDraft());
      else if (answer?.value !== 'finish' || !dispatch(finishDraft())) return;
      navigation.dispatch(data.action);
    },
  );
}
