import { knownQuantity, type RepairType, type TypeTotal } from '@repair-record/core';
import { Fill, Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { quantityText } from '@/services/quantityText';

interface Props {
  types: readonly RepairType[];
  before: readonly TypeTotal[];
  after: readonly TypeTotal[];
}

/** One drawing's totals before and after its scale changes. */
export function TotalsChange({ types, before, after }: Props) {
  return types.map((type) => {
    const figures = [...before, ...after]
      .filter(({ repairTypeId }) => repairTypeId === type.id)
      .map((total) => quantityText(knownQuantity(total), type.unit));
    return (
      figures.length > 0 && (
        <Inline key={type.id}>
          <Swatch type={type} />
          <Fill>
            <Text size="value">{type.name}</Text>
          </Fill>
          <Text weight="medium">{figures.join(' → ')}</Text>
        </Inline>
      )
    );
  });
}
