import {
  asksFactor,
  cellsOf,
  factorFor,
  isNumberField,
  ITEM_FIELDS,
  itemCellsSchema,
  linkTo,
  matchText,
  nextSortOrder,
  sameUnit,
  typedFactorField,
  type SettlementItem,
} from '@repair-record/core';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { fieldError, FormText } from '@/components/common/FormText';
import { Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { toastProblem } from '@/components/common/overlays/toasts';
import { TypeSelect } from '@/components/common/TypeSelect';
import { changedFields } from '@/services/changedFields';
import { describeProblem } from '@/services/describeError';
import { newId } from '@/services/newId';
import { currentReplica, save } from '@/services/sync/current';
import { useRepairTypes } from '@/services/sync/hooks';
import { FactorField } from './FactorField';
import { FIGURE_KEYBOARD } from './figureText';
import { learnTypes } from './learnTypes';

interface Props {
  propertyId: string;
  /** Without it, a new item. */
  saved?: SettlementItem;
  onClose: () => void;
}

const formSchema = v.object({
  ...itemCellsSchema.entries,
  repairTypeId: v.nullable(v.string()),
  factor: typedFactorField,
});

const EMPTY = { item: '', spec: '', unit: '', contractQty: null, unitPrice: null };

export function ItemForm({ propertyId, saved, onClose }: Props) {
  const { t } = useTranslation();
  // One id for the form, so that a double tap on Save adds one item.
  const [id] = useState(() => saved?.id ?? newId());
  const types = useRepairTypes();
  const typeOf = (typeId?: string | null) => types.find((type) => type.id === typeId);
  const savedType = typeOf(saved?.repairTypeId);
  const savedFactor = (saved && savedType && factorFor(saved, savedType.unit)) ?? '';
  const form = useForm({
    defaultValues: {
      ...cellsOf(saved ?? EMPTY),
      repairTypeId: saved?.repairTypeId ?? null,
      factor: savedFactor,
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    listeners: {
      // A factor holds only for the unit and type that it was given for.
      onChange({ formApi, fieldApi }) {
        if (fieldApi.name !== 'unit' && fieldApi.name !== 'repairTypeId') return;
        const { unit, repairTypeId } = formApi.state.values;
        const asSaved = repairTypeId === saved?.repairTypeId && sameUnit(unit, saved.unit);
        formApi.setFieldValue('factor', asSaved ? savedFactor : '');
      },
    },
    onSubmit: ({ value }) => {
      const cells = v.parse(itemCellsSchema, value);
      const link = linkTo(typeOf(value.repairTypeId), cells.unit, value.factor);
      const items = currentReplica().settlementItemsOf(propertyId);
      if (saved && !items.some((item) => item.id === id))
        return toastProblem(describeProblem('not-found'));
      const values = { ...cells, ...link };
      const fields = saved
        ? changedFields({ factor: null, factorPer: null, ...saved }, values)
        : { ...values, propertyId, source: 'manual' as const, sortOrder: nextSortOrder(items) };
      save('settlementItem', { ...fields, id });
      if (saved?.source === 'import' && saved.repairTypeId !== link.repairTypeId) {
        learnTypes([{ normalisedText: matchText(cells), repairTypeId: link.repairTypeId }]);
      }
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
      <form.Subscribe selector={({ values }) => values}>
        {({ unit, repairTypeId }) => {
          const type = typeOf(repairTypeId);
          return (
            <form.Field name="factor">
              {(field) =>
                asksFactor(unit, type) && (
                  <FactorField
                    typeUnit={type.unit}
                    itemUnit={unit}
                    value={field.state.value}
                    error={fieldError(field)}
                    onChange={field.handleChange}
                  />
                )
              }
            </form.Field>
          );
        }}
      </form.Subscribe>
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
