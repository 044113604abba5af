import type { RouteProps } from '@/components/layout/routes';
import { RepairTypeScreen } from '@/components/pages/repairTypes/RepairTypeScreen';

export function RepairTypeRoute({ route }: RouteProps<'RepairType'>) {
  return <RepairTypeScreen repairTypeId={route.params?.repairTypeId} />;
}
