import type { RouteProps } from '@/components/layout/routes';
import { SettlementScreen } from '@/components/pages/settlement/SettlementScreen';

export function SettlementRoute({ route }: RouteProps<'Settlement'>) {
  return <SettlementScreen propertyId={route.params.propertyId} />;
}
