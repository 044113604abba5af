import type { AnyFieldApi } from '@tanstack/react-form';
import { Platform } from 'react-native';
import { describeProblem } from '@/services/describeError';
import { TextField, type TextFieldProps } from './TextField';

/** The first rule that a form field breaks, in words. */
export function fieldError(field: AnyFieldApi): string | undefined {
  const [issue] = field.state.meta.errors;
  return issue && describeProblem(typeof issue === 'string' ? issue : issue.message);
}

/** A text field bound to a form. */
export function FormText({ field, ...rest }: TextFieldProps & { field: AnyFieldApi }) {
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={fieldError(field)}
      // On a tablet's keyboard, Return only closes the keyboard.
      onSubmitEditing={Platform.OS === 'web' ? () => field.form.handleSubmit() : undefined}
      {...rest}
    />
  );
}
