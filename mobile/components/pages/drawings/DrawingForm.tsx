import { DRAWING_KINDS, nameField, type Drawing } from '@repair-record/core';
import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormText } from '@/components/common/FormText';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { KindField } from './KindField';

const schema = v.object({ name: nameField, kind: v.picklist(DRAWING_KINDS) });

export type DrawingDetails = Pick<Drawing, 'name' | 'kind'>;

interface Props {
  initial: DrawingDetails;
  close: (details?: DrawingDetails) => void;
}

export function DrawingForm({ initial: { name, kind }, close }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name, kind },
    validators: { onSubmit: schema },
    onSubmit: ({ value }) => close(v.parse(schema, value)),
  });
  return (
    <>
      <form.Field name="name">
        {(field) => <FormText field={field} label={t('common.name')} />}
      </form.Field>
      <form.Field name="kind">
        {({ state, handleChange }) => (
          <KindField label={t('drawings.kind')} value={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <SheetActions action={t('common.save')} onAction={form.handleSubmit} onCancel={close} />
    </>
  );
}
