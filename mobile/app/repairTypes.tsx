export { RepairTypesScreen as RepairTypesRoute } from '@/components/pages/repairTypes/RepairTypesScreen';
