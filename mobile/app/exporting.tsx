import type { RouteProps } from '@/components/layout/routes';
import { ExportScreen } from '@/components/pages/exporting/ExportScreen';

export function ExportingRoute({ route }: RouteProps<'Export'>) {
  return <ExportScreen propertyId={route.params.propertyId} />;
}
