import { labelField, nameField, noteField, type Property } from '@repair-record/core';
import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormText } from '@/components/common/FormText';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { presentSheet } from '@/components/common/overlays/sheets';
import { i18n } from '@/locales';
import { changedFields } from '@/services/changedFields';
import { newId } from '@/services/newId';
import { save } from '@/services/sync/current';

const schema = v.object({ name: nameField, siteLabel: labelField, notes: noteField });

interface Props {
  property?: Property;
  close: (saved?: true) => void;
}

function PropertyForm({ property, close }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      name: property?.name ?? '',
      siteLabel: property?.siteLabel ?? '',
      notes: property?.notes ?? '',
    },
    validators: { onSubmit: schema },
    onSubmit: ({ value }) => {
      save('property', {
        id: property?.id ?? newId(),
        ...changedFields(property, v.parse(schema, value)),
      });
      close(true);
    },
  });
  return (
    <>
      <form.Field name="name">
        {(field) => <FormText field={field} label={t('common.name')} />}
      </form.Field>
      <form.Field name="siteLabel">
        {(field) => <FormText field={field} label={t('properties.siteLabel')} />}
      </form.Field>
      <form.Field name="notes">
        {(field) => <FormText field={field} label={t('properties.notes')} multiline />}
      </form.Field>
      <SheetActions action={t('common.save')} onAction={form.handleSubmit} onCancel={close} />
    </>
  );
}

/** Without a property, it creates one. Resolves true once saved. */
export const openPropertyForm = (property?: Property) =>
  presentSheet<true>(i18n.t(property ? 'properties.edit' : 'properties.new'), (close) => (
    <PropertyForm property={property} close={close} />
  ));
