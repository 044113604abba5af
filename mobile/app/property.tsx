import { GonePage } from '@/components/pages/GonePage';
import type { RouteProps } from '@/components/layout/routes';
import { PropertyScreen } from '@/components/pages/properties/PropertyScreen';
import { useProperty } from '@/services/sync/hooks';

export function PropertyRoute({ route }: RouteProps<'Property'>) {
  const property = useProperty(route.params.propertyId);
  return property ? <PropertyScreen property={property} /> : <GonePage />;
}
