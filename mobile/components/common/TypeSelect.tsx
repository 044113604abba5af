import { useTranslation } from 'react-i18next';
import { useRepairTypes } from '@/services/sync/hooks';
import type { LabelProps } from './Labelled';
import { typeChoice } from './marks/typeChoice';
import { Select } from './Select';

interface Props extends LabelProps {
  value: string | null;
  onChange: (repairTypeId: string | null) => void;
}

/** One of the active repair types, or none. An archived type is listed only while it is chosen. */
export function TypeSelect({ value, ...rest }: Props) {
  const { t } = useTranslation();
  const options = useRepairTypes()
    .filter((type) => !type.archived || type.id === value)
    .map((type) => ({
      ...typeChoice(type),
      ...(type.archived && { label: t('settlement.archivedType', { name: type.name }) }),
    }));
  return (
    <Select
      options={[{ value: null, label: t('settlement.noType') }, ...options]}
      value={value}
      {...rest}
    />
  );
}
