import { GonePage } from '@/components/pages/GonePage';
import type { RouteProps } from '@/components/layout/routes';
import { AddDrawingScreen } from '@/components/pages/drawings/AddDrawingScreen';
import { useProperty } from '@/services/sync/hooks';

export function AddDrawingRoute({ route }: RouteProps<'AddDrawing'>) {
  const property = useProperty(route.params.propertyId);
  return property ? <AddDrawingScreen property={property} /> : <GonePage />;
}
