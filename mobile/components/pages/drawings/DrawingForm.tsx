import { DRAWING_KINDS, nameField, type Drawing } from '@repair-record/core';
import { useForm } from '@tanstack/react-form';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormText } from '@/components/common/FormText';
import { Segmented } from '@/components/common/Segmented';

const schema = v.object({ name: nameField, kind: v.picklist(DRAWING_KINDS) });

export type DrawingDetails = Pick<Drawing, 'name' | 'kind'>;

interface Props {
  initial: DrawingDetails;
  onSubmit: (details: DrawingDetails) => void;
  /** The buttons. */
  children: (submit: () => void) => ReactNode;
}

export function DrawingForm({ initial: { name, kind }, onSubmit, children }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name, kind },
    validators: { onSubmit: schema },
    onSubmit: ({ value }) => onSubmit(v.parse(schema, value)),
  });
  // The name follows a newly chosen file, until it has been typed.
  useEffect(() => {
    if (!form.getFieldMeta('name')?.isDirty)
      form.setFieldValue('name', name, { dontUpdateMeta: true });
  }, [form, name]);
  const kinds = DRAWING_KINDS.map((value) => ({ value, label: t(`drawings.${value}`) }));
  return (
    <>
      <form.Field name="name">
        {(field) => <FormText field={field} label={t('common.name')} />}
      </form.Field>
      <form.Field name="kind">
        {(field) => (
          <Segmented
            label={t('drawings.kind')}
            options={kinds}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {children(form.handleSubmit)}
    </>
  );
}
