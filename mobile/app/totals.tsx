import { GonePage } from '@/components/pages/GonePage';
import type { RouteProps } from '@/components/layout/routes';
import { TotalsScreen } from '@/components/pages/totals/TotalsScreen';
import { useProperty } from '@/services/sync/hooks';

export function TotalsRoute({ route }: RouteProps<'Totals'>) {
  const property = useProperty(route.params.propertyId);
  return property ? <TotalsScreen property={property} /> : <GonePage />;
}
