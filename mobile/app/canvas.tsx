import { GonePage } from '@/components/pages/GonePage';
import type { RouteProps } from '@/components/layout/routes';
import { CanvasScreen } from '@/components/pages/canvas/CanvasScreen';
import { useDrawing } from '@/services/sync/hooks';

export function CanvasRoute({ route }: RouteProps<'Canvas'>) {
  const drawing = useDrawing(route.params.drawingId);
  return drawing ? <CanvasScreen drawing={drawing} /> : <GonePage />;
}
