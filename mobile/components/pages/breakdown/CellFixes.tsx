import {
  isNumberField,
  ITEM_FIELDS,
  openDoubt,
  openProblem,
  type ItemField,
  type ReviewRow,
} from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { describeProblem } from '@/services/describeError';
import { FIGURE_KEYBOARD } from '../settlement/figureText';

interface Props {
  row: ReviewRow;
  onChange: (fields: Partial<ReviewRow>) => void;
}

/** A field for each cell that could not be read. Where the columns slipped, that is all of them. */
export function CellFixes({ row, onChange }: Props) {
  const { t } = useTranslation();
  const doubt = openDoubt(row);
  const isEditable = (name: ItemField) =>
    row.problems.some(({ field, code }) => field === name || code === 'columns-unclear');
  return (
    <>
      <Inline wrap style={styles.fields}>
        {ITEM_FIELDS.filter(isEditable).map((name) => {
          const problem = openProblem(row, name);
          return (
            <TextField
              key={name}
              label={t(`settlement.${name}`)}
              value={row.cells[name]}
              error={problem && describeProblem(problem)}
              keyboardType={isNumberField(name) ? FIGURE_KEYBOARD : 'default'}
              onChangeText={(text) => onChange({ cells: { ...row.cells, [name]: text } })}
              style={styles.field}
            />
          );
        })}
      </Inline>
      {doubt && (
        <Notice
          tone="danger"
          text={
            doubt.amount
              ? t('breakdown.amountDiffers', { amount: doubt.amount })
              : t('breakdown.columnsUnclear')
          }
        >
          <Button
            look="outlined"
            label={t('breakdown.figuresChecked')}
            onPress={() => onChange({ figuresChecked: true })}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 130, maxWidth: 360 },
});
