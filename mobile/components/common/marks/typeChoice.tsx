import type { RepairType } from '@repair-record/core';
import { Swatch } from '@/components/common/marks/Swatch';
import type { Choice } from '@/components/common/overlays/choose';

export const typeChoice = (type: RepairType): Choice<string> => ({
  value: type.id,
  label: type.name,
  leading: <Swatch type={type} />,
});
