import { ITEM_FIELDS, type Columns, type PasteLayout } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { Select } from '@/components/common/Select';
import { Text } from '@/components/common/Text';

const COLUMNS = [...ITEM_FIELDS, 'amount'] as const;

interface Props {
  layout: PasteLayout;
  onChoose: (columns: Columns) => void;
}

/** Names the columns that were read, and lets the estimator pick others. */
export function ColumnsCard({ layout: { columns, choices, unsure }, onChoose }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(unsure ? columns : undefined);
  const nameOf = (column: keyof Columns): string =>
    t(column === 'amount' ? 'settlement.figure_amount' : `settlement.${column}`);
  const titleAt = (index: number): string =>
    choices.find((choice) => choice.index === index)?.title ||
    t('breakdown.column', { number: index + 1 });

  if (!draft) {
    const used = COLUMNS.flatMap((column) => {
      const index = columns[column];
      return index === undefined ? [] : `${nameOf(column)} ← ${titleAt(index)}`;
    });
    return (
      <Card role="group" aria-label={t('breakdown.columns')}>
        <Inline wrap>
          <Text size="value" style={styles.used}>
            {used.join('  ·  ')}
          </Text>
          <Button
            look="outlined"
            label={t('breakdown.changeColumns')}
            onPress={() => setDraft(columns)}
          />
        </Inline>
      </Card>
    );
  }

  const options = [
    { value: undefined, label: t('breakdown.columnUnused') },
    ...choices.map(({ index, example }) => ({
      value: index,
      label: example ? `${titleAt(index)} (${example})` : titleAt(index),
    })),
  ];
  // A column has one use, so its earlier one takes the column that this one leaves.
  function assign(column: keyof Columns, index: number | undefined) {
    const earlier = COLUMNS.find((other) => index !== undefined && draft?.[other] === index);
    setDraft({ ...draft, ...(earlier && { [earlier]: draft?.[column] }), [column]: index });
  }
  return (
    <Card role="group" aria-label={t('breakdown.columns')}>
      {unsure && <Notice text={t('breakdown.columnsUnsure')} />}
      <Inline wrap>
        {COLUMNS.map((column) => (
          <Select
            key={column}
            label={nameOf(column)}
            options={options}
            value={draft[column]}
            onChange={(index) => assign(column, index)}
            style={styles.select}
          />
        ))}
      </Inline>
      <Inline wrap>
        <Button
          label={t('breakdown.useColumns')}
          disabled={draft.item === undefined}
          onPress={() => onChoose(draft)}
        />
        {!unsure && (
          <Button look="outlined" label={t('common.cancel')} onPress={() => setDraft(undefined)} />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  used: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  select: { flexGrow: 1, flexBasis: 300 },
});
