import type { RepairType, TypeTotal } from '@repair-record/core';
import { Fill, Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { drawingQuantity, quantityText } from '@/services/quantityText';

interface Props {
  types: readonly RepairType[];
  before: readonly TypeTotal[];
  after: readonly TypeTotal[];
}

/** One drawing's totals before and after a change. */
export function TotalsChange({ types, before, after }: Props) {
  return types.map((type) => {
    const [was, becomes] = [before, after].map((totals) =>
      totals.find(({ repairTypeId }) => repairTypeId === type.id),
    );
    return (
      was && (
        <Inline key={type.id}>
          <Swatch type={type} />
          <Fill>
            <Text size="value">{type.name}</Text>
          </Fill>
          <Text weight="medium">
            {quantityText(drawingQuantity(was), type.unit)} →{' '}
            {quantityText(drawingQuantity(becomes), type.unit)}
          </Text>
        </Inline>
      )
    );
  });
}
