import { RepairTypesScreen } from '@/components/pages/repairTypes/RepairTypesScreen';

export function RepairTypesRoute() {
  return <RepairTypesScreen />;
}
