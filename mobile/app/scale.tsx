import { GonePage } from '@/components/pages/GonePage';
import type { RouteProps } from '@/components/layout/routes';
import { ScaleScreen } from '@/components/pages/scale/ScaleScreen';
import { useDrawing } from '@/services/sync/hooks';

export function ScaleRoute({ route }: RouteProps<'Scale'>) {
  const drawing = useDrawing(route.params.drawingId);
  return drawing ? (
    <ScaleScreen drawing={drawing} isNew={Boolean(route.params.isNew)} />
  ) : (
    <GonePage />
  );
}
