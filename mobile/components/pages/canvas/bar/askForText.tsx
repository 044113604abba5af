import { useForm } from '@tanstack/react-form';
import * as v from 'valibot';
import { FormText } from '@/components/common/FormText';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { presentSheet } from '@/components/common/overlays/sheets';
import type { TextFieldProps } from '@/components/common/TextField';
import { i18n } from '@/locales';

interface Question<Answer> extends Pick<TextFieldProps, 'label' | 'multiline' | 'inputMode'> {
  initial: string;
  rule: v.GenericSchema<string, Answer>;
}

function TextQuestion<Answer>({
  initial,
  rule,
  close,
  ...input
}: Question<Answer> & { close: (answer?: Answer) => void }) {
  const form = useForm({
    defaultValues: { text: initial },
    validators: { onSubmit: v.object({ text: rule }) },
    onSubmit: ({ value }) => close(v.parse(rule, value.text)),
  });
  return (
    <>
      <form.Field name="text">
        {(field) => (
          <FormText
            field={field}
            hideLabel
            autoFocus
            selectTextOnFocus={!input.multiline}
            onSubmitEditing={form.handleSubmit}
            {...input}
          />
        )}
      </form.Field>
      <SheetActions action={i18n.t('common.save')} onAction={form.handleSubmit} onCancel={close} />
    </>
  );
}

/** A sheet with one field. Resolves undefined if it is cancelled. */
export const askForText = <Answer,>(question: Question<Answer>) =>
  presentSheet<Answer>(question.label, (close) => <TextQuestion {...question} close={close} />);
