import {
  cellsOf,
  isNumberField,
  ITEM_FIELDS,
  itemCellsSchema,
  nextSortOrder,
  type SettlementItem,
} from '@repair-record/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormText';
import { Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { toastProblem } from '@/components/common/overlays/toasts';
import { TypeSelect } from '@/components/common/TypeSelect';
import { changedFields } from '@/services/changedFields';
import { describeProblem } from '@/services/describeError';
import { newId } from '@/services/newId';
import { currentReplica, save } from '@/services/sync/current';
import { FIGURE_KEYBOARD } from './figureText';

interface Props {
  propertyId: string;
  /** Without it, a new item. */
  saved?: SettlementItem;
  onClose: () => void;
}

const formSchema = v.object({ ...itemCellsSchema.entries, repairTypeId: v.nullable(v.string()) });

const EMPTY = { item: '', spec: '', unit: '', contractQty: null, unitPrice: null };

export function ItemForm({ propertyId, saved, onClose }: Props) {
  const { t } = useTranslation();
  // One id for the form, so that a double tap on Save adds one item.
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm({
    defaultValues: { ...cellsOf(saved ?? EMPTY), repairTypeId: saved?.repairTypeId ?? null },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => {
      const values = v.parse(formSchema, value);
      const items = currentReplica().settlementItemsOf(propertyId);
      if (saved && !items.some((item) => item.id === id))
        return toastProblem(describeProblem('not-found'));
      const sortOrder = nextSortOrder(items);
      const fields = saved
        ? changedFields(saved, values)
        : { ...values, propertyId, source: 'manual' as const, sortOrder };
      save('settlementItem', { ...fields, id });
      onClose();
    },
  });

  async function remove({ item }: SettlementItem) {
    const title = t('settlement.deleteTitle', { item });
    if (!(await confirm({ title, action: t('common.delete'), destructive: true }))) return;
    save('settlementItem', { id, deleted: true });
    onClose();
  }

  return (
    <>
      <Inline wrap style={styles.fields}>
        {ITEM_FIELDS.map((name) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <FormText
                field={field}
                label={t(`settlement.${name}`)}
                keyboardType={isNumberField(name) ? FIGURE_KEYBOARD : 'default'}
                autoCapitalize={name === 'unit' ? 'none' : 'sentences'}
                style={name === 'item' || name === 'spec' ? styles.wide : styles.short}
              />
            )}
          </form.Field>
        ))}
      </Inline>
      <form.Field name="repairTypeId">
        {(field) => (
          <TypeSelect
            label={t('settlement.linkedType')}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {saved && (
        <Button
          look="danger"
          label={t('common.delete')}
          onPress={() => remove(saved)}
          style={styles.delete}
        />
      )}
      <SheetActions
        action={t('common.save')}
        onAction={form.handleSubmit}
        onCancel={() => onClose()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  wide: { flexGrow: 1, flexBasis: 280 },
  short: { flexGrow: 1, flexBasis: 140 },
  delete: { alignSelf: 'flex-start' },
});
