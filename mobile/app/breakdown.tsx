import type { RouteProps } from '@/components/layout/routes';
import { BreakdownScreen } from '@/components/pages/breakdown/BreakdownScreen';

export function BreakdownRoute({ route }: RouteProps<'Breakdown'>) {
  return <BreakdownScreen propertyId={route.params.propertyId} />;
}
